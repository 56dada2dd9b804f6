"""Changes to one appointment."""

from datetime import date, datetime, time, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from kasrat.access.appointments import get_writable_appointment
from kasrat.access.clients import get_writable_client_for_coach
from kasrat.clock import get_today
from kasrat.domain.activity import ActivityType
from kasrat.domain.dates import get_local_date
from kasrat.domain.enums import AppointmentOutcome
from kasrat.domain.recurrence import get_instant
from kasrat.errors import ApiError
from kasrat.models.appointment import Appointment
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.user import User
from kasrat.schemas.schedule import (
    AppointmentCreateRequest,
    AppointmentResponse,
    AppointmentTimeRequest,
)
from kasrat.services.activity import delete_subject_activity, record_activity
from kasrat.services.appointment_responses import load_appointment
from kasrat.services.schedule_changes import emit_schedule_change, require_schedulable_date

ATTENDANCE_OUTCOMES = {AppointmentOutcome.COMPLETED, AppointmentOutcome.MISSED}


def create_appointment(coach: User, request: AppointmentCreateRequest) -> AppointmentResponse:
    client = get_writable_client_for_coach(coach, request.client_id)
    require_schedulable_date(request.at.date())
    db.session.execute(
        insert(Appointment).values(request.model_dump(by_alias=False)).on_conflict_do_nothing()
    )
    db.session.commit()
    emit_schedule_change(client)
    return load_appointment(coach, request.id)


def set_outcome(
    coach: User, appointment_id: UUID, outcome: AppointmentOutcome
) -> AppointmentResponse:
    appointment = get_writable_appointment(coach, appointment_id)
    if appointment.outcome is AppointmentOutcome.RESCHEDULED:
        raise ApiError(HTTPStatus.CONFLICT, "appointment_moved", "outcome is rescheduled")
    local_date = get_local_date(appointment.at, coach.time_zone)
    if outcome in ATTENDANCE_OUTCOMES and local_date > get_today(coach.time_zone):
        raise ApiError(
            HTTPStatus.CONFLICT,
            "appointment_in_future",
            f"outcome {outcome} requires a date that is not after today, got {local_date}",
        )
    store_outcome(appointment, outcome, local_date)
    db.session.commit()
    emit_schedule_change(appointment.client)
    return load_appointment(coach, appointment.id)


def store_outcome(appointment: Appointment, outcome: AppointmentOutcome, local_date: date) -> None:
    """Set the outcome, and keep a feed event only while it is missed."""
    if outcome is appointment.outcome:
        return
    delete_subject_activity(appointment.id)
    appointment.outcome = outcome
    if outcome is AppointmentOutcome.MISSED:
        record_activity(
            appointment.client,
            ActivityType.MISSED_SESSION,
            {"date": local_date.isoformat()},
            subject_id=appointment.id,
        )


def reschedule_appointment(
    coach: User, appointment_id: UUID, request: AppointmentTimeRequest
) -> AppointmentResponse:
    """Move one appointment, and return the one that now holds the session."""
    appointment = get_writable_appointment(coach, appointment_id)
    if appointment.replacement_id:
        appointment = get_writable_appointment(coach, appointment.replacement_id)
    if appointment.outcome is AppointmentOutcome.COMPLETED:
        raise ApiError(HTTPStatus.CONFLICT, "appointment_completed", "outcome is completed")
    require_schedulable_date(request.at.date())

    old_date = get_local_date(appointment.at, coach.time_zone)
    new_date = get_local_date(request.at, coach.time_zone)
    original = db.session.scalar(
        select(Appointment).where(Appointment.replacement_id == appointment.id)
    )
    if original and get_local_date(original.at, coach.time_zone) == new_date:
        original.replacement_id = None
        db.session.flush()
        remove_appointment(appointment)
        appointment = original
    elif original is None and new_date != old_date:
        replacement = Appointment(client=appointment.client, at=request.at)
        db.session.add(replacement)
        db.session.flush()
        appointment.replacement_id = replacement.id
        store_outcome(appointment, AppointmentOutcome.RESCHEDULED, old_date)
        appointment = replacement

    appointment.at = request.at
    appointment.duration_minutes = request.duration_minutes
    store_outcome(appointment, AppointmentOutcome.SCHEDULED, new_date)
    db.session.commit()
    emit_schedule_change(appointment.client)
    return load_appointment(coach, appointment.id)


def delete_appointment(coach: User, appointment_id: UUID) -> None:
    appointment = get_writable_appointment(coach, appointment_id)
    client = appointment.client
    remove_appointment(appointment)
    db.session.commit()
    emit_schedule_change(client)


def remove_appointment(appointment: Appointment) -> None:
    delete_subject_activity(appointment.id)
    db.session.execute(delete(Appointment).where(Appointment.id == appointment.id))


def complete_nearest_appointment(client: Client, started_at: datetime) -> None:
    """Complete the client's scheduled appointment that is nearest to started_at on its date.

    Call it once, when the coach finishes an in-person session. The caller commits.
    """
    time_zone = client.coach.time_zone
    local_date = get_local_date(started_at, time_zone)
    appointments = db.session.scalars(
        select(Appointment).where(
            Appointment.client_id == client.id,
            Appointment.outcome == AppointmentOutcome.SCHEDULED,
            Appointment.at >= get_instant(local_date, time.min, time_zone),
            Appointment.at < get_instant(local_date + timedelta(days=1), time.min, time_zone),
        )
    )
    nearest = min(appointments, key=lambda row: abs(row.at - started_at), default=None)
    if nearest:
        nearest.outcome = AppointmentOutcome.COMPLETED
