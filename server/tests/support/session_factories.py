"""Sessions logged through the API."""

from datetime import timedelta
from uuid import uuid4

from kasrat.clock import get_now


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
