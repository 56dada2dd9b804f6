"""The decorator that validates a route's input and output and adds it to the OpenAPI file."""

from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any, get_type_hints

from flask import Request, request
from flask import Response as FlaskResponse
from pydantic import BaseModel, ValidationError
from spectree import Response, SecurityScheme, SpecTree
from spectree.models import SecureType, SecuritySchemeData

from kasrat.errors import ApiError
from kasrat.routes.support.authentication import allow_anonymous
from kasrat.routes.support.request_body import FileLimit, check_json_body, check_upload
from kasrat.schemas.base import ErrorResponse
from kasrat.schemas.validation import describe_invalid_fields

View = Callable[..., Any]


def raise_request_error(
    _request: Request, _response: object, error: Exception | None, *_: object
) -> None:
    """Replace spectree's error response, which echoes and logs the input."""
    if isinstance(error, ValidationError):
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "validation_failed",
            "request validation failed",
            describe_invalid_fields(error),
        )


def raise_response_error(
    _request: Request, _response: object, error: Exception | None, *_: object
) -> None:
    if error:
        raise TypeError(f"{request.endpoint} returned a value outside its response model")


api = SpecTree(
    "flask",
    title="Kasrat API",
    version="0.1.0",
    mode="strict",
    before=raise_request_error,
    after=raise_response_error,
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent_name, name: name,
    security_schemes=[
        SecurityScheme(
            name="bearer", data=SecuritySchemeData(type=SecureType.HTTP, scheme="bearer")
        )
    ],
    security={"bearer": []},
)


def declare_endpoint(
    *,
    status: HTTPStatus | None = None,
    is_public: bool = False,
    file_limit: FileLimit | None = None,
) -> Callable[[View], View]:
    """Describe a view by its annotations.

    Parameters named `json`, `query` and `form` receive validated models. The view returns a
    response model (200), None (204), or a Flask response such as a file; status overrides the code.
    A view with a `form` needs file_limit.
    """

    def decorate(view: View) -> View:
        annotations = get_type_hints(view)
        return_type = annotations["return"]
        response_model = return_type if issubclass(return_type, BaseModel) else None
        default_status = HTTPStatus.NO_CONTENT if return_type is type(None) else HTTPStatus.OK
        success_status = status or default_status

        @api.validate(
            resp=Response(**{f"HTTP_{success_status.value}": response_model}),
            operation_id=view.__name__,
            security={} if is_public else None,
        )
        @wraps(view)
        def validated_view(**arguments: object) -> tuple[object, ...]:
            result = view(**arguments)
            if isinstance(result, FlaskResponse):
                # spectree would read a Flask response into memory; it passes an iterator through.
                return iter(result.iter_encoded()), result.status_code, result.headers
            return ("" if result is None else result), success_status.value

        @wraps(validated_view)
        def checked_view(**arguments: object) -> object:
            if file_limit:
                check_upload(file_limit)
            elif "json" in annotations:
                check_json_body()
            return validated_view(**arguments)

        return allow_anonymous(checked_view) if is_public else checked_view

    return decorate
