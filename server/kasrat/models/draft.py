from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kasrat.clock import get_now
from kasrat.domain.drafting.requests import PENDING_EXPIRY, DraftRequestStatus
from kasrat.models.base import Base, Entity, build_enum_type


class DraftRequest(Entity):
    """One call to the drafting model. It counts toward the quota and holds no client data."""

    __tablename__ = "draft_requests"
    __table_args__ = (Index(None, "coach_id", "created_at"), Index(None, "client_id", "created_at"))

    coach_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    client_id: Mapped[UUID | None] = mapped_column(ForeignKey("clients.id", ondelete="SET NULL"))
    # The id that the program gets. It exists only once the request has completed.
    program_id: Mapped[UUID]
    stored_status: Mapped[DraftRequestStatus] = mapped_column(
        "status", build_enum_type(DraftRequestStatus, "status"), default=DraftRequestStatus.PENDING
    )
    is_dismissed: Mapped[bool] = mapped_column(default=False)

    @property
    def status(self) -> DraftRequestStatus:
        is_pending = self.stored_status is DraftRequestStatus.PENDING
        is_expired = is_pending and get_now() - self.created_at > PENDING_EXPIRY
        return DraftRequestStatus.FAILED if is_expired else self.stored_status


class DraftReport(Base):
    """What the server excluded and corrected when it drafted a program."""

    __tablename__ = "draft_reports"

    program_id: Mapped[UUID] = mapped_column(
        ForeignKey("programs.id", ondelete="CASCADE"), primary_key=True
    )
    facts: Mapped[dict[str, Any]] = mapped_column(JSONB)
