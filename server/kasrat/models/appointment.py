from datetime import date, datetime, time
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Integer
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from kasrat.domain.enums import AppointmentOutcome
from kasrat.models.base import Entity, build_enum_type


class ScheduleRule(Entity):
    __tablename__ = "schedule_rules"

    client_id: Mapped[UUID] = mapped_column(
        ForeignKey("clients.id", ondelete="CASCADE"), index=True
    )
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    local_time: Mapped[time]
    time_zone: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date | None]


class Appointment(Entity):
    __tablename__ = "appointments"
    __table_args__ = (Index(None, "client_id", "at"),)

    rule_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("schedule_rules.id", ondelete="SET NULL"), index=True
    )
    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"))
    at: Mapped[datetime]
    outcome: Mapped[AppointmentOutcome] = mapped_column(
        build_enum_type(AppointmentOutcome, "outcome"), default=AppointmentOutcome.SCHEDULED
    )
