from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kasrat.schemas.base import RequestModel, ResponseModel
from kasrat.schemas.users import UserResponse


class InviteCodeRequest(RequestModel):
    code: Annotated[str, Field(max_length=100, description="Lower case and spaces are accepted")]


class InvitePreviewResponse(ResponseModel):
    """Who sent the code, and what of the caller's history that coach would see."""

    coach_name: str
    current_coach_name: str | None = Field(description="The coach whom redemption would replace")
    is_confirmation_required: bool = Field(description="False for an account with no history")
    has_managed_history: bool = Field(description="The coach's records move to this account")
    has_intake: bool
    workout_count: int
    check_in_count: int


class CoachResponse(ResponseModel):
    client_id: UUID
    name: str
    linked_at: datetime | None


class CoachLinkResponse(ResponseModel):
    coach: CoachResponse | None


class CoachLinkChangeResponse(CoachLinkResponse):
    user: UserResponse = Field(description="The caller, whose role may have changed")
