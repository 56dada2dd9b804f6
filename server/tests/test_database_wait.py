import os
import resource
import socket
from contextlib import ExitStack, closing

import psycopg2
import pytest

from kasrat import database_wait

SELECT_DESCRIPTOR_LIMIT = 1024


@pytest.fixture(autouse=True)
def wait_callback():
    psycopg2.extensions.set_wait_callback(database_wait.wait_for_database)
    yield
    psycopg2.extensions.set_wait_callback(None)


@pytest.fixture
def occupied_descriptors():
    """Make the next file descriptor too high for select()."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(
        resource.RLIMIT_NOFILE, (max(soft_limit, 2 * SELECT_DESCRIPTOR_LIMIT), hard_limit)
    )
    with ExitStack() as stack:
        for _ in range(SELECT_DESCRIPTOR_LIMIT):
            stack.enter_context(open(os.devnull))
        yield


def test_query_succeeds_on_a_high_file_descriptor(database_url, occupied_descriptors):
    with closing(psycopg2.connect(database_url)) as connection, connection.cursor() as cursor:
        cursor.execute("SELECT 1")

        assert cursor.fetchone() == (1,)


def test_connecting_to_a_silent_server_times_out(monkeypatch):
    monkeypatch.setattr(database_wait, "CONNECT_TIMEOUT_SECONDS", 0.05)

    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        pytest.raises(psycopg2.OperationalError, match="no connection within"),
    ):
        psycopg2.connect(host="127.0.0.1", port=listener.getsockname()[1])
