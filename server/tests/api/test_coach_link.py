from types import SimpleNamespace

import pytest

from tests.support.coaching_factories import create_invite, create_invited_client
from tests.support.factories import create_client, create_coach, create_intake
from tests.support.program_factories import create_published_program, get_client_target
from tests.support.session_factories import log_past_session, log_session


def join_new_coach(api, lifter_api, coach_name):
    client = create_invited_client(create_coach(display_name=coach_name))
    lifter_api.post("/invites/redeem", {"code": create_invite(client).code})
    return client, api.as_user(client.coach)


def list_session_ids(user_api, user):
    return [item["id"] for item in user_api.get(f"/users/{user.id}/sessions").json["items"]]


@pytest.fixture
def coach_switch(api, lifter, lifter_api):
    """A lifter with history who joined coach A, trained, joined coach B and trained again."""
    create_intake(lifter)
    solo_session = log_past_session(lifter_api, lifter, {"weightKg": 50})
    client_a, api_a = join_new_coach(api, lifter_api, "Coach A")
    program = create_published_program(get_client_target(client_a))
    session_with_a = log_session(lifter_api, {"weightKg": 50})
    _, api_b = join_new_coach(api, lifter_api, "Coach B")
    session_with_b = log_session(lifter_api, {"weightKg": 70})
    return SimpleNamespace(
        client_a=client_a,
        api_a=api_a,
        api_b=api_b,
        program=program,
        session_ids=[session["id"] for session in (session_with_b, session_with_a, solo_session)],
    )


def test_lifter_who_switches_coach_loses_nothing(coach_switch, lifter, lifter_api):
    assert list_session_ids(lifter_api, lifter) == coach_switch.session_ids
    assert lifter_api.get(f"/programs/{coach_switch.program.id}").json["status"] == "published"
    assert lifter_api.get(f"/users/{lifter.id}/intake").status_code == 200
    assert lifter_api.get("/me/coach").json["coach"]["name"] == "Coach B"


def test_new_coach_sees_the_whole_history(coach_switch, lifter):
    assert list_session_ids(coach_switch.api_b, lifter) == coach_switch.session_ids


def test_former_coach_sees_nothing_logged_after_the_switch(coach_switch, lifter):
    later_session_id, *earlier_session_ids = coach_switch.session_ids

    event_types = [event["type"] for event in coach_switch.api_a.get("/activity").json["items"]]

    assert list_session_ids(coach_switch.api_a, lifter) == earlier_session_ids
    assert coach_switch.api_a.get(f"/sessions/{later_session_id}").status_code == 404
    assert event_types == ["left", "workout", "joined"]


def test_former_coach_reads_no_current_data(coach_switch, lifter):
    paths = ["intake", "today", "last-values", "one-rep-maxes"]

    statuses = [coach_switch.api_a.get(f"/users/{lifter.id}/{path}").status_code for path in paths]

    assert statuses == [404] * 4


def test_disconnecting_makes_the_athlete_a_lifter(api, client):
    response = api.as_user(client.user).delete("/me/coach")

    assert (response.json["coach"], response.json["user"]["role"]) == (None, "lifter")


def test_disconnecting_archives_the_client(api, client, coach_api):
    api.as_user(client.user).delete("/me/coach")

    item = coach_api.get(f"/clients/{client.id}").json
    assert (item["status"], item["hasLeft"]) == ("archived", True)


def test_coach_cannot_restore_a_link_that_the_athlete_ended(api):
    client = create_client()
    api.as_user(client.user).delete("/me/coach")

    response = api.as_user(client.coach).post(f"/clients/{client.id}/unarchive")

    assert (response.status_code, response.json["code"]) == (409, "client_left")


def test_archived_client_who_joined_another_coach_cannot_be_unarchived(api):
    client = create_client()
    coach_api = api.as_user(client.coach)
    coach_api.post(f"/clients/{client.id}/archive")
    join_new_coach(api, api.as_user(client.user), "Coach B")

    assert coach_api.post(f"/clients/{client.id}/unarchive").status_code == 409


def test_used_code_does_not_reconnect_after_disconnecting(lifter_api):
    body = {"code": create_invite().code}
    lifter_api.post("/invites/redeem", body)
    lifter_api.delete("/me/coach")

    assert lifter_api.post("/invites/redeem", body).status_code == 410
