"""Trends of body weight, tape measurements and the body-fat estimate."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Float, SQLColumnExpression, cast, select

from kasrat.access.athletes import AthleteAccess, get_athlete_history_access
from kasrat.access.check_ins import build_check_in_filter
from kasrat.clock import get_today
from kasrat.domain.enums import Sex
from kasrat.domain.trends import SPARKLINE_PERIOD, BodyMetric, ChartRange, get_range_start
from kasrat.models.base import db
from kasrat.models.check_in import CheckIn
from kasrat.models.intake import Intake
from kasrat.models.user import User
from kasrat.schemas.progress import (
    BodyTrendListResponse,
    BodyTrendResponse,
    SeriesPointResponse,
    SeriesResponse,
)
from kasrat.services.series import build_trend, select_series

CHECK_IN_INTERVAL_DAYS = 7
TREND_CHECK_IN_COUNT = 90

METRIC_COLUMNS: dict[BodyMetric, SQLColumnExpression[Decimal | None]] = {
    BodyMetric.WEIGHT: CheckIn.weight_kg,
    BodyMetric.BODY_FAT: CheckIn.body_fat_pct,
    BodyMetric.WAIST: CheckIn.waist_cm,
    BodyMetric.HIP: CheckIn.hip_cm,
    BodyMetric.NECK: CheckIn.neck_cm,
}
BODY_FAT_INPUTS: dict[Sex | None, list[BodyMetric]] = {
    Sex.MALE: [BodyMetric.WAIST, BodyMetric.NECK],
    Sex.FEMALE: [BodyMetric.WAIST, BodyMetric.NECK, BodyMetric.HIP],
}


def list_body_trends(viewer: User, user_id: UUID) -> BodyTrendListResponse:
    access = get_athlete_history_access(viewer, user_id)
    today = get_today(access.athlete.time_zone)
    rows = db.session.execute(
        select(CheckIn.date, *(cast(column, Float) for column in METRIC_COLUMNS.values()))
        .where(build_check_in_filter(access))
        .order_by(CheckIn.date.desc(), CheckIn.created_at.desc())
        .limit(TREND_CHECK_IN_COUNT)
    ).all()

    trends = []
    for column_index, metric in enumerate(METRIC_COLUMNS, start=1):
        values = {row[0]: row[column_index] for row in rows[::-1] if row[column_index] is not None}
        if values:
            start_date = max(values) - SPARKLINE_PERIOD
            points = [(day, value) for day, value in values.items() if day >= start_date]
            trends.append(BodyTrendResponse(metric=metric, **dict(build_trend(points, today))))

    sex = db.session.scalar(select(Intake.sex).where(Intake.user_id == user_id))
    elapsed_days = max(0, (today - rows[0][0]).days) if rows else None
    return BodyTrendListResponse(
        items=trends,
        body_fat_inputs=BODY_FAT_INPUTS.get(sex, []),
        days_since_check_in=elapsed_days,
        is_check_in_due=elapsed_days is None or elapsed_days >= CHECK_IN_INTERVAL_DAYS,
    )


def select_body_series(
    access: AthleteAccess, metric: BodyMetric, start_date: date, end_date: date
) -> list[SeriesPointResponse]:
    return select_series(
        CheckIn.date,
        METRIC_COLUMNS[metric],
        build_check_in_filter(access) & CheckIn.date.between(start_date, end_date),
        preference=CheckIn.created_at.desc(),
    )


def get_body_series(
    viewer: User, user_id: UUID, metric: BodyMetric, chart_range: ChartRange
) -> SeriesResponse:
    access = get_athlete_history_access(viewer, user_id)
    start_date = get_range_start(chart_range, get_today(access.athlete.time_zone))
    return SeriesResponse(points=select_body_series(access, metric, start_date, date.max))
