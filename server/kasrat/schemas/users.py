from datetime import date, datetime
from functools import cache
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator

from kasrat.domain.enums import Role, Tier, TierStatus, WeightUnit
from kasrat.schemas.base import Name, RequestModel, ResponseModel, RestSeconds

get_time_zone_names = cache(available_timezones)


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in get_time_zone_names():
        raise ValueError("timeZone must be an IANA time zone name")
    return time_zone


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]


class UserResponse(ResponseModel):
    id: UUID
    role: Role
    display_name: str
    phone: str | None
    email: str | None
    birth_date: date | None
    adult_confirmed: bool
    units: WeightUnit
    tier: Tier
    tier_status: TierStatus
    time_zone: str
    default_rest_sec: int
    intake_completed_at: datetime | None
    disclaimer_accepted_at: datetime | None
    created_at: datetime


class UserUpdateRequest(RequestModel):
    display_name: Name | None = None
    units: WeightUnit | None = None
    time_zone: TimeZoneName | None = None
    default_rest_sec: RestSeconds | None = None
    role: Literal["trainer"] | None = None
    is_disclaimer_accepted: Literal[True] | None = None
