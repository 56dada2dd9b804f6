"""The athlete's view of their coach."""

from kasrat.access.clients import find_active_client
from kasrat.access.users import lock_user
from kasrat.clock import get_now
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.user import User
from kasrat.schemas.invites import CoachLinkChangeResponse, CoachLinkResponse, CoachResponse
from kasrat.schemas.users import UserResponse
from kasrat.services.client_links import emit_link_change, withdraw_consent


def get_coach(athlete: User) -> CoachLinkResponse:
    client = find_active_client(athlete.id)
    return CoachLinkResponse(coach=build_coach_response(client) if client else None)


def disconnect_coach(athlete: User) -> CoachLinkChangeResponse:
    lock_user(athlete)
    former_clients = withdraw_consent(athlete, get_now())
    db.session.commit()
    for client in former_clients:
        emit_link_change(client)
    return CoachLinkChangeResponse(coach=None, user=UserResponse.model_validate(athlete))


def build_coach_response(client: Client) -> CoachResponse:
    return CoachResponse(
        client_id=client.id, name=client.coach.display_name, linked_at=client.linked_at
    )
