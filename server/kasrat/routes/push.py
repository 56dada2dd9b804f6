from flask import Blueprint

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.push import PushTokenRequest
from kasrat.services import push

blueprint = Blueprint("push", __name__)


@blueprint.post("/me/push-tokens")
@declare_endpoint()
def register_push_token(json: PushTokenRequest) -> None:
    push.register_push_token(get_current_user(), json)
