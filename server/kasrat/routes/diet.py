from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.diet import (
    ClientDietResponse,
    DietDraftRequest,
    DietGenerateRequest,
    DietPlanListResponse,
    DietPlanResponse,
    DietSignRequest,
    DietSwapListResponse,
    DietSwapQuery,
)
from kasrat.services.diet import drafts, plan_reads, suggestions

blueprint = Blueprint("diet", __name__)


@blueprint.get("/clients/<uuid:client_id>/diet")
@declare_endpoint()
def get_client_diet(client_id: UUID) -> ClientDietResponse:
    return plan_reads.get_client_diet(get_current_user(), client_id)


@blueprint.post("/diet/generate")
@declare_endpoint(status=HTTPStatus.CREATED)
def generate_diet_draft(json: DietGenerateRequest) -> DietPlanResponse:
    return suggestions.generate_draft(get_current_user(), json)


@blueprint.put("/clients/<uuid:client_id>/diet/draft")
@declare_endpoint()
def save_diet_draft(client_id: UUID, json: DietDraftRequest) -> DietPlanResponse:
    return drafts.save_draft(get_current_user(), client_id, json)


@blueprint.delete("/clients/<uuid:client_id>/diet/draft")
@declare_endpoint()
def discard_diet_draft(client_id: UUID) -> None:
    drafts.discard_draft(get_current_user(), client_id)


@blueprint.get("/clients/<uuid:client_id>/diet/swaps")
@declare_endpoint()
def list_diet_swaps(client_id: UUID, query: DietSwapQuery) -> DietSwapListResponse:
    return suggestions.list_swaps(get_current_user(), client_id, query)


@blueprint.post("/diet-plans/<uuid:diet_plan_id>/sign")
@declare_endpoint()
def sign_diet_plan(diet_plan_id: UUID, json: DietSignRequest) -> DietPlanResponse:
    return drafts.sign_plan(get_current_user(), diet_plan_id, json.version)


@blueprint.get("/users/<uuid:user_id>/diet-plans")
@declare_endpoint()
def list_signed_diet_plans(user_id: UUID) -> DietPlanListResponse:
    return plan_reads.list_signed_plans(get_current_user(), user_id)
