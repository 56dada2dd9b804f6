"""Consecutive weeks, Monday to Sunday, that met their planned day count."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import date

from kasrat.domain.dates import ONE_WEEK, get_week_start


@dataclass(frozen=True)
class Streak:
    week_count: int
    is_current_week_met: bool


@dataclass(frozen=True)
class TrainingWeek:
    week_start: date
    trained_day_count: int
    planned_day_count: int
    # The number of consecutive met weeks that end directly before this one.
    prior_streak_week_count: int = 0

    @property
    def is_met(self) -> bool:
        return self.trained_day_count >= max(self.planned_day_count, 1)

    @property
    def streak(self) -> Streak:
        """The streak during this week, which extends it once met and never breaks it."""
        return Streak(self.prior_streak_week_count + self.is_met, self.is_met)


def count_prior_streaks(
    weeks: Iterable[TrainingWeek], previous_week: TrainingWeek | None = None
) -> list[TrainingWeek]:
    """Return weeks in order, with prior_streak_week_count continued from previous_week.

    A week absent from weeks is not met.
    """
    counted_weeks = []
    for week in sorted(weeks, key=lambda item: item.week_start):
        week_count = 0
        if previous_week and previous_week.week_start + ONE_WEEK == week.week_start:
            week_count = previous_week.streak.week_count if previous_week.is_met else 0
        previous_week = replace(week, prior_streak_week_count=week_count)
        counted_weeks.append(previous_week)
    return counted_weeks


def calculate_streak(weeks: Iterable[TrainingWeek], today: date) -> Streak:
    """Return the streak on the local date today, from all of the weeks up to it."""
    week_start = get_week_start(today)
    week_by_start = {week_start: TrainingWeek(week_start, 0, 0)} | {
        week.week_start: week for week in weeks if week.week_start <= week_start
    }
    return count_prior_streaks(week_by_start.values())[-1].streak
