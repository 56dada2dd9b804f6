"""A program that starts later leaves the current one active until then."""

import pytest
import time_machine

from kasrat.clock import get_today
from kasrat.domain.dates import DEFAULT_TIME_ZONE
from tests.support.coaching_factories import create_invite, create_invited_client
from tests.support.factories import build_intake_body, create_client, create_intake
from tests.support.program_factories import (
    build_program_body,
    create_draft,
    create_published_program,
    get_client_target,
    get_personal_target,
)
from tests.support.session_factories import log_session

THURSDAY = "2027-01-14T06:00:00Z"
SUNDAY_NIGHT = "2027-01-17T23:59:00+05:30"
MONDAY_MIDNIGHT = "2027-01-18T00:00:00+05:30"
NEXT_BODY = build_program_body(1, 1, ["bench-press"]) | {"title": "Next block"}


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(THURSDAY, tick=False) as traveller:
        yield traveller


@pytest.fixture
def client(lifter):
    return create_client(user=lifter)


def create_current_program(target):
    """Two weeks of Thursdays and Saturdays, from today."""
    return create_published_program(target, None, get_today(DEFAULT_TIME_ZONE), [4, 6])


@pytest.fixture
def current_program(client):
    return create_current_program(get_client_target(client))


def publish_next_program(coach_api, client, start_date="2027-01-18"):
    draft = create_draft(get_client_target(client), NEXT_BODY)
    coach_api.post(f"/programs/{draft.id}/publish", {"startDate": start_date, "weekdays": [1]})
    return draft


@pytest.fixture
def next_program(coach_api, client, current_program):
    return publish_next_program(coach_api, client)


@pytest.fixture
def get_overview(lifter, lifter_api):
    return lambda: lifter_api.get(f"/users/{lifter.id}/today").json


@pytest.fixture
def list_due_dates(coach_api, current_program):
    path = f"/programs/{current_program.id}/workouts"
    return lambda: [item["dueDate"] for item in coach_api.get(path).json["items"]]


def publish_revision(coach_api, program, **body):
    revision_id = coach_api.post(f"/programs/{program.id}/revise").json["id"]
    return coach_api.post(f"/programs/{revision_id}/publish", body)


@pytest.mark.usefixtures("next_program")
@pytest.mark.parametrize(
    ("now", "expected_title"),
    [(THURSDAY, "Strength base"), (SUNDAY_NIGHT, "Strength base"), (MONDAY_MIDNIGHT, "Next block")],
)
def test_active_program_changes_at_local_midnight(clock, get_overview, now, expected_title):
    clock.move_to(now)

    assert get_overview()["program"]["title"] == expected_title


@pytest.mark.usefixtures("next_program")
@pytest.mark.parametrize(
    ("now", "expected"),
    [
        (SUNDAY_NIGHT, [("Strength base", "published"), ("Next block", "published")]),
        (MONDAY_MIDNIGHT, [("Next block", "published"), ("Strength base", "archived")]),
    ],
)
def test_list_starts_with_the_active_program(clock, lifter_api, now, expected):
    clock.move_to(now)

    items = lifter_api.get("/programs").json["items"]

    assert [(item["title"], item["status"]) for item in items] == expected


@pytest.mark.usefixtures("next_program")
def test_upcoming_workouts_continue_into_the_next_program(clock, get_overview):
    clock.move_to("2027-01-15T06:00:00Z")

    due_dates = [workout["dueDate"] for workout in get_overview()["upcomingWorkouts"]]

    assert due_dates == ["2027-01-16", "2027-01-18"]


@pytest.mark.usefixtures("next_program")
def test_remaining_workouts_count_toward_compliance(
    clock, client, coach_api, lifter_api, get_overview
):
    log_session(lifter_api, {}, {}, {}, programDayRef=get_overview()["upcomingWorkouts"][0]["id"])
    clock.move_to(SUNDAY_NIGHT)

    assert coach_api.get(f"/clients/{client.id}").json["compliancePercent"] == 50


@pytest.mark.usefixtures("next_program")
def test_remaining_workouts_set_the_streak_target(get_overview):
    assert get_overview()["streak"]["plannedDayCount"] == 2


@pytest.mark.usefixtures("next_program")
def test_revision_of_the_current_program_stops_at_the_next_one(
    coach_api, current_program, list_due_dates
):
    publish_revision(coach_api, current_program, weekdays=[5, 7])

    assert list_due_dates() == ["2027-01-15", "2027-01-17"]


@pytest.mark.usefixtures("next_program")
def test_revision_cannot_be_published_after_the_next_program_starts(
    clock, coach_api, current_program
):
    revision_id = coach_api.post(f"/programs/{current_program.id}/revise").json["id"]
    clock.move_to(MONDAY_MIDNIGHT)

    response = coach_api.post(f"/programs/{revision_id}/publish")

    assert response.json["code"] == "program_not_published"


@pytest.mark.parametrize(
    ("start_date", "expected"),
    [("2027-01-22", ["2027-01-14", "2027-01-16", "2027-01-21"]), ("2027-01-14", [])],
)
def test_moving_the_next_program_moves_the_end_of_the_current_one(
    coach_api, next_program, list_due_dates, start_date, expected
):
    publish_revision(coach_api, next_program, startDate=start_date)

    assert list_due_dates() == expected


def test_cancelling_the_next_program_restores_the_current_one(
    coach_api, next_program, list_due_dates
):
    coach_api.post(f"/programs/{next_program.id}/archive")

    assert list_due_dates() == ["2027-01-14", "2027-01-16", "2027-01-21", "2027-01-23"]


@pytest.mark.usefixtures("next_program")
def test_ending_the_current_program_keeps_the_next_one(coach_api, current_program, get_overview):
    coach_api.post(f"/programs/{current_program.id}/archive")

    assert [item["dueDate"] for item in get_overview()["upcomingWorkouts"]] == ["2027-01-18"]


def test_program_that_has_not_started_is_replaced_at_once(coach_api, client, next_program):
    publish_next_program(coach_api, client, start_date="2027-01-25")

    assert coach_api.get(f"/programs/{next_program.id}").json["status"] == "archived"


@pytest.mark.usefixtures("next_program")
def test_replaced_program_is_not_restored_after_a_time_zone_change(
    clock, coach_api, client, lifter_api, list_due_dates
):
    lifter_api.patch("/me", {"timeZone": "Asia/Tokyo"})
    clock.move_to(SUNDAY_NIGHT)

    publish_next_program(coach_api, client, start_date="2027-01-25")

    assert list_due_dates() == ["2027-01-14", "2027-01-16"]


def test_own_program_continues_after_joining_until_the_coachs_starts(
    api, lifter, lifter_api, get_overview
):
    create_current_program(get_personal_target(lifter))
    invited_client = create_invited_client()
    publish_next_program(api.as_user(invited_client.coach), invited_client)

    lifter_api.post("/invites/redeem", {"code": create_invite(invited_client).code})

    assert get_overview()["program"]["title"] == "Strength base"


@pytest.mark.usefixtures("next_program")
def test_new_injury_is_checked_against_both_programs(clock, client, coach_api, lifter, lifter_api):
    create_intake(lifter)
    clock.shift(60)

    lifter_api.put(
        f"/users/{lifter.id}/intake", build_intake_body(injuryAreas=["knee", "shoulder"])
    )

    changes = coach_api.get(f"/clients/{client.id}/health-review").json["changes"]
    assert [item["exerciseId"] for item in changes["exerciseConflicts"]] == [
        "back-squat",
        "bench-press",
    ]
