"""Whether a client can get an AI draft, and the record of each request for one."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import func, select, update

from kasrat.access.clients import get_client_for_coach
from kasrat.clock import get_now
from kasrat.domain.drafting.requests import (
    DAILY_DRAFT_QUOTA,
    QUOTA_WINDOW,
    DraftRefusal,
    DraftRequestStatus,
)
from kasrat.domain.enums import ClientStatus, ProgramStatus
from kasrat.errors import ApiError
from kasrat.gateways.draft_model import DraftModelGateway
from kasrat.gateways.registry import get_gateways
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.draft import DraftRequest
from kasrat.models.intake import Intake
from kasrat.models.program import Program
from kasrat.models.user import User
from kasrat.schemas.drafts import DraftNoticeResponse, DraftStatusResponse
from kasrat.services.health_screen import get_unflagged_intake


def get_draft_status(coach: User, client_id: UUID) -> DraftStatusResponse:
    client = get_client_for_coach(coach, client_id)
    remaining_count = _count_remaining_requests(coach)
    refusal = None
    try:
        # A former coach learns nothing new about the intake.
        get_draftable_intake(None if client.status is ClientStatus.ARCHIVED else client.user_id)
        get_draft_model()
        _require_quota(remaining_count)
    except ApiError as error:
        refusal = DraftRefusal(error.code)
    return DraftStatusResponse(
        refusal=refusal, remaining_count=remaining_count, notice=_find_notice(client)
    )


def dismiss_draft_notice(coach: User, client_id: UUID) -> None:
    request = _find_latest_request(get_client_for_coach(coach, client_id))
    if request and request.status is not DraftRequestStatus.PENDING:
        request.is_dismissed = True
    db.session.commit()


def get_draftable_intake(user_id: UUID | None) -> Intake:
    intake = get_unflagged_intake(user_id)
    if not intake.ai_consent:
        raise ApiError(HTTPStatus.CONFLICT, DraftRefusal.AI_CONSENT_MISSING, "aiConsent is false")
    return intake


def get_draft_model() -> DraftModelGateway:
    model = get_gateways().draft_model
    if model is None:
        message = "DRAFT_MODEL_BASE_URL, DRAFT_MODEL_NAME and DRAFT_MODEL_API_KEY are not all set"
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, DraftRefusal.DRAFT_MODEL_UNCONFIGURED, message
        )
    return model


def add_draft_request(coach: User, client: Client, program_id: UUID) -> UUID:
    """Return the id of a new pending request. The caller locks coach's row, and commits."""
    latest_request = _find_latest_request(client)
    if latest_request and latest_request.status is DraftRequestStatus.PENDING:
        raise ApiError(HTTPStatus.CONFLICT, "draft_in_progress", "the client has a pending draft")
    _require_quota(_count_remaining_requests(coach))
    request = DraftRequest(coach_id=coach.id, client_id=client.id, program_id=program_id)
    db.session.add(request)
    db.session.flush()
    return request.id


def set_request_status(request_id: UUID, status: DraftRequestStatus) -> None:
    """The row is gone if the client deleted their account meanwhile. The caller commits."""
    db.session.execute(update(DraftRequest).filter_by(id=request_id).values(stored_status=status))


def _require_quota(remaining_count: int) -> None:
    if remaining_count == 0:
        message = f"a coach may request {DAILY_DRAFT_QUOTA} drafts in 24 hours"
        raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, DraftRefusal.DRAFT_QUOTA_REACHED, message)


def _count_remaining_requests(coach: User) -> int:
    used_count = db.session.execute(
        select(func.count()).where(
            DraftRequest.coach_id == coach.id, DraftRequest.created_at > get_now() - QUOTA_WINDOW
        )
    ).scalar_one()
    return max(DAILY_DRAFT_QUOTA - used_count, 0)


def _find_latest_request(client: Client) -> DraftRequest | None:
    return db.session.scalar(
        select(DraftRequest)
        .filter_by(client_id=client.id)
        .order_by(DraftRequest.created_at.desc())
        .limit(1)
    )


def _find_notice(client: Client) -> DraftNoticeResponse | None:
    request = _find_latest_request(client)
    if request is None or request.is_dismissed:
        return None
    if request.status is DraftRequestStatus.COMPLETED:
        program_status = db.session.scalar(select(Program.status).filter_by(id=request.program_id))
        if program_status is not ProgramStatus.DRAFT:
            return None
    return DraftNoticeResponse.model_validate(request)
