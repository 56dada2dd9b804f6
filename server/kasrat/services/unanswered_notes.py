"""The workout notes that a coach has not replied to."""

from datetime import timedelta

from sqlalchemy import bindparam, select

from kasrat.access.clients import get_read_only_client_ids, require_trainer
from kasrat.clock import get_now
from kasrat.domain.enums import ClientStatus
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.user import User
from kasrat.models.workout_session import WorkoutSession
from kasrat.schemas.activity import UnansweredNoteListResponse, UnansweredNoteResponse

# The coach may have answered outside the app, so a note is not listed indefinitely.
MAX_NOTE_AGE = timedelta(days=4)
UNANSWERED_NOTES = (
    select(
        WorkoutSession.id.label("session_id"),
        WorkoutSession.note,
        Client.id.label("client_id"),
        Client.name.label("client_name"),
    )
    .join(Client, Client.user_id == WorkoutSession.user_id)
    .join(User, User.id == WorkoutSession.user_id)
    .where(
        Client.coach_id == bindparam("coach_id"),
        Client.status == ClientStatus.ACTIVE,
        # The coach writes a managed user's notes.
        ~User.is_managed,
        WorkoutSession.started_at >= bindparam("since"),
        WorkoutSession.started_at >= Client.linked_at,
        WorkoutSession.import_id.is_(None),
        WorkoutSession.note != "",
        WorkoutSession.coach_reply == "",
    )
    .order_by(WorkoutSession.started_at)
)


def list_unanswered_notes(coach: User) -> UnansweredNoteListResponse:
    """Return the recent notes of the coach's writable clients, the oldest first."""
    require_trainer(coach)
    rows = db.session.execute(
        UNANSWERED_NOTES, {"coach_id": coach.id, "since": get_now() - MAX_NOTE_AGE}
    )
    read_only_ids = get_read_only_client_ids(coach)
    return UnansweredNoteListResponse(
        items=[
            UnansweredNoteResponse.model_validate(row)
            for row in rows
            if row.client_id not in read_only_ids
        ]
    )
