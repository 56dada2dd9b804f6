"""The API runs in its own process, because the rate limiter's storage is global to a process."""

import os
import socket
import subprocess
import sys

import httpx2
import pytest

from dev.jobs import SERVER_DIRECTORY
from tests.support.factories import create_client, create_lifter
from tests.support.program_factories import create_draft, get_client_target
from tests.support.session_factories import build_set

SERVER_SCRIPT = """
from werkzeug.serving import make_server
from dev.app import create_dev_app

server = make_server("127.0.0.1", 0, create_dev_app())
print(server.port, flush=True)
server.serve_forever()
"""


@pytest.fixture(scope="module")
def server_url(session_app, database_url):
    # A socket that is bound and not listening refuses connections, as a stopped Redis does.
    with socket.socket() as redis_socket:
        redis_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{redis_socket.getsockname()[1]}/0"
        with subprocess.Popen(
            [sys.executable, "-c", SERVER_SCRIPT],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, "DATABASE_URL": database_url, "REDIS_URL": redis_url},
            stdout=subprocess.PIPE,
        ) as process:
            yield f"http://127.0.0.1:{int(process.stdout.readline())}"
            process.terminate()


@pytest.fixture
def post_as(api, server_url):
    def post(user, path, body):
        headers = {"Authorization": f"Bearer {api.as_user(user).token}"} if user else {}
        response = httpx2.post(server_url + path, json=body, headers=headers, timeout=15)
        return response.raise_for_status()

    return post


def test_sign_in_succeeds(post_as, server_url):
    user = create_lifter()
    identifier = {"identifier": user.email}

    post_as(None, "/auth/request-code", identifier)
    code = httpx2.get(f"{server_url}/dev/sign-in-code", params=identifier).json()
    response = post_as(None, "/auth/verify", identifier | code)

    assert response.json()["user"]["id"] == str(user.id)


def test_logging_succeeds(post_as):
    athlete = create_client().user

    session_id = post_as(athlete, "/sessions/start", {}).json()["id"]
    post_as(athlete, "/sets/batch", {"sets": [build_set(session_id)]})
    response = post_as(athlete, f"/sessions/{session_id}/finish", {})

    assert response.json()["workingSetCount"] == 1


def test_publishing_succeeds(post_as):
    client = create_client()
    draft = create_draft(get_client_target(client))

    response = post_as(client.coach, f"/programs/{draft.id}/publish", {})

    assert response.json()["status"] == "published"
