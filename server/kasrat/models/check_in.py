import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kasrat.models.base import Entity


class CheckIn(Entity):
    __tablename__ = "check_ins"
    __table_args__ = (Index(None, "user_id", "date"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    date: Mapped[datetime.date]
    weight_kg: Mapped[Decimal]
    waist_cm: Mapped[Decimal | None]
    neck_cm: Mapped[Decimal | None]
    hip_cm: Mapped[Decimal | None]
    body_fat_pct: Mapped[Decimal | None]
    note: Mapped[str] = mapped_column(default="")
