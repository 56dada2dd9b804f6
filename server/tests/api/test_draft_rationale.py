import pytest

from tests.support.draft_factories import (
    ScriptedDraftModel,
    build_reply,
    build_row,
    post_draft,
)
from tests.support.factories import create_client_with_intake
from tests.support.program_factories import create_tested_max

ROWS = [
    build_row("bench-press", percent1RM=95),
    build_row("barbell-row"),
    build_row("back-squat"),
    build_row("moon-squat"),
]


@pytest.fixture
def client(gateways):
    gateways.draft_model = ScriptedDraftModel(build_reply(ROWS, ROWS))
    client = create_client_with_intake(daysPerWeek=2, injuryAreas=["knee"])
    create_tested_max(client.user, 60, "bench-press")
    return client


@pytest.fixture
def get_rationale(api, client):
    coach_api = api.as_user(client.coach)
    program_id = post_draft(coach_api, client, weeks=8).json["id"]
    return lambda: coach_api.get(f"/programs/{program_id}/rationale").json


def test_rationale_compares_weekly_sets_with_the_target(get_rationale):
    rationale = get_rationale()

    set_counts = {volume["muscle"]: volume["setCount"] for volume in rationale["volumes"]}
    expected = {"chest": 6, "back": 6, "shoulders": 3, "quads": 0, "hamstrings": 0, "glutes": 0}
    assert set_counts == expected
    assert (rationale["minSetCount"], rationale["maxSetCount"]) == (10, 16)


def test_rationale_lists_what_was_excluded_and_why(get_rationale):
    rationale = get_rationale()

    (exclusion,) = rationale["injuryExclusions"]
    assert (exclusion["area"], "back-squat" in exclusion["exerciseIds"]) == ("knee", True)
    assert rationale["missingEquipment"] == ["kettlebell", "band", "pull_up_bar"]


def test_rationale_lists_what_the_server_changed(get_rationale):
    rationale = get_rationale()

    assert rationale["droppedExerciseIds"] == ["back-squat", "moon-squat"]
    assert rationale["corrections"] == ["intensity_capped"]
    assert rationale["lighterWeeks"] == [4, 8]


def test_lift_is_listed_until_it_has_a_1rm(get_rationale, client):
    ids_before = get_rationale()["exerciseIdsWithoutOneRepMax"]
    create_tested_max(client.user, 50, "barbell-row")

    assert (ids_before, get_rationale()["exerciseIdsWithoutOneRepMax"]) == (["barbell-row"], [])


def test_former_coach_does_not_learn_of_a_later_1rm(api, get_rationale, client):
    api.as_user(client.coach).post(f"/clients/{client.id}/archive")

    create_tested_max(client.user, 50, "barbell-row")

    assert get_rationale()["exerciseIdsWithoutOneRepMax"] == ["barbell-row"]
