import datetime
from uuid import UUID

from pydantic import Field

from kasrat.domain.enums import LoadType, Muscle
from kasrat.domain.trends import BodyMetric, ChartRange, RecordRecency, StrengthMetric
from kasrat.schemas.base import CalendarDate, Number, RequestModel, ResponseModel, TextId


class StrengthSeriesQuery(RequestModel):
    exercise_id: TextId
    range: ChartRange = ChartRange.QUARTER


class BodySeriesQuery(RequestModel):
    metric: BodyMetric
    range: ChartRange = ChartRange.QUARTER


class SeriesPointResponse(ResponseModel):
    date: datetime.date
    value: float


class SeriesResponse(ResponseModel):
    points: list[SeriesPointResponse] = Field(description="Oldest first, one for each date")


class TrendResponse(SeriesResponse):
    """The 12 weeks that end at the latest value. Weights are in kg and lengths in cm."""

    latest: SeriesPointResponse
    four_week_change: float | None


class StrengthTrendResponse(TrendResponse):
    exercise_id: str
    exercise_name: str
    metric: StrengthMetric


class StrengthTrendListResponse(ResponseModel):
    items: list[StrengthTrendResponse]


class BodyTrendResponse(TrendResponse):
    metric: BodyMetric


class BodyTrendListResponse(ResponseModel):
    items: list[BodyTrendResponse]
    body_fat_inputs: list[BodyMetric] = Field(
        description="The measurements that the estimate needs; empty when it has no formula"
    )
    days_since_check_in: int | None
    is_check_in_due: bool


class PersonalRecordResponse(ResponseModel):
    exercise_id: str
    exercise_name: str
    primary_muscle: Muscle
    load_type: LoadType
    weight_kg: Number
    reps: int
    seconds: int | None
    one_rep_max_kg: Number | None = Field(description="The best estimate on record")
    date: datetime.date
    recency: RecordRecency


class PersonalRecordListResponse(ResponseModel):
    items: list[PersonalRecordResponse]


class TrainingCalendarQuery(RequestModel):
    month: CalendarDate | None = Field(None, description="Any date of the month; default today")


class TrainingDayResponse(ResponseModel):
    date: datetime.date
    session_id: UUID = Field(description="The date's largest session")


class TrainingWeekResponse(ResponseModel):
    week_start: datetime.date
    is_met: bool


class TrainingCalendarResponse(ResponseModel):
    month: datetime.date
    today: datetime.date
    first_session_date: datetime.date | None
    streak_weeks: int
    days: list[TrainingDayResponse]
    weeks: list[TrainingWeekResponse] = Field(description="Each week that overlaps the month")


class WeeklySummaryResponse(ResponseModel):
    client_id: UUID
    week_start: datetime.date
    sets_done: int
    sets_prescribed: int
    prs: int
    weight_change_kg: Number | None
    text: str


class WeeklySummaryQuery(RequestModel):
    cursor: CalendarDate | None = None


class WeeklySummaryListResponse(ResponseModel):
    items: list[WeeklySummaryResponse]
    next_cursor: datetime.date | None
