from typing import Annotated, Literal

from pydantic import Field

from kasrat.schemas.base import RequestModel


class PushTokenRequest(RequestModel):
    platform: Literal["ios", "android"]
    value: Annotated[str, Field(min_length=1, max_length=4096)]
