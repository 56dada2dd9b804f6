from celery import Celery, Task
from flask import Flask

from kasrat.config import Settings
from kasrat.tasks.beat_schedule import BEAT_SCHEDULE


def create_celery_app(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app: Celery = Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={"socket_connect_timeout": 1},
        task_default_queue=settings.redis_namespace,
        task_ignore_result=True,
        task_acks_late=True,
        worker_enable_remote_control=False,
        beat_schedule=BEAT_SCHEDULE,
    )
    celery_app.set_default()
    return celery_app
