"""Exceptions that reach the caller as `{code, message, fields?}`."""

from http import HTTPStatus


class ApiError(Exception):
    """A refusal. The app chooses its wording by `code`; `message` is for developers.

    Neither `message` nor `fields` may hold health data, a contact or a token.
    """

    def __init__(
        self, status: HTTPStatus, code: str, message: str, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.fields = fields


class NotFoundError(ApiError):
    """The resource does not exist or belongs to another user. Callers cannot tell which."""

    def __init__(self, resource_name: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", f"{resource_name} not found")
