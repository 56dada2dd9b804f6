from flask import Blueprint

from kasrat.services.catalogs import store_catalogs

blueprint = Blueprint("catalogs", __name__)


@blueprint.cli.command("load")
def load_catalogs() -> None:
    """Store the exercise and food catalogs. Run it after each migration."""
    store_catalogs()
