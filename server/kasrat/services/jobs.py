import logging
from functools import partial

from celery import Celery
from flask import current_app
from kombu.exceptions import OperationalError

from kasrat.blocking import run_in_background

logger = logging.getLogger(__name__)

# With retries or without a timeout, sends would pile up for as long as the broker is unavailable.
SEND_OPTIONS = {"max_retries": 0, "socket_timeout": 5}


def enqueue_job(task_name: str, *arguments: str) -> None:
    """Enqueue a Celery task. Call it after the commit; an unreachable broker is only logged."""
    run_in_background(partial(send_task, current_app.extensions["celery"], task_name, arguments))


def send_task(celery_app: Celery, task_name: str, arguments: tuple[str, ...]) -> None:
    try:
        with celery_app.connection_for_write(transport_options=SEND_OPTIONS) as connection:
            celery_app.send_task(task_name, arguments, connection=connection, retry=False)
    except OperationalError:
        logger.warning("task %s was not enqueued: the broker is unreachable", task_name)
