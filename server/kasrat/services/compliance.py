"""Compliance and attention reasons of any number of clients, in one SQL statement."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Date, ScalarSelect, Select, any_, bindparam, cast, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.sql.elements import Cast

from kasrat.access.sessions import SESSION_RECORDED_AT
from kasrat.clock import get_now
from kasrat.domain.compliance import (
    COMPLIANCE_WINDOW_DAYS,
    AttentionReason,
    Compliance,
    DueWorkout,
    calculate_compliance,
    find_attention_reasons,
)
from kasrat.domain.dates import TIME_ZONE_MARGIN, get_local_date
from kasrat.domain.enums import AppointmentOutcome, ClientStatus, SessionStatus
from kasrat.models.appointment import Appointment
from kasrat.models.base import db
from kasrat.models.check_in import CheckIn
from kasrat.models.client import Client
from kasrat.models.program import PlannedWorkout, Program
from kasrat.models.user import User
from kasrat.models.workout_session import WorkoutSession


@dataclass(frozen=True, slots=True)
class ClientEvaluation:
    """`today` is the athlete's local date."""

    today: date
    compliance: Compliance
    reasons: list[AttentionReason]


def evaluate_clients(
    client_ids: Collection[UUID], now: datetime | None = None
) -> dict[UUID, ClientEvaluation]:
    """Evaluate the active clients among client_ids. The demo client gets no reasons."""
    now = now or get_now()
    window_start = now - timedelta(days=COMPLIANCE_WINDOW_DAYS) - TIME_ZONE_MARGIN
    parameters = {
        "client_ids": list(client_ids),
        "window_start": window_start,
        "start": window_start.date(),
        "end": (now + TIME_ZONE_MARGIN).date(),
    }
    evaluations = {}
    for row in db.session.execute(EVALUATION_INPUTS, parameters):
        client_id, is_demo, time_zone, linked_date, last_check_in_date, missed_dates, workouts = row
        today = get_local_date(now, time_zone)
        compliance = calculate_compliance(parse_due_workouts(workouts), today)
        reasons = find_attention_reasons(
            today=today,
            compliance=compliance,
            missed_appointment_dates=missed_dates or (),
            linked_date=linked_date or today,
            last_check_in_date=last_check_in_date,
        )
        evaluations[client_id] = ClientEvaluation(today, compliance, [] if is_demo else reasons)
    return evaluations


def load_due_workouts(
    client_ids: Collection[UUID], start: date, end: date
) -> dict[UUID, Sequence[DueWorkout]]:
    """Return the workouts that each client's coach prescribed from start to end, inclusive."""
    parameters = {"client_ids": list(client_ids), "start": start, "end": end}
    rows = db.session.execute(DUE_WORKOUTS, parameters)
    return {client_id: parse_due_workouts(workouts) for client_id, workouts in rows if workouts}


def parse_due_workouts(workouts: list[list[Any]] | None) -> list[DueWorkout]:
    return [
        DueWorkout(date.fromisoformat(due_date), *values) for due_date, *values in workouts or ()
    ]


def cast_to_local_date(instant: InstrumentedAttribute[Any]) -> Cast[date]:
    return cast(func.timezone(User.time_zone, instant), Date)


def build_evaluation_inputs_statement() -> Select[*tuple[Any, ...]]:
    last_check_in_date = select(func.max(CheckIn.date)).where(CheckIn.user_id == User.id)
    missed_dates = select(func.array_agg(cast_to_local_date(Appointment.at))).where(
        Appointment.client_id == Client.id,
        Appointment.at >= bindparam("window_start"),
        Appointment.outcome == AppointmentOutcome.MISSED,
    )
    return (
        select(
            Client.id,
            Client.is_demo,
            User.time_zone,
            cast_to_local_date(Client.linked_at),
            last_check_in_date.scalar_subquery(),
            missed_dates.scalar_subquery(),
            build_due_workouts_subquery(),
        )
        .join(Client.user)
        .where(IS_REQUESTED_CLIENT, Client.status == ClientStatus.ACTIVE)
    )


def build_due_workouts_subquery() -> ScalarSelect[Any]:
    """Select one JSON array for each client, which loads faster than a row for each workout."""
    logged = (
        select(
            func.sum(WorkoutSession.working_set_count).label("set_count"),
            func.bool_or(WorkoutSession.status == SessionStatus.FINISHED).label("is_finished"),
        )
        .where(
            WorkoutSession.planned_workout_id == PlannedWorkout.id,
            Client.archived_at.is_(None) | (Client.archived_at >= SESSION_RECORDED_AT),
        )
        .correlate(PlannedWorkout, Client)
        .lateral()
    )
    # A date with a cancelled appointment and another that stands still has its workout.
    is_cancelled = (
        select(func.bool_and(Appointment.outcome == AppointmentOutcome.CANCELLED))
        .where(
            Appointment.client_id == Client.id,
            Appointment.at.between(PlannedWorkout.due_date - 1, PlannedWorkout.due_date + 2),
            cast_to_local_date(Appointment.at) == PlannedWorkout.due_date,
        )
        .correlate_except(Appointment)
    )
    # A program can be published before the client joins; they could not train those days.
    was_available = (PlannedWorkout.due_date >= cast_to_local_date(Client.linked_at)) | (
        logged.c.set_count.is_not(None)
    )
    workout = func.json_build_array(
        PlannedWorkout.due_date,
        PlannedWorkout.working_set_count,
        func.coalesce(logged.c.set_count, 0),
        func.coalesce(logged.c.is_finished, False),
        func.coalesce(is_cancelled.scalar_subquery(), False),
    )
    return (
        select(func.json_agg(workout))
        .select_from(PlannedWorkout)
        .join(PlannedWorkout.program)
        .join(logged, true())
        .where(
            PlannedWorkout.athlete_id == Client.user_id,
            PlannedWorkout.due_date.between(bindparam("start"), bindparam("end")),
            Program.client_id == Client.id,
            was_available,
        )
        .correlate(Client, User)
        .scalar_subquery()
    )


IS_REQUESTED_CLIENT = Client.id == any_(bindparam("client_ids", type_=ARRAY(Client.id.type)))
# Built once: constructing these statements takes longer than executing them.
EVALUATION_INPUTS = build_evaluation_inputs_statement()
DUE_WORKOUTS = (
    select(Client.id, build_due_workouts_subquery()).join(Client.user).where(IS_REQUESTED_CLIENT)
)
