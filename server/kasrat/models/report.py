from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, LargeBinary
from sqlalchemy.orm import Mapped, mapped_column

from kasrat.domain.brand_colors import DEFAULT_BRAND_COLOR
from kasrat.models.base import Base


class ReportBranding(Base):
    __tablename__ = "report_brandings"
    __table_args__ = (CheckConstraint("color ~ '^#[0-9A-Fa-f]{6}$'", name="color_is_hex"),)

    coach_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    business_name: Mapped[str] = mapped_column(default="")
    color: Mapped[str] = mapped_column(default=DEFAULT_BRAND_COLOR)
    logo_png: Mapped[bytes | None] = mapped_column(LargeBinary)


class ReportComment(Base):
    """The coach's comment on a client's report."""

    __tablename__ = "report_comments"

    client_id: Mapped[UUID] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), primary_key=True
    )
    # The text may name the client, so it is deleted with their account.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    text: Mapped[str]
