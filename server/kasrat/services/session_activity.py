"""A session's events in the coach's feed, and the live updates that follow a write."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, select

from kasrat.domain.activity import ActivityType
from kasrat.models.activity_event import ActivityEvent
from kasrat.models.base import db
from kasrat.models.bulk_insert import insert_rows
from kasrat.models.client import Client
from kasrat.models.exercise import Exercise
from kasrat.models.exercise_result import ExerciseResult
from kasrat.models.workout_session import WorkoutSession
from kasrat.services.live_updates import emit_change

OPEN_SESSION_TOPICS = ["sessions"]
HISTORY_TOPICS = ["sessions", "today", "lastValues", "progress", "oneRepMaxes", "schedule"]
COACH_TOPICS = ["clients", "activity"]

RECORDS = (
    select(
        ExerciseResult.session_id,
        ExerciseResult.exercise_id,
        ExerciseResult.best_weight_kg,
        ExerciseResult.best_reps,
        ExerciseResult.best_seconds,
        Exercise.name,
    )
    .join(Exercise, Exercise.id == ExerciseResult.exercise_id)
    .where(
        ExerciseResult.session_id.in_(bindparam("session_ids")),
        ExerciseResult.new_record_type.is_not(None),
    )
    .order_by(ExerciseResult.best_weight_kg)
)


def rewrite_session_activity(client: Client | None, since: datetime) -> None:
    """Replace the workout and record events of the client's sessions from since onward.

    Later sessions are included because correcting a set can give or take their records.
    """
    if client is None or client.linked_at is None:
        return
    sessions = db.session.scalars(
        select(WorkoutSession).where(
            WorkoutSession.user_id == client.user_id,
            WorkoutSession.started_at >= since,
            WorkoutSession.finished_at >= client.linked_at,
            WorkoutSession.import_id.is_(None),
        )
    ).all()
    db.session.execute(
        delete(ActivityEvent).where(
            ActivityEvent.subject_id.in_([session.id for session in sessions]),
            ActivityEvent.client_id == client.id,
        ),
        execution_options={"synchronize_session": False},
    )
    insert_events(client, sessions)


def add_session_activity(client: Client | None, session: WorkoutSession) -> None:
    """Add the events of a session that was just finished and changed no other session's records."""
    if (
        client
        and client.linked_at
        and session.finished_at
        and session.finished_at >= client.linked_at
    ):
        insert_events(client, [session])


def insert_events(client: Client, sessions: Sequence[WorkoutSession]) -> None:
    record_values = load_record_values([session.id for session in sessions])
    rows = []
    for session in sessions:
        columns = {
            "client_id": client.id,
            "coach_id": client.coach_id,
            "subject_id": session.id,
            "at": session.finished_at,
        }
        if session.working_set_count:
            values = build_workout_values(session)
            rows.append(columns | {"id": uuid4(), "type": ActivityType.WORKOUT, "values": values})
        if session.id in record_values:
            values = record_values[session.id]
            rows.append(columns | {"id": uuid4(), "type": ActivityType.RECORD, "values": values})
    insert_rows(ActivityEvent, rows)


def build_workout_values(session: WorkoutSession) -> dict[str, Any]:
    return {
        "title": session.title,
        "setCount": session.working_set_count,
        "prescribedSetCount": session.prescribed_set_count or None,
        "note": session.note or None,
    }


def load_record_values(session_ids: list[UUID]) -> dict[UUID, dict[str, Any]]:
    """Return only each session's heaviest record, so that a good day cannot flood the feed."""
    return {
        row.session_id: {
            "exerciseId": row.exercise_id,
            "exerciseName": row.name,
            "weightKg": float(row.best_weight_kg),
            "reps": row.best_reps,
            "seconds": row.best_seconds,
        }
        for row in db.session.execute(RECORDS, {"session_ids": session_ids})
    }


def emit_open_session_change(user_id: UUID, client: Client | None) -> None:
    emit_change(user_id, OPEN_SESSION_TOPICS)
    if client:
        emit_change(client.coach_id, OPEN_SESSION_TOPICS)


def emit_history_change(user_id: UUID, client: Client | None) -> None:
    emit_change(user_id, HISTORY_TOPICS)
    if client:
        emit_change(client.coach_id, HISTORY_TOPICS + COACH_TOPICS)
