"""gunicorn reads this file from the working directory. `PORT` and `WEB_CONCURRENCY` also apply."""

wsgi_app = "kasrat.wsgi:app"
worker_class = "gevent"
# Each open socket holds one connection.
worker_connections = 2000
keepalive = 75
