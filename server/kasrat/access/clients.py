"""Authorized access to a coach's client records."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import bindparam, func, select

from kasrat.domain.enums import ClientStatus, Role
from kasrat.errors import ApiError, NotFoundError
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.user import User

FREE_CLIENT_LIMIT = 3
IS_SLOT_USED = (Client.status != ClientStatus.ARCHIVED) & ~Client.is_demo
ACTIVE_CLIENT = select(Client).where(
    Client.user_id == bindparam("user_id"), Client.status == ClientStatus.ACTIVE
)


def require_trainer(user: User) -> None:
    if user.role is not Role.TRAINER:
        raise ApiError(HTTPStatus.FORBIDDEN, "trainer_required", "role must be trainer")


def get_client_for_coach(coach: User, client_id: UUID) -> Client:
    client = db.session.get(Client, client_id)
    if client is None or client.coach_id != coach.id:
        raise NotFoundError("client")
    return client


def lock_client_for_coach(coach: User, client_id: UUID) -> Client:
    """Load the client with a row lock, which every change to its link or invite must hold."""
    client = db.session.scalar(
        select(Client)
        .where(Client.id == client_id, Client.coach_id == coach.id)
        .with_for_update(key_share=True)
    )
    if client is None:
        raise NotFoundError("client")
    return client


def get_writable_client_for_coach(coach: User, client_id: UUID) -> Client:
    client = get_client_for_coach(coach, client_id)
    require_writable_client(coach, client)
    return client


def require_writable_client(coach: User, client: Client) -> None:
    if client.status is ClientStatus.ARCHIVED:
        raise ApiError(HTTPStatus.CONFLICT, "client_archived", "client is archived")
    if client.id in get_read_only_client_ids(coach):
        raise ApiError(
            HTTPStatus.FORBIDDEN,
            "client_read_only",
            f"only the {FREE_CLIENT_LIMIT} oldest clients are writable without a paid tier",
        )


def is_client_read_only(coach: User, client: Client) -> bool:
    return client.status is ClientStatus.ARCHIVED or client.id in get_read_only_client_ids(coach)


def count_used_slots(coach: User) -> int:
    statement = select(func.count()).where(Client.coach_id == coach.id, IS_SLOT_USED)
    return db.session.execute(statement).scalar_one()


def get_read_only_client_ids(coach: User) -> set[UUID]:
    """Return the invited and active clients beyond the limit, which a lapsed tier leaves."""
    if not coach.has_client_limit:
        return set()
    statement = (
        select(Client.id)
        .where(Client.coach_id == coach.id, IS_SLOT_USED)
        .order_by(Client.created_at, Client.id)
        .offset(FREE_CLIENT_LIMIT)
    )
    return set(db.session.scalars(statement))


def find_active_client(user_id: UUID) -> Client | None:
    """Return the record that links user_id to their current coach."""
    return db.session.scalar(ACTIVE_CLIENT, {"user_id": user_id})
