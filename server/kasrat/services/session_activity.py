"""A session's events in the coach's feed, and the live updates that follow a write."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select

from kasrat.domain.activity import ActivityType
from kasrat.models.activity_event import ActivityEvent
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.exercise import Exercise
from kasrat.models.exercise_result import ExerciseResult
from kasrat.models.workout_session import WorkoutSession
from kasrat.services.live_updates import emit_change

OPEN_SESSION_TOPICS = ["sessions"]
HISTORY_TOPICS = ["sessions", "today", "lastValues", "progress", "oneRepMaxes", "schedule"]
COACH_TOPICS = ["clients", "activity"]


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
    events = [build_workout_event(session) for session in sessions if session.working_set_count]
    for event in events + build_record_events(sessions):
        event.client_id, event.coach_id = client.id, client.coach_id
        db.session.add(event)


def build_workout_event(session: WorkoutSession) -> ActivityEvent:
    values = {
        "title": session.title,
        "setCount": session.working_set_count,
        "prescribedSetCount": session.prescribed_set_count or None,
        "note": session.note or None,
    }
    return ActivityEvent(
        type=ActivityType.WORKOUT, subject_id=session.id, at=session.finished_at, values=values
    )


def build_record_events(sessions: Sequence[WorkoutSession]) -> list[ActivityEvent]:
    """Return one event for each session with a record, so that a good day cannot flood the feed."""
    finish_times = {session.id: session.finished_at for session in sessions}
    rows = db.session.execute(
        select(ExerciseResult, Exercise.name)
        .join(Exercise, Exercise.id == ExerciseResult.exercise_id)
        .where(
            ExerciseResult.session_id.in_(finish_times), ExerciseResult.new_record_type.is_not(None)
        )
        .order_by(ExerciseResult.best_weight_kg)
    )
    heaviest_records = {result.session_id: (result, name) for result, name in rows}
    return [
        ActivityEvent(
            type=ActivityType.RECORD,
            subject_id=session_id,
            at=finish_times[session_id],
            values={
                "exerciseId": result.exercise_id,
                "exerciseName": exercise_name,
                "weightKg": float(result.best_weight_kg),
                "reps": result.best_reps,
                "seconds": result.best_seconds,
            },
        )
        for session_id, (result, exercise_name) in heaviest_records.items()
    ]


def emit_open_session_change(user_id: UUID, client: Client | None) -> None:
    emit_change(user_id, OPEN_SESSION_TOPICS)
    if client:
        emit_change(client.coach_id, OPEN_SESSION_TOPICS)


def emit_history_change(user_id: UUID, client: Client | None) -> None:
    emit_change(user_id, HISTORY_TOPICS)
    if client:
        emit_change(client.coach_id, HISTORY_TOPICS + COACH_TOPICS)
