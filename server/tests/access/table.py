"""The row type of the access table. Each module of `rows` defines `ROWS`."""

import re
from collections.abc import Callable
from dataclasses import dataclass, field
from functools import partial
from typing import Any

from kasrat.models.client import Client


@dataclass(frozen=True)
class Call:
    """Path parameters, JSON body, and other test-client options (`query_string`, `data`)."""

    path: dict[str, Any] = field(default_factory=dict)
    json: Any = None
    options: dict[str, Any] = field(default_factory=dict)


@dataclass(frozen=True)
class AccessRow:
    """The status that each caller gets from one route.

    `arrange` receives an active client, creates the resource and returns the call.
    `owner` names who the resource belongs to: the client's "user" or "coach".
    """

    method: str
    rule: str
    arrange: Callable[[Client], Call] = lambda _client: Call()
    owner: str = "user"
    owner_status: int = 200
    other_coach_status: int = 404
    other_athlete_status: int = 404
    anonymous_status: int = 401

    def send_call(self, caller_api, call):
        path = re.sub(r"<(?:[^:>]+:)?(\w+)>", lambda match: str(call.path[match[1]]), self.rule)
        return caller_api.request(self.method, path, call.json, **call.options)


build_coach_row = partial(AccessRow, owner="coach")
# For a route that names no one's resource, and that only a trainer may call.
build_trainer_row = partial(build_coach_row, other_coach_status=200, other_athlete_status=403)


def build_shared_row(method, rule, arrange=AccessRow.arrange, status=200, is_public=False):
    """Return the row of a route that names no one's resource, so all users get status."""
    return AccessRow(
        method,
        rule,
        arrange,
        owner_status=status,
        other_coach_status=status,
        other_athlete_status=status,
        anonymous_status=status if is_public else 401,
    )


def address_athlete(client):
    return Call({"user_id": client.user_id})


def address_client(client):
    return Call({"client_id": client.id})
