from flask import Flask
from flask_cors import CORS

from dev.routes import blueprint
from dev.settings import create_dev_settings, get_database_url
from dev.stand_in_gateways import create_stand_in_gateways
from kasrat.app import create_app


def create_dev_app(database_url: str | None = None) -> Flask:
    settings = create_dev_settings(database_url or get_database_url())
    app = create_app(settings, create_stand_in_gateways())
    app.register_blueprint(blueprint)
    # The browser preview runs on another port. Phones need no CORS.
    CORS(app, expose_headers=["Content-Disposition"], max_age=3600)
    return app
