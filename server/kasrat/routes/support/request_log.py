"""One log line for each request, with a request id and no personal data."""

import logging
import time
from uuid import uuid4

from flask import Flask, Response, g, has_request_context, request

logger = logging.getLogger(__name__)


def configure_request_log(app: Flask) -> None:
    package_logger = logging.getLogger("kasrat")
    if not package_logger.handlers:
        handler = logging.StreamHandler()
        handler.addFilter(add_request_id)
        handler.setFormatter(
            logging.Formatter("%(asctime)s %(levelname)s [%(request_id)s] %(message)s")
        )
        package_logger.addHandler(handler)
        package_logger.setLevel(logging.INFO)
    app.before_request(start_request)
    app.after_request(log_request)


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = g.get("request_id", "-") if has_request_context() else "-"
    return True


def start_request() -> None:
    g.request_id = uuid4().hex[:16]
    g.request_start_seconds = time.perf_counter()


def log_request(response: Response) -> Response:
    # The rule is logged instead of the path, which can hold an invite code.
    duration_ms = (time.perf_counter() - g.request_start_seconds) * 1000
    logger.info(
        "%s %s %d %.1f ms", request.method, request.url_rule, response.status_code, duration_ms
    )
    response.headers["X-Request-Id"] = g.request_id
    return response
