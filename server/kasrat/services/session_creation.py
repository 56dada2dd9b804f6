"""Starting a live session, and entering a past one."""

from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import select

from kasrat.access.athletes import get_writable_athlete_access
from kasrat.access.clients import find_active_client
from kasrat.clock import get_now
from kasrat.domain.dates import get_local_date
from kasrat.domain.enums import SessionStatus
from kasrat.errors import ApiError, NotFoundError
from kasrat.models.base import db
from kasrat.models.program import PlannedWorkout
from kasrat.models.user import User
from kasrat.models.workout_session import WorkoutSession
from kasrat.schemas.session_history import PastSessionRequest
from kasrat.schemas.sessions import StartSessionRequest, WorkoutSessionResponse
from kasrat.services.session_activity import emit_history_change, emit_open_session_change
from kasrat.services.session_completion import close_abandoned_session
from kasrat.services.session_responses import build_session_response
from kasrat.services.session_totals import lock_athletes
from kasrat.services.streaks import load_training_week


def start_session(viewer: User, request: StartSessionRequest) -> WorkoutSessionResponse:
    """Return the session with request.id, else the open one, else a new one."""
    access = get_writable_athlete_access(viewer, request.user_id or viewer.id)
    athlete = access.athlete
    lock_athletes([athlete.id])
    if repeated_session := find_repeated_session(athlete, request.id):
        return build_session_response(repeated_session, access)
    open_session = db.session.scalar(
        select(WorkoutSession).filter_by(user_id=athlete.id, status=SessionStatus.IN_PROGRESS)
    )
    if open_session and not request.replace_open_session:
        return build_session_response(open_session, access)

    client = access.client or find_active_client(athlete.id)
    session = build_session(viewer, athlete, request.id, request.program_day_ref, get_now())
    if open_session:
        close_abandoned_session(open_session, client)
    db.session.add(session)
    db.session.flush()
    response = build_session_response(session, access, stored_sets=[])
    db.session.commit()
    emit_change = emit_history_change if open_session else emit_open_session_change
    emit_change(athlete.id, client)
    return response


def create_past_session(
    viewer: User, user_id: UUID, request: PastSessionRequest
) -> WorkoutSessionResponse:
    access = get_writable_athlete_access(viewer, user_id)
    if request.started_at > get_now():
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY, "session_in_future", "startedAt must be in the past"
        )
    lock_athletes([user_id])
    session = find_repeated_session(access.athlete, request.id)
    if session is None:
        session = build_session(
            viewer, access.athlete, request.id, request.program_day_ref, request.started_at
        )
        session.status = SessionStatus.FINISHED
        session.finished_at = min(
            request.started_at + timedelta(minutes=request.duration_minutes), get_now()
        )
        db.session.add(session)
        db.session.commit()
    return build_session_response(session, access)


def find_repeated_session(athlete: User, session_id: UUID | None) -> WorkoutSession | None:
    session = db.session.get(WorkoutSession, session_id) if session_id else None
    if session and session.user_id != athlete.id:
        raise NotFoundError("session")
    return session


def build_session(
    viewer: User,
    athlete: User,
    session_id: UUID | None,
    planned_workout_id: UUID | None,
    started_at: datetime,
) -> WorkoutSession:
    """Return an open session with a copy of its prescription, which later edits leave alone."""
    local_date = get_local_date(started_at, athlete.time_zone)
    week = load_training_week(athlete.id, local_date)
    session = WorkoutSession(
        id=session_id or uuid4(),
        user_id=athlete.id,
        logged_by_id=viewer.id,
        status=SessionStatus.IN_PROGRESS,
        started_at=started_at,
        local_date=local_date,
        planned_day_count=week.planned_day_count,
        prior_streak_week_count=week.prior_streak_week_count,
    )
    if planned_workout_id:
        workout = db.session.get(PlannedWorkout, planned_workout_id)
        if workout is None or workout.athlete_id != athlete.id:
            raise NotFoundError("programDayRef")
        session.planned_workout_id = workout.id
        session.title = workout.title
        session.prescription = workout.exercises
        session.prescribed_set_count = workout.working_set_count
    return session
