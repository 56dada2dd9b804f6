"""gunicorn reads this file from the working directory. `PORT` and `WEB_CONCURRENCY` also apply."""

wsgi_app = "kasrat.wsgi:app"
worker_class = "gevent"
# Each open socket holds one connection.
worker_connections = 2000
keepalive = 75
# It needs a writable home directory, and all of a user's gunicorn processes would share its path.
control_socket_disable = True
