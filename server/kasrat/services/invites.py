"""The coach's side of an invite."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import update

from kasrat.access.clients import lock_client_for_coach, require_writable_client
from kasrat.clock import get_now
from kasrat.errors import ApiError
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.invite import Invite, InviteStatus
from kasrat.models.user import User
from kasrat.schemas.clients import ClientDetailResponse
from kasrat.services.invite_codes import INVITE_LIFETIME, issue_invite, revoke_pending_invite
from kasrat.services.roster import get_client


def resend_invite(coach: User, client_id: UUID) -> ClientDetailResponse:
    """Record that the coach shared the invite, and restart its lifetime.

    An expired or revoked code stays invalid, so it is replaced first.
    """
    client = lock_invitable_client(coach, client_id)
    now = get_now()
    mark_sent = (
        update(Invite)
        .where(
            Invite.client_id == client.id,
            Invite.status == InviteStatus.PENDING,
            Invite.expires_at > now,
        )
        .values(sent_at=now, expires_at=now + INVITE_LIFETIME)
        .returning(Invite.code)
    )
    if db.session.scalar(mark_sent) is None:
        issue_invite(client)
        db.session.execute(mark_sent)
    db.session.commit()
    return get_client(coach, client_id)


def reissue_invite(coach: User, client_id: UUID) -> ClientDetailResponse:
    issue_invite(lock_invitable_client(coach, client_id))
    db.session.commit()
    return get_client(coach, client_id)


def revoke_invite(coach: User, client_id: UUID) -> ClientDetailResponse:
    revoke_pending_invite(lock_invitable_client(coach, client_id).id)
    db.session.commit()
    return get_client(coach, client_id)


def lock_invitable_client(coach: User, client_id: UUID) -> Client:
    client = lock_client_for_coach(coach, client_id)
    require_writable_client(coach, client)
    if client.is_demo or (client.user and not client.user.is_managed):
        raise ApiError(
            HTTPStatus.CONFLICT,
            "client_already_linked",
            "only an invited or managed client can have an invite",
        )
    return client
