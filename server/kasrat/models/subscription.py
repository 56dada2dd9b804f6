from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kasrat.models.base import Entity


class Subscription(Entity):
    """The grounds of a user's paid tier: a store purchase, or else an operator's grant."""

    __tablename__ = "subscriptions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    store_subscription_id: Mapped[str | None] = mapped_column(unique=True)
    # Kept so that the store can be asked about a renewal when `expires_at` passes.
    receipt: Mapped[str | None]
    # Null for a grant without an end.
    expires_at: Mapped[datetime | None]
