from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kasrat.models.base import Base


class WeeklySummary(Base):
    """One completed week of one client. `text` holds counts only, and never a name."""

    __tablename__ = "weekly_summaries"

    client_id: Mapped[UUID] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), primary_key=True
    )
    week_start: Mapped[date] = mapped_column(primary_key=True)
    sets_done: Mapped[int]
    sets_prescribed: Mapped[int]
    prs: Mapped[int]
    weight_change_kg: Mapped[Decimal | None]
    text: Mapped[str]
