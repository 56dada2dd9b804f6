import logging

import pytest
import redis
from sqlalchemy import text

from dev.databases import create_temporary_database, prepare_database
from dev.settings import create_dev_settings, get_database_url
from dev.stand_in_gateways import create_stand_in_gateways
from kasrat.app import create_app
from kasrat.models.base import Base, db
from tests.support.api_client import ApiClient
from tests.support.factories import create_client, create_lifter

# The catalogs are stored once for the whole run.
TEST_ROW_CONDITIONS = {"exercises": "NOT vetted", "foods": "owner_id IS NOT NULL"}


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(get_database_url()) as url:
        yield url


@pytest.fixture(scope="session")
def session_app(database_url):
    settings = create_dev_settings(database_url)
    app = create_app(settings, create_stand_in_gateways())
    app.testing = True
    logging.getLogger("kasrat").setLevel(logging.WARNING)
    prepare_database(app)
    yield app
    redis.Redis.from_url(settings.redis_url).delete(settings.redis_namespace)


@pytest.fixture
def app(session_app):
    """The app with fresh stand-in gateways and an active context. Rows are deleted afterwards."""
    session_app.extensions["gateways"] = create_stand_in_gateways()
    with session_app.app_context():
        yield session_app
        db.session.rollback()
        delete_test_rows()


@pytest.fixture
def gateways(app):
    return app.extensions["gateways"]


@pytest.fixture
def api(app):
    """An anonymous client. `api.as_user(user)` returns a signed-in one."""
    return ApiClient(app)


@pytest.fixture
def lifter(app):
    return create_lifter()


@pytest.fixture
def lifter_api(api, lifter):
    return api.as_user(lifter)


@pytest.fixture
def client(app):
    """An active client. A test module overrides it to add an intake or a history."""
    return create_client()


@pytest.fixture
def coach_api(api, client):
    return api.as_user(client.coach)


def delete_test_rows():
    """Use one round trip, because this runs after every test."""
    statements = [
        f"DELETE FROM {table.name} WHERE {TEST_ROW_CONDITIONS.get(table.name, 'true')}"
        for table in reversed(Base.metadata.sorted_tables)
    ]
    db.session.execute(text("; ".join(statements)))
    db.session.commit()
