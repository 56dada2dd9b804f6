from http import HTTPStatus
from uuid import UUID

from kasrat.access.clients import lock_client_for_coach, require_writable_client
from kasrat.clock import get_now
from kasrat.domain.enums import Role
from kasrat.errors import ApiError
from kasrat.models.base import db
from kasrat.models.user import User
from kasrat.schemas.clients import ClientDetailResponse
from kasrat.services.client_links import start_link
from kasrat.services.program_assignment import assign_client_programs
from kasrat.services.roster import get_client


def manage_client(coach: User, client_id: UUID) -> ClientDetailResponse:
    """Give an invited client a managed user. Their invite stays valid, so they can join later."""
    client = lock_client_for_coach(coach, client_id)
    require_writable_client(coach, client)
    if client.user is None:
        athlete = build_managed_user(coach, client.name)
        db.session.add(athlete)
        client.consent_attested_at = get_now()
        start_link(client, athlete, client.consent_attested_at)
        assign_client_programs(client, athlete)
    elif not client.user.is_managed:
        raise ApiError(HTTPStatus.CONFLICT, "client_already_linked", "the client has an account")
    db.session.commit()
    return get_client(coach, client_id)


def build_managed_user(coach: User, name: str) -> User:
    """Return an unsaved user with no phone or e-mail, and with the coach's unit and time zone."""
    return User(
        role=Role.CLIENT,
        display_name=name,
        adult_confirmed=True,
        units=coach.units,
        time_zone=coach.time_zone,
    )
