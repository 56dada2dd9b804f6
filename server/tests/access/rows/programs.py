from tests.access.table import AccessRow, Call, address_athlete, build_shared_row
from tests.support.program_factories import (
    build_program_body,
    create_draft,
    create_published_program,
    get_client_target,
)

PROGRAM_RULE = "/programs/<uuid:program_id>"


def build_program_row(method, suffix, create_program, json=None, status=200):
    def arrange(client):
        return Call({"program_id": create_program(get_client_target(client)).id}, json)

    return AccessRow(method, PROGRAM_RULE + suffix, arrange, owner="coach", owner_status=status)


ROWS = [
    AccessRow(
        "GET",
        "/programs",
        lambda client: Call(options={"query_string": {"clientId": client.id}}),
        owner="coach",
    ),
    AccessRow(
        "POST",
        "/programs",
        lambda client: Call(json=build_program_body() | {"clientId": client.id}),
        owner="coach",
        owner_status=201,
    ),
    build_program_row("GET", "", create_published_program),
    build_program_row("PUT", "", create_draft, build_program_body() | {"version": 1}),
    build_program_row("DELETE", "", create_draft, status=204),
    build_program_row("POST", "/publish", create_draft, {}),
    build_program_row("POST", "/revise", create_published_program),
    build_program_row("POST", "/archive", create_published_program),
    build_program_row("POST", "/copy", create_draft, {}, status=201),
    build_program_row("GET", "/workouts", create_published_program),
    build_shared_row("GET", "/starter-plans"),
    AccessRow(
        "POST",
        "/starter-plans/<plan_id>/copy",
        lambda client: Call({"plan_id": "akhara-bodyweight"}, {"clientId": client.id}),
        owner="coach",
        owner_status=201,
    ),
    AccessRow("GET", "/users/<uuid:user_id>/load-tables", address_athlete),
]
