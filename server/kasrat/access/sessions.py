"""Authorized access to a workout session."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select

from kasrat.access.athletes import (
    AthleteAccess,
    get_athlete_history_access,
    get_writable_athlete_access,
)
from kasrat.errors import NotFoundError
from kasrat.models.base import db
from kasrat.models.exercise_result import ExerciseResult
from kasrat.models.user import User
from kasrat.models.workout_session import WorkoutSession

# A former coach does not see a session that was backdated, imported or changed after the link.
SESSION_RECORDED_AT = func.greatest(
    WorkoutSession.finished_at, WorkoutSession.created_at, WorkoutSession.updated_at
)


def get_session_for_viewer(viewer: User, session_id: UUID) -> tuple[WorkoutSession, AthleteAccess]:
    session = load_session(session_id)
    access = get_athlete_history_access(viewer, session.user_id)
    if access.visible_until and not db.session.scalar(
        select(exists().where(WorkoutSession.id == session_id, build_history_filter(access)))
    ):
        raise NotFoundError("session")
    return session, access


def get_writable_session(viewer: User, session_id: UUID) -> tuple[WorkoutSession, AthleteAccess]:
    session = load_session(session_id)
    return session, get_writable_athlete_access(viewer, session.user_id)


def build_history_filter(access: AthleteAccess) -> ColumnElement[bool]:
    """Match the finished sessions that the viewer may see."""
    is_visible = (WorkoutSession.user_id == access.athlete.id) & WorkoutSession.finished_at.is_not(
        None
    )
    if access.visible_until is None:
        return is_visible
    return is_visible & (access.visible_until >= SESSION_RECORDED_AT)


def build_result_filter(access: AthleteAccess) -> ColumnElement[bool]:
    """Match the exercise results of the sessions that the viewer may see."""
    is_own_result = ExerciseResult.user_id == access.athlete.id
    if access.visible_until is None:
        return is_own_result
    session_ids = select(WorkoutSession.id).where(build_history_filter(access)).correlate(None)
    return is_own_result & ExerciseResult.session_id.in_(session_ids)


def load_session(session_id: UUID) -> WorkoutSession:
    session = db.session.get(WorkoutSession, session_id)
    if session is None:
        raise NotFoundError("session")
    return session
