"""Builds appointment responses in a fixed number of SQL statements."""

from uuid import UUID

from sqlalchemy import ColumnElement, Date, cast, func, or_, select, true
from sqlalchemy.orm import aliased

from kasrat.access.clients import get_read_only_client_ids
from kasrat.domain.enums import ClientStatus
from kasrat.errors import NotFoundError
from kasrat.models.appointment import Appointment, ScheduleRule
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.program import PlannedWorkout, Program
from kasrat.models.user import User
from kasrat.schemas.schedule import (
    AppointmentResponse,
    AppointmentWorkoutResponse,
    ScheduleRuleResponse,
)
from kasrat.services.today import IS_WORKOUT_FINISHED


def build_rule_response(rule: ScheduleRule) -> ScheduleRuleResponse:
    return ScheduleRuleResponse(
        id=rule.id,
        client_id=rule.client_id,
        weekdays=rule.weekdays,
        time=rule.local_time.strftime("%H:%M"),
        time_zone=rule.time_zone,
        duration_minutes=rule.duration_minutes,
        start_date=rule.start_date,
        end_date=rule.end_date,
    )


def load_appointment(coach: User, appointment_id: UUID) -> AppointmentResponse:
    appointments = load_appointments(coach, Appointment.id == appointment_id)
    if not appointments:
        raise NotFoundError("appointment")
    return appointments[0]


def load_appointments(coach: User, *conditions: ColumnElement[bool]) -> list[AppointmentResponse]:
    """Return the coach's matching appointments by time, without those after an archiving."""
    original, replacement = aliased(Appointment), aliased(Appointment)
    local_date = cast(func.timezone(User.time_zone, Appointment.at), Date)
    workout = (
        select(
            PlannedWorkout.id.label("program_day_ref"),
            PlannedWorkout.title,
            PlannedWorkout.week,
            Program.weeks.label("week_count"),
            IS_WORKOUT_FINISHED.label("is_finished"),
        )
        .join(Program)
        .where(PlannedWorkout.athlete_id == User.id, PlannedWorkout.due_date == local_date)
        .order_by(PlannedWorkout.created_at.desc())
        .limit(1)
        .lateral()
    )
    rows = (
        db.session.execute(
            select(
                Appointment.id,
                Appointment.rule_id,
                Appointment.client_id,
                Appointment.at,
                Appointment.duration_minutes,
                Appointment.outcome,
                Client.name.label("client_name"),
                Client.status,
                User.id.label("user_id"),
                original.at.label("moved_from"),
                replacement.at.label("moved_to"),
                workout,
            )
            .select_from(Appointment)
            .join(Client, Client.id == Appointment.client_id)
            .outerjoin(User, (User.id == Client.user_id) & (Client.status == ClientStatus.ACTIVE))
            .outerjoin(original, original.replacement_id == Appointment.id)
            .outerjoin(replacement, replacement.id == Appointment.replacement_id)
            .outerjoin(workout, true())
            .where(
                Client.coach_id == coach.id,
                or_(Client.status != ClientStatus.ARCHIVED, Appointment.at < Client.archived_at),
                *conditions,
            )
            .order_by(Appointment.at, Client.name, Appointment.id)
        )
        .mappings()
        .all()
    )
    rules = db.session.scalars(
        select(ScheduleRule).where(ScheduleRule.id.in_({row["rule_id"] for row in rows} - {None}))
    )
    rule_by_id = {rule.id: build_rule_response(rule) for rule in rules}
    read_only_ids = get_read_only_client_ids(coach)
    return [
        AppointmentResponse(
            **row,
            is_read_only=row["status"] is ClientStatus.ARCHIVED
            or row["client_id"] in read_only_ids,
            rule=rule_by_id.get(row["rule_id"]),
            workout=AppointmentWorkoutResponse(**row) if row["program_day_ref"] else None,
        )
        for row in rows
    ]
