"""Authorized access to an athlete's data, by the athlete or by their coach."""

from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from kasrat.access.clients import require_writable_client
from kasrat.domain.enums import ClientStatus
from kasrat.errors import ApiError, NotFoundError
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.user import User


@dataclass(frozen=True)
class AthleteAccess:
    athlete: User
    # The viewer's record of the athlete; None when the viewer is the athlete.
    client: Client | None

    @property
    def visible_until(self) -> datetime | None:
        """The time at which a former coach stopped receiving data."""
        return self.client.archived_at if self.client else None

    def can_see_private_content(self, created_at: datetime) -> bool:
        """Return whether the viewer may see a note or photo that was made at created_at."""
        if self.client is None or self.athlete.is_managed:
            return True
        linked_at = self.client.linked_at
        return linked_at is not None and created_at >= linked_at and self.visible_until is None


def get_athlete_history_access(viewer: User, user_id: UUID) -> AthleteAccess:
    """Also admit a former coach. The caller must apply `visible_until`."""
    if viewer.id == user_id:
        return AthleteAccess(viewer, client=None)
    client = db.session.scalar(
        select(Client)
        .options(joinedload(Client.user))
        .where(Client.coach_id == viewer.id, Client.user_id == user_id)
        .order_by(Client.archived_at.desc().nulls_first())
        .limit(1)
    )
    if client is None or client.user is None:
        raise NotFoundError("user")
    return AthleteAccess(client.user, client)


def get_athlete_access(viewer: User, user_id: UUID) -> AthleteAccess:
    """Admit the athlete and their current coach."""
    access = get_athlete_history_access(viewer, user_id)
    if access.client and access.client.status is ClientStatus.ARCHIVED:
        raise NotFoundError("user")
    return access


def get_writable_athlete_access(viewer: User, user_id: UUID) -> AthleteAccess:
    """Admit the athlete, and their current coach unless the client is read-only."""
    access = get_athlete_access(viewer, user_id)
    if access.client:
        require_writable_client(viewer, access.client)
    return access


def get_personal_data_write_access(viewer: User, user_id: UUID) -> AthleteAccess:
    """Admit the athlete, and a coach only for a managed user, who cannot answer in person."""
    access = get_writable_athlete_access(viewer, user_id)
    if access.client and not access.athlete.is_managed:
        raise ApiError(
            HTTPStatus.FORBIDDEN, "athlete_only", "only the athlete may change this resource"
        )
    return access
