from tests.access.table import AccessRow, Call, address_athlete, build_shared_row
from tests.support.exercise_factories import build_exercise_body, create_custom_exercise

ONE_REP_MAX_RULE = "/users/<uuid:user_id>/one-rep-maxes/<exercise_id>"


def address_custom_exercise(client, json=None):
    return Call({"exercise_id": create_custom_exercise(client.user).id}, json)


def address_athlete_exercise(client, json=None):
    return Call({"user_id": client.user_id, "exercise_id": "back-squat"}, json)


ROWS = [
    build_shared_row("GET", "/exercises"),
    build_shared_row("POST", "/exercises", lambda _: Call(json=build_exercise_body()), status=201),
    AccessRow(
        "PUT",
        "/exercises/<exercise_id>",
        lambda client: address_custom_exercise(client, build_exercise_body()),
    ),
    AccessRow("DELETE", "/exercises/<exercise_id>", address_custom_exercise, owner_status=204),
    AccessRow("GET", "/users/<uuid:user_id>/recent-exercises", address_athlete),
    AccessRow("GET", "/users/<uuid:user_id>/exercises/<exercise_id>/log", address_athlete_exercise),
    AccessRow("GET", "/users/<uuid:user_id>/one-rep-maxes", address_athlete),
    AccessRow(
        "PUT", ONE_REP_MAX_RULE, lambda client: address_athlete_exercise(client, {"kg": 100})
    ),
    AccessRow("DELETE", ONE_REP_MAX_RULE, address_athlete_exercise),
]
