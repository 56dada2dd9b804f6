"""Reads of the schedule. Each first extends the rules, so none depends on the daily job."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.dialects.postgresql import distinct_on

from kasrat.access.clients import (
    get_client_for_coach,
    is_client_read_only,
    require_trainer,
)
from kasrat.clock import get_now
from kasrat.domain.enums import AppointmentOutcome, ClientStatus
from kasrat.domain.recurrence import MAX_DURATION_MINUTES
from kasrat.models.appointment import Appointment
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.user import User
from kasrat.schemas.schedule import (
    AppointmentListResponse,
    AppointmentRangeQuery,
    AthleteAppointmentResponse,
    AthleteNextAppointmentResponse,
    ClientScheduleResponse,
    NextAppointmentResponse,
)
from kasrat.services.appointment_responses import load_appointments
from kasrat.services.occurrences import extend_rules

CLIENT_APPOINTMENT_COUNT = 6


def list_appointments(coach: User, query: AppointmentRangeQuery) -> AppointmentListResponse:
    require_trainer(coach)
    store_due_occurrences(Client.coach_id == coach.id, through=query.end.date() + timedelta(days=1))
    return AppointmentListResponse(
        items=load_appointments(coach, Appointment.at >= query.start, Appointment.at < query.end)
    )


def get_next_coach_appointment(coach: User) -> NextAppointmentResponse:
    require_trainer(coach)
    store_due_occurrences(Client.coach_id == coach.id)
    next_id = (
        select(Appointment.id)
        .join(Client)
        .where(Client.coach_id == coach.id, Client.status != ClientStatus.ARCHIVED)
        .where(build_pending_condition())
        .order_by(Appointment.at)
        .limit(1)
        .correlate(None)
    )
    appointments = load_appointments(coach, Appointment.id == next_id.scalar_subquery())
    return NextAppointmentResponse(appointment=next(iter(appointments), None))


def get_next_athlete_appointment(athlete: User) -> AthleteNextAppointmentResponse:
    is_current_client = and_(Client.user_id == athlete.id, Client.status == ClientStatus.ACTIVE)
    store_due_occurrences(is_current_client)
    row = db.session.execute(
        select(
            Appointment.id,
            Appointment.at,
            Appointment.duration_minutes,
            User.display_name.label("coach_name"),
        )
        .join(Appointment.client)
        .join(Client.coach)
        .where(is_current_client, build_pending_condition())
        .order_by(Appointment.at)
        .limit(1)
    ).first()
    return AthleteNextAppointmentResponse(
        appointment=AthleteAppointmentResponse.model_validate(row) if row else None
    )


def get_client_schedule(coach: User, client_id: UUID) -> ClientScheduleResponse:
    client = get_client_for_coach(coach, client_id)
    store_due_occurrences(Client.id == client.id)
    now = get_now()
    client_ids = select(Appointment.id).where(Appointment.client_id == client.id)
    future_ids = client_ids.where(Appointment.at >= now)
    past_ids = client_ids.where(Appointment.at < min(now, client.archived_at or now))
    series_ids, upcoming_ids, recent_ids = (
        set(db.session.scalars(statement))
        for statement in (
            future_ids.where(
                Appointment.rule_id.is_not(None),
                Appointment.outcome == AppointmentOutcome.SCHEDULED,
            )
            .ext(distinct_on(Appointment.rule_id))
            .order_by(Appointment.rule_id, Appointment.at),
            future_ids.order_by(Appointment.at).limit(CLIENT_APPOINTMENT_COUNT),
            past_ids.order_by(Appointment.at.desc()).limit(CLIENT_APPOINTMENT_COUNT),
        )
    )
    items = load_appointments(coach, Appointment.id.in_(series_ids | upcoming_ids | recent_ids))
    return ClientScheduleResponse(
        is_read_only=is_client_read_only(coach, client),
        series=[item for item in items if item.id in series_ids],
        upcoming=[item for item in items if item.id in upcoming_ids],
        recent=[item for item in reversed(items) if item.id in recent_ids],
    )


def store_due_occurrences(*conditions: ColumnElement[bool], through: date = date.min) -> None:
    """Extend the rules of the clients that match conditions, or of all clients."""
    if extend_rules(*conditions, through=through):
        db.session.commit()


def build_pending_condition() -> ColumnElement[bool]:
    """Match a scheduled appointment that has not ended."""
    now = get_now()
    duration = func.make_interval(0, 0, 0, 0, 0, Appointment.duration_minutes)
    return and_(
        Appointment.outcome == AppointmentOutcome.SCHEDULED,
        # This bound lets the index on `at` skip the history.
        Appointment.at > now - timedelta(minutes=MAX_DURATION_MINUTES),
        Appointment.at + duration > now,
    )
