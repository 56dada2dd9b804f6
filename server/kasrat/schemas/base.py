"""Base models and field types of the API. JSON is camelCase; attributes are snake_case.

Each class name becomes an OpenAPI component, so it must be unique across this package.
"""

from datetime import UTC, date, datetime
from decimal import Decimal
from functools import partial
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel
from werkzeug.datastructures import FileStorage

from kasrat.domain import limits
from kasrat.domain.units import KG_DECIMAL_COUNT, round_half_up

EARLIEST_INSTANT = datetime(1900, 1, 1, tzinfo=UTC)
LATEST_INSTANT = datetime(2100, 1, 1, tzinfo=UTC)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class RequestModel(ApiModel):
    model_config = ConfigDict(
        extra="forbid", allow_inf_nan=False, str_strip_whitespace=True, arbitrary_types_allowed=True
    )

    @field_validator("*")
    @classmethod
    def reject_nul_characters(cls, value: object) -> object:
        """PostgreSQL cannot store U+0000 in text."""
        for item in value if isinstance(value, list) else (value,):
            if isinstance(item, str) and "\x00" in item:
                raise ValueError("text must not contain U+0000")
        return value


class ResponseModel(ApiModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


def require_all_properties(schema: dict[str, Any]) -> None:
    schema["required"] = list(schema["properties"])


class DocumentModel(RequestModel):
    """A model that requests, responses and JSONB columns share, with one schema for all three."""

    model_config = ConfigDict(json_schema_extra=require_all_properties)

    def dump_document(self) -> dict[str, Any]:
        return self.model_dump(mode="json")


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


class PageQuery(RequestModel):
    cursor: Annotated[str, Field(max_length=200)] | None = None


def limit_precision(value: object) -> object:
    """Read text as a float. Exact arithmetic on "1e-999999999" would block the worker."""
    try:
        return float(value) if isinstance(value, str) else value
    except ValueError:
        raise ValueError("text must be a number") from None


# An exact Decimal in Python and a plain number in JSON.
Number = Annotated[
    Decimal,
    PlainSerializer(float, return_type=float, when_used="json"),
    WithJsonSchema({"type": "number"}),
]
RequestNumber = Annotated[Number, BeforeValidator(limit_precision)]
WeightKg = Annotated[
    RequestNumber,
    Field(ge=0, le=limits.MAX_WEIGHT_KG),
    AfterValidator(partial(round_half_up, decimal_count=KG_DECIMAL_COUNT)),
]
Reps = Annotated[int, Field(ge=0, le=limits.MAX_REPS)]
SetSeconds = Annotated[int, Field(ge=0, le=limits.MAX_SET_SECONDS)]
RestSeconds = Annotated[int, Field(ge=0, le=limits.MAX_REST_SECONDS)]
Weekday = Annotated[int, Field(ge=1, le=7, description="ISO weekday: 1 is Monday")]
Name = Annotated[str, Field(min_length=1, max_length=limits.MAX_NAME_LENGTH)]
Note = Annotated[str, Field(max_length=limits.MAX_NOTE_LENGTH)]
TextId = Annotated[str, Field(min_length=1, max_length=100)]
CalendarDate = Annotated[date, Field(ge=EARLIEST_INSTANT.date(), le=LATEST_INSTANT.date())]
Instant = Annotated[
    AwareDatetime,
    Field(ge=EARLIEST_INSTANT, le=LATEST_INSTANT),
    # PostgreSQL refuses a UTC offset of 16 hours or more.
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]
UploadedFile = Annotated[FileStorage, WithJsonSchema({"type": "string", "format": "binary"})]
