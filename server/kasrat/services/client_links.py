"""Starts and ends the link between a client record and an athlete. The caller commits."""

from datetime import datetime

from sqlalchemy import select

from kasrat.domain.activity import ActivityType
from kasrat.domain.enums import ClientStatus, Role
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.user import User
from kasrat.services.activity import record_activity
from kasrat.services.invite_codes import revoke_pending_invite
from kasrat.services.live_updates import ALL_TOPICS, emit_change


def start_link(client: Client, athlete: User, linked_at: datetime) -> None:
    client.user = athlete
    client.status = ClientStatus.ACTIVE
    client.linked_at = linked_at
    client.archived_at = None
    if athlete.role is Role.LIFTER:
        athlete.role = Role.CLIENT
    db.session.flush()


def end_link(client: Client, now: datetime) -> None:
    """Archive an invited or active client. The coach sees nothing that is logged after now."""
    client.status = ClientStatus.ARCHIVED
    client.archived_at = now
    if client.user and client.user.role is Role.CLIENT:
        client.user.role = Role.LIFTER
    revoke_pending_invite(client.id)


def withdraw_consent(athlete: User, now: datetime) -> list[Client]:
    """End the athlete's link, and stop every former coach from restoring theirs by unarchiving."""
    clients = db.session.scalars(
        select(Client)
        .where(Client.user_id == athlete.id, Client.disconnected_at.is_(None))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()
    for client in clients:
        client.disconnected_at = now
        if client.status is ClientStatus.ACTIVE:
            end_link(client, now)
            record_activity(client, ActivityType.LEFT, {})
    db.session.flush()
    return list(clients)


def emit_link_change(client: Client) -> None:
    emit_change(client.coach_id, ALL_TOPICS)
    if client.user_id:
        emit_change(client.user_id, ALL_TOPICS)
