from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kasrat.schemas.base import Instant, Number, PageQuery, RequestModel, ResponseModel

MAX_PAGE_SIZE = 50
MAX_SESSION_MINUTES = 12 * 60


class SessionHistoryQuery(PageQuery):
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = 20


class PastSessionRequest(RequestModel):
    """Creates a finished session with no sets. Its sets follow through `POST /sets/batch`."""

    id: UUID | None = None
    program_day_ref: UUID | None = None
    started_at: Instant
    duration_minutes: Annotated[int, Field(ge=1, le=MAX_SESSION_MINUTES)]


class SessionHistoryItem(ResponseModel):
    id: UUID
    title: str | None
    started_at: datetime
    finished_at: datetime
    local_date: date
    prescribed_set_count: int
    working_set_count: int
    volume_kg: Number
    record_count: int
    exercise_names: list[str]
    has_note: bool
    has_coach_reply: bool


class SessionHistoryResponse(ResponseModel):
    items: list[SessionHistoryItem]
    next_cursor: str | None
