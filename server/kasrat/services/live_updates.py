from collections.abc import Sequence
from uuid import UUID

from flask import current_app
from flask_socketio import SocketIO


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_change(user_id: UUID, topics: Sequence[str]) -> None:
    """Tell the user's devices to refetch the queries under topics. Call it after the commit.

    Delivery is best effort: with Redis down, Flask-SocketIO logs the failure and returns.
    """
    socket_server: SocketIO = current_app.extensions["socketio"]
    socket_server.emit("change", {"topics": list(topics)}, to=get_user_room(user_id))
