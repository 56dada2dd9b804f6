from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kasrat.domain.activity import ActivityType
from kasrat.models.base import Entity, build_enum_type


class ActivityEvent(Entity):
    """One row of a coach's feed. The app words it from `type` and `values`."""

    __tablename__ = "activity_events"
    __table_args__ = (
        Index(None, "coach_id", "at", "id"),
        UniqueConstraint("client_id", "deduplication_key"),
    )

    coach_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"))
    type: Mapped[ActivityType] = mapped_column(build_enum_type(ActivityType, "type"))
    # The session, check-in, appointment or program that the row opens.
    subject_id: Mapped[UUID | None] = mapped_column(index=True)
    values: Mapped[dict[str, Any]] = mapped_column(JSONB)
    deduplication_key: Mapped[str | None]
    at: Mapped[datetime]
