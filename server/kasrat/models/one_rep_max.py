import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kasrat.domain.limits import MAX_WEIGHT_KG
from kasrat.domain.one_rep_max import OneRepMaxSource
from kasrat.models.base import Base, build_enum_type


class OneRM(Base):
    """A 1RM that the athlete or their coach entered. Estimates from the log are not stored."""

    __tablename__ = "one_rep_maxes"
    __table_args__ = (CheckConstraint(f"kg > 0 AND kg <= {MAX_WEIGHT_KG}", name="kg_range"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    exercise_id: Mapped[str] = mapped_column(
        ForeignKey("exercises.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    kg: Mapped[Decimal]
    source: Mapped[OneRepMaxSource] = mapped_column(build_enum_type(OneRepMaxSource, "source"))
    date: Mapped[datetime.date]
