from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainValidator, ValidationError

from kasrat.domain import limits
from kasrat.domain.enums import SetKind
from kasrat.schemas.base import (
    Instant,
    Number,
    Reps,
    RequestModel,
    RequestNumber,
    ResponseModel,
    SetSeconds,
    TextId,
    WeightKg,
)

MAX_POSITION = 10_000
MAX_REVISION = 1_000_000

Position = Annotated[int, Field(ge=0, le=MAX_POSITION)]


class LoggedSetRequest(RequestModel):
    """One revision of a set. An edit or a deletion repeats the id with a higher revision."""

    id: UUID
    session_id: UUID
    exercise_id: TextId
    weight_kg: WeightKg
    reps: Reps
    rpe: Annotated[RequestNumber, Field(ge=limits.MIN_RPE, le=limits.MAX_RPE)] | None = None
    logged_at: Instant
    synced: bool = Field(default=False, description="The device's own state; ignored")
    seconds: SetSeconds | None = None
    kind: SetKind = SetKind.WORKING
    entry_id: TextId | None = Field(
        default=None, description="Default: the session's first entry of exerciseId"
    )
    exercise_position: Position = 0
    set_position: Position = 0
    prescribed_set_index: Position | None = None
    revision: Annotated[int, Field(ge=1, le=MAX_REVISION)] = 1
    is_deleted: bool = False


@dataclass(frozen=True)
class InvalidLoggedSet:
    """A batch item that failed validation. It is rejected alone, and the others are stored."""

    id: str
    field: str | None


def parse_batch_item(value: object) -> LoggedSetRequest | InvalidLoggedSet:
    try:
        return LoggedSetRequest.model_validate(value)
    except ValidationError as error:
        set_id = value.get("id") if isinstance(value, dict) else None
        location = error.errors()[0]["loc"]
        return InvalidLoggedSet(
            id=set_id if isinstance(set_id, str) and set_id.isascii() else "",
            field=str(location[0]) if location else None,
        )


class SetBatchRequest(RequestModel):
    sets: Annotated[
        list[
            Annotated[
                LoggedSetRequest | InvalidLoggedSet,
                PlainValidator(parse_batch_item, json_schema_input_type=LoggedSetRequest),
            ]
        ],
        Field(max_length=limits.MAX_BATCH_SET_COUNT),
    ]


class SetUploadStatus(StrEnum):
    STORED = auto()
    DUPLICATE = auto()
    REJECTED = auto()


class SetRejectionCode(StrEnum):
    INVALID_SET = auto()
    SESSION_NOT_FOUND = auto()
    EXERCISE_NOT_FOUND = auto()
    CLIENT_READ_ONLY = auto()


class SetUploadResult(ResponseModel):
    id: str
    status: SetUploadStatus
    code: SetRejectionCode | None = None
    field: str | None = None


class SetBatchResponse(ResponseModel):
    results: list[SetUploadResult]


class LoggedSetResponse(ResponseModel):
    id: UUID
    session_id: UUID
    exercise_id: str
    entry_id: str
    exercise_position: int
    set_position: int
    prescribed_set_index: int | None
    kind: SetKind
    weight_kg: Number
    reps: int
    seconds: int | None
    rpe: Number | None
    logged_at: datetime
    revision: int
