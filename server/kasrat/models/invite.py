from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kasrat.clock import get_now
from kasrat.domain.codes import CODE_ALPHABET, CODE_LENGTH
from kasrat.models.base import Base, Entity, build_enum_type


class InviteStatus(StrEnum):
    PENDING = auto()
    REDEEMED = auto()
    REVOKED = auto()


class Invite(Base):
    __tablename__ = "invites"
    __table_args__ = (
        CheckConstraint(f"code ~ '^[{CODE_ALPHABET}]{{{CODE_LENGTH}}}$'", name="code_format"),
        Index(
            "uq_invites_pending_client_id",
            "client_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    code: Mapped[str] = mapped_column(primary_key=True)
    coach_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    client_id: Mapped[UUID] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[InviteStatus] = mapped_column(
        build_enum_type(InviteStatus, "status"), default=InviteStatus.PENDING
    )
    expires_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class InviteFailure(Entity):
    """One invalid code that a user tried. Recent rows limit how many more they may try."""

    __tablename__ = "invite_failures"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
