from http import HTTPStatus

from flask import Blueprint

from kasrat.routes.support.endpoint import declare_endpoint

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@declare_endpoint(status=HTTPStatus.OK, is_public=True)
def check_health() -> None:
    """Answer 200 while the process serves requests. The app's reachability probe calls it."""
