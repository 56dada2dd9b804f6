from datetime import date, datetime, time
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Integer, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kasrat.domain.enums import AppointmentOutcome
from kasrat.domain.recurrence import (
    DEFAULT_DURATION_MINUTES,
    MAX_DURATION_MINUTES,
    MIN_DURATION_MINUTES,
)
from kasrat.models.base import Entity, build_enum_type, build_range_check
from kasrat.models.client import Client


class ScheduleRule(Entity):
    """A weekly pattern in local time. Its occurrences are stored as appointments."""

    __tablename__ = "schedule_rules"

    client_id: Mapped[UUID] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), index=True
    )
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    local_time: Mapped[time]
    time_zone: Mapped[str]
    duration_minutes: Mapped[int] = mapped_column(default=DEFAULT_DURATION_MINUTES)
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    # Dates up to this one are never generated again, so a deleted occurrence stays deleted.
    generated_through: Mapped[date]


class Appointment(Entity):
    __tablename__ = "appointments"
    __table_args__ = (
        Index(None, "client_id", "at"),
        UniqueConstraint("rule_id", "occurrence_date"),
        build_range_check("duration_minutes", MIN_DURATION_MINUTES, MAX_DURATION_MINUTES),
    )

    rule_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("schedule_rules.id", ondelete="SET NULL")
    )
    # The date, in the rule's time zone, for which the rule generated this row.
    occurrence_date: Mapped[date | None]
    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"))
    at: Mapped[datetime]
    duration_minutes: Mapped[int] = mapped_column(default=DEFAULT_DURATION_MINUTES)
    outcome: Mapped[AppointmentOutcome] = mapped_column(
        build_enum_type(AppointmentOutcome, "outcome"), default=AppointmentOutcome.SCHEDULED
    )
    # Set when the outcome is rescheduled. Deleting the replacement also deletes this row.
    replacement_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("appointments.id", ondelete="CASCADE"), unique=True
    )

    client: Mapped[Client] = relationship()
    rule: Mapped[ScheduleRule | None] = relationship()
