from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Date, Integer, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

from kasrat.domain.dates import get_week_start
from kasrat.domain.streak import TrainingWeek, calculate_streak
from kasrat.models.base import db
from kasrat.models.intake import Intake
from kasrat.models.program import PlannedWorkout
from kasrat.models.workout_session import WorkoutSession
from kasrat.schemas.sessions import StreakResponse

DEFAULT_PLANNED_DAY_COUNT = 3


def get_planned_day_count(user_id: UUID, day: date) -> int:
    """Return the streak target of the week of day: its planned dates, else the intake's days."""
    week_start = get_week_start(day)
    planned_date_count = select(func.count(PlannedWorkout.due_date.distinct())).where(
        PlannedWorkout.athlete_id == user_id,
        PlannedWorkout.due_date.between(week_start, week_start + timedelta(days=6)),
    )
    intake_day_count = select(Intake.days_per_week).where(Intake.user_id == user_id)
    planned_count, intake_count = db.session.execute(
        select(planned_date_count.scalar_subquery(), intake_day_count.scalar_subquery())
    ).one()
    return planned_count or intake_count or DEFAULT_PLANNED_DAY_COUNT


def list_training_weeks(
    user_id: UUID, start_date: date = date.min, end_date: date = date.max
) -> list[TrainingWeek]:
    """Return each week with a counted set. Its target is that of its latest session."""
    week_start = cast(func.date_trunc("week", WorkoutSession.local_date), Date)
    planned_day_counts = func.array_agg(
        aggregate_order_by(WorkoutSession.planned_day_count, WorkoutSession.started_at.desc()),
        type_=ARRAY(Integer),
    )
    rows = db.session.execute(
        select(week_start, func.count(WorkoutSession.local_date.distinct()), planned_day_counts[1])
        .where(
            WorkoutSession.user_id == user_id,
            WorkoutSession.working_set_count > 0,
            WorkoutSession.local_date.between(start_date, end_date),
        )
        .group_by(week_start)
    )
    return [TrainingWeek(*row) for row in rows]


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
