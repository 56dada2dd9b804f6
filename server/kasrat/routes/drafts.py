from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.drafts import DraftRationaleResponse, DraftStatusResponse, ProgramDraftRequest
from kasrat.schemas.programs import ProgramResponse
from kasrat.services import draft_generation, draft_rationale, draft_requests, program_queries

blueprint = Blueprint("drafts", __name__)


@blueprint.post("/programs/draft")
@declare_endpoint(status=HTTPStatus.CREATED)
def draft_program(json: ProgramDraftRequest) -> ProgramResponse:
    coach = get_current_user()
    return program_queries.get_program(coach, draft_generation.draft_program(coach, json))


@blueprint.get("/programs/<uuid:program_id>/rationale")
@declare_endpoint()
def get_draft_rationale(program_id: UUID) -> DraftRationaleResponse:
    return draft_rationale.get_draft_rationale(get_current_user(), program_id)


@blueprint.get("/clients/<uuid:client_id>/draft-status")
@declare_endpoint()
def get_draft_status(client_id: UUID) -> DraftStatusResponse:
    return draft_requests.get_draft_status(get_current_user(), client_id)


@blueprint.delete("/clients/<uuid:client_id>/draft-notice")
@declare_endpoint()
def dismiss_draft_notice(client_id: UUID) -> None:
    draft_requests.dismiss_draft_notice(get_current_user(), client_id)
