import pytest
from flask import request_finished
from sqlalchemy import text

from kasrat.models.base import db


def terminate_request_connection(*_arguments, **_options):
    process_id = db.session.scalar(text("SELECT pg_backend_pid()"))
    with db.engine.connect() as connection:
        connection.execute(text("SELECT pg_terminate_backend(:id, 5000)"), {"id": process_id})


@pytest.fixture
def connection_lost_after_response(app):
    with request_finished.connected_to(terminate_request_connection, app):
        yield


def test_response_survives_a_connection_lost_after_it_was_built(
    lifter_api, connection_lost_after_response
):
    assert lifter_api.get("/me").status_code == 200
