import pytest

from kasrat.clock import get_now
from kasrat.domain.activity import ActivityType
from kasrat.services.activity import record_activity
from tests.support.coaching_factories import create_invited_client
from tests.support.factories import create_client, create_coach, create_managed_client
from tests.support.planned_workout_factories import create_due_workouts


def test_feed_event_has_the_client_and_its_values(api):
    client = create_client()
    record_activity(client, ActivityType.WORKOUT, {"title": "Upper B", "setCount": 18})

    [event] = api.as_user(client.coach).get("/activity").json["items"]

    assert (event["type"], event["clientName"]) == ("workout", "Priya Nair")
    assert event["values"].items() >= {"title": "Upper B", "setCount": 18}.items()


def test_feed_holds_no_event_of_another_coach(api):
    record_activity(create_client(), ActivityType.JOINED, {})

    assert api.as_user(create_coach()).get("/activity").json == {"items": [], "nextCursor": None}


def test_pages_hold_each_event_once_when_times_are_equal(api):
    client, now = create_client(), get_now()
    for _ in range(25):
        record_activity(client, ActivityType.JOINED, {}, at=now)
    coach_api = api.as_user(client.coach)

    first = coach_api.get("/activity").json
    second = coach_api.get("/activity", query_string={"cursor": first["nextCursor"]}).json

    assert (len(first["items"]), len(second["items"]), second["nextCursor"]) == (20, 5, None)
    assert len({event["id"] for event in first["items"] + second["items"]}) == 25


@pytest.mark.parametrize("cursor", ["abc", "1_2", f"{'9' * 40}_{'a' * 32}"])
def test_malformed_cursor_is_refused(api, cursor):
    response = api.as_user(create_coach()).get("/activity", query_string={"cursor": cursor})

    assert response.status_code == 422


def test_demo_client_completes_only_the_publishing_step(api):
    demo = create_managed_client(is_demo=True)
    create_due_workouts(demo, [0])

    assert api.as_user(demo.coach).get("/getting-started").json == {
        "hasPublishedProgram": True,
        "hasAddedClient": False,
        "hasLinkedClient": False,
    }


def test_invited_client_is_added_but_not_linked(api):
    steps = api.as_user(create_invited_client().coach).get("/getting-started").json

    assert (steps["hasAddedClient"], steps["hasLinkedClient"]) == (True, False)
