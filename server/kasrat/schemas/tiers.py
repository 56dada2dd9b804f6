from datetime import datetime
from typing import Annotated

from pydantic import Field

from kasrat.domain.enums import Tier, TierStatus
from kasrat.schemas.base import RequestModel, ResponseModel

MAX_RECEIPT_LENGTH = 100_000


class ReceiptRequest(RequestModel):
    receipt: Annotated[str, Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)]


class TierResponse(ResponseModel):
    tier: Tier
    tier_status: TierStatus
    expires_at: datetime | None
    free_client_limit: int
    # Invited and active clients, without the demo client.
    client_count: int
    read_only_client_count: int
