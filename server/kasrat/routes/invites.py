from uuid import UUID

from flask import Blueprint

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.clients import ClientDetailResponse
from kasrat.schemas.invites import (
    CoachLinkChangeResponse,
    CoachLinkResponse,
    InviteCodeRequest,
    InvitePreviewResponse,
)
from kasrat.services import coach_link, invite_redemption, invites

blueprint = Blueprint("invites", __name__)


@blueprint.post("/clients/<uuid:client_id>/invite")
@declare_endpoint()
def reissue_invite(client_id: UUID) -> ClientDetailResponse:
    return invites.reissue_invite(get_current_user(), client_id)


@blueprint.post("/clients/<uuid:client_id>/invite/resend")
@declare_endpoint()
def resend_invite(client_id: UUID) -> ClientDetailResponse:
    return invites.resend_invite(get_current_user(), client_id)


@blueprint.delete("/clients/<uuid:client_id>/invite")
@declare_endpoint()
def revoke_invite(client_id: UUID) -> ClientDetailResponse:
    return invites.revoke_invite(get_current_user(), client_id)


@blueprint.post("/invites/preview")
@declare_endpoint()
def preview_invite(json: InviteCodeRequest) -> InvitePreviewResponse:
    return invite_redemption.preview_invite(get_current_user(), json.code)


@blueprint.post("/invites/redeem")
@declare_endpoint()
def redeem_invite(json: InviteCodeRequest) -> CoachLinkChangeResponse:
    return invite_redemption.redeem_invite(get_current_user(), json.code)


@blueprint.get("/me/coach")
@declare_endpoint()
def get_coach() -> CoachLinkResponse:
    return coach_link.get_coach(get_current_user())


@blueprint.delete("/me/coach")
@declare_endpoint()
def disconnect_coach() -> CoachLinkChangeResponse:
    return coach_link.disconnect_coach(get_current_user())
