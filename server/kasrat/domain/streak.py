"""Consecutive weeks, Monday to Sunday, that met their planned day count."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta

ONE_WEEK = timedelta(weeks=1)


@dataclass(frozen=True)
class TrainingWeek:
    week_start: date
    trained_day_count: int
    planned_day_count: int

    @property
    def is_met(self) -> bool:
        return self.trained_day_count >= max(self.planned_day_count, 1)


@dataclass(frozen=True)
class Streak:
    week_count: int
    is_current_week_met: bool


def calculate_streak(weeks: Iterable[TrainingWeek], today: date) -> Streak:
    """Return the streak on the local date today. A week absent from weeks is not met.

    The current week extends the streak once met, and never breaks it.
    """
    met_week_starts = {week.week_start for week in weeks if week.is_met}
    current_week_start = today - timedelta(days=today.weekday())
    is_current_week_met = current_week_start in met_week_starts

    week_count = int(is_current_week_met)
    week_start = current_week_start - ONE_WEEK
    while week_start in met_week_starts:
        week_count += 1
        week_start -= ONE_WEEK
    return Streak(week_count, is_current_week_met)
