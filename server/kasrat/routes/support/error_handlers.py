"""Turns every failure into the one error shape."""

import logging
import traceback
from http import HTTPStatus

from flask import Flask, Response, current_app, jsonify, request
from psycopg2.errors import ForeignKeyViolation, UniqueViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from kasrat.errors import ApiError, NotFoundError
from kasrat.models.base import db
from kasrat.schemas.base import ErrorResponse

logger = logging.getLogger(__name__)


def register_error_handlers(app: Flask) -> None:
    app.before_request(reject_nul_in_path)
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_body)
    app.register_error_handler(IntegrityError, handle_integrity_error)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
    app.register_error_handler(Exception, handle_unexpected_error)
    app.teardown_appcontext(close_database_session)


def reject_nul_in_path() -> None:
    if "\x00" in request.path:
        raise NotFoundError("route")


def handle_api_error(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    response = jsonify(body.model_dump(exclude_none=True))
    response.status_code = error.status
    return response


def handle_http_error(error: HTTPException) -> Response:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    response = handle_api_error(ApiError(status, status.name.lower(), status.phrase))
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    message = f"request body must be at most {request.max_content_length} bytes"
    return handle_api_error(ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "too_large", message))


def handle_integrity_error(error: IntegrityError) -> Response:
    """Answer 409 when a concurrent request created or deleted a row that this one relies on."""
    if not isinstance(error.orig, UniqueViolation | ForeignKeyViolation):
        return handle_unexpected_error(error)
    logger.warning("constraint %s was violated", error.orig.diag.constraint_name)
    message = "the request conflicts with a concurrent change"
    return handle_api_error(ApiError(HTTPStatus.CONFLICT, "conflict", message))


def handle_database_outage(error: Exception) -> Response:
    log_exception(error)
    message = "the database is unavailable"
    return handle_api_error(ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "unavailable", message))


def close_database_session(_error: BaseException | None) -> None:
    """Runs before Flask-SQLAlchemy's teardown, whose error would replace the finished response."""
    try:
        db.session.close()
    except OperationalError as error:
        log_exception(error)


def handle_unexpected_error(error: Exception) -> Response:
    if current_app.testing:
        raise error
    log_exception(error)
    message = "the server failed to handle the request"
    return handle_api_error(ApiError(HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", message))


def log_exception(error: Exception) -> None:
    """Log the type and stack but not the message, which can quote a user's data."""
    logger.error("%s\n%s", type(error).__name__, "".join(traceback.format_tb(error.__traceback__)))
