"""The production entry for gunicorn's gevent worker."""

import psycopg2.extensions
import psycopg2.extras

from kasrat.app import create_app
from kasrat.config import Settings
from kasrat.gateways.production import create_production_gateways

# psycopg2 then waits in select(), which gevent has patched, so a query blocks no other request.
psycopg2.extensions.set_wait_callback(psycopg2.extras.wait_select)

settings = Settings()
app = create_app(settings, create_production_gateways(settings), async_mode="gevent")
