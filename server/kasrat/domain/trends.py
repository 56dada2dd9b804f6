"""Trends of strength and body measurements."""

from collections.abc import Sequence
from datetime import date, timedelta
from enum import StrEnum, auto

from kasrat.domain.dates import get_week_start
from kasrat.domain.enums import LoadType
from kasrat.domain.units import KG_DECIMAL_COUNT

CHANGE_PERIOD = timedelta(weeks=4)
SPARKLINE_PERIOD = timedelta(weeks=12)


class StrengthMetric(StrEnum):
    E1RM = auto()
    REPS = auto()
    SECONDS = auto()
    ASSISTANCE = auto()


class BodyMetric(StrEnum):
    WEIGHT = auto()
    BODY_FAT = auto()
    WAIST = auto()
    HIP = auto()
    NECK = auto()


class ChartRange(StrEnum):
    MONTH = auto()
    QUARTER = auto()
    YEAR = auto()
    ALL = auto()


class RecordRecency(StrEnum):
    THIS_WEEK = auto()
    THIS_MONTH = auto()
    EARLIER = auto()


STRENGTH_METRICS = {
    LoadType.WEIGHT: StrengthMetric.E1RM,
    LoadType.BODYWEIGHT: StrengthMetric.REPS,
    LoadType.TIMED: StrengthMetric.SECONDS,
    LoadType.ASSISTED: StrengthMetric.ASSISTANCE,
}
RANGE_DAYS = {ChartRange.MONTH: 31, ChartRange.QUARTER: 92, ChartRange.YEAR: 366}


def get_range_start(chart_range: ChartRange, today: date) -> date:
    if chart_range is ChartRange.ALL:
        return date.min
    return today - timedelta(days=RANGE_DAYS[chart_range])


def calculate_recent_change(points: Sequence[tuple[date, float]], today: date) -> float | None:
    """Return the change over the CHANGE_PERIOD that ends on today. points is sorted by date.

    The baseline is the last point before the period, or the period's first when that point is
    more than another CHANGE_PERIOD old: a gain over a long break is not a 4-week change.
    """
    period_start = today - CHANGE_PERIOD
    earlier_values = [
        value for day, value in points if period_start - CHANGE_PERIOD <= day <= period_start
    ]
    values = earlier_values[-1:] + [value for day, value in points if day > period_start]
    return round(values[-1] - values[0], KG_DECIMAL_COUNT) if len(values) > 1 else None


def get_record_recency(record_date: date, today: date) -> RecordRecency:
    if record_date >= get_week_start(today):
        return RecordRecency.THIS_WEEK
    if record_date >= today.replace(day=1):
        return RecordRecency.THIS_MONTH
    return RecordRecency.EARLIER
