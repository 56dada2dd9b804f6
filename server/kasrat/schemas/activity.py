import datetime
from uuid import UUID

from pydantic import Field

from kasrat.domain.activity import ActivityType
from kasrat.domain.compliance import AttentionCode
from kasrat.schemas.base import ApiModel, ResponseModel


class ActivityValuesResponse(ApiModel):
    """The values from which the app words an event. Each event type sets a few of them."""

    is_flagged: bool | None = None
    title: str | None = None
    set_count: int | None = None
    prescribed_set_count: int | None = None
    note: str | None = None
    exercise_name: str | None = None
    weight_kg: float | None = None
    weight_change_kg: float | None = None
    reps: int | None = None
    seconds: int | None = None
    reason: AttentionCode | None = None
    value: int | None = None
    date: datetime.date | None = None
    end_date: datetime.date | None = None
    renewal_date: datetime.date | None = None
    sets_done: int | None = None
    sets_prescribed: int | None = None


class ActivityEventResponse(ResponseModel):
    id: UUID
    client_id: UUID
    client_name: str
    type: ActivityType
    subject_id: UUID | None = Field(description="The session, check-in, appointment or program")
    values: ActivityValuesResponse
    at: datetime.datetime


class ActivityListResponse(ResponseModel):
    items: list[ActivityEventResponse]
    next_cursor: str | None


class UnansweredNoteResponse(ResponseModel):
    session_id: UUID
    client_name: str
    note: str


class UnansweredNoteListResponse(ResponseModel):
    items: list[UnansweredNoteResponse]


class GettingStartedResponse(ResponseModel):
    has_published_program: bool
    has_added_client: bool
    has_linked_client: bool
