from flask import Flask
from flask_cors import CORS

from dev.routes import blueprint
from dev.settings import create_dev_settings, get_database_url
from dev.stand_in_gateways import create_stand_in_gateways
from kasrat.app import create_app


def create_dev_app(database_url: str | None = None) -> Flask:
    settings = create_dev_settings(database_url or get_database_url())
    gateways = create_stand_in_gateways()
    if settings.draft_model_base_url:
        # Imported on demand: the SDK takes a third of the server's start-up time.
        from kasrat.gateways.production import create_draft_model_gateway

        gateways.draft_model = create_draft_model_gateway(settings)
    app = create_app(settings, gateways)
    app.register_blueprint(blueprint)
    # The browser preview runs on another port. Phones need no CORS.
    CORS(app, expose_headers=["Content-Disposition"], max_age=3600)
    return app
