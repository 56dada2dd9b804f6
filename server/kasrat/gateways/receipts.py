from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class VerifiedPurchase:
    # The store's id of the subscription, which stays the same across renewals.
    subscription_id: str
    expires_at: datetime


class StoreUnreachableError(Exception):
    """The store gave no answer, so the receipt is neither valid nor invalid."""


class ReceiptGateway(Protocol):
    def verify(self, receipt: str) -> VerifiedPurchase | None:
        """Return the purchase's current state, or None when the store rejects receipt."""
