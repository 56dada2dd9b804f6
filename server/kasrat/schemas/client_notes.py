from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kasrat.schemas.base import Note, RequestModel, ResponseModel


class ClientNoteUpdateRequest(RequestModel):
    text: Annotated[Note, Field(min_length=1)]


class ClientNoteCreateRequest(ClientNoteUpdateRequest):
    id: UUID | None = None


class ClientNoteResponse(ResponseModel):
    id: UUID
    text: str
    created_at: datetime


class ClientNoteListResponse(ResponseModel):
    items: list[ClientNoteResponse]
    next_cursor: str | None
