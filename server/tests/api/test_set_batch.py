import pytest

from tests.support.api_client import run_concurrently
from tests.support.factories import create_client, create_lifter
from tests.support.session_factories import build_set, log_session, start_session, upload_sets


@pytest.fixture
def session_id(lifter_api):
    return start_session(lifter_api)["id"]


def list_stored_weights(user_api, session_id):
    return [item["weightKg"] for item in user_api.get(f"/sessions/{session_id}").json["sets"]]


def test_concurrent_uploads_store_a_set_once(lifter_api, session_id):
    logged_set = build_set(session_id)

    results = run_concurrently([lambda: upload_sets(lifter_api, logged_set)[0]] * 3)

    assert sorted(result["status"] for result in results) == ["duplicate", "duplicate", "stored"]


def test_invalid_set_is_rejected_alone(lifter_api, session_id):
    results = upload_sets(lifter_api, build_set(session_id, reps=877777), build_set(session_id))

    assert [(result["status"], result["field"]) for result in results] == [
        ("rejected", "reps"),
        ("stored", None),
    ]


def test_time_with_any_utc_offset_is_stored(lifter_api, session_id):
    upload_sets(lifter_api, build_set(session_id, loggedAt="2026-03-02T23:00:00+23:00"))

    [stored_set] = lifter_api.get(f"/sessions/{session_id}").json["sets"]
    assert stored_set["loggedAt"] == "2026-03-02T00:00:00Z"


def test_higher_revision_in_the_same_batch_wins(lifter_api, session_id):
    logged_set = build_set(session_id)

    upload_sets(lifter_api, logged_set, logged_set | {"revision": 2, "weightKg": 65})

    assert list_stored_weights(lifter_api, session_id) == [65]


def test_delayed_revision_does_not_restore_a_deleted_set(lifter_api, session_id):
    logged_set = build_set(session_id)
    upload_sets(lifter_api, logged_set | {"revision": 2, "isDeleted": True})

    upload_sets(lifter_api, logged_set)

    assert list_stored_weights(lifter_api, session_id) == []


def test_late_set_of_a_finished_session_is_counted(lifter_api):
    session_id = log_session(lifter_api, {})["id"]

    upload_sets(lifter_api, build_set(session_id))

    assert lifter_api.get(f"/sessions/{session_id}").json["workingSetCount"] == 2


def test_set_for_another_users_session_is_rejected(api, session_id):
    [result] = upload_sets(api.as_user(create_lifter()), build_set(session_id))

    assert result["code"] == "session_not_found"


def test_another_users_set_id_cannot_be_overwritten(api, lifter_api, session_id):
    logged_set = build_set(session_id)
    upload_sets(lifter_api, logged_set)
    other_api = api.as_user(create_lifter())

    upload_sets(
        other_api, build_set(start_session(other_api)["id"], id=logged_set["id"], revision=2)
    )

    assert list_stored_weights(lifter_api, session_id) == [60]


def test_coach_logs_for_a_client(api, lifter, session_id):
    coach_api = api.as_user(create_client(user=lifter).coach)

    assert upload_sets(coach_api, build_set(session_id))[0]["status"] == "stored"
