import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from kasrat.schemas.base import (
    CalendarDate,
    Note,
    Number,
    RequestModel,
    RequestNumber,
    ResponseModel,
    UploadedFile,
    WeightKg,
)

BodyWeightKg = Annotated[WeightKg, Field(ge=20, le=400)]
GirthCm = Annotated[RequestNumber, Field(ge=15, le=300)]


class CheckInUpdateRequest(RequestModel):
    date: CalendarDate
    weight_kg: BodyWeightKg
    waist_cm: GirthCm | None = None
    neck_cm: GirthCm | None = None
    hip_cm: GirthCm | None = None
    note: Note = ""


class CheckInCreateRequest(CheckInUpdateRequest):
    id: UUID | None = None
    user_id: UUID | None = Field(None, description="A managed client; default the caller")


class CheckInPhotoResponse(ResponseModel):
    id: UUID
    check_in_id: UUID
    date: datetime.date
    weight_kg: Number


class CheckInPhotoListResponse(ResponseModel):
    items: list[CheckInPhotoResponse]


class CheckInResponse(ResponseModel):
    id: UUID
    user_id: UUID
    date: datetime.date
    weight_kg: Number
    waist_cm: Number | None
    neck_cm: Number | None
    hip_cm: Number | None
    body_fat_pct: Number | None
    note: str
    photo_ids: list[UUID]
    photo_urls: list[str] = Field(description="Paths on this API, which need the bearer token")


class CheckInDetailResponse(CheckInResponse):
    weight_change_kg: Number | None = Field(description="Since the previous check-in")
    can_edit: bool


class CheckInListQuery(RequestModel):
    cursor: Annotated[int, Field(ge=0, le=1_000_000)] = 0


class CheckInListResponse(ResponseModel):
    items: list[CheckInResponse]
    next_cursor: int | None


class CheckInPhotoUploadRequest(RequestModel):
    file: UploadedFile
    id: UUID | None = None


class CheckInPhotoQuery(RequestModel):
    size: Literal["full", "thumbnail"] = "full"
