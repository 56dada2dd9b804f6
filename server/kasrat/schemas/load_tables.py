from datetime import date
from typing import Annotated

from pydantic import Field

from kasrat.domain.enums import WeightUnit
from kasrat.domain.one_rep_max import OneRepMaxSource
from kasrat.schemas.base import Number, ResponseModel


class LoadTableResponse(ResponseModel):
    exercise_id: str
    one_rep_max_kg: Number
    source: OneRepMaxSource
    date: date
    loads_kg: Annotated[
        list[Number | None],
        Field(description="Uncapped loads for 1% to 100%; null where the load rounds to 0"),
    ]


class LoadTableListResponse(ResponseModel):
    unit: WeightUnit
    empty_bar_kg: Number
    items: list[LoadTableResponse]
