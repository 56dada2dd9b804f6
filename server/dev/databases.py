"""Creates and drops databases for development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from flask import Flask
from flask_migrate import upgrade
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from kasrat.services.catalogs import store_catalogs


@contextmanager
def connect_to_maintenance_database(database_url: str) -> Iterator[Connection]:
    url = make_url(database_url).set(drivername="postgresql+psycopg2", database="postgres")
    with create_engine(
        url, poolclass=NullPool, isolation_level="AUTOCOMMIT"
    ).connect() as connection:
        yield connection


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    with connect_to_maintenance_database(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            connection.execute(text(f'CREATE DATABASE "{name}" ENCODING UTF8 TEMPLATE template0'))


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new empty database on the server of server_url, then drop it."""
    name = f"kasrat_test_{uuid4().hex[:12]}"
    database_url = make_url(server_url).set(database=name).render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            connection.execute(text(f'DROP DATABASE "{name}" WITH (FORCE)'))


def prepare_database(app: Flask) -> None:
    with app.app_context():
        upgrade()
        store_catalogs()
