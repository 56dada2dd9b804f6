"""Raises each compliance, renewal and program-ending alert once, and any missed health alert."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select, tuple_, update
from sqlalchemy.orm import joinedload

from kasrat.clock import get_now, get_today
from kasrat.domain.activity import ActivityType
from kasrat.domain.alerts import (
    ALERT_HOURS,
    Alert,
    build_attention_alert,
    find_program_ending_alert,
    find_renewal_alert,
)
from kasrat.domain.enums import ClientStatus, ProgramStatus
from kasrat.models.activity_event import ActivityEvent
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.program import PlannedWorkout, Program
from kasrat.services.activity import record_activity
from kasrat.services.compliance import evaluate_clients
from kasrat.services.health_reviews import recheck_recent_intakes
from kasrat.services.live_updates import emit_change
from kasrat.services.push import send_push

CLIENT_BATCH_SIZE = 200
# A reason that clears and returns within this time is the same alert.
REPEAT_INTERVAL = timedelta(days=7)


def raise_alerts() -> None:
    last_id = UUID(int=0)
    while clients := load_client_batch(after_id=last_id):
        last_id = clients[-1].id
        due_clients = [client for client in clients if is_alert_hour(client.coach.time_zone)]
        raise_client_alerts(due_clients)
        recheck_recent_intakes(due_clients)


def load_client_batch(after_id: UUID) -> Sequence[Client]:
    return db.session.scalars(
        select(Client)
        .options(joinedload(Client.coach))
        .where(Client.id > after_id, Client.status == ClientStatus.ACTIVE, ~Client.is_demo)
        .order_by(Client.id)
        .limit(CLIENT_BATCH_SIZE)
    ).all()


def is_alert_hour(time_zone: str) -> bool:
    return get_now().astimezone(ZoneInfo(time_zone)).hour in ALERT_HOURS


def raise_client_alerts(clients: list[Client]) -> None:
    alerts = find_alerts(clients)
    reset_resolved_alert_keys(clients, alerts)
    new_alerts = [
        (client, alert)
        for client, alert in alerts
        if record_activity(
            client,
            alert.type,
            alert.values,
            subject_id=alert.subject_id,
            deduplication_key=alert.key,
        )
    ]
    db.session.commit()
    for coach_id in {client.coach_id for client, _ in new_alerts}:
        emit_change(coach_id, ["activity", "clients"])
    for client, alert in new_alerts:
        send_push(client.coach_id, client.name, alert.push_text)


def find_alerts(clients: list[Client]) -> list[tuple[Client, Alert]]:
    client_by_id = {client.id: client for client in clients}
    candidates: list[tuple[Client, Alert | None]] = [
        (client, find_renewal_alert(client.renewal_date, get_today(client.coach.time_zone)))
        for client in clients
    ]
    for client_id, evaluation in evaluate_clients(client_by_id).items():
        client = client_by_id[client_id]
        candidates += [(client, build_attention_alert(reason)) for reason in evaluation.reasons]
    program_ends = db.session.execute(
        select(Client, Program.id, Program.title, func.max(PlannedWorkout.due_date))
        .join(Program, Program.client_id == Client.id)
        .join(PlannedWorkout, PlannedWorkout.program_id == Program.id)
        .where(Client.id.in_(client_by_id), Program.status == ProgramStatus.PUBLISHED)
        .group_by(Client.id, Program.id)
    )
    for client, program_id, title, end_date in program_ends:
        today = get_today(client.coach.time_zone)
        candidates.append((client, find_program_ending_alert(program_id, title, end_date, today)))
    return [(client, alert) for client, alert in candidates if alert]


def reset_resolved_alert_keys(clients: list[Client], alerts: list[tuple[Client, Alert]]) -> None:
    """Free the key of each compliance alert that no longer applies, so it can be raised again."""
    db.session.execute(
        update(ActivityEvent)
        .where(
            ActivityEvent.client_id.in_([client.id for client in clients]),
            ActivityEvent.type == ActivityType.COMPLIANCE_ALERT,
            ActivityEvent.deduplication_key.is_not(None),
            ActivityEvent.at < get_now() - REPEAT_INTERVAL,
            tuple_(ActivityEvent.client_id, ActivityEvent.deduplication_key).not_in(
                [(client.id, alert.key) for client, alert in alerts]
            ),
        )
        .values(deduplication_key=None)
    )
