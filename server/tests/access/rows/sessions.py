from kasrat.schemas.sessions import StartSessionRequest
from kasrat.services.session_creation import start_session
from tests.access.table import AccessRow, Call, address_athlete, build_shared_row

PAST_SESSION = {"startedAt": "2026-03-02T18:00:00+05:30", "durationMinutes": 45}


def arrange_session(json=None):
    def arrange(client):
        return Call({"session_id": start_session(client.user, StartSessionRequest()).id}, json)

    return arrange


ROWS = [
    AccessRow("POST", "/sessions/start", lambda client: Call(json={"userId": client.user_id})),
    build_shared_row("GET", "/sessions/open"),
    AccessRow("GET", "/sessions/<uuid:session_id>", arrange_session()),
    AccessRow("DELETE", "/sessions/<uuid:session_id>", arrange_session(), owner_status=204),
    AccessRow("POST", "/sessions/<uuid:session_id>/finish", arrange_session()),
    AccessRow("PUT", "/sessions/<uuid:session_id>/note", arrange_session({"text": "Felt strong"})),
    AccessRow(
        "PUT", "/sessions/<uuid:session_id>/reply", arrange_session({"text": "Good"}), "coach"
    ),
    build_shared_row("POST", "/sets/batch", lambda _: Call(json={"sets": []})),
    AccessRow("GET", "/users/<uuid:user_id>/sessions", address_athlete),
    AccessRow(
        "POST",
        "/users/<uuid:user_id>/sessions",
        lambda client: Call(address_athlete(client).path, PAST_SESSION),
        owner_status=201,
    ),
    AccessRow("GET", "/users/<uuid:user_id>/today", address_athlete),
    AccessRow("GET", "/users/<uuid:user_id>/planned-workouts", address_athlete),
    AccessRow("GET", "/users/<uuid:user_id>/last-values", address_athlete),
]
