from tests.access.table import AccessRow, Call, address_athlete, build_shared_row
from tests.support.factories import build_intake_body, create_intake


def arrange_intake(client):
    create_intake(client.user)
    return address_athlete(client)


ROWS = [
    build_shared_row("GET", "/health", is_public=True),
    build_shared_row("GET", "/auth/methods", is_public=True),
    build_shared_row(
        "POST",
        "/auth/request-code",
        lambda client: Call(json={"identifier": client.user.email}),
        status=202,
        is_public=True,
    ),
    build_shared_row(
        "POST",
        "/auth/verify",
        lambda client: Call(json={"identifier": client.user.email, "code": "AAAAAA"}),
        status=400,
        is_public=True,
    ),
    build_shared_row("POST", "/auth/sign-out", status=204),
    build_shared_row("GET", "/me"),
    build_shared_row("PATCH", "/me", lambda _: Call(json={"units": "lb"})),
    build_shared_row("DELETE", "/me", status=204),
    build_shared_row("GET", "/me/export.csv"),
    build_shared_row("GET", "/me/export.json"),
    build_shared_row("GET", "/privacy", is_public=True),
    build_shared_row("GET", "/delete-account", is_public=True),
    build_shared_row("GET", "/health-questions"),
    AccessRow("GET", "/users/<uuid:user_id>/intake", arrange_intake),
    AccessRow(
        "PUT",
        "/users/<uuid:user_id>/intake",
        lambda client: Call(address_athlete(client).path, build_intake_body()),
    ),
    AccessRow(
        "PUT",
        "/users/<uuid:user_id>/intake/ai-consent",
        lambda client: Call(arrange_intake(client).path, {"aiConsent": False}),
    ),
]
