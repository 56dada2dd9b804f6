import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, LargeBinary
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kasrat.clock import get_now
from kasrat.models.base import Entity


class CheckIn(Entity):
    __tablename__ = "check_ins"
    __table_args__ = (Index(None, "user_id", "date", "created_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    date: Mapped[datetime.date]
    weight_kg: Mapped[Decimal]
    waist_cm: Mapped[Decimal | None]
    neck_cm: Mapped[Decimal | None]
    hip_cm: Mapped[Decimal | None]
    body_fat_pct: Mapped[Decimal | None]
    note: Mapped[str] = mapped_column(default="")
    # A former coach sees only the check-ins that have not changed since the link ended.
    updated_at: Mapped[datetime.datetime] = mapped_column(default=get_now)

    photos: Mapped[list["CheckInPhoto"]] = relationship(
        back_populates="check_in",
        order_by="CheckInPhoto.created_at",
        cascade="all, delete-orphan",
        passive_deletes=True,
    )


class CheckInPhoto(Entity):
    """A re-encoded JPEG without metadata."""

    __tablename__ = "check_in_photos"

    check_in_id: Mapped[UUID] = mapped_column(
        ForeignKey("check_ins.id", ondelete="CASCADE"), index=True
    )
    content: Mapped[bytes] = mapped_column(LargeBinary, deferred=True)
    thumbnail: Mapped[bytes] = mapped_column(LargeBinary, deferred=True)

    check_in: Mapped[CheckIn] = relationship(back_populates="photos")
