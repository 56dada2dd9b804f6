"""Geometry of the report's line charts, in percent of the plot area from its top left corner."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

MAX_VALUE_INTERVAL_COUNT = 3
MIN_VALUE_SPAN = 2


@dataclass(frozen=True)
class DatedValue:
    date: date
    value: float


@dataclass(frozen=True)
class ChartLayout:
    points: list[tuple[float, float]]
    value_ticks: list[tuple[float, float]]
    """Pairs of a round value and its y position."""
    date_ticks: list[date]
    """Evenly spaced from the left edge to the right edge; a single date is centered."""


def calculate_round_ticks(low: float, high: float) -> list[float]:
    """Return multiples of 1, 2 or 5 times a power of ten that enclose low and high."""
    padding = max(0, MIN_VALUE_SPAN - (high - low)) / 2
    low, high = max(0, low - padding), high + padding
    min_step = (high - low) / MAX_VALUE_INTERVAL_COUNT
    magnitude = 10.0 ** math.floor(math.log10(min_step))
    step = next(factor * magnitude for factor in (1, 2, 5, 10) if factor * magnitude >= min_step)
    return [index * step for index in range(math.floor(low / step), math.ceil(high / step) + 1)]


def calculate_chart_layout(points: Sequence[DatedValue]) -> ChartLayout:
    """points is not empty and is sorted by date."""
    values = [point.value for point in points]
    ticks = calculate_round_ticks(min(values), max(values))
    first_date = points[0].date
    span_days = (points[-1].date - first_date).days

    def calculate_x(point_date: date) -> float:
        return round(100 * (point_date - first_date).days / span_days, 2) if span_days else 50

    def calculate_y(value: float) -> float:
        return round(100 * (ticks[-1] - value) / (ticks[-1] - ticks[0]), 2)

    day_offsets = {0, span_days // 2, span_days} if span_days >= 14 else {0, span_days}
    return ChartLayout(
        points=[(calculate_x(point.date), calculate_y(point.value)) for point in points],
        value_ticks=[(tick, calculate_y(tick)) for tick in ticks],
        date_ticks=[first_date + timedelta(days=offset) for offset in sorted(day_offsets)],
    )
