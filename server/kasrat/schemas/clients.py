from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from kasrat.domain.compliance import AttentionCode
from kasrat.domain.enums import Allergen, ClientStatus, DietType, InjuryArea
from kasrat.domain.renewal import RenewalStatus
from kasrat.schemas.base import CalendarDate, Name, RequestModel, ResponseModel


class ClientUpdateRequest(RequestModel):
    name: Name
    goal: Name


class ClientCreateRequest(ClientUpdateRequest):
    id: UUID | None = None


class RenewalRequest(RequestModel):
    renewal_date: CalendarDate | None


class ManagedClientRequest(RequestModel):
    """The coach's attestation on behalf of a client who does not use the app."""

    adult_confirmed: Literal[True]
    consent_confirmed: Literal[True]


class AttentionReasonResponse(ResponseModel):
    code: AttentionCode
    value: int = Field(description="A session count, a percent or a day count, according to code")


class InviteResponse(ResponseModel):
    code: str
    url: str
    expires_at: datetime
    sent_at: datetime | None
    is_expired: bool


class ClientProgramWeekResponse(ResponseModel):
    week: int = Field(description="0 before the start date, and above weekCount after the end")
    week_count: int


class ClientResponse(ResponseModel):
    id: UUID
    coach_id: UUID
    user_id: UUID | None = Field(description="Null while invited and after account deletion")
    name: str
    goal: str
    status: ClientStatus
    invite_code: str | None
    invite: InviteResponse | None
    renewal_date: date | None
    renewal_status: RenewalStatus
    compliance_rate: float | None = Field(description="0 to 1; null when nothing was prescribed")
    compliance_percent: int | None
    attention_reason: AttentionReasonResponse | None
    is_demo: bool
    is_managed: bool = Field(description="The coach enters this client's data")
    is_read_only: bool = Field(description="Archived, or beyond the limit of a lapsed tier")
    is_deleted: bool = Field(description="The client deleted their account")
    has_left: bool = Field(description="The client disconnected or joined another coach")
    program: ClientProgramWeekResponse | None
    last_workout_date: date | None
    next_appointment_at: datetime | None
    archived_at: datetime | None
    created_at: datetime


class ClientIntakeSummaryResponse(ResponseModel):
    days_per_week: int
    health_flagged: bool
    injury_areas: list[InjuryArea]
    diet_type: DietType
    allergens: list[Allergen]


class ClientDetailResponse(ClientResponse):
    attention_reasons: list[AttentionReasonResponse]
    sets_counted: int
    sets_prescribed: int
    intake: ClientIntakeSummaryResponse | None
    anonymized_session_count: int | None


class ClientListResponse(ResponseModel):
    items: list[ClientResponse] = Field(description="The most urgent first, then by name")
    client_limit: int | None = Field(description="Null on a paid tier")
    used_slot_count: int
