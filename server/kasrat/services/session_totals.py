"""Brings everything that derives from logged sets up to date after a write. The caller commits."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from kasrat.domain.enums import LoadType
from kasrat.models.base import db
from kasrat.models.exercise import Exercise
from kasrat.models.user import User
from kasrat.models.workout_session import LoggedSet, WorkoutSession
from kasrat.services.exercise_results import IS_COUNTED_SET, rebuild_results


def lock_athletes(user_ids: Collection[UUID]) -> None:
    """Serialize writes to these athletes' logs until the transaction ends."""
    db.session.execute(
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )


def update_session_totals(session_filter: ColumnElement[bool]) -> Sequence[WorkoutSession]:
    """Recount the sets and volume of the matching sessions, and return them."""
    is_counted_in_session = (LoggedSet.session_id == WorkoutSession.id) & IS_COUNTED_SET
    set_count = select(func.count()).where(is_counted_in_session)
    # Assistance is weight taken away, so it adds no volume.
    volume_kg = (
        select(func.coalesce(func.sum(LoggedSet.weight_kg * LoggedSet.reps), 0))
        .join(Exercise, Exercise.id == LoggedSet.exercise_id)
        .where(is_counted_in_session, Exercise.load_type != LoadType.ASSISTED)
    )
    return db.session.scalars(
        update(WorkoutSession)
        .where(session_filter)
        .values(
            working_set_count=set_count.scalar_subquery(), volume_kg=volume_kg.scalar_subquery()
        )
        .returning(WorkoutSession),
        execution_options={"synchronize_session": False, "populate_existing": True},
    ).all()


def find_logged_exercises(session_filter: ColumnElement[bool]) -> dict[str, datetime]:
    """Return the exercises of the matching sessions, each with its earliest session start."""
    rows = db.session.execute(
        select(LoggedSet.exercise_id, func.min(WorkoutSession.started_at))
        .join(WorkoutSession, WorkoutSession.id == LoggedSet.session_id)
        .where(session_filter)
        .group_by(LoggedSet.exercise_id)
    )
    return dict(rows.all())


def rebuild_logged_exercises(user_id: UUID, start_by_exercise_id: dict[str, datetime]) -> None:
    if start_by_exercise_id:
        rebuild_results(user_id, start_by_exercise_id.keys(), min(start_by_exercise_id.values()))


def refresh_bulk_sessions(user_id: UUID, session_filter: ColumnElement[bool]) -> None:
    """Derive totals and results for sessions that were inserted or moved in bulk."""
    update_session_totals(session_filter)
    rebuild_logged_exercises(user_id, find_logged_exercises(session_filter))
