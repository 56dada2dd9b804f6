"""The Socket.IO server. A socket joins only the room of its token's user."""

from functools import partial
from typing import Literal

from flask import Flask, request, session
from flask_socketio import SocketIO, join_room

from kasrat.config import Settings
from kasrat.errors import ApiError
from kasrat.routes.support.error_handlers import log_exception
from kasrat.services.auth_tokens import add_token_socket, authenticate_token, remove_token_socket
from kasrat.services.live_updates import get_user_room

# Each reconnection makes the app refetch its queries.
RECONNECT_DELAY_SECONDS = 5


def create_socket_server(
    app: Flask, settings: Settings, async_mode: Literal["threading", "gevent"]
) -> SocketIO:
    socket_server = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode=async_mode,
        message_queue=settings.redis_url,
        channel=settings.redis_namespace,
        # Sockets authenticate by token and not by cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        # Long polling would need sticky sessions. The stubs omit this Engine.IO option.
        transports=["websocket"],
    )
    socket_server.on_event("connect", authorize_socket)
    socket_server.on_event("disconnect", unregister_socket)
    socket_server.on_error_default(partial(handle_socket_error, socket_server))
    return socket_server


def authorize_socket(auth: object = None) -> bool:
    bearer_token = auth.get("token") if isinstance(auth, dict) else None
    try:
        user, token_id = authenticate_token(str(bearer_token))
    except ApiError:
        return False
    session["token_id"] = token_id
    join_room(get_user_room(user.id))
    return add_token_socket(token_id, get_socket_id())


def unregister_socket(_reason: object = None) -> None:
    remove_token_socket(session["token_id"], get_socket_id())


def handle_socket_error(socket_server: SocketIO, error: Exception) -> bool:
    """Close the transport of a failed connection: the app retries that, and never a refusal."""
    log_exception(error)
    if request.event["message"] == "connect":  # type: ignore[attr-defined]
        server = socket_server.server  # type: ignore[attr-defined]
        server.sleep(RECONNECT_DELAY_SECONDS)
        # Without an id, disconnect would close every transport.
        if transport_id := server.manager.eio_sid_from_sid(get_socket_id(), "/"):
            server.eio.disconnect(transport_id)
    return False


def get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]
    return socket_id
