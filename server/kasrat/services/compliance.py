"""Compliance and attention reasons of any number of clients, in two SQL statements."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Date, Select, any_, bindparam, cast, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.sql.elements import Cast

from kasrat.clock import get_now
from kasrat.domain.compliance import (
    COMPLIANCE_WINDOW_DAYS,
    AttentionReason,
    Compliance,
    DueWorkout,
    calculate_compliance,
    find_attention_reasons,
)
from kasrat.domain.dates import get_local_date
from kasrat.domain.enums import AppointmentOutcome, ClientStatus, SessionStatus
from kasrat.models.appointment import Appointment
from kasrat.models.base import db
from kasrat.models.check_in import CheckIn
from kasrat.models.client import Client
from kasrat.models.program import PlannedWorkout, Program
from kasrat.models.user import User
from kasrat.models.workout_session import WorkoutSession

# Local dates differ from the UTC date by at most one day.
TIME_ZONE_MARGIN = timedelta(days=1)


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
    workouts = load_due_workouts(client_ids, window_start.date(), (now + TIME_ZONE_MARGIN).date())
    rows = db.session.execute(
        ATTENTION_INPUTS, {"client_ids": list(client_ids), "window_start": window_start}
    )

    evaluations = {}
    for client_id, is_demo, time_zone, linked_date, last_check_in_date, missed_dates in rows:
        today = get_local_date(now, time_zone)
        compliance = calculate_compliance(workouts.get(client_id, ()), today)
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
    workouts: dict[UUID, list[DueWorkout]] = defaultdict(list)
    for client_id, *values in db.session.execute(DUE_WORKOUTS, parameters):
        workouts[client_id].append(DueWorkout(*values))
    return dict(workouts)


def cast_to_local_date(instant: InstrumentedAttribute[Any]) -> Cast[date]:
    return cast(func.timezone(User.time_zone, instant), Date)


def build_attention_inputs_statement() -> Select[*tuple[Any, ...]]:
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
        )
        .join(Client.user)
        .where(IS_REQUESTED_CLIENT, Client.status == ClientStatus.ACTIVE)
    )


def build_due_workouts_statement() -> Select[*tuple[Any, ...]]:
    logged = (
        select(
            func.sum(WorkoutSession.working_set_count).label("set_count"),
            func.bool_or(WorkoutSession.status == SessionStatus.FINISHED).label("is_finished"),
        )
        .where(WorkoutSession.planned_workout_id == PlannedWorkout.id)
        .lateral()
    )
    # A date with a cancelled appointment and another that stands still has its workout.
    is_cancelled = select(func.bool_and(Appointment.outcome == AppointmentOutcome.CANCELLED)).where(
        Appointment.client_id == Client.id,
        Appointment.at.between(PlannedWorkout.due_date - 1, PlannedWorkout.due_date + 2),
        cast_to_local_date(Appointment.at) == PlannedWorkout.due_date,
    )
    # A program can be published before the client joins; they could not train those days.
    was_available = (PlannedWorkout.due_date >= cast_to_local_date(Client.linked_at)) | (
        logged.c.set_count.is_not(None)
    )
    return (
        select(
            Client.id,
            PlannedWorkout.due_date,
            PlannedWorkout.working_set_count,
            func.coalesce(logged.c.set_count, 0),
            func.coalesce(logged.c.is_finished, False),
            func.coalesce(is_cancelled.scalar_subquery(), False),
        )
        .join(Client.user)
        .join(PlannedWorkout, PlannedWorkout.athlete_id == Client.user_id)
        .join(Program, (Program.id == PlannedWorkout.program_id) & (Program.client_id == Client.id))
        .join(logged, true())
        .where(
            IS_REQUESTED_CLIENT,
            PlannedWorkout.due_date.between(bindparam("start"), bindparam("end")),
            was_available,
        )
    )


IS_REQUESTED_CLIENT = Client.id == any_(bindparam("client_ids", type_=ARRAY(Client.id.type)))
# Built once: constructing these statements takes longer than executing them.
ATTENTION_INPUTS = build_attention_inputs_statement()
DUE_WORKOUTS = build_due_workouts_statement()
