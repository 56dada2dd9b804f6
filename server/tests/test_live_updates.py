"""A real server, socket clients and Celery worker, connected through Redis."""

from contextlib import ExitStack
from datetime import timedelta
from threading import Thread

import pytest
import socketio
from sqlalchemy import select, update
from werkzeug.serving import make_server

from dev.jobs import run_worker
from kasrat.clock import get_now
from kasrat.models.auth import AuthToken
from kasrat.models.base import db
from kasrat.services.jobs import enqueue_job
from kasrat.services.live_updates import emit_change
from tests.support.factories import create_client, create_client_with_intake, create_coach
from tests.support.polling import wait_until
from tests.support.program_factories import create_draft, get_client_target
from tests.support.session_factories import build_set, start_session, upload_sets

EVENT_TIMEOUT_SECONDS = 90


@pytest.fixture(scope="module")
def server_url(session_app):
    server = make_server("127.0.0.1", 0, session_app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def connect_socket(server_url):
    with ExitStack() as stack:

        def connect_with_token(token):
            socket = stack.enter_context(socketio.SimpleClient(reconnection=False))
            socket.connect(server_url, auth={"token": token}, transports=["websocket"])
            return socket

        yield connect_with_token


def receive_topics(socket):
    _event_name, payload = socket.receive(timeout=EVENT_TIMEOUT_SECONDS)
    return payload["topics"]


def find_noon_time_zone():
    """Alerts wait for the coach's daytime, and the worker reads the real clock."""
    return f"Etc/GMT{get_now().hour - 12:+d}"


def test_workers_alert_reaches_its_coach_and_no_other(api, connect_socket, database_url):
    coach, other_coach = create_coach(time_zone=find_noon_time_zone()), create_coach()
    create_client(coach, renewal_date=get_now().date())
    socket = connect_socket(api.as_user(coach).token)
    other_socket = connect_socket(api.as_user(other_coach).token)

    with run_worker(database_url):
        enqueue_job("raise_alerts")
        topics = receive_topics(socket)
    # A socket receives in order, so a leaked event would come before this one.
    emit_change(other_coach.id, ["sentinel"])

    assert topics == ["activity", "clients"]
    assert receive_topics(other_socket) == ["sentinel"]


def test_finished_workout_reaches_the_coach(api, connect_socket):
    client = create_client()
    athlete_api = api.as_user(client.user)
    session_id = start_session(athlete_api)["id"]
    upload_sets(athlete_api, build_set(session_id))
    socket = connect_socket(api.as_user(client.coach).token)

    athlete_api.post(f"/sessions/{session_id}/finish")

    assert "activity" in receive_topics(socket)


def test_published_program_reaches_the_client(api, connect_socket):
    client = create_client()
    draft = create_draft(get_client_target(client))
    socket = connect_socket(api.as_user(client.user).token)

    api.as_user(client.coach).post(f"/programs/{draft.id}/publish", {})

    assert {"programs", "today"} <= set(receive_topics(socket))


def test_socket_with_a_revoked_token_is_refused(api, connect_socket):
    coach_api = api.as_user(create_coach())
    coach_api.post("/auth/sign-out")

    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(coach_api.token)


def test_withdrawn_ai_consent_reaches_the_coach(api, connect_socket):
    client = create_client_with_intake()
    socket = connect_socket(api.as_user(client.coach).token)

    api.as_user(client.user).put(f"/users/{client.user_id}/intake/ai-consent", {"aiConsent": False})

    assert "drafts" in receive_topics(socket)


def test_disconnection_makes_the_coach_refetch_private_content(api, connect_socket):
    client = create_client()
    socket = connect_socket(api.as_user(client.coach).token)

    api.as_user(client.user).delete("/me/coach")

    assert {"checkIns", "sessions", "intake"} <= set(receive_topics(socket))


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/me")])
def test_revoking_a_token_closes_its_socket(lifter_api, connect_socket, method, path):
    socket = connect_socket(lifter_api.token)

    lifter_api.request(method, path)

    wait_until(lambda: not socket.client.connected)


def test_sign_out_leaves_the_socket_of_another_phone_open(api, lifter, lifter_api, connect_socket):
    other_socket = connect_socket(api.as_user(lifter).token)

    lifter_api.post("/auth/sign-out")

    emit_change(lifter.id, ["sentinel"])
    assert receive_topics(other_socket) == ["sentinel"]


def test_worker_closes_the_socket_of_an_idle_token(lifter_api, connect_socket, database_url):
    socket = connect_socket(lifter_api.token)
    db.session.execute(update(AuthToken).values(last_used_at=get_now() - timedelta(days=31)))
    db.session.commit()

    with run_worker(database_url):
        enqueue_job("delete_expired_credentials")
        wait_until(lambda: not socket.client.connected)


def test_closed_socket_is_removed_from_its_token(lifter_api, connect_socket):
    connect_socket(lifter_api.token).disconnect()

    wait_until(lambda: db.session.scalar(select(AuthToken.socket_ids)) == [])
