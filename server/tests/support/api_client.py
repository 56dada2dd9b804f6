from concurrent.futures import ThreadPoolExecutor
from contextvars import Context
from functools import partialmethod
from threading import Barrier

from flask import has_app_context
from sqlalchemy import inspect

from kasrat.models.base import db
from kasrat.services.auth_tokens import issue_token


class ApiClient:
    """Calls the API as the app does: each request has its own context and database session."""

    def __init__(self, app, token=None):
        self.app = app
        self.token = token

    def as_user(self, user):
        token = issue_token(user)
        db.session.commit()
        return ApiClient(self.app, token)

    def request(self, method, path, json=None, **options):
        if has_app_context():
            db.session.commit()
        if json is not None:
            options["json"] = json
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        headers.update(options.pop("headers", {}))
        client = self.app.test_client()
        response = Context().run(
            client.open, path, method=method, headers=headers, buffered=True, **options
        )
        if has_app_context():
            expire_loaded_rows()
        return response

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


def expire_loaded_rows():
    """Make the test's rows reload on next use. Primary keys stay readable after a deletion."""
    for row in db.session:
        mapper = inspect(row).mapper
        key_names = {column.key for column in mapper.primary_key}
        db.session.expire(row, [name for name in mapper.attrs.keys() if name not in key_names])  # noqa: SIM118


def run_concurrently(calls):
    """Start the calls at the same moment, each in its own thread, and return their results."""
    db.session.commit()
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        results = list(executor.map(run_call, calls))
    expire_loaded_rows()
    return results
