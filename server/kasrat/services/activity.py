"""Writes to a coach's activity feed. The caller commits."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from kasrat.clock import get_now
from kasrat.domain.activity import ActivityType
from kasrat.models.activity_event import ActivityEvent
from kasrat.models.base import db
from kasrat.models.client import Client


def record_activity(
    client: Client,
    activity_type: ActivityType,
    values: dict[str, Any],
    *,
    subject_id: UUID | None = None,
    at: datetime | None = None,
    deduplication_key: str | None = None,
) -> bool:
    """Add a feed event. Return False when client already has one with deduplication_key."""
    event_id = db.session.scalar(
        insert(ActivityEvent)
        .values(
            coach_id=client.coach_id,
            client_id=client.id,
            type=activity_type,
            subject_id=subject_id,
            values=values,
            deduplication_key=deduplication_key,
            at=at or get_now(),
        )
        .on_conflict_do_nothing()
        .returning(ActivityEvent.id)
    )
    return event_id is not None


def delete_subject_activity(subject_id: UUID) -> None:
    db.session.execute(delete(ActivityEvent).where(ActivityEvent.subject_id == subject_id))
