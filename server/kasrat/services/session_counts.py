from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import func, select

from kasrat.access.sessions import SESSION_RECORDED_AT
from kasrat.domain.enums import SessionStatus
from kasrat.models.base import db
from kasrat.models.exercise_result import ExerciseResult
from kasrat.models.workout_session import WorkoutSession


@dataclass(frozen=True, slots=True)
class SessionCounts:
    id: UUID
    local_date: date
    set_count: int
    record_count: int


def select_session_counts(
    user_id: UUID, start_date: date, end_date: date, visible_until: datetime | None = None
) -> list[SessionCounts]:
    """Return the finished sessions of the period that hold a working set."""
    record_count = select(func.count(ExerciseResult.new_record_type)).where(
        ExerciseResult.session_id == WorkoutSession.id
    )
    statement = select(
        WorkoutSession.id,
        WorkoutSession.local_date,
        WorkoutSession.working_set_count,
        record_count.scalar_subquery(),
    ).where(
        WorkoutSession.user_id == user_id,
        WorkoutSession.local_date.between(start_date, end_date),
        WorkoutSession.status == SessionStatus.FINISHED,
        WorkoutSession.working_set_count > 0,
    )
    if visible_until:
        statement = statement.where(visible_until >= SESSION_RECORDED_AT)
    return [SessionCounts(*row) for row in db.session.execute(statement)]
