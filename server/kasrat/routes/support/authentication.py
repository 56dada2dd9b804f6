"""Bearer authentication. A route needs a token unless it is declared public."""

from collections.abc import Callable
from typing import Any, TypeVar
from uuid import UUID

from flask import current_app, g, request

from kasrat.models.user import User
from kasrat.services.auth_tokens import authenticate_token

View = TypeVar("View", bound=Callable[..., Any])

public_views: set[Callable[..., Any]] = set()


def allow_anonymous(view: View) -> View:
    """Declare view public. Put it directly below the route decorator."""
    public_views.add(view)
    return view


def authenticate_request() -> None:
    if request.endpoint in (None, "static") or request.method == "OPTIONS":
        return
    if current_app.view_functions[str(request.endpoint)] in public_views:
        return
    bearer_token = request.authorization.token if request.authorization else None
    g.current_user, g.token_id = authenticate_token(bearer_token or "")


def get_current_user() -> User:
    user: User = g.current_user
    return user


def get_current_token_id() -> UUID:
    token_id: UUID = g.token_id
    return token_id
