from datetime import timedelta

from kasrat.clock import get_now
from kasrat.gateways.receipts import VerifiedPurchase

DURATION_BY_PLAN = {"monthly": timedelta(days=30), "yearly": timedelta(days=365)}


class StandInReceiptGateway:
    """Accepts `stand-in:<plan>:<subscription id>`, which the app's development Billing issues."""

    def verify(self, receipt: str) -> VerifiedPurchase | None:
        match receipt.split(":"):
            case ["stand-in", plan, subscription_id] if plan in DURATION_BY_PLAN:
                return VerifiedPurchase(subscription_id, get_now() + DURATION_BY_PLAN[plan])
            case _:
                return None
