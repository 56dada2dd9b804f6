"""Finishing and deleting a session."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from kasrat.access.clients import find_active_client
from kasrat.access.sessions import get_writable_session
from kasrat.clock import get_now, get_today
from kasrat.domain.enums import SessionStatus
from kasrat.domain.records import SetValues
from kasrat.models.activity_event import ActivityEvent
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.user import User
from kasrat.models.workout_session import WorkoutSession
from kasrat.schemas.sessions import FinishedSessionResponse
from kasrat.services.appointments import complete_nearest_appointment
from kasrat.services.exercise_results import append_results, rebuild_results
from kasrat.services.session_activity import (
    add_session_activity,
    emit_history_change,
    rewrite_session_activity,
)
from kasrat.services.session_responses import StoredSet, build_session_response, load_stored_sets
from kasrat.services.session_totals import (
    find_logged_exercises,
    lock_athletes,
    lock_session_athlete,
    rebuild_roll_ups,
)
from kasrat.services.streaks import get_streak

# A session that is finished this long after its last set was left open by mistake.
MAX_IDLE_DURATION = timedelta(hours=3)


def finish_session(viewer: User, session_id: UUID, note: str | None) -> FinishedSessionResponse:
    lock_session_athlete(session_id)
    session, access = get_writable_session(viewer, session_id)
    athlete = access.athlete
    client = access.client or find_active_client(athlete.id)
    stored_sets = load_stored_sets(session.id)

    if session.status is SessionStatus.IN_PROGRESS:
        last_activity_at = get_last_activity_time(session, stored_sets)
        is_abandoned = get_now() - last_activity_at > MAX_IDLE_DURATION
        session.note = note or session.note
        close_session(session, stored_sets, client, last_activity_at if is_abandoned else get_now())
        if access.client:
            complete_nearest_appointment(access.client, session.started_at)

    response = FinishedSessionResponse(
        **dict(build_session_response(session, access, stored_sets)),
        streak=get_streak(athlete.id, get_today(athlete.time_zone)),
    )
    db.session.commit()
    emit_history_change(athlete.id, client)
    return response


def close_abandoned_session(session: WorkoutSession, client: Client | None) -> None:
    """Close session at its last set. One without sets is kept too: a phone may still hold some."""
    stored_sets = load_stored_sets(session.id)
    close_session(session, stored_sets, client, get_last_activity_time(session, stored_sets))


def close_session(
    session: WorkoutSession,
    stored_sets: Sequence[StoredSet],
    client: Client | None,
    finished_at: datetime,
) -> None:
    session.status = SessionStatus.FINISHED
    # A phone's clock can be wrong, and a session cannot end before it starts or in the future.
    session.finished_at = min(max(finished_at, session.started_at), get_now())
    sets_by_exercise_id = defaultdict(list)
    for row in stored_sets:
        if row.is_counted:
            sets_by_exercise_id[row.exercise_id].append(
                SetValues(row.weight_kg, row.reps, row.seconds)
            )
    if append_results(session, sets_by_exercise_id):
        add_session_activity(client, session)
    else:
        rebuild_results(session.user_id, sets_by_exercise_id.keys(), since=session.started_at)
        rewrite_session_activity(client, since=session.started_at)


def get_last_activity_time(session: WorkoutSession, stored_sets: Sequence[StoredSet]) -> datetime:
    logged_times = (row.logged_at for row in stored_sets if not row.is_deleted)
    return max(logged_times, default=session.started_at)


def delete_session(viewer: User, session_id: UUID) -> None:
    session, access = get_writable_session(viewer, session_id)
    lock_athletes([session.user_id])
    client = access.client or find_active_client(session.user_id)
    delete_sessions(session.user_id, client, WorkoutSession.id == session_id)
    db.session.commit()
    emit_history_change(access.athlete.id, client)


def delete_sessions(
    user_id: UUID, client: Client | None, session_filter: ColumnElement[bool]
) -> None:
    """Delete the matching sessions of user_id with all that derives from them."""
    start_by_exercise_id = find_logged_exercises(session_filter)
    session_ids = select(WorkoutSession.id).where(session_filter)
    db.session.execute(delete(ActivityEvent).where(ActivityEvent.subject_id.in_(session_ids)))
    db.session.execute(delete(WorkoutSession).where(session_filter))
    if start_by_exercise_id:
        rebuild_roll_ups(user_id, start_by_exercise_id)
        rewrite_session_activity(client, since=min(start_by_exercise_id.values()))
