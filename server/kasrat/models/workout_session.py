from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kasrat.clock import get_now
from kasrat.domain import limits
from kasrat.domain.enums import SessionStatus, SetKind
from kasrat.models.base import Base, Entity, build_enum_type, build_range_check


class WorkoutSession(Entity):
    __tablename__ = "workout_sessions"
    __table_args__ = (
        Index(None, "user_id", "started_at"),
        Index(None, "user_id", "local_date"),
        Index(None, "user_id", "coach_replied_at"),
        Index(
            "uq_workout_sessions_open_user_id",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'in_progress'"),
        ),
        CheckConstraint("(status = 'finished') = (finished_at IS NOT NULL)", name="finished_at"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    logged_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    planned_workout_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("planned_workouts.id", ondelete="SET NULL"), index=True
    )
    import_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("history_imports.id", ondelete="CASCADE"), index=True
    )
    # Null for an unplanned workout, which the app titles in the user's language.
    title: Mapped[str | None]
    prescription: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    status: Mapped[SessionStatus] = mapped_column(build_enum_type(SessionStatus, "status"))
    started_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]
    local_date: Mapped[date]
    # The week's streak target when the session started. Only a change in that week lowers it.
    planned_day_count: Mapped[int]
    # The consecutive met weeks that end directly before the week of local_date.
    prior_streak_week_count: Mapped[int] = mapped_column(default=0, server_default="0")
    prescribed_set_count: Mapped[int] = mapped_column(default=0)
    working_set_count: Mapped[int] = mapped_column(default=0)
    volume_kg: Mapped[Decimal] = mapped_column(Numeric(16, 3), default=Decimal(0))
    note: Mapped[str] = mapped_column(default="")
    coach_reply: Mapped[str] = mapped_column(default="")
    coach_replied_at: Mapped[datetime | None]
    # A former coach sees only the sessions that have not changed since the link ended.
    updated_at: Mapped[datetime | None] = mapped_column(onupdate=get_now)


class LoggedSet(Base):
    __tablename__ = "logged_sets"
    __table_args__ = (
        build_range_check("weight_kg", 0, limits.MAX_WEIGHT_KG),
        build_range_check("reps", 0, limits.MAX_REPS),
        build_range_check("seconds", 0, limits.MAX_SET_SECONDS),
        build_range_check("rpe", limits.MIN_RPE, limits.MAX_RPE),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("workout_sessions.id", ondelete="CASCADE"), index=True
    )
    exercise_id: Mapped[str] = mapped_column(ForeignKey("exercises.id"), index=True)
    # The exercise row of the session: a prescribed exercise's id, or one that the device made.
    entry_id: Mapped[str]
    exercise_position: Mapped[int]
    set_position: Mapped[int]
    prescribed_set_index: Mapped[int | None]
    kind: Mapped[SetKind] = mapped_column(build_enum_type(SetKind, "kind"))
    weight_kg: Mapped[Decimal]
    reps: Mapped[int]
    seconds: Mapped[int | None]
    rpe: Mapped[Decimal | None] = mapped_column(Numeric(3, 1))
    logged_at: Mapped[datetime]
    revision: Mapped[int] = mapped_column(default=1)
    # A deleted set stays as a tombstone, so that a delayed older revision cannot restore it.
    is_deleted: Mapped[bool] = mapped_column(default=False)
