"""Chart series whose size does not grow with history."""

from collections.abc import Sequence
from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, Float, Integer, SQLColumnExpression, cast, func, select
from sqlalchemy.dialects.postgresql import distinct_on

from kasrat.domain.trends import calculate_recent_change
from kasrat.models.base import db
from kasrat.schemas.progress import SeriesPointResponse, TrendResponse

MAX_SERIES_POINT_COUNT = 100


def select_series(
    date_column: SQLColumnExpression[date],
    value_column: SQLColumnExpression[Any],
    condition: ColumnElement[bool],
    preference: SQLColumnExpression[Any],
) -> list[SeriesPointResponse]:
    """Return about MAX_SERIES_POINT_COUNT points at most, oldest first.

    Dates are grouped into equal intervals, and each interval keeps the row that sorts first by
    preference. The first and last dates are intervals of their own, so both ends are exact.
    """
    condition &= value_column.is_not(None)
    first_date, last_date = db.session.execute(
        select(func.min(date_column), func.max(date_column)).where(condition)
    ).one()
    if first_date is None:
        return []
    interval_days = (last_date - first_date).days // MAX_SERIES_POINT_COUNT + 1
    day_offset = cast(date_column - first_date, Integer)
    interval_index = (day_offset + interval_days - 1) // interval_days + cast(
        date_column == last_date, Integer
    )
    rows = db.session.execute(
        select(date_column, cast(value_column, Float))
        .where(condition)
        .ext(distinct_on(interval_index))
        .order_by(interval_index, preference)
    )
    return [SeriesPointResponse(date=day, value=value) for day, value in rows]


def build_trend(points: Sequence[tuple[date, float]], today: date) -> TrendResponse:
    """points is not empty, and is sorted by date with one entry for each date."""
    responses = [SeriesPointResponse(date=day, value=value) for day, value in points]
    return TrendResponse(
        points=responses,
        latest=responses[-1],
        four_week_change=calculate_recent_change(points, today),
    )
