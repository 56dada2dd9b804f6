from collections import Counter
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, PrivateAttr, model_validator

from kasrat.domain.enums import (
    Equipment,
    Experience,
    Goal,
    ProgramSource,
    ProgramStatus,
    WeightUnit,
)
from kasrat.domain.limits import MAX_PROGRAM_WEEKS
from kasrat.domain.loads import DEFAULT_INTENSITY_CAP
from kasrat.domain.program_calendar import DAYS_PER_WEEK
from kasrat.domain.units import round_half_up
from kasrat.schemas.base import (
    CalendarDate,
    Name,
    Number,
    RequestModel,
    RequestNumber,
    ResponseModel,
    Weekday,
)
from kasrat.schemas.prescription import ProgramDay

IntensityCap = Annotated[RequestNumber, Field(ge=Decimal("0.5"), le=1, decimal_places=2)]


class ProgramContent(RequestModel):
    title: Name
    weeks: Annotated[int, Field(ge=1, le=MAX_PROGRAM_WEEKS)]
    days: Annotated[list[ProgramDay], Field(max_length=MAX_PROGRAM_WEEKS * DAYS_PER_WEEK)]
    pct_cap: IntensityCap = Field(default_factory=lambda: round_half_up(DEFAULT_INTENSITY_CAP, 2))

    @model_validator(mode="after")
    def validate_days(self) -> Self:
        if any(day.week > self.weeks for day in self.days):
            raise ValueError(f"a day's week must not exceed weeks ({self.weeks})")
        if max(Counter(day.week for day in self.days).values(), default=0) > DAYS_PER_WEEK:
            raise ValueError(f"a week must have at most {DAYS_PER_WEEK} days")
        if len({(day.week, day.id) for day in self.days}) < len(self.days):
            raise ValueError("a day's id must be unique within its week")
        if any(len({row.id for row in day.exercises}) < len(day.exercises) for day in self.days):
            raise ValueError("an exercise row's id must be unique within its day")
        return self


class ProgramTargetRequest(RequestModel):
    """Whom a new program is for: a client, nobody (a template) or, by default, the caller."""

    id: UUID | None = None
    client_id: UUID | None = None
    is_template: bool = False

    @model_validator(mode="after")
    def validate_target(self) -> Self:
        if self.is_template and self.client_id:
            raise ValueError("a template must not have a clientId")
        return self


class CreateProgramRequest(ProgramTargetRequest, ProgramContent):
    pass


class SaveProgramRequest(ProgramContent):
    version: Annotated[int, Field(ge=1, description="The version that the edits are based on")]


class PublishProgramRequest(RequestModel):
    start_date: CalendarDate | None = None
    weekdays: Annotated[list[Weekday], Field(min_length=1, max_length=DAYS_PER_WEEK)] | None = None
    version: Annotated[int, Field(ge=1, description="The version that was reviewed")] | None = None


class ProgramListScope(StrEnum):
    PERSONAL = auto()
    TEMPLATES = auto()
    COACHED = auto()


class ProgramListQuery(RequestModel):
    scope: ProgramListScope = ProgramListScope.PERSONAL
    client_id: Annotated[UUID | None, Field(description="Overrides scope")] = None


class ProgramSummaryResponse(ResponseModel):
    id: UUID
    owner_id: UUID | None
    client_id: UUID | None
    athlete_id: UUID | None
    revision_of_id: UUID | None
    is_template: bool
    title: str
    weeks: int
    days_per_week: int
    featured_exercise_id: str | None
    status: ProgramStatus
    source: ProgramSource
    start_date: date | None
    weekdays: list[int]
    published_at: datetime | None
    updated_at: datetime
    version: int
    client_name: Annotated[str | None, Field(description="Only for the owner")] = None
    coach_name: Annotated[str | None, Field(description="Only for a coached athlete")] = None
    current_week: Annotated[
        int | None, Field(description="0 before startDate, above weeks after the last week")
    ] = None


class ProgramListResponse(ResponseModel):
    items: list[ProgramSummaryResponse]


class ProgramHeaderResponse(ProgramSummaryResponse):
    pct_cap: Number
    rationale: Annotated[str | None, Field(description="Only for the owner")]
    unit: Annotated[WeightUnit, Field(description="The athlete's unit")] = WeightUnit.KG
    can_edit: bool = False
    can_archive: bool = False


class ProgramResponse(ProgramHeaderResponse):
    days: list[ProgramDay]


class SerializedProgramResponse(ProgramResponse):
    """A ProgramResponse that is already JSON text, so it has no `days` attribute.

    Parsing and re-serializing the stored `days` would cost many times the rest of the request.
    """

    _json: str = PrivateAttr()

    @classmethod
    def assemble(cls, header: ProgramHeaderResponse, days_json: str) -> "SerializedProgramResponse":
        response = cls.model_construct(**dict(header))
        response._json = f'{header.model_dump_json().removesuffix("}")},"days":{days_json}}}'
        return response

    def model_dump_json(self, **_options: object) -> str:
        return self._json


class ProgramWorkoutResponse(ResponseModel):
    id: UUID
    week: int
    day_id: str
    due_date: date
    finished_session_id: UUID | None


class ProgramWorkoutListResponse(ResponseModel):
    items: list[ProgramWorkoutResponse]


class StarterPlanResponse(ResponseModel):
    id: str
    title: str
    summary: str
    goal: Goal
    experience: Experience
    equipment: list[Equipment]
    weeks: int
    first_week_days: list[ProgramDay]


class StarterPlanListResponse(ResponseModel):
    items: list[StarterPlanResponse]
