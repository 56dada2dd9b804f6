"""A coach's changes to their client records."""

from datetime import date
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import delete

from kasrat.access.clients import (
    FREE_CLIENT_LIMIT,
    count_used_slots,
    get_client_for_coach,
    get_writable_client_for_coach,
    lock_client_for_coach,
    require_trainer,
)
from kasrat.access.users import lock_user
from kasrat.clock import get_now
from kasrat.domain.enums import ClientStatus
from kasrat.errors import ApiError
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.program import Program
from kasrat.models.user import User
from kasrat.schemas.clients import ClientCreateRequest, ClientDetailResponse, ClientUpdateRequest
from kasrat.services.client_links import emit_link_change, end_link, start_link
from kasrat.services.invite_codes import issue_invite
from kasrat.services.roster import get_client


def add_client(coach: User, request: ClientCreateRequest) -> ClientDetailResponse:
    require_trainer(coach)
    lock_user(coach)
    client_id = request.id or uuid4()
    if db.session.get(Client, client_id) is None:
        require_free_slot(coach)
        client = Client(
            id=client_id,
            coach_id=coach.id,
            name=request.name,
            goal=request.goal,
            status=ClientStatus.INVITED,
        )
        db.session.add(client)
        db.session.flush()
        issue_invite(client)
    db.session.commit()
    return get_client(coach, client_id)


def update_client(
    coach: User, client_id: UUID, request: ClientUpdateRequest
) -> ClientDetailResponse:
    client = get_writable_client_for_coach(coach, client_id)
    client.name = request.name
    client.goal = request.goal
    if client.user and client.user.is_managed:
        client.user.display_name = request.name
    db.session.commit()
    return get_client(coach, client_id)


def set_renewal_date(
    coach: User, client_id: UUID, renewal_date: date | None
) -> ClientDetailResponse:
    get_writable_client_for_coach(coach, client_id).renewal_date = renewal_date
    db.session.commit()
    return get_client(coach, client_id)


def archive_client(coach: User, client_id: UUID) -> ClientDetailResponse:
    client = lock_client_for_coach(coach, client_id)
    if client.status is not ClientStatus.ARCHIVED:
        end_link(client, get_now())
    db.session.commit()
    emit_link_change(client)
    return get_client(coach, client_id)


def unarchive_client(coach: User, client_id: UUID) -> ClientDetailResponse:
    """Restore the link, or the invite. A client who left must consent again, by a new invite."""
    lock_user(coach)
    client = lock_client_for_coach(coach, client_id)
    if client.status is ClientStatus.ARCHIVED:
        if client.disconnected_at or client.anonymized_at:
            raise ApiError(HTTPStatus.CONFLICT, "client_left", "the client ended the link")
        if not client.is_demo:
            require_free_slot(coach)
        restore_client(client)
    db.session.commit()
    emit_link_change(client)
    return get_client(coach, client_id)


def delete_demo_client(coach: User, client_id: UUID) -> None:
    client = get_client_for_coach(coach, client_id)
    if not client.is_demo:
        raise ApiError(
            HTTPStatus.CONFLICT, "client_not_deletable", "only the demo client can be deleted"
        )
    db.session.execute(delete(Program).where(Program.client_id == client.id))
    db.session.execute(delete(Client).where(Client.id == client.id))
    db.session.execute(delete(User).where(User.id == client.user_id))
    db.session.commit()


def restore_client(client: Client) -> None:
    if client.user:
        # A new link time keeps the notes and photos of the archived period private.
        start_link(client, client.user, get_now())
    else:
        client.status = ClientStatus.INVITED
        client.archived_at = None
        issue_invite(client)


def require_free_slot(coach: User) -> None:
    """The caller holds the lock on coach's row, so that concurrent requests count in turn."""
    if coach.has_client_limit and count_used_slots(coach) >= FREE_CLIENT_LIMIT:
        raise ApiError(
            HTTPStatus.FORBIDDEN,
            "client_limit_reached",
            f"the free tier allows {FREE_CLIENT_LIMIT} invited or active clients",
        )
