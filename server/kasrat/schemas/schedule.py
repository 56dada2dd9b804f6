from datetime import date, datetime, timedelta
from typing import Annotated, Literal, Self
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, model_validator

from kasrat.domain.enums import AppointmentOutcome
from kasrat.domain.recurrence import (
    DEFAULT_DURATION_MINUTES,
    MAX_DURATION_MINUTES,
    MIN_DURATION_MINUTES,
)
from kasrat.schemas.base import CalendarDate, Instant, RequestModel, ResponseModel, Weekday
from kasrat.schemas.users import TimeZoneName

MAX_QUERY_RANGE_DAYS = 62

DurationMinutes = Annotated[int, Field(ge=MIN_DURATION_MINUTES, le=MAX_DURATION_MINUTES)]
LocalTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", description="HH:MM")]
Weekdays = Annotated[
    list[Weekday], Field(min_length=1, max_length=7), AfterValidator(lambda days: sorted(set(days)))
]


class AppointmentRangeQuery(RequestModel):
    """`start` is inclusive and `end` is exclusive."""

    start: Instant
    end: Instant

    @model_validator(mode="after")
    def check_range(self) -> Self:
        if not timedelta() < self.end - self.start <= timedelta(days=MAX_QUERY_RANGE_DAYS):
            raise ValueError(f"end must follow start by at most {MAX_QUERY_RANGE_DAYS} days")
        return self


class AppointmentTimeRequest(RequestModel):
    at: Instant
    duration_minutes: DurationMinutes = DEFAULT_DURATION_MINUTES


class AppointmentCreateRequest(AppointmentTimeRequest):
    id: UUID = Field(default_factory=uuid4)
    client_id: UUID


class AppointmentOutcomeRequest(RequestModel):
    outcome: Literal["scheduled", "completed", "missed", "cancelled"]


class RecurrenceRequest(RequestModel):
    """`timeZone` defaults to the coach's."""

    weekdays: Weekdays
    time: LocalTime
    time_zone: TimeZoneName | None = None
    duration_minutes: DurationMinutes = DEFAULT_DURATION_MINUTES
    end_date: CalendarDate | None = None


class ScheduleRuleCreateRequest(RecurrenceRequest):
    id: UUID = Field(default_factory=uuid4)
    client_id: UUID
    start_date: CalendarDate


class ScheduleRuleResponse(ResponseModel):
    id: UUID
    client_id: UUID
    weekdays: list[int]
    time: str
    time_zone: str
    duration_minutes: int
    start_date: date
    end_date: date | None


class AppointmentWorkoutResponse(ResponseModel):
    """The client's planned workout that is due on the appointment's date."""

    program_day_ref: UUID
    title: str
    week: int
    week_count: int
    is_finished: bool


class AppointmentResponse(ResponseModel):
    id: UUID
    rule_id: UUID | None
    client_id: UUID
    client_name: str
    # The athlete to log for; null unless the client is active.
    user_id: UUID | None
    is_read_only: bool
    at: datetime
    duration_minutes: int
    outcome: AppointmentOutcome
    moved_from: datetime | None
    moved_to: datetime | None
    rule: ScheduleRuleResponse | None
    workout: AppointmentWorkoutResponse | None


class AppointmentListResponse(ResponseModel):
    items: list[AppointmentResponse]


class NextAppointmentResponse(ResponseModel):
    appointment: AppointmentResponse | None


class ClientScheduleResponse(ResponseModel):
    is_read_only: bool
    # The next scheduled occurrence of each rule.
    series: list[AppointmentResponse]
    upcoming: list[AppointmentResponse]
    recent: list[AppointmentResponse]


class AthleteAppointmentResponse(ResponseModel):
    id: UUID
    at: datetime
    duration_minutes: int
    coach_name: str


class AthleteNextAppointmentResponse(ResponseModel):
    appointment: AthleteAppointmentResponse | None
