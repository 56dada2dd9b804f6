from collections.abc import Sequence
from functools import partial
from uuid import UUID

from flask import current_app
from flask_socketio import SocketIO

from kasrat.access.clients import find_active_client
from kasrat.blocking import run_in_background

# A link or a tier decides what every screen may show or change.
ALL_TOPICS = (
    "activity",
    "checkIns",
    "clients",
    "coach",
    "diet",
    "drafts",
    "exercises",
    "intake",
    "lastValues",
    "me",
    "oneRepMaxes",
    "programs",
    "progress",
    "schedule",
    "sessions",
    "tier",
    "today",
)


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_change(user_id: UUID, topics: Sequence[str]) -> None:
    """Tell the user's devices to refetch the queries under topics. Call it after the commit.

    Delivery is best effort: the request does not wait for Redis, and a failure is only logged.
    """
    socket_server: SocketIO = current_app.extensions["socketio"]
    room = get_user_room(user_id)
    run_in_background(lambda: socket_server.emit("change", {"topics": list(topics)}, to=room))


def emit_athlete_change(
    athlete_id: UUID, topics: Sequence[str], coach_topics: Sequence[str] = ()
) -> None:
    """Emit topics to the athlete, and topics with coach_topics to their current coach."""
    emit_change(athlete_id, topics)
    if client := find_active_client(athlete_id):
        emit_change(client.coach_id, [*topics, *coach_topics])


def close_sockets(socket_ids: Sequence[str]) -> None:
    """Disconnect the sockets, in whichever process holds them."""
    socket_server: SocketIO = current_app.extensions["socketio"]
    for socket_id in socket_ids:
        # flask_socketio.disconnect needs a socket event's context. The stubs omit `server`.
        run_in_background(partial(socket_server.server.disconnect, socket_id))  # type: ignore[attr-defined]
