"""Planned workouts, and sessions logged through the API."""

from datetime import timedelta
from uuid import uuid4

from kasrat.clock import get_now, get_today
from kasrat.domain.enums import ProgramSource, ProgramStatus
from kasrat.models.program import PlannedWorkout, Program
from kasrat.schemas.prescription import PrescribedExercise, PrescribedSet
from tests.support.factories import save_row


def create_planned_workout(athlete, exercise_id="bench-press", **columns):
    """Return a workout of 3 sets of 8-10 reps, due today in a new published program."""
    program = Program(
        owner_id=athlete.id,
        athlete_id=athlete.id,
        title="Strength base",
        weeks=1,
        days=[],
        status=ProgramStatus.PUBLISHED,
        source=ProgramSource.MANUAL,
        start_date=get_today(athlete.time_zone),
        published_at=get_now(),
    )
    entry = PrescribedExercise(
        id="entry-1", exercise_id=exercise_id, sets=[PrescribedSet(rep_range=(8, 10))] * 3
    )
    defaults = {
        "program": program,
        "athlete_id": athlete.id,
        "day_id": "day-1",
        "week": 1,
        "due_date": get_today(athlete.time_zone),
        "title": "Push A",
        "working_set_count": 3,
        "exercises": [entry.dump_document()],
    }
    return save_row(PlannedWorkout(**defaults | columns))


def build_set(session_id, **fields):
    return {
        "id": str(uuid4()),
        "sessionId": str(session_id),
        "exerciseId": "bench-press",
        "weightKg": 60,
        "reps": 10,
        "loggedAt": get_now().isoformat(),
    } | fields


def upload_sets(user_api, *sets):
    return user_api.post("/sets/batch", {"sets": list(sets)}).json["results"]


def start_session(user_api, **fields):
    return user_api.post("/sessions/start", fields).json


def log_session(user_api, *set_fields, **start_fields):
    """Start a session, log one set for each of set_fields, finish, and return the summary."""
    session_id = start_session(user_api, **start_fields)["id"]
    upload_sets(user_api, *(build_set(session_id, **fields) for fields in set_fields))
    return user_api.post(f"/sessions/{session_id}/finish").json


def log_past_session(user_api, user, *set_fields, started_at=None):
    started_at = started_at or (get_now() - timedelta(days=1)).isoformat()
    body = {"startedAt": started_at, "durationMinutes": 60}
    session_id = user_api.post(f"/users/{user.id}/sessions", body).json["id"]
    upload_sets(user_api, *(build_set(session_id, **fields) for fields in set_fields))
    return user_api.get(f"/sessions/{session_id}").json
