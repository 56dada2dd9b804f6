"""Strength trends, read from the per-session roll-ups."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Float, SQLColumnExpression, case, cast, func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by

from kasrat.access.athletes import AthleteAccess, get_athlete_history_access
from kasrat.access.sessions import build_result_filter
from kasrat.clock import get_today
from kasrat.domain.enums import LoadType
from kasrat.domain.trends import (
    SPARKLINE_PERIOD,
    STRENGTH_METRICS,
    ChartRange,
    StrengthMetric,
    get_range_start,
)
from kasrat.models.base import db
from kasrat.models.exercise import Exercise
from kasrat.models.exercise_result import AthleteExerciseStats, ExerciseResult
from kasrat.models.user import User
from kasrat.schemas.progress import (
    SeriesPointResponse,
    SeriesResponse,
    StrengthTrendListResponse,
    StrengthTrendResponse,
)
from kasrat.services.series import build_trend, select_series

METRIC_COLUMNS: dict[LoadType, SQLColumnExpression[Decimal | int | None]] = {
    LoadType.WEIGHT: ExerciseResult.e1rm_kg,
    # Reps with added weight are not comparable with unloaded reps.
    LoadType.BODYWEIGHT: case((ExerciseResult.best_weight_kg == 0, ExerciseResult.best_reps)),
    LoadType.TIMED: ExerciseResult.best_seconds,
    LoadType.ASSISTED: ExerciseResult.best_weight_kg,
}


def list_strength_trends(viewer: User, user_id: UUID) -> StrengthTrendListResponse:
    """Return a trend for each exercise: current lifts first, then by metric and by value."""
    access = get_athlete_history_access(viewer, user_id)
    value = case(METRIC_COLUMNS, value=Exercise.load_type)
    is_charted = (
        build_result_filter(access)
        & (ExerciseResult.exercise_id == Exercise.id)
        & value.is_not(None)
    )
    latest = (
        select(ExerciseResult.started_at)
        .where(is_charted)
        .order_by(ExerciseResult.started_at.desc())
        .limit(1)
        .lateral()
    )
    recent = (
        select(
            aggregate_in_time_order(ExerciseResult.local_date).label("dates"),
            aggregate_in_time_order(cast(value, Float)).label("measures"),
        )
        .where(is_charted, ExerciseResult.started_at >= latest.c.started_at - SPARKLINE_PERIOD)
        .lateral()
    )
    statement = (
        select(Exercise.id, Exercise.name, Exercise.load_type, recent.c.dates, recent.c.measures)
        .join(AthleteExerciseStats, AthleteExerciseStats.exercise_id == Exercise.id)
        .join(latest, true())
        .join(recent, true())
        .where(AthleteExerciseStats.user_id == user_id)
    )
    today = get_today(access.athlete.time_zone)
    trends = [
        StrengthTrendResponse(
            exercise_id=row.id,
            exercise_name=row.name,
            metric=STRENGTH_METRICS[row.load_type],
            **dict(build_trend(keep_daily_best(row.dates, row.measures, row.load_type), today)),
        )
        for row in db.session.execute(statement)
    ]
    trends.sort(
        key=lambda trend: (
            trend.four_week_change is None,
            list(StrengthMetric).index(trend.metric),
            -trend.latest.value,
        )
    )
    return StrengthTrendListResponse(items=trends)


def aggregate_in_time_order(column: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    return func.array_agg(aggregate_order_by(column, ExerciseResult.started_at))


def keep_daily_best(
    dates: Sequence[date], values: Sequence[float], load_type: LoadType
) -> list[tuple[date, float]]:
    select_best = min if load_type is LoadType.ASSISTED else max
    best_values: dict[date, float] = {}
    for day, value in zip(dates, values, strict=True):
        best_values[day] = select_best(value, best_values.get(day, value))
    return sorted(best_values.items())


def select_strength_series(
    access: AthleteAccess, exercise_id: str, load_type: LoadType, start_date: date, end_date: date
) -> list[SeriesPointResponse]:
    value = METRIC_COLUMNS[load_type]
    return select_series(
        ExerciseResult.local_date,
        value,
        build_result_filter(access)
        & (ExerciseResult.exercise_id == exercise_id)
        & ExerciseResult.local_date.between(start_date, end_date),
        preference=value.asc() if load_type is LoadType.ASSISTED else value.desc(),
    )


def get_strength_series(
    viewer: User, user_id: UUID, exercise_id: str, chart_range: ChartRange
) -> SeriesResponse:
    access = get_athlete_history_access(viewer, user_id)
    load_type = db.session.scalar(select(Exercise.load_type).where(Exercise.id == exercise_id))
    if load_type is None:
        return SeriesResponse(points=[])
    start_date = get_range_start(chart_range, get_today(access.athlete.time_zone))
    return SeriesResponse(
        points=select_strength_series(access, exercise_id, load_type, start_date, date.max)
    )
