"""One month of trained days, with the weeks that count toward the streak."""

import calendar
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import func, select

from kasrat.access.athletes import AthleteAccess, get_athlete_history_access
from kasrat.access.sessions import build_history_filter
from kasrat.clock import get_now
from kasrat.domain.dates import ONE_WEEK, get_local_date, get_week_start
from kasrat.domain.streak import TrainingWeek, calculate_streak
from kasrat.models.base import db
from kasrat.models.user import User
from kasrat.models.workout_session import WorkoutSession
from kasrat.schemas.progress import (
    TrainingCalendarResponse,
    TrainingDayResponse,
    TrainingWeekResponse,
)
from kasrat.services.session_counts import select_session_counts
from kasrat.services.streaks import TRAINING_WEEKS, get_streak, list_training_weeks


def get_training_calendar(
    viewer: User, user_id: UUID, month: date | None
) -> TrainingCalendarResponse:
    """For a former coach, `today` is the date on which the link ended."""
    access = get_athlete_history_access(viewer, user_id)
    today = get_local_date(access.visible_until or get_now(), access.athlete.time_zone)
    first_day = (month or today).replace(day=1)
    last_day = first_day.replace(day=calendar.monthrange(first_day.year, first_day.month)[1])
    first_week_start = get_week_start(first_day)
    week_starts = [
        first_week_start + index * ONE_WEEK
        for index in range((last_day - first_week_start) // ONE_WEEK + 1)
    ]

    sessions = select_session_counts(user_id, first_day, last_day, access.visible_until)
    session_ids_by_date = {
        session.local_date: session.id
        for session in sorted(sessions, key=lambda item: (item.local_date, item.set_count))
    }
    streak_week_count, met_week_starts = (
        calculate_former_coach_streak(access, today)
        if access.visible_until
        else calculate_current_streak(user_id, today, first_week_start, week_starts[-1])
    )

    return TrainingCalendarResponse(
        month=first_day,
        today=today,
        first_session_date=db.session.scalar(
            select(func.min(WorkoutSession.local_date)).where(build_history_filter(access))
        ),
        streak_weeks=streak_week_count,
        days=[
            TrainingDayResponse(date=day, session_id=session_id)
            for day, session_id in session_ids_by_date.items()
        ],
        weeks=[
            TrainingWeekResponse(week_start=start, is_met=start in met_week_starts)
            for start in week_starts
        ],
    )


def calculate_current_streak(
    user_id: UUID, today: date, first_week_start: date, last_week_start: date
) -> tuple[int, set[date]]:
    """Return the streak's week count, and the starts of the met weeks in the given range."""
    streak = get_streak(user_id, today)
    current_week_start = get_week_start(today)
    weeks = list_training_weeks(user_id, first_week_start, last_week_start + timedelta(days=6))
    met_week_starts = {week.week_start for week in weeks if week.is_met} - {current_week_start}
    if streak.is_current_week_met:
        met_week_starts.add(current_week_start)
    return streak.week_count, met_week_starts


def calculate_former_coach_streak(access: AthleteAccess, today: date) -> tuple[int, set[date]]:
    """Return the same from the visible sessions, and not from the current plan or intake."""
    parameters = {"user_id": access.athlete.id, "start": date.min, "end": today}
    rows = db.session.execute(TRAINING_WEEKS.where(build_history_filter(access)), parameters)
    weeks = [TrainingWeek(*row) for row in rows]
    met_week_starts = {week.week_start for week in weeks if week.is_met}
    return calculate_streak(weeks, today).week_count, met_week_starts
