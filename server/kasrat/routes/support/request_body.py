"""Checks of a request's body that come before its validation."""

import os
from dataclasses import dataclass
from http import HTTPStatus

from flask import request
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge, UnsupportedMediaType

from kasrat.domain.limits import MAX_IMAGE_BYTES, MAX_IMPORT_BYTES, MEGABYTE
from kasrat.errors import ApiError

FORM_MIMETYPES = ("application/x-www-form-urlencoded", "multipart/form-data")
MULTIPART_ENVELOPE_BYTES = MEGABYTE


@dataclass(frozen=True)
class FileLimit:
    max_bytes: int
    error_code: str


IMAGE_LIMIT = FileLimit(MAX_IMAGE_BYTES, "image_too_large")
IMPORT_LIMIT = FileLimit(MAX_IMPORT_BYTES, "too_large")


def check_json_body() -> None:
    """Refuse a body that spectree would skip, or would read as empty or truncated."""
    body = request.get_data()
    # Werkzeug cuts a chunked body off at the limit without an error.
    if request.content_length is None and len(body) == request.max_content_length:
        raise RequestEntityTooLarge
    if body or request.mimetype in FORM_MIMETYPES:
        try:
            # Raises 415 for another Content-Type and 400 for malformed JSON.
            request.get_json()
        except RecursionError as error:
            raise BadRequest("JSON is nested too deeply") from error


def check_upload(limit: FileLimit) -> None:
    if request.mimetype != "multipart/form-data":
        raise UnsupportedMediaType("Content-Type must be multipart/form-data")

    message = f"file must be at most {limit.max_bytes} bytes"
    size_error = ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, limit.error_code, message)
    request.max_content_length = limit.max_bytes + MULTIPART_ENVELOPE_BYTES
    try:
        files = request.files.values()
    except RequestEntityTooLarge as error:
        raise size_error from error
    for file in files:
        if file.stream.seek(0, os.SEEK_END) > limit.max_bytes:
            raise size_error
        file.stream.seek(0)
