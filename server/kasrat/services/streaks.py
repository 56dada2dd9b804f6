from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Date, DateTime, Integer, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

from kasrat.domain.dates import get_week_start
from kasrat.domain.streak import TrainingWeek, calculate_streak
from kasrat.models.base import db
from kasrat.models.intake import Intake
from kasrat.models.program import PlannedWorkout
from kasrat.models.workout_session import WorkoutSession
from kasrat.schemas.sessions import StreakResponse

DEFAULT_PLANNED_DAY_COUNT = 3


PLANNED_DAY_COUNTS = select(
    select(func.count(PlannedWorkout.due_date.distinct()))
    .where(
        PlannedWorkout.athlete_id == bindparam("user_id"),
        PlannedWorkout.due_date.between(bindparam("start"), bindparam("end")),
    )
    .scalar_subquery(),
    select(Intake.days_per_week).where(Intake.user_id == bindparam("user_id")).scalar_subquery(),
)
WEEK_START = cast(func.date_trunc("week", cast(WorkoutSession.local_date, DateTime)), Date)
LATEST_PLANNED_DAY_COUNT = func.array_agg(
    aggregate_order_by(WorkoutSession.planned_day_count, WorkoutSession.started_at.desc()),
    type_=ARRAY(Integer),
)[1]
TRAINING_WEEKS = (
    select(WEEK_START, func.count(WorkoutSession.local_date.distinct()), LATEST_PLANNED_DAY_COUNT)
    .where(WorkoutSession.user_id == bindparam("user_id"), WorkoutSession.working_set_count > 0)
    .where(WorkoutSession.local_date.between(bindparam("start"), bindparam("end")))
    .group_by(WEEK_START)
)


def get_planned_day_count(user_id: UUID, day: date) -> int:
    """Return the streak target of the week of day: its planned dates, else the intake's days."""
    week_start = get_week_start(day)
    parameters = {"user_id": user_id, "start": week_start, "end": week_start + timedelta(days=6)}
    planned_count, intake_count = db.session.execute(PLANNED_DAY_COUNTS, parameters).one()
    return planned_count or intake_count or DEFAULT_PLANNED_DAY_COUNT


def list_training_weeks(
    user_id: UUID, start_date: date = date.min, end_date: date = date.max
) -> list[TrainingWeek]:
    """Return each week with a counted set. Its target is that of its latest session."""
    parameters = {"user_id": user_id, "start": start_date, "end": end_date}
    return [TrainingWeek(*row) for row in db.session.execute(TRAINING_WEEKS, parameters)]


def get_streak(user_id: UUID, today: date) -> StreakResponse:
    weeks = {week.week_start: week for week in list_training_weeks(user_id)}
    week_start = get_week_start(today)
    current_week = TrainingWeek(
        week_start,
        trained_day_count=weeks[week_start].trained_day_count if week_start in weeks else 0,
        planned_day_count=get_planned_day_count(user_id, today),
    )
    streak = calculate_streak((weeks | {week_start: current_week}).values(), today)
    return StreakResponse(
        week_count=streak.week_count,
        is_current_week_met=streak.is_current_week_met,
        trained_day_count=current_week.trained_day_count,
        planned_day_count=current_week.planned_day_count,
    )
