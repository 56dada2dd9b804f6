"""What a coach puts on reports: their branding, and a comment for each client."""

import base64
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from kasrat.access.clients import (
    get_client_for_coach,
    get_writable_client_for_coach,
    require_trainer,
)
from kasrat.blocking import run_blocking
from kasrat.domain.brand_colors import DEFAULT_BRAND_COLOR
from kasrat.errors import ApiError
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.report import ReportBranding, ReportComment
from kasrat.models.user import User
from kasrat.schemas.reports import (
    ReportBrandingRequest,
    ReportBrandingResponse,
    ReportCommentResponse,
)
from kasrat.services.images import process_logo


def load_branding(coach: User) -> ReportBranding:
    """Return the coach's branding, or unsaved defaults."""
    branding = db.session.get(ReportBranding, coach.id, populate_existing=True)
    return branding or ReportBranding(business_name="", color=DEFAULT_BRAND_COLOR)


def get_branding(coach: User) -> ReportBrandingResponse:
    require_trainer(coach)
    branding = load_branding(coach)
    logo_base64 = base64.b64encode(branding.logo_png or b"").decode()
    return ReportBrandingResponse(
        business_name=branding.business_name,
        color=branding.color,
        logo_data_url=f"data:image/png;base64,{logo_base64}" if logo_base64 else None,
    )


def save_branding(coach: User, request: ReportBrandingRequest) -> ReportBrandingResponse:
    require_trainer(coach)
    return store_branding(coach, business_name=request.business_name, color=request.color.upper())


def save_logo(coach: User, upload: bytes) -> ReportBrandingResponse:
    require_trainer(coach)
    return store_branding(coach, logo_png=run_blocking(lambda: process_logo(upload)))


def delete_logo(coach: User) -> ReportBrandingResponse:
    require_trainer(coach)
    return store_branding(coach, logo_png=None)


def store_branding(coach: User, **values: str | bytes | None) -> ReportBrandingResponse:
    db.session.execute(
        insert(ReportBranding)
        .values(coach_id=coach.id, **values)
        .on_conflict_do_update(index_elements=[ReportBranding.coach_id], set_=values)
    )
    db.session.commit()
    return get_branding(coach)


def get_report_athlete(client: Client) -> User:
    if client.user is None:
        raise ApiError(HTTPStatus.CONFLICT, "report_unavailable", "client has no linked user")
    return client.user


def get_comment(coach: User, client_id: UUID) -> ReportCommentResponse:
    client = get_client_for_coach(coach, client_id)
    comment = db.session.get(ReportComment, client.id)
    return ReportCommentResponse(text=comment.text if comment else "")


def save_comment(coach: User, client_id: UUID, text: str) -> ReportCommentResponse:
    client = get_writable_client_for_coach(coach, client_id)
    values = {"user_id": get_report_athlete(client).id, "text": text}
    db.session.execute(
        insert(ReportComment)
        .values(client_id=client.id, **values)
        .on_conflict_do_update(index_elements=[ReportComment.client_id], set_=values)
    )
    db.session.commit()
    return ReportCommentResponse(text=text)
