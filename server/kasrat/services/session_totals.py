"""Brings everything that derives from logged sets up to date after a write. The caller commits."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select, update

from kasrat.clock import get_now
from kasrat.domain.dates import TIME_ZONE_MARGIN
from kasrat.domain.enums import LoadType
from kasrat.models.base import db
from kasrat.models.exercise import Exercise
from kasrat.models.user import User
from kasrat.models.workout_session import LoggedSet, WorkoutSession
from kasrat.services.exercise_results import IS_COUNTED_SET, rebuild_results
from kasrat.services.streaks import rebuild_prior_streaks

LOCKED_ATHLETES = (
    select(User.id)
    .where(User.id.in_(bindparam("user_ids")))
    .order_by(User.id)
    .with_for_update(key_share=True)
)
LOCKED_SESSION_ATHLETE = (
    select(User.id)
    .join(WorkoutSession, WorkoutSession.user_id == User.id)
    .where(WorkoutSession.id == bindparam("session_id"))
    .with_for_update(key_share=True, of=User)
)
IS_COUNTED_IN_SESSION = (LoggedSet.session_id == WorkoutSession.id) & IS_COUNTED_SET
SET_COUNT = select(func.count()).where(IS_COUNTED_IN_SESSION).scalar_subquery()
# Assistance is weight taken away, so it adds no volume.
VOLUME_KG = (
    select(func.coalesce(func.sum(LoggedSet.weight_kg * LoggedSet.reps), 0))
    .join(Exercise, Exercise.id == LoggedSet.exercise_id)
    .where(IS_COUNTED_IN_SESSION, Exercise.load_type != LoadType.ASSISTED)
    .scalar_subquery()
)
UPDATE_TOTALS = (
    update(WorkoutSession)
    .where(WorkoutSession.id.in_(bindparam("session_ids")))
    .values(working_set_count=SET_COUNT, volume_kg=VOLUME_KG)
    .returning(WorkoutSession)
    .execution_options(synchronize_session=False, populate_existing=True)
)


def lock_athletes(user_ids: Collection[UUID]) -> None:
    """Serialize writes to these athletes' logs until the transaction ends."""
    db.session.execute(LOCKED_ATHLETES, {"user_ids": list(user_ids)})


def lock_session_athlete(session_id: UUID) -> None:
    """Take the same lock before the session is read, so that it needs no second read."""
    db.session.execute(LOCKED_SESSION_ATHLETE, {"session_id": session_id})


def update_session_totals(session_ids: Collection[UUID]) -> Sequence[WorkoutSession]:
    """Recount the sets and volume of the sessions, and return them."""
    return db.session.scalars(UPDATE_TOTALS, {"session_ids": list(session_ids)}).all()


def find_logged_exercises(session_filter: ColumnElement[bool]) -> dict[str, datetime]:
    """Return the exercises of the matching sessions, each with its earliest session start."""
    rows = db.session.execute(
        select(LoggedSet.exercise_id, func.min(WorkoutSession.started_at))
        .join(WorkoutSession, WorkoutSession.id == LoggedSet.session_id)
        .where(session_filter)
        .group_by(LoggedSet.exercise_id)
    )
    return dict(rows.all())


def rebuild_roll_ups(user_id: UUID, start_by_exercise_id: dict[str, datetime]) -> None:
    """Rebuild results and streaks after sessions with these exercises were added or removed."""
    since = min(start_by_exercise_id.values(), default=get_now())
    rebuild_results(user_id, start_by_exercise_id.keys(), since)
    rebuild_prior_streaks(user_id, (since - TIME_ZONE_MARGIN).date())


def refresh_bulk_sessions(user_id: UUID, session_filter: ColumnElement[bool]) -> None:
    """Derive totals and results for sessions that were inserted or moved in bulk."""
    update_session_totals(db.session.scalars(select(WorkoutSession.id).where(session_filter)).all())
    rebuild_roll_ups(user_id, find_logged_exercises(session_filter))
