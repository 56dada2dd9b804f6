"""What a weekly summary says about one Monday-to-Sunday week."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from kasrat.domain.dates import ONE_WEEK


@dataclass(frozen=True)
class WeekTotals:
    workout_count: int = 0
    sets_done: int = 0
    sets_prescribed: int = 0
    record_count: int = 0


def list_completed_weeks(first_week_start: date, today: date) -> list[date]:
    """Return the Monday of each week from first_week_start whose Sunday is before today."""
    week_count = (today - first_week_start) // ONE_WEEK
    return [first_week_start + index * ONE_WEEK for index in range(week_count)]


def calculate_weight_change(
    weights_kg: Sequence[tuple[date, Decimal]], week_start: date
) -> Decimal | None:
    """Return the week's last weight minus the last weight before the week.

    weights_kg is sorted by date. Without an earlier weight, the week's first is the baseline.
    """
    earlier_weights = [weight for day, weight in weights_kg if day < week_start]
    week_weights = [
        weight for day, weight in weights_kg if week_start <= day < week_start + ONE_WEEK
    ]
    compared_weights = earlier_weights[-1:] + week_weights
    if len(compared_weights) < 2:
        return None
    return compared_weights[-1] - compared_weights[0]


def describe_week(totals: WeekTotals) -> str:
    """Return one sentence made of counts only, so it can outlive the client's account."""
    planned_sets = format_count(totals.sets_prescribed, "planned set")
    if totals.sets_done == 0:
        if totals.sets_prescribed == 0:
            return "No workouts were planned or logged."
        return f"No workouts were logged, with {planned_sets}."

    workouts = format_count(totals.workout_count, "workout")
    logged_sets = format_count(totals.sets_done, "set")
    if totals.sets_prescribed == 0:
        sentence = f"Logged {logged_sets} in {workouts}"
    elif totals.sets_done < totals.sets_prescribed:
        sentence = f"Logged {totals.sets_done} of {planned_sets} in {workouts}"
    elif totals.sets_done == totals.sets_prescribed:
        sentence = f"Stayed on plan with {logged_sets} in {workouts}"
    else:
        sentence = f"Logged {logged_sets} in {workouts}, more than planned"
    if totals.record_count:
        return f"{sentence}, and set {format_count(totals.record_count, 'new record')}."
    return f"{sentence}."


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"
