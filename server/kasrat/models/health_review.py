from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kasrat.models.base import Base


class HealthReview(Base):
    """The coach's latest acknowledgement of a client's changed intake."""

    __tablename__ = "health_reviews"

    client_id: Mapped[UUID] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), primary_key=True
    )
    acknowledged_at: Mapped[datetime]
