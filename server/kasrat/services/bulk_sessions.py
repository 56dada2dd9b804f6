"""Inserts many finished sessions at once, for an import or a generated history."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from kasrat.domain.dates import get_local_date
from kasrat.domain.enums import SessionStatus
from kasrat.domain.log_files.parsed_log import ParsedSet
from kasrat.models.bulk_insert import insert_rows
from kasrat.models.user import User
from kasrat.models.workout_session import LoggedSet, WorkoutSession
from kasrat.services.session_totals import refresh_bulk_sessions
from kasrat.services.streaks import load_training_week


@dataclass(frozen=True)
class BulkEntry:
    id: str
    exercise_id: str
    sets: Sequence[ParsedSet]


@dataclass(frozen=True)
class BulkSession:
    title: str | None
    started_at: datetime
    finished_at: datetime
    entries: Sequence[BulkEntry]
    note: str = ""
    prescription: list[dict[str, Any]] = field(default_factory=list)
    prescribed_set_count: int = 0
    planned_workout_id: UUID | None = None
    import_id: UUID | None = None
    id: UUID = field(default_factory=uuid4)


def insert_sessions(athlete: User, sessions: Sequence[BulkSession]) -> None:
    """Store sessions with their totals and records. The caller holds the lock and commits."""
    if not sessions:
        return
    first_date = get_local_date(min(session.started_at for session in sessions), athlete.time_zone)
    planned_day_count = load_training_week(athlete.id, first_date).planned_day_count
    insert_rows(
        WorkoutSession, (build_session_row(athlete, item, planned_day_count) for item in sessions)
    )
    insert_rows(LoggedSet, (row for session in sessions for row in build_set_rows(session)))
    refresh_bulk_sessions(athlete.id, WorkoutSession.id.in_([session.id for session in sessions]))


def build_session_row(
    athlete: User, session: BulkSession, planned_day_count: int
) -> dict[str, Any]:
    columns = {name: value for name, value in vars(session).items() if name != "entries"}
    return columns | {
        "user_id": athlete.id,
        "logged_by_id": athlete.id,
        "status": SessionStatus.FINISHED,
        "local_date": get_local_date(session.started_at, athlete.time_zone),
        "planned_day_count": planned_day_count,
    }


def build_set_rows(session: BulkSession) -> Iterator[dict[str, Any]]:
    for exercise_position, entry in enumerate(session.entries):
        for set_position, values in enumerate(entry.sets):
            yield {
                "id": uuid4(),
                "session_id": session.id,
                "exercise_id": entry.exercise_id,
                "entry_id": entry.id,
                "exercise_position": exercise_position,
                "set_position": set_position,
                "prescribed_set_index": set_position if session.planned_workout_id else None,
                "kind": values.kind,
                "weight_kg": values.weight_kg,
                "reps": values.reps,
                "seconds": values.seconds,
                "rpe": values.rpe,
                "logged_at": session.started_at,
            }
