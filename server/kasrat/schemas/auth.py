from typing import Annotated

from pydantic import Field

from kasrat.domain.dates import DEFAULT_TIME_ZONE
from kasrat.domain.enums import Role
from kasrat.schemas.base import Name, RequestModel, ResponseModel
from kasrat.schemas.users import TimeZoneName, UserResponse


class SignInMethodsResponse(ResponseModel):
    is_phone_enabled: bool


class SendCodeRequest(RequestModel):
    identifier: Annotated[str, Field(max_length=254)]


class VerifyCodeRequest(SendCodeRequest):
    """The fields after `code` apply only when the identifier has no account yet."""

    code: Annotated[str, Field(max_length=30)]
    role: Role | None = None
    adult_confirmed: bool = False
    display_name: Name | None = None
    time_zone: TimeZoneName = DEFAULT_TIME_ZONE


class SignInResponse(ResponseModel):
    token: str
    user: UserResponse
