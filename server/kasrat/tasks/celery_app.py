from celery import Celery, Task
from flask import Flask

from kasrat.config import Settings
from kasrat.tasks.beat_schedule import BEAT_SCHEDULE


def create_celery_app(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                try:
                    return self.run(*args, **kwargs)
                except Exception as error:  # noqa: BLE001
                    # Celery logs the message of a task's exception, which can quote a user's data.
                    failure = RuntimeError(f"{self.name} failed with {type(error).__name__}")
                    raise failure.with_traceback(error.__traceback__) from None

    celery_app: Celery = Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={"socket_connect_timeout": 1},
        # By default a worker exits after 100 attempts.
        broker_connection_max_retries=None,
        task_default_queue=settings.redis_namespace,
        task_ignore_result=True,
        task_acks_late=True,
        worker_enable_remote_control=False,
        beat_schedule=BEAT_SCHEDULE,
    )
    celery_app.set_default()
    return celery_app
