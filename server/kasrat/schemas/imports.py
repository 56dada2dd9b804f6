from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, Json, WithJsonSchema

from kasrat.domain.enums import Muscle, WeightUnit
from kasrat.domain.log_files.errors import SkipReason
from kasrat.domain.log_files.timestamps import DateOrder
from kasrat.schemas.base import RequestModel, ResponseModel, TextId, UploadedFile


class ImportRequest(RequestModel):
    file: UploadedFile
    unit: WeightUnit | None = None
    date_order: DateOrder | None = None
    exercise_matches: Annotated[
        Json[dict[str, TextId | None]] | None,
        WithJsonSchema({"type": "string"}),
        Field(description="JSON: a file's name to an exercise id, or to null for a new exercise"),
    ] = None


class SkippedRowResponse(ResponseModel):
    line_number: int
    reason: SkipReason
    column_name: str | None


class ExerciseMatchResponse(ResponseModel):
    """`exerciseId` is null when the name becomes a custom exercise."""

    name: str
    set_count: int
    exercise_id: str | None
    exercise_name: str
    primary_muscle: Muscle


class ImportPreviewResponse(ResponseModel):
    """Counts and dates leave out the workouts that the log already has."""

    workout_count: int
    set_count: int
    duplicate_workout_count: int
    first_date: date | None
    last_date: date | None
    is_unit_required: bool
    exercises: list[ExerciseMatchResponse]
    skipped_row_count: int
    skipped_rows: list[SkippedRowResponse] = Field(description="At most the first 200")


class ImportResultResponse(ImportPreviewResponse):
    id: UUID | None = Field(description="Null when the file added nothing")


class HistoryImportResponse(ResponseModel):
    id: UUID
    file_name: str
    workout_count: int
    set_count: int
    created_at: datetime


class HistoryImportListResponse(ResponseModel):
    items: list[HistoryImportResponse]
