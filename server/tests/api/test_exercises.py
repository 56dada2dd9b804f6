from datetime import timedelta
from uuid import uuid4

import pytest

from kasrat.clock import get_now
from tests.support.exercise_factories import build_exercise_body, create_custom_exercise
from tests.support.factories import create_client, create_lifter
from tests.support.program_factories import (
    build_program_body,
    create_draft,
    create_published_program,
    get_client_target,
)
from tests.support.session_factories import log_past_session, log_session


def list_ids(user_api, query=""):
    items = user_api.get("/exercises", query_string={"query": query}).json["items"]
    return [item["id"] for item in items]


def find_item(user_api, exercise):
    items = user_api.get("/exercises").json["items"]
    return next((item for item in items if item["id"] == exercise.id), None)


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [
        ("RDL", "romanian-deadlift"),
        ("db bench", "dumbbell-bench-press"),
        ("press incline", "incline-dumbbell-press"),
        ("pushups", "push-up"),
        ("sun salutation", "surya-namaskar"),
    ],
)
def test_search_tolerates_case_aliases_and_word_order(lifter_api, query, expected_id):
    assert expected_id in list_ids(lifter_api, query)[:3]


def test_custom_exercise_is_never_vetted(lifter, lifter_api):
    exercise = lifter_api.post("/exercises", build_exercise_body()).json

    assert (exercise["vetted"], exercise["ownerId"]) == (False, str(lifter.id))


def test_repeated_creation_makes_one_exercise(lifter_api):
    body = build_exercise_body(id=str(uuid4()))

    statuses = [lifter_api.post("/exercises", body).status_code for _ in range(2)]

    assert (statuses, list_ids(lifter_api, "sandbag toss")) == ([201, 201], [body["id"]])


def test_creation_with_another_users_id_is_not_found(lifter_api):
    body = build_exercise_body(id=create_custom_exercise(create_lifter()).id)

    assert lifter_api.post("/exercises", body).status_code == 404


def test_owners_names_are_unique(lifter, lifter_api):
    create_custom_exercise(lifter, name="Sandbag toss")

    response = lifter_api.post("/exercises", build_exercise_body(name="SANDBAG toss"))

    assert response.json["code"] == "exercise_name_taken"


@pytest.mark.parametrize("url", ["javascript:alert(1)", "http://example.com/a", "https://a b.c"])
def test_video_link_must_be_https(lifter_api, url):
    assert lifter_api.post("/exercises", build_exercise_body(videoUrl=url)).status_code == 422


def test_catalog_exercise_cannot_be_changed(lifter_api):
    assert lifter_api.put("/exercises/back-squat", build_exercise_body()).status_code == 404


def test_client_sees_a_coachs_exercise_once_it_is_published(api):
    client = create_client()
    exercise = create_custom_exercise(client.coach)
    body = build_program_body(exercise_ids=[exercise.id])
    client_api = api.as_user(client.user)
    create_draft(get_client_target(client), body)

    item_before = find_item(client_api, exercise)
    create_published_program(get_client_target(client), body)

    assert (item_before, find_item(client_api, exercise)["isSelectable"]) == (None, True)


def test_coach_can_name_a_clients_exercise_only_once_it_is_logged(api):
    client = create_client()
    exercise = create_custom_exercise(client.user)
    coach_api = api.as_user(client.coach)

    item_before = find_item(coach_api, exercise)
    log_session(api.as_user(client.user), {"exerciseId": exercise.id})

    assert (item_before, find_item(coach_api, exercise)["isSelectable"]) == (None, False)


def test_renaming_changes_the_name_in_past_sessions(lifter, lifter_api):
    exercise = create_custom_exercise(lifter)
    session_id = log_session(lifter_api, {"exerciseId": exercise.id})["id"]

    lifter_api.put(f"/exercises/{exercise.id}", build_exercise_body(name="Bag throw"))

    assert lifter_api.get(f"/sessions/{session_id}").json["exercises"][0]["name"] == "Bag throw"


def test_deleted_exercise_cannot_be_picked(lifter, lifter_api):
    exercise = create_custom_exercise(lifter)

    lifter_api.delete(f"/exercises/{exercise.id}")

    assert find_item(lifter_api, exercise)["isSelectable"] is False


def test_deleted_exercise_keeps_its_log(lifter, lifter_api):
    exercise = create_custom_exercise(lifter)
    log_session(lifter_api, {"exerciseId": exercise.id, "weightKg": 30})

    lifter_api.delete(f"/exercises/{exercise.id}")

    log = lifter_api.get(f"/users/{lifter.id}/exercises/{exercise.id}/log").json
    assert log["items"][0]["sets"][0]["weightKg"] == 30


def test_load_type_is_fixed_once_a_set_is_logged(lifter, lifter_api):
    exercise = create_custom_exercise(lifter)
    log_session(lifter_api, {"exerciseId": exercise.id})

    response = lifter_api.put(f"/exercises/{exercise.id}", build_exercise_body(loadType="timed"))

    assert response.json["code"] == "exercise_load_type_fixed"


def test_recent_exercises_are_the_logged_then_the_prescribed(api):
    client = create_client()
    client_api = api.as_user(client.user)
    log_past_session(client_api, client.user, {"exerciseId": "deadlift"})
    log_session(client_api, {"exerciseId": "leg-press"})
    create_draft(get_client_target(client), build_program_body(exercise_ids=["back-squat"]))

    response = api.as_user(client.coach).get(f"/users/{client.user_id}/recent-exercises")

    assert response.json["exerciseIds"] == ["leg-press", "deadlift", "back-squat"]


def test_log_is_paged_newest_first(lifter, lifter_api):
    for day_count in range(1, 12):
        started_at = (get_now() - timedelta(days=day_count)).isoformat()
        logged_set = {"exerciseId": "deadlift", "weightKg": day_count}
        log_past_session(lifter_api, lifter, logged_set, started_at=started_at)
    path = f"/users/{lifter.id}/exercises/deadlift/log"

    first_page = lifter_api.get(path).json
    second_page = lifter_api.get(path, query_string={"cursor": first_page["nextCursor"]}).json

    entries = first_page["items"] + second_page["items"]
    assert [entry["sets"][0]["weightKg"] for entry in entries] == list(range(1, 12))
    assert second_page["nextCursor"] is None
