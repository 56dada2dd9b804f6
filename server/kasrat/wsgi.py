"""The production entry for gunicorn's gevent worker."""

import gc

import psycopg2.extensions

# Imported at start, because the import would stall every request of the worker that renders first.
import weasyprint  # noqa: F401

from kasrat.app import create_app
from kasrat.config import Settings
from kasrat.database_wait import wait_for_database
from kasrat.gateways.production import create_production_gateways

psycopg2.extensions.set_wait_callback(wait_for_database)

settings = Settings()
app = create_app(settings, create_production_gateways(settings), async_mode="gevent")

# Otherwise each full garbage collection scans every imported module, and stalls the worker.
gc.collect()
gc.freeze()
