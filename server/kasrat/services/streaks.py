"""Each session stores the streak before its week, so a read needs only two weeks of sessions."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Date, DateTime, Integer, bindparam, cast, func, select, true, update
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

from kasrat.clock import get_today
from kasrat.domain.dates import ONE_WEEK, get_week_start
from kasrat.domain.streak import TrainingWeek, count_prior_streaks
from kasrat.models.base import db
from kasrat.models.intake import Intake
from kasrat.models.program import PlannedWorkout
from kasrat.models.user import User
from kasrat.models.workout_session import WorkoutSession
from kasrat.schemas.sessions import StreakResponse

DEFAULT_PLANNED_DAY_COUNT = 3

WEEK_START = cast(func.date_trunc("week", cast(WorkoutSession.local_date, DateTime)), Date)
HAS_COUNTED_SET = WorkoutSession.working_set_count > 0
LATEST_PLANNED_DAY_COUNT = func.array_agg(
    aggregate_order_by(WorkoutSession.planned_day_count, WorkoutSession.started_at.desc()),
    type_=ARRAY(Integer),
).filter(HAS_COUNTED_SET)[1]
TRAINING_WEEKS = (
    select(
        WEEK_START,
        func.count(WorkoutSession.local_date.distinct()).filter(HAS_COUNTED_SET),
        func.coalesce(LATEST_PLANNED_DAY_COUNT, 0),
        func.max(WorkoutSession.prior_streak_week_count),
    )
    .where(WorkoutSession.user_id == bindparam("user_id"))
    .where(WorkoutSession.local_date.between(bindparam("start"), bindparam("end")))
    .group_by(WEEK_START)
)
PLANNED_DAY_COUNTS = select(
    select(func.count(PlannedWorkout.due_date.distinct()))
    .where(
        PlannedWorkout.athlete_id == bindparam("user_id"),
        PlannedWorkout.due_date.between(bindparam("week_start"), bindparam("end")),
    )
    .scalar_subquery(),
    select(Intake.days_per_week).where(Intake.user_id == bindparam("user_id")).scalar_subquery(),
).subquery()
PLANNED_AND_TRAINED_WEEKS = select(PLANNED_DAY_COUNTS.outerjoin(TRAINING_WEEKS.subquery(), true()))
PRIOR_STREAKS = (
    func.unnest(
        bindparam("week_starts", type_=ARRAY(Date)), bindparam("week_counts", type_=ARRAY(Integer))
    )
    .table_valued("week_start", "week_count")
    .render_derived()
)
UPDATE_PRIOR_STREAKS = (
    update(WorkoutSession)
    .where(
        WorkoutSession.user_id == bindparam("athlete_id"),
        WorkoutSession.local_date.between(
            PRIOR_STREAKS.c.week_start, PRIOR_STREAKS.c.week_start + 6
        ),
        WorkoutSession.prior_streak_week_count != PRIOR_STREAKS.c.week_count,
    )
    # A new updated_at would hide the session from a former coach.
    .values(
        prior_streak_week_count=PRIOR_STREAKS.c.week_count, updated_at=WorkoutSession.updated_at
    )
    .execution_options(synchronize_session=False)
)


def load_training_week(user_id: UUID, day: date) -> TrainingWeek:
    """Return the week of day with today's target: its planned dates, else the intake's days."""
    week_start = get_week_start(day)
    parameters = {
        "user_id": user_id,
        "start": week_start - ONE_WEEK,
        "week_start": week_start,
        "end": week_start + timedelta(days=6),
    }
    rows = db.session.execute(PLANNED_AND_TRAINED_WEEKS, parameters).all()
    planned_count, intake_count, *_ = rows[0]
    weeks = {start: TrainingWeek(start, *counts) for _, _, start, *counts in rows if start}
    week = TrainingWeek(
        week_start,
        trained_day_count=weeks[week_start].trained_day_count if week_start in weeks else 0,
        planned_day_count=planned_count or intake_count or DEFAULT_PLANNED_DAY_COUNT,
    )
    return count_prior_streaks([week], weeks.get(week_start - ONE_WEEK))[0]


def list_training_weeks(user_id: UUID, start_date: date, end_date: date) -> list[TrainingWeek]:
    """Return each week with a session. Its target is that of its latest one with a counted set."""
    parameters = {"user_id": user_id, "start": start_date, "end": end_date}
    return [TrainingWeek(*row) for row in db.session.execute(TRAINING_WEEKS, parameters)]


def get_streak(user_id: UUID, today: date) -> StreakResponse:
    week = load_training_week(user_id, today)
    return StreakResponse(
        week_count=week.streak.week_count,
        is_current_week_met=week.streak.is_current_week_met,
        trained_day_count=week.trained_day_count,
        planned_day_count=week.planned_day_count,
    )


def lower_current_week_target(athlete: User) -> None:
    """Call after a change of plan or intake, so that a week shown as met stays met once it ends.

    The caller holds the athlete's lock and commits.
    """
    week = load_training_week(athlete.id, get_today(athlete.time_zone))
    updated_session_ids = db.session.scalars(
        update(WorkoutSession)
        .where(
            WorkoutSession.user_id == athlete.id,
            WorkoutSession.local_date.between(week.week_start, week.week_start + timedelta(days=6)),
            WorkoutSession.planned_day_count > week.planned_day_count,
        )
        .values(planned_day_count=week.planned_day_count, updated_at=WorkoutSession.updated_at)
        .returning(WorkoutSession.id)
    ).all()
    # After a time zone change, a session can already exist in the next week.
    if updated_session_ids:
        rebuild_prior_streaks(athlete.id, week.week_start)


def rebuild_prior_streaks(user_id: UUID, since: date) -> None:
    """Recount from the week of since onward. The caller holds the athlete's lock and commits."""
    previous_start = get_week_start(since) - ONE_WEEK
    weeks = {
        week.week_start: week for week in list_training_weeks(user_id, previous_start, date.max)
    }
    previous_week = weeks.pop(previous_start, None)
    counted_weeks = count_prior_streaks(weeks.values(), previous_week)
    parameters = {
        "athlete_id": user_id,
        "week_starts": [week.week_start for week in counted_weeks],
        "week_counts": [week.prior_streak_week_count for week in counted_weeks],
    }
    db.session.execute(UPDATE_PRIOR_STREAKS, parameters)
