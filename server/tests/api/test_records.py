import pytest
from sqlalchemy import select

from kasrat.clock import get_now
from kasrat.models.activity_event import ActivityEvent
from kasrat.models.base import db
from kasrat.models.exercise_result import AthleteExerciseStats
from tests.support.factories import create_client
from tests.support.session_factories import (
    build_set,
    log_past_session,
    log_session,
    start_session,
    upload_sets,
)

ASSISTED = {"exerciseId": "assisted-pull-up"}
PLANK = {"exerciseId": "plank", "weightKg": 0, "reps": 0}


def get_records(summary):
    return [(record["type"], record["gain"]) for record in summary["records"]]


def correct_first_set(user_api, summary, **fields):
    upload_sets(user_api, summary["sets"][0] | {"revision": 2} | fields)


@pytest.mark.parametrize(
    ("first_set", "second_set", "expected"),
    [
        ({"weightKg": 60}, {"weightKg": 62.5, "reps": 8}, [("weight", 2.5)]),
        ({"reps": 8}, {"reps": 9}, [("reps", 1)]),
        ({"weightKg": 60, "reps": 3}, {"weightKg": 57.5, "reps": 9}, [("e1rm", 8.75)]),
        ({"weightKg": 60, "reps": 3}, {"weightKg": 57.5, "reps": 13}, []),
        ({"weightKg": 61.235}, {"weightKg": 61.23496995}, []),
        ({"weightKg": 60}, {"weightKg": 80, "kind": "warm_up"}, []),
        ({"weightKg": 60}, {"weightKg": 80, "reps": 0}, []),
        (ASSISTED | {"weightKg": 30}, ASSISTED | {"weightKg": 20}, [("assistance", 10)]),
        (ASSISTED | {"weightKg": 20}, ASSISTED | {"weightKg": 30}, []),
        (PLANK | {"seconds": 45}, PLANK | {"seconds": 60}, [("seconds", 15)]),
    ],
)
def test_second_session_is_compared_with_the_first(lifter_api, first_set, second_set, expected):
    log_session(lifter_api, first_set)

    assert get_records(log_session(lifter_api, second_set)) == expected


def test_first_session_is_a_baseline(lifter_api):
    assert get_records(log_session(lifter_api, {})) == []


def test_correcting_a_set_restores_the_all_time_bests(lifter, lifter_api):
    log_session(lifter_api, {"weightKg": 60})
    summary = log_session(lifter_api, {"weightKg": 375})

    correct_first_set(lifter_api, summary, weightKg=37.5)

    result = db.session.get(AthleteExerciseStats, (lifter.id, "bench-press")).latest_result
    assert (result.new_record_type, result.record_weight_kg, result.record_e1rm_kg) == (
        None,
        60,
        80,
    )


def test_correcting_a_set_removes_its_record_from_the_feed(lifter, lifter_api):
    create_client(user=lifter)
    log_session(lifter_api, {"weightKg": 60})
    summary = log_session(lifter_api, {"weightKg": 375})

    correct_first_set(lifter_api, summary, weightKg=37.5)

    assert db.session.scalars(select(ActivityEvent.type)).all() == ["workout", "workout"]


def test_past_session_gives_a_later_session_its_record(lifter, lifter_api):
    session_id = log_session(lifter_api, {"weightKg": 65})["id"]

    log_past_session(lifter_api, lifter, {"weightKg": 60})

    assert get_records(lifter_api.get(f"/sessions/{session_id}").json) == [("weight", 5)]


def test_deleting_a_session_restores_the_previous_last_values(lifter, lifter_api):
    log_session(lifter_api, {"weightKg": 60})
    session_id = log_session(lifter_api, {"weightKg": 65})["id"]

    lifter_api.delete(f"/sessions/{session_id}")

    [last_values] = lifter_api.get(f"/users/{lifter.id}/last-values").json["items"]
    assert last_values["sets"][0]["weightKg"] == 60


def test_finishing_an_older_session_gives_a_later_session_its_record(lifter, lifter_api):
    open_session_id = start_session(lifter_api)["id"]
    upload_sets(lifter_api, build_set(open_session_id, weightKg=60))
    started_at = get_now().isoformat()
    later_id = log_past_session(lifter_api, lifter, {"weightKg": 65}, started_at=started_at)["id"]

    lifter_api.post(f"/sessions/{open_session_id}/finish")

    assert get_records(lifter_api.get(f"/sessions/{later_id}").json) == [("weight", 5)]
