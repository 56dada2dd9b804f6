import datetime
from typing import Annotated

from pydantic import Field

from kasrat.domain.one_rep_max import OneRepMaxSource
from kasrat.schemas.base import CalendarDate, Number, RequestModel, ResponseModel, WeightKg


class OneRepMaxRequest(RequestModel):
    kg: Annotated[WeightKg, Field(ge=1)]
    source: OneRepMaxSource = OneRepMaxSource.TESTED
    date: CalendarDate | None = Field(default=None, description="Defaults to the athlete's today")


class OneRepMaxEntryResponse(ResponseModel):
    kg: Number
    source: OneRepMaxSource
    date: datetime.date


class OneRepMaxResponse(OneRepMaxEntryResponse):
    """The 1RM that loads are computed from. `entry` is the value that a person entered."""

    exercise_id: str
    is_outdated: bool
    entry: OneRepMaxEntryResponse | None


class OneRepMaxListResponse(ResponseModel):
    items: list[OneRepMaxResponse]
