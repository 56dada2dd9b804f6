import pytest
import time_machine

from tests.support.planned_workout_factories import create_planned_workout
from tests.support.session_factories import log_past_session, log_session


@pytest.fixture(autouse=True)
def travel_to_wednesday():
    with time_machine.travel("2027-01-20T06:00:00Z"):
        yield


def get_today(user_api, user):
    return user_api.get(f"/users/{user.id}/today").json


def test_today_lists_the_due_workout(lifter, lifter_api):
    create_planned_workout(lifter)

    [workout] = get_today(lifter_api, lifter)["upcomingWorkouts"]

    assert (workout["title"], workout["dueDate"]) == ("Push A", "2027-01-20")


def test_finished_workout_is_no_longer_upcoming(lifter, lifter_api):
    log_session(lifter_api, {}, programDayRef=create_planned_workout(lifter).id)

    assert get_today(lifter_api, lifter)["upcomingWorkouts"] == []


def test_monday_at_five_in_india_starts_the_new_week(lifter, lifter_api):
    log_past_session(lifter_api, lifter, {}, started_at="2027-01-17T23:30:00Z")

    monday = get_today(lifter_api, lifter)["weekDays"][0]

    assert (monday["localDate"], monday["isTrained"]) == ("2027-01-18", True)


@pytest.mark.parametrize(
    ("start_times", "expected_week_count"),
    [
        (["2027-01-11T00:30:00Z", "2027-01-13T00:30:00Z", "2027-01-13T12:30:00Z"], 0),
        (["2027-01-10T23:45:00Z", "2027-01-13T00:30:00Z", "2027-01-15T00:30:00Z"], 1),
    ],
    ids=["two sessions on one date", "Monday 05:15 IST is Sunday UTC"],
)
def test_streak_counts_distinct_local_dates(lifter, lifter_api, start_times, expected_week_count):
    for started_at in start_times:
        log_past_session(lifter_api, lifter, {}, started_at=started_at)

    assert get_today(lifter_api, lifter)["streak"]["weekCount"] == expected_week_count


def test_session_without_sets_does_not_count_toward_the_streak(lifter, lifter_api):
    log_past_session(lifter_api, lifter, {}, started_at="2027-01-11T00:30:00Z")
    log_past_session(lifter_api, lifter, {}, started_at="2027-01-13T00:30:00Z")
    log_past_session(lifter_api, lifter, started_at="2027-01-15T00:30:00Z")

    assert get_today(lifter_api, lifter)["streak"]["weekCount"] == 0
