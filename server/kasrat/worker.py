"""The production entry for Celery and for Flask commands."""

from kasrat.app import create_app
from kasrat.config import Settings
from kasrat.gateways.production import create_production_gateways

settings = Settings()
flask_app = create_app(settings, create_production_gateways(settings))
celery_app = flask_app.extensions["celery"]
