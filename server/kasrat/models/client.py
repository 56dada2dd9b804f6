from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kasrat.domain.enums import ClientStatus
from kasrat.models.base import Entity, build_enum_type
from kasrat.models.user import User


class Client(Entity):
    """A coach's record of one person. `user_id` is null while invited, and after deletion."""

    __tablename__ = "clients"
    __table_args__ = (
        Index(
            "uq_clients_active_user_id",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
        CheckConstraint("user_id <> coach_id", name="user_is_not_coach"),
        CheckConstraint("status <> 'active' OR user_id IS NOT NULL", name="active_has_user"),
    )

    coach_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    name: Mapped[str]
    goal: Mapped[str]
    status: Mapped[ClientStatus] = mapped_column(build_enum_type(ClientStatus, "status"))
    renewal_date: Mapped[date | None]
    is_demo: Mapped[bool] = mapped_column(default=False)
    linked_at: Mapped[datetime | None]
    archived_at: Mapped[datetime | None]
    # Set when the athlete disconnected or joined another coach; the link cannot be restored.
    disconnected_at: Mapped[datetime | None]
    # When the coach attested to the age and consent of a managed client.
    consent_attested_at: Mapped[datetime | None]
    # Set when the user deleted their account; the row then holds counts only.
    anonymized_at: Mapped[datetime | None]
    anonymized_session_count: Mapped[int | None]

    coach: Mapped[User] = relationship(foreign_keys=[coach_id])
    user: Mapped[User | None] = relationship(foreign_keys=[user_id])
