import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

SERVER_DIRECTORY = Path(__file__).parent.parent


@contextmanager
def run_celery(database_url: str, *arguments: str) -> Iterator[None]:
    """Run a Celery command on the development entry until the context exits."""
    process = subprocess.Popen(
        [sys.executable, "-m", "celery", "--quiet", "--app=dev.worker:celery_app", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
    )
    try:
        yield
    finally:
        process.terminate()
        process.wait()


@contextmanager
def run_worker(database_url: str) -> Iterator[None]:
    with run_celery(database_url, "worker", "--pool=solo", "--without-mingle", "--without-gossip"):
        yield


@contextmanager
def run_beat(database_url: str) -> Iterator[None]:
    with (
        TemporaryDirectory() as directory,
        run_celery(database_url, "beat", f"--schedule={directory}/schedule"),
    ):
        yield
