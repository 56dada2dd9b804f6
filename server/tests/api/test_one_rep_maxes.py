from datetime import timedelta
from fractions import Fraction

import pytest

from kasrat.clock import get_now, get_today
from kasrat.services.one_rep_maxes import resolve_one_rep_maxes
from tests.support.factories import create_client
from tests.support.session_factories import log_past_session
from tests.support.sql import count_sql_statements


@pytest.fixture
def log_set(lifter, lifter_api):
    def log(weight_kg, reps, days_ago=1, exercise_id="back-squat"):
        started_at = (get_now() - timedelta(days=days_ago)).isoformat()
        logged_set = {"exerciseId": exercise_id, "weightKg": weight_kg, "reps": reps}
        log_past_session(lifter_api, lifter, logged_set, started_at=started_at)

    return log


@pytest.fixture
def enter_max(lifter, lifter_api):
    def enter(kg, days_ago=0, exercise_id="back-squat", source="tested"):
        date = get_today(lifter.time_zone) - timedelta(days=days_ago)
        body = {"kg": kg, "date": date.isoformat(), "source": source}
        return lifter_api.put(f"/users/{lifter.id}/one-rep-maxes/{exercise_id}", body)

    return enter


@pytest.fixture
def list_maxes(lifter, lifter_api):
    def list_items():
        items = lifter_api.get(f"/users/{lifter.id}/one-rep-maxes").json["items"]
        return [(item["kg"], item["source"], item["isOutdated"]) for item in items]

    return list_items


def test_tested_max_of_the_last_90_days_beats_a_higher_estimate(log_set, enter_max, list_maxes):
    enter_max(100, days_ago=90)
    log_set(100, 6)

    assert list_maxes() == [(100, "tested", False)]


def test_best_recent_set_replaces_an_older_tested_max(log_set, enter_max, list_maxes):
    enter_max(150, days_ago=91)
    log_set(140, 3, days_ago=91)
    log_set(100, 6, days_ago=90)
    log_set(90, 6, days_ago=2)

    assert list_maxes() == [(120, "estimated", False)]


def test_latest_value_is_used_when_none_is_recent(log_set, enter_max, list_maxes):
    enter_max(150, days_ago=300)
    log_set(120, 6, days_ago=200)
    log_set(100, 6, days_ago=100)

    assert list_maxes() == [(120, "estimated", True)]


def test_entered_estimate_gives_way_to_a_better_set(log_set, enter_max, list_maxes):
    enter_max(100, source="estimated")
    log_set(100, 6)

    assert list_maxes() == [(120, "estimated", False)]


def test_single_counts_as_its_weight(log_set, list_maxes):
    log_set(100, 1)

    assert list_maxes() == [(100, "estimated", False)]


def test_set_above_12_reps_gives_no_estimate(log_set, list_maxes):
    log_set(60, 13)

    assert list_maxes() == []


def test_weighted_bodyweight_set_gives_no_estimate(log_set, list_maxes):
    log_set(10, 5, exercise_id="pull-up")

    assert list_maxes() == []


def test_estimate_is_exact(log_set, lifter):
    log_set(100, 10)

    assert resolve_one_rep_maxes(lifter, ["back-squat"])["back-squat"].kg == Fraction(400, 3)


def test_resolution_takes_two_statements(log_set, lifter):
    for exercise_id in ("back-squat", "deadlift", "bench-press"):
        log_set(100, 5, exercise_id=exercise_id)
    resolve_one_rep_maxes(lifter)

    assert count_sql_statements(lambda: resolve_one_rep_maxes(lifter)) == 2


def test_deleting_the_entry_restores_the_estimate(
    lifter, lifter_api, log_set, enter_max, list_maxes
):
    log_set(100, 6)
    enter_max(100)

    lifter_api.delete(f"/users/{lifter.id}/one-rep-maxes/back-squat")

    assert list_maxes() == [(120, "estimated", False)]


def test_coach_enters_a_clients_max(api):
    client = create_client()
    path = f"/users/{client.user_id}/one-rep-maxes"

    api.as_user(client.coach).put(f"{path}/deadlift", {"kg": 142.5})

    assert api.as_user(client.user).get(path).json["items"][0]["entry"]["kg"] == 142.5


@pytest.mark.parametrize(
    ("arguments", "code"),
    [
        ({"kg": 0}, "validation_failed"),
        ({"kg": 1001}, "validation_failed"),
        ({"kg": 100, "days_ago": -1}, "one_rep_max_in_future"),
        ({"kg": 100, "exercise_id": "plank"}, "one_rep_max_unsupported"),
        ({"kg": 100, "exercise_id": "moon-squat"}, "not_found"),
    ],
)
def test_invalid_entry_is_refused(enter_max, arguments, code):
    assert enter_max(**arguments).json["code"] == code
