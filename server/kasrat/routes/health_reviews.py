from uuid import UUID

from flask import Blueprint

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.health_reviews import HealthAcknowledgementRequest, HealthReviewResponse
from kasrat.services import health_reviews

blueprint = Blueprint("health_reviews", __name__)


@blueprint.get("/clients/<uuid:client_id>/health-review")
@declare_endpoint()
def get_health_review(client_id: UUID) -> HealthReviewResponse:
    return health_reviews.get_health_review(get_current_user(), client_id)


@blueprint.post("/clients/<uuid:client_id>/health-review/acknowledge")
@declare_endpoint()
def acknowledge_health_changes(
    client_id: UUID, json: HealthAcknowledgementRequest
) -> HealthReviewResponse:
    return health_reviews.acknowledge_health_changes(
        get_current_user(), client_id, json.intake_updated_at
    )
