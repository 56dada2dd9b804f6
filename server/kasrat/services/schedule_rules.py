"""Creates a weekly rule, and changes or ends it from one of its occurrences."""

from datetime import date, time, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import delete, exists, select

from kasrat.access.appointments import get_writable_appointment
from kasrat.access.clients import get_writable_client_for_coach
from kasrat.domain.enums import AppointmentOutcome
from kasrat.domain.recurrence import list_occurrence_dates
from kasrat.errors import ApiError, NotFoundError
from kasrat.models.appointment import Appointment, ScheduleRule
from kasrat.models.base import db
from kasrat.models.user import User
from kasrat.schemas.schedule import (
    RecurrenceRequest,
    ScheduleRuleCreateRequest,
    ScheduleRuleResponse,
)
from kasrat.services.appointment_responses import build_rule_response
from kasrat.services.occurrences import generate_occurrences, get_horizon_date
from kasrat.services.schedule_changes import emit_schedule_change, require_schedulable_date

ONE_DAY = timedelta(days=1)


def create_rule(coach: User, request: ScheduleRuleCreateRequest) -> ScheduleRuleResponse:
    client = get_writable_client_for_coach(coach, request.client_id)
    # The lock makes a concurrent retry wait, and then find the rule.
    db.session.refresh(client, with_for_update=True)
    rule = db.session.get(ScheduleRule, request.id)
    if rule is None:
        require_schedulable_date(request.start_date)
        rule = ScheduleRule(id=request.id, client_id=client.id)
        apply_recurrence(coach, rule, request, request.start_date)
    elif rule.client_id != client.id:
        raise NotFoundError("schedule rule")
    db.session.commit()
    emit_schedule_change(client)
    return build_rule_response(rule)


def update_future_occurrences(
    coach: User, appointment_id: UUID, request: RecurrenceRequest
) -> ScheduleRuleResponse:
    """Apply request from the appointment's date. Occurrences that have an outcome are kept."""
    appointment = get_writable_appointment(coach, appointment_id)
    rule, first_date = lock_rule(appointment)
    delete_occurrences(rule, first_date, [AppointmentOutcome.SCHEDULED])
    apply_recurrence(coach, rule, request, first_date)
    db.session.commit()
    emit_schedule_change(appointment.client)
    return build_rule_response(rule)


def delete_future_occurrences(coach: User, appointment_id: UUID) -> None:
    """End the rule before the appointment's date. Completed, missed and moved ones are kept."""
    appointment = get_writable_appointment(coach, appointment_id)
    rule, first_date = lock_rule(appointment)
    delete_occurrences(
        rule, first_date, [AppointmentOutcome.SCHEDULED, AppointmentOutcome.CANCELLED]
    )
    rule.end_date = rule.generated_through = first_date - ONE_DAY
    rule.start_date = min(rule.start_date, rule.end_date)
    if not db.session.scalar(select(exists().where(Appointment.rule_id == rule.id))):
        db.session.delete(rule)
    db.session.commit()
    emit_schedule_change(appointment.client)


def lock_rule(appointment: Appointment) -> tuple[ScheduleRule, date]:
    """Return the appointment's rule, locked until commit, and its occurrence date."""
    if appointment.rule_id is None or appointment.occurrence_date is None:
        raise ApiError(HTTPStatus.CONFLICT, "appointment_not_recurring", "ruleId is null")
    rule = db.session.get_one(ScheduleRule, appointment.rule_id, with_for_update=True)
    return rule, appointment.occurrence_date


def delete_occurrences(
    rule: ScheduleRule, first_date: date, outcomes: list[AppointmentOutcome]
) -> None:
    db.session.execute(
        delete(Appointment).where(
            Appointment.rule_id == rule.id,
            Appointment.occurrence_date >= first_date,
            Appointment.outcome.in_(outcomes),
        ),
        execution_options={"synchronize_session": False},
    )


def apply_recurrence(
    coach: User, rule: ScheduleRule, request: RecurrenceRequest, start_date: date
) -> None:
    first_week_end = min(start_date + timedelta(days=6), request.end_date or date.max)
    if not list_occurrence_dates(request.weekdays, start_date, first_week_end):
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "schedule_rule_empty",
            f"no date from {start_date} to endDate {request.end_date} falls on weekdays",
        )
    rule.weekdays = request.weekdays
    rule.local_time = time.fromisoformat(request.time)
    rule.time_zone = request.time_zone or coach.time_zone
    rule.duration_minutes = request.duration_minutes
    rule.start_date = start_date
    rule.end_date = request.end_date
    rule.generated_through = start_date - ONE_DAY
    db.session.add(rule)
    db.session.flush()
    generate_occurrences(rule, max(start_date, get_horizon_date()))
