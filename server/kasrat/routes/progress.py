from uuid import UUID

from flask import Blueprint

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.progress import (
    BodySeriesQuery,
    BodyTrendListResponse,
    PersonalRecordListResponse,
    SeriesResponse,
    StrengthSeriesQuery,
    StrengthTrendListResponse,
    TrainingCalendarQuery,
    TrainingCalendarResponse,
    WeeklySummaryListResponse,
    WeeklySummaryQuery,
)
from kasrat.services import (
    body_progress,
    personal_records,
    strength_progress,
    training_calendar,
    weekly_summaries,
)

blueprint = Blueprint("progress", __name__, url_prefix="/users/<uuid:user_id>")


@blueprint.get("/progress/strength")
@declare_endpoint()
def list_strength_trends(user_id: UUID) -> StrengthTrendListResponse:
    return strength_progress.list_strength_trends(get_current_user(), user_id)


@blueprint.get("/progress/strength/series")
@declare_endpoint()
def get_strength_series(user_id: UUID, query: StrengthSeriesQuery) -> SeriesResponse:
    return strength_progress.get_strength_series(
        get_current_user(), user_id, query.exercise_id, query.range
    )


@blueprint.get("/progress/records")
@declare_endpoint()
def list_exercise_records(user_id: UUID) -> PersonalRecordListResponse:
    return personal_records.list_exercise_records(get_current_user(), user_id)


@blueprint.get("/progress/body")
@declare_endpoint()
def list_body_trends(user_id: UUID) -> BodyTrendListResponse:
    return body_progress.list_body_trends(get_current_user(), user_id)


@blueprint.get("/progress/body/series")
@declare_endpoint()
def get_body_series(user_id: UUID, query: BodySeriesQuery) -> SeriesResponse:
    return body_progress.get_body_series(get_current_user(), user_id, query.metric, query.range)


@blueprint.get("/progress/calendar")
@declare_endpoint()
def get_training_calendar(user_id: UUID, query: TrainingCalendarQuery) -> TrainingCalendarResponse:
    return training_calendar.get_training_calendar(get_current_user(), user_id, query.month)


@blueprint.get("/weekly-summaries")
@declare_endpoint()
def list_weekly_summaries(user_id: UUID, query: WeeklySummaryQuery) -> WeeklySummaryListResponse:
    return weekly_summaries.list_weekly_summaries(get_current_user(), user_id, query.cursor)
