"""Makes psycopg2 wait in gevent's event loop, so that a query blocks no other request."""

from gevent.socket import wait_read, wait_write
from psycopg2 import OperationalError
from psycopg2.extensions import POLL_OK, POLL_READ, STATUS_BEGIN, STATUS_READY, connection

CONNECT_TIMEOUT_SECONDS = 5


def wait_for_database(database_connection: connection) -> None:
    """A psycopg2 wait callback.

    psycopg2's own `wait_select` fails for a file descriptor above 1023, which a worker with that
    many open sockets has. With any callback, libpq leaves `connect_timeout` to the caller.
    """
    is_connected = database_connection.status in (STATUS_READY, STATUS_BEGIN)
    timeout_seconds = None if is_connected else CONNECT_TIMEOUT_SECONDS
    while (state := database_connection.poll()) != POLL_OK:
        wait = wait_read if state == POLL_READ else wait_write
        try:
            wait(database_connection.fileno(), timeout_seconds)
        except TimeoutError as error:
            raise OperationalError(f"no connection within {timeout_seconds} s") from error
