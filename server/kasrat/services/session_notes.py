"""The athlete's note on a session, and the coach's reply."""

from http import HTTPStatus
from uuid import UUID

from kasrat.access.athletes import get_personal_data_write_access
from kasrat.access.clients import find_active_client
from kasrat.access.sessions import get_writable_session, load_session
from kasrat.clock import get_now
from kasrat.errors import ApiError
from kasrat.models.base import db
from kasrat.models.user import User
from kasrat.models.workout_session import WorkoutSession
from kasrat.schemas.sessions import WorkoutSessionResponse
from kasrat.services.push import send_push
from kasrat.services.session_activity import emit_history_change, rewrite_session_activity
from kasrat.services.session_responses import build_session_response
from kasrat.services.session_totals import lock_athletes


def save_note(viewer: User, session_id: UUID, text: str) -> WorkoutSessionResponse:
    session = load_session(session_id)
    access = get_personal_data_write_access(viewer, session.user_id)
    lock_athletes([session.user_id])
    session.note = text
    # A former coach sees no note, and a new updated_at would hide the session from them.
    session.updated_at = WorkoutSession.updated_at
    client = access.client or find_active_client(session.user_id)
    rewrite_session_activity(client, since=session.started_at)
    db.session.commit()
    emit_history_change(session.user_id, client)
    return build_session_response(session, access)


def save_reply(coach: User, session_id: UUID, text: str) -> WorkoutSessionResponse:
    session, access = get_writable_session(coach, session_id)
    if access.client is None:
        raise ApiError(HTTPStatus.FORBIDDEN, "coach_only", "only the athlete's coach may reply")
    if not access.can_see_private_content(session.started_at):
        raise ApiError(HTTPStatus.CONFLICT, "session_before_link", "session precedes linkedAt")
    is_new_text = text != session.coach_reply
    session.coach_reply = text
    session.coach_replied_at = get_now() if text else None
    db.session.commit()
    emit_history_change(session.user_id, access.client)
    if text and is_new_text:
        send_push(session.user_id, f"{coach.display_name} replied to your workout", text)
    return build_session_response(session, access)
