"""Runs the development API. On first run it creates, migrates and fills the database."""

import argparse
import logging
import signal
import sys
from contextlib import ExitStack

import redis
from sqlalchemy.exc import OperationalError
from werkzeug.serving import make_server

from dev import databases, jobs
from dev.app import create_dev_app
from dev.sample_data.loader import load_sample_data
from dev.settings import create_dev_settings, get_database_url, get_port


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--with-jobs", action="store_true", help="also run Celery worker and beat")
    parser.add_argument("--temporary-database", action="store_true", help="drop it at exit")
    parser.add_argument("--no-sample-data", action="store_true")
    return parser.parse_args()


def check_services(database_url: str) -> None:
    try:
        with databases.connect_to_maintenance_database(database_url):
            pass
    except OperationalError:
        sys.exit(
            "PostgreSQL is unreachable: start it, or set DATABASE_URL "
            "(postgresql://user:password@localhost:5432/kasrat_dev)."
        )
    try:
        redis.Redis.from_url(create_dev_settings(database_url).redis_url).ping()
    except redis.RedisError:
        sys.exit("Redis is unreachable: start it, or set REDIS_URL (redis://localhost:6379/0).")


def main() -> None:
    arguments = parse_arguments()
    database_url = get_database_url()
    check_services(database_url)
    # SIGTERM then unwinds the stack like Ctrl+C, which stops Celery and drops a temporary database.
    signal.signal(signal.SIGTERM, signal.default_int_handler)

    with ExitStack() as stack:
        if arguments.temporary_database:
            database_url = stack.enter_context(databases.create_temporary_database(database_url))
        databases.create_database_if_missing(database_url)
        app = create_dev_app(database_url)
        databases.prepare_database(app)
        if not arguments.no_sample_data:
            load_sample_data(app)
        if arguments.with_jobs:
            stack.enter_context(jobs.run_worker(database_url))
            stack.enter_context(jobs.run_beat(database_url))

        logging.getLogger("werkzeug").setLevel(logging.WARNING)
        server = make_server("0.0.0.0", get_port(), app, threaded=True)
        print(f"Kasrat API: {app.extensions['settings'].public_base_url}", flush=True)
        server.serve_forever()


if __name__ == "__main__":
    main()
