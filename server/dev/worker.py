"""The development entry for Celery and for Flask commands."""

from dev.app import create_dev_app

flask_app = create_dev_app()
celery_app = flask_app.extensions["celery"]
