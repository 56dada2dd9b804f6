from uuid import UUID

from flask import Blueprint

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.intake import (
    AiConsentRequest,
    HealthQuestionListResponse,
    IntakeRequest,
    IntakeResponse,
)
from kasrat.services import health_screen, intake

blueprint = Blueprint("intake", __name__)


@blueprint.get("/health-questions")
@declare_endpoint()
def list_health_questions() -> HealthQuestionListResponse:
    return health_screen.list_health_questions()


@blueprint.get("/users/<uuid:user_id>/intake")
@declare_endpoint()
def get_intake(user_id: UUID) -> IntakeResponse:
    return intake.get_intake(get_current_user(), user_id)


@blueprint.put("/users/<uuid:user_id>/intake")
@declare_endpoint()
def save_intake(user_id: UUID, json: IntakeRequest) -> IntakeResponse:
    return intake.save_intake(get_current_user(), user_id, json)


@blueprint.put("/users/<uuid:user_id>/intake/ai-consent")
@declare_endpoint()
def set_ai_consent(user_id: UUID, json: AiConsentRequest) -> IntakeResponse:
    return intake.set_ai_consent(get_current_user(), user_id, json.ai_consent)
