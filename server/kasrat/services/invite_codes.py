"""Creates and revokes invite rows. The caller locks the client's row and commits."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from kasrat.clock import get_now
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.invite import Invite, InviteStatus
from kasrat.services.codes import generate_code

INVITE_LIFETIME = timedelta(days=30)


def issue_invite(client: Client) -> None:
    """Replace the client's pending invite with one whose code has never been used."""
    revoke_pending_invite(client.id)
    statement = (
        insert(Invite)
        .values(
            coach_id=client.coach_id, client_id=client.id, expires_at=get_now() + INVITE_LIFETIME
        )
        .on_conflict_do_nothing(index_elements=[Invite.code])
        .returning(Invite.code)
    )
    inserted_code = None
    while inserted_code is None:
        inserted_code = db.session.scalar(statement.values(code=generate_code()))


def revoke_pending_invite(client_id: UUID) -> None:
    db.session.execute(
        update(Invite)
        .where(Invite.client_id == client_id, Invite.status == InviteStatus.PENDING)
        .values(status=InviteStatus.REVOKED)
    )
