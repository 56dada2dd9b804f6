from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Integer, Numeric, bindparam, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kasrat.clock import get_now
from kasrat.domain.enums import ProgramSource, ProgramStatus
from kasrat.domain.limits import MAX_PROGRAM_WEEKS
from kasrat.domain.loads import DEFAULT_INTENSITY_CAP
from kasrat.domain.units import round_half_up
from kasrat.models.base import Entity, build_enum_type, build_range_check


class Program(Entity):
    __tablename__ = "programs"
    __table_args__ = (
        build_range_check("weeks", 1, MAX_PROGRAM_WEEKS),
        build_range_check("pct_cap", 0, 1),
        CheckConstraint(
            "NOT is_template OR (status = 'draft' AND client_id IS NULL AND athlete_id IS NULL)",
            name="template_is_unassigned",
        ),
        Index(
            "uq_programs_published_athlete_id",
            "athlete_id",
            unique=True,
            postgresql_where=text("status = 'published'"),
        ),
    )

    # A published program outlives its coach's account and client record.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    client_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("clients.id", ondelete="SET NULL"), index=True
    )
    # Null for a template, and while the client is only invited.
    athlete_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # Set on a draft whose publication replaces the content of that published program.
    revision_of_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("programs.id", ondelete="CASCADE"), unique=True
    )
    is_template: Mapped[bool] = mapped_column(default=False)
    title: Mapped[str]
    weeks: Mapped[int]
    days: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred=True)
    # Derived from `days`, so that a list does not read the document.
    days_per_week: Mapped[int] = mapped_column(default=0)
    featured_exercise_id: Mapped[str | None]
    pct_cap: Mapped[Decimal] = mapped_column(
        Numeric(3, 2), default=round_half_up(DEFAULT_INTENSITY_CAP, 2)
    )
    status: Mapped[ProgramStatus] = mapped_column(build_enum_type(ProgramStatus, "status"))
    source: Mapped[ProgramSource] = mapped_column(build_enum_type(ProgramSource, "source"))
    rationale: Mapped[str | None]
    start_date: Mapped[date | None]
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
    published_at: Mapped[datetime | None]
    # An archived program stays active until this time, when the program that replaced it starts.
    active_until: Mapped[datetime | None]
    version: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def is_live(self) -> bool:
        """Whether the program is active or yet to start. `IS_LIVE_PROGRAM` is the same in SQL."""
        is_active_until_replaced = self.active_until is not None and self.active_until > get_now()
        return self.status is ProgramStatus.PUBLISHED or is_active_until_replaced


IS_LIVE_PROGRAM = (Program.status == ProgramStatus.PUBLISHED) | (
    Program.active_until > bindparam("current_time", callable_=get_now)
)


class PlannedWorkout(Entity):
    """One day of a published program, with its due date and its loads fixed."""

    __tablename__ = "planned_workouts"
    __table_args__ = (Index(None, "athlete_id", "due_date"),)

    program_id: Mapped[UUID] = mapped_column(
        ForeignKey("programs.id", ondelete="CASCADE"), index=True
    )
    athlete_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    day_id: Mapped[str]
    week: Mapped[int]
    due_date: Mapped[date]
    title: Mapped[str]
    working_set_count: Mapped[int]
    exercises: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)

    program: Mapped[Program] = relationship()
