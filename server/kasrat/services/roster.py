"""Reads a coach's clients in a number of SQL statements that does not depend on their count."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, bindparam, func, select, true

from kasrat.access.clients import FREE_CLIENT_LIMIT, get_read_only_client_ids, require_trainer
from kasrat.clock import get_now
from kasrat.domain.compliance import AttentionReason, get_urgency_key
from kasrat.domain.dates import get_local_date
from kasrat.domain.enums import AppointmentOutcome, ClientStatus, ProgramStatus, SessionStatus
from kasrat.domain.program_calendar import calculate_current_week
from kasrat.domain.renewal import get_renewal_status
from kasrat.errors import NotFoundError
from kasrat.models.appointment import Appointment
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.intake import Intake
from kasrat.models.invite import Invite, InviteStatus
from kasrat.models.program import Program
from kasrat.models.user import User
from kasrat.models.workout_session import WorkoutSession
from kasrat.schemas.clients import ClientDetailResponse, ClientListResponse, ClientResponse
from kasrat.services.compliance import ClientEvaluation, evaluate_clients
from kasrat.services.invite_links import build_invite_url

RosterRow = Row[*tuple[Any, ...]]


def list_clients(coach: User) -> ClientListResponse:
    require_trainer(coach)
    now = get_now()
    rows = db.session.execute(ROSTER, {"coach_id": coach.id, "now": now}).all()
    evaluations = evaluate_clients([row.id for row in rows], now)
    read_only_ids = get_read_only_client_ids(coach)
    items = [
        ClientResponse(**build_fields(row, evaluations.get(row.id), read_only_ids, coach, now))
        for row in rows
    ]
    return ClientListResponse(
        items=sorted(items, key=get_roster_sort_key),
        client_limit=FREE_CLIENT_LIMIT if coach.has_client_limit else None,
        used_slot_count=sum(
            item.status is not ClientStatus.ARCHIVED and not item.is_demo for item in items
        ),
    )


def get_client(coach: User, client_id: UUID) -> ClientDetailResponse:
    now = get_now()
    parameters = {"coach_id": coach.id, "client_id": client_id, "now": now}
    row = db.session.execute(ONE_CLIENT, parameters).first()
    if row is None:
        raise NotFoundError("client")
    evaluation = evaluate_clients([client_id], now).get(client_id)
    is_active = row.status is ClientStatus.ACTIVE
    return ClientDetailResponse.model_validate(
        {
            **build_fields(row, evaluation, get_read_only_client_ids(coach), coach, now),
            "attention_reasons": evaluation.reasons if evaluation else [],
            "sets_counted": evaluation.compliance.sets_counted if evaluation else 0,
            "sets_prescribed": evaluation.compliance.sets_prescribed if evaluation else 0,
            "intake": db.session.get(Intake, row.user_id) if is_active else None,
        }
    )


def get_roster_sort_key(client: ClientResponse) -> tuple[bool, tuple[int, ...], bool, str]:
    reason = client.attention_reason
    urgency = get_urgency_key(AttentionReason(reason.code, reason.value)) if reason else ()
    return reason is None, urgency, client.is_demo, client.name.casefold()


def build_fields(
    row: RosterRow,
    evaluation: ClientEvaluation | None,
    read_only_ids: set[UUID],
    coach: User,
    now: datetime,
) -> dict[str, Any]:
    coach_today = get_local_date(now, coach.time_zone)
    percent = evaluation.compliance.percent if evaluation else None
    return {
        **row._asdict(),
        "invite": build_invite_fields(row, now) if row.invite_code else None,
        "renewal_status": get_renewal_status(row.renewal_date, coach_today),
        "compliance_percent": percent,
        "compliance_rate": None if percent is None else percent / 100,
        "attention_reason": next(iter(evaluation.reasons), None) if evaluation else None,
        "is_read_only": row.status is ClientStatus.ARCHIVED or row.id in read_only_ids,
        "program": build_program_fields(row, evaluation.today) if evaluation else None,
    }


def build_invite_fields(row: RosterRow, now: datetime) -> dict[str, Any]:
    return {
        "code": row.invite_code,
        "url": build_invite_url(row.invite_code),
        "expires_at": row.expires_at,
        "sent_at": row.sent_at,
        "is_expired": row.expires_at <= now,
    }


def build_program_fields(row: RosterRow, today: date) -> dict[str, int] | None:
    if row.start_date is None:
        return None
    return {"week": calculate_current_week(row.start_date, today), "week_count": row.weeks}


def build_roster_statement() -> Select[*tuple[Any, ...]]:
    # A former coach must not learn when the athlete last trained.
    last_workout_date = select(func.max(WorkoutSession.local_date)).where(
        WorkoutSession.user_id == Client.user_id,
        WorkoutSession.status == SessionStatus.FINISHED,
        Client.status == ClientStatus.ACTIVE,
    )
    next_appointment_at = select(func.min(Appointment.at)).where(
        Appointment.client_id == Client.id,
        Appointment.at >= bindparam("now"),
        Appointment.outcome == AppointmentOutcome.SCHEDULED,
        Client.status != ClientStatus.ARCHIVED,
    )
    program = (
        select(Program.start_date, Program.weeks)
        .where(Program.client_id == Client.id, Program.status == ProgramStatus.PUBLISHED)
        .limit(1)
        .lateral()
    )
    return (
        select(
            Client.id,
            Client.coach_id,
            Client.user_id,
            Client.name,
            Client.goal,
            Client.status,
            Client.renewal_date,
            Client.is_demo,
            Client.archived_at,
            Client.anonymized_session_count,
            Client.created_at,
            Client.anonymized_at.is_not(None).label("is_deleted"),
            Client.disconnected_at.is_not(None).label("has_left"),
            (User.id.is_not(None) & User.is_managed).label("is_managed"),
            Invite.code.label("invite_code"),
            Invite.expires_at,
            Invite.sent_at,
            program.c.start_date,
            program.c.weeks,
            last_workout_date.scalar_subquery().label("last_workout_date"),
            next_appointment_at.scalar_subquery().label("next_appointment_at"),
        )
        .outerjoin(Client.user)
        .outerjoin(
            Invite, (Invite.client_id == Client.id) & (Invite.status == InviteStatus.PENDING)
        )
        .outerjoin(program, true())
        .where(Client.coach_id == bindparam("coach_id"))
    )


# Built once: constructing these statements takes longer than executing them.
ROSTER = build_roster_statement()
ONE_CLIENT = ROSTER.where(Client.id == bindparam("client_id"))
