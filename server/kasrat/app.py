from importlib import import_module
from pathlib import Path
from types import ModuleType
from typing import Literal

from flask import Flask
from flask_mail import Mail
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix
from werkzeug.utils import find_modules

from kasrat.config import Settings
from kasrat.database_wait import CONNECT_TIMEOUT_SECONDS
from kasrat.domain.limits import MAX_JSON_BYTES
from kasrat.gateways.registry import Gateways
from kasrat.models.base import db
from kasrat.routes.support.authentication import authenticate_request
from kasrat.routes.support.error_handlers import register_error_handlers
from kasrat.routes.support.rate_limit import configure_rate_limits
from kasrat.routes.support.request_log import configure_request_log
from kasrat.routes.support.sockets import create_socket_server
from kasrat.tasks.celery_app import create_celery_app

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(
    settings: Settings, gateways: Gateways, async_mode: Literal["threading", "gevent"] = "threading"
) -> Flask:
    app = Flask(__name__)
    app.extensions.update(settings=settings, gateways=gateways)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_JSON_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": 10,
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                "options": "-c timezone=UTC -c jit=off",
            },
        },
    )
    import_modules("kasrat.models")
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Mail(app)

    configure_request_log(app)
    register_error_handlers(app)
    app.before_request(authenticate_request)
    configure_rate_limits(app, settings)
    for module in import_modules("kasrat.routes"):
        app.register_blueprint(module.blueprint)
    create_socket_server(app, settings, async_mode)

    import_modules("kasrat.tasks")
    app.extensions["celery"] = create_celery_app(app, settings)

    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def import_modules(package_name: str) -> list[ModuleType]:
    """Import the modules of package_name, without its subpackages."""
    return [import_module(module_name) for module_name in find_modules(package_name)]
