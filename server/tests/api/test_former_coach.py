"""A former coach keeps the history up to the end of the link, and gets nothing new."""

from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support.check_in_factories import create_check_in
from tests.support.factories import create_client
from tests.support.program_factories import create_published_program, get_client_target
from tests.support.session_factories import log_past_session

# A Sunday.
ARCHIVED_AT = datetime(2027, 1, 10, 6, tzinfo=UTC)
EXERCISE_PATHS = [
    "progress/strength",
    "progress/strength/series?exerciseId=bench-press",
    "progress/records",
    "exercises/bench-press/log",
]


@pytest.fixture
def clock():
    with time_machine.travel(ARCHIVED_AT) as traveller:
        yield traveller


@pytest.fixture
def client(clock, lifter, lifter_api):
    log_past_session(lifter_api, lifter, {"weightKg": 60}, started_at="2027-01-04T01:00:00Z")
    return create_client(user=lifter)


@pytest.fixture
def archive(api, clock, client):
    """Archive the client, let 10 days pass, and return the former coach's API client."""

    def archive_client():
        coach_api = api.as_user(client.coach)
        coach_api.post(f"/clients/{client.id}/archive")
        clock.shift(timedelta(days=10))
        return coach_api

    return archive_client


@pytest.mark.parametrize("path", [*EXERCISE_PATHS, "progress/body", "progress/calendar"])
def test_later_workout_and_check_in_change_nothing(archive, lifter, lifter_api, path):
    coach_api = archive()
    response_before = coach_api.get(f"/users/{lifter.id}/{path}")

    log_past_session(lifter_api, lifter, {"weightKg": 100})
    create_check_in(lifter)

    assert response_before.status_code == 200
    assert coach_api.get(f"/users/{lifter.id}/{path}").json == response_before.json


@pytest.mark.parametrize("path", EXERCISE_PATHS)
def test_backdated_workout_changes_nothing(archive, lifter, lifter_api, path):
    coach_api = archive()
    response_before = coach_api.get(f"/users/{lifter.id}/{path}")

    log_past_session(lifter_api, lifter, {"weightKg": 100}, started_at="2027-01-02T01:00:00Z")

    assert "2027-01-04" in response_before.text
    assert coach_api.get(f"/users/{lifter.id}/{path}").json == response_before.json


def test_record_is_the_best_set_before_the_link_ended(archive, lifter, lifter_api):
    log_past_session(lifter_api, lifter, {"weightKg": 50}, started_at="2027-01-06T01:00:00Z")

    [record] = archive().get(f"/users/{lifter.id}/progress/records").json["items"]

    assert (record["weightKg"], record["oneRepMaxKg"], record["date"]) == (60, 80, "2027-01-04")


def test_backdated_workout_does_not_finish_a_planned_one(archive, client, lifter, lifter_api):
    path = f"/programs/{create_published_program(get_client_target(client)).id}/workouts"
    coach_api = archive()
    workout_id = lifter_api.get(path).json["items"][0]["id"]

    body = {"programDayRef": workout_id, "startedAt": "2027-01-10T01:00:00Z", "durationMinutes": 60}
    session_id = lifter_api.post(f"/users/{lifter.id}/sessions", body).json["id"]

    assert lifter_api.get(path).json["items"][0]["finishedSessionId"] == session_id
    assert coach_api.get(path).json["items"][0]["finishedSessionId"] is None


def test_backdated_workout_stays_out_of_the_calendar(archive, lifter, lifter_api):
    coach_api = archive()

    log_past_session(lifter_api, lifter, {}, started_at="2027-01-02T01:00:00Z")

    days = coach_api.get(f"/users/{lifter.id}/progress/calendar").json["days"]
    assert [day["date"] for day in days] == ["2027-01-04"]
