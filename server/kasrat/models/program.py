from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Integer
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kasrat.domain.enums import ProgramSource, ProgramStatus
from kasrat.domain.limits import MAX_PROGRAM_WEEKS
from kasrat.models.base import Entity, build_enum_type, build_range_check


class Program(Entity):
    __tablename__ = "programs"
    __table_args__ = (build_range_check("weeks", 1, MAX_PROGRAM_WEEKS),)

    # A published program outlives its coach's account and client record.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    client_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("clients.id", ondelete="SET NULL"), index=True
    )
    athlete_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    weeks: Mapped[int]
    days: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred=True)
    status: Mapped[ProgramStatus] = mapped_column(build_enum_type(ProgramStatus, "status"))
    source: Mapped[ProgramSource] = mapped_column(build_enum_type(ProgramSource, "source"))
    rationale: Mapped[str | None]
    start_date: Mapped[date | None]
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
    published_at: Mapped[datetime | None]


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
