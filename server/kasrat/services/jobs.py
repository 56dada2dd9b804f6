import logging

from celery import Celery
from flask import current_app
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_job(task_name: str, *arguments: str) -> None:
    """Enqueue a Celery task. Call it after the commit; an unreachable broker is only logged."""
    celery_app: Celery = current_app.extensions["celery"]
    try:
        # Without max_retries=0 the request would wait through the broker's reconnect attempts.
        with celery_app.connection_for_write(transport_options={"max_retries": 0}) as connection:
            celery_app.send_task(task_name, arguments, connection=connection, retry=False)
    except OperationalError:
        logger.warning("task %s was not enqueued: the broker is unreachable", task_name)
