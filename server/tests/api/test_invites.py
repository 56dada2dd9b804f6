from datetime import timedelta
from functools import partial

import pytest
import time_machine
from sqlalchemy import update

from kasrat.clock import get_now
from kasrat.domain.enums import Role
from kasrat.models.base import db
from kasrat.models.invite import InviteFailure, InviteStatus
from tests.support.api_client import run_concurrently
from tests.support.coaching_factories import (
    NEW_CLIENT_BODY,
    create_invite,
    create_invited_client,
    create_session_row,
)
from tests.support.factories import create_client, create_coach, create_lifter

UNKNOWN_CODE = "ZZZZZZ"


def redeem_code(user_api, code):
    return user_api.post("/invites/redeem", {"code": code})


def test_redemption_links_the_user_and_makes_them_a_client(api):
    client, lifter = create_invited_client(), create_lifter()
    create_invite(client, code="K7QM3X")

    response = redeem_code(api.as_user(lifter), " k7q m3x ")

    assert (response.json["coach"]["name"], response.json["user"]["role"]) == (
        "Arjun Rao",
        "client",
    )
    assert (client.status, client.user_id) == ("active", lifter.id)


def test_retry_by_the_same_user_succeeds_and_adds_no_second_event(api):
    client = create_invited_client()
    code, lifter_api = create_invite(client).code, api.as_user(create_lifter())
    redeem_code(lifter_api, code)

    response = redeem_code(lifter_api, code)

    events = api.as_user(client.coach).get("/activity").json["items"]
    assert (response.status_code, [event["type"] for event in events]) == (200, ["joined"])


@pytest.mark.parametrize("path", ["/invites/redeem", "/invites/preview"])
def test_unknown_used_expired_and_revoked_codes_get_the_same_410(api, path):
    codes = [
        UNKNOWN_CODE,
        create_invite(create_client(), status=InviteStatus.REDEEMED).code,
        create_invite(expires_at=get_now() - timedelta(seconds=1)).code,
        create_invite(status=InviteStatus.REVOKED).code,
    ]
    lifter_api = api.as_user(create_lifter())

    responses = [lifter_api.post(path, {"code": code}) for code in codes]

    expected_body = {"code": "invite_invalid", "message": "the invite code is not valid"}
    assert [(item.status_code, item.json) for item in responses] == [(410, expected_body)] * 4


def test_ten_concurrent_redemptions_of_one_code_link_one_user(api):
    client = create_invited_client()
    code = create_invite(client).code
    lifters = [create_lifter() for _ in range(10)]

    responses = run_concurrently(
        [partial(redeem_code, api.as_user(user), code) for user in lifters]
    )

    assert sorted(response.status_code for response in responses) == [200] + [410] * 9
    assert [user.id for user in lifters if user.role is Role.CLIENT] == [client.user_id]


def test_concurrent_redemptions_of_two_codes_leave_one_coach(api):
    clients = [create_invited_client(), create_invited_client()]
    lifter_api = api.as_user(create_lifter())

    run_concurrently([partial(redeem_code, lifter_api, create_invite(c).code) for c in clients])

    assert sorted(client.status for client in clients) == ["active", "archived"]


def test_concurrent_invalid_codes_are_limited_to_five(api):
    lifter_api = api.as_user(create_lifter())

    responses = run_concurrently([partial(redeem_code, lifter_api, UNKNOWN_CODE)] * 8)

    assert sorted(response.status_code for response in responses) == [410] * 5 + [429] * 3


def test_failures_expire_after_an_hour(api):
    lifter_api = api.as_user(create_lifter())
    for _ in range(5):
        redeem_code(lifter_api, UNKNOWN_CODE)
    db.session.execute(update(InviteFailure).values(created_at=get_now() - timedelta(minutes=61)))

    assert redeem_code(lifter_api, create_invite().code).status_code == 200


def test_coach_cannot_redeem_their_own_code(api):
    client = create_invited_client()

    response = redeem_code(api.as_user(client.coach), create_invite(client).code)

    assert (response.status_code, response.json["code"]) == (409, "own_invite")


def test_trainer_who_joins_a_coach_stays_a_trainer(api):
    response = redeem_code(api.as_user(create_coach()), create_invite().code)

    assert response.json["user"]["role"] == "trainer"


def test_new_account_needs_no_confirmation(api):
    preview = api.as_user(create_lifter()).post("/invites/preview", {"code": create_invite().code})

    assert preview.json["isConfirmationRequired"] is False


def test_preview_shows_the_history_and_the_coach_that_would_be_replaced(api):
    current = create_client(create_coach(display_name="Nisha Shah"))
    create_session_row(current.user)

    preview = api.as_user(current.user).post("/invites/preview", {"code": create_invite().code})

    assert preview.json == {
        "coachName": "Arjun Rao",
        "currentCoachName": "Nisha Shah",
        "isConfirmationRequired": True,
        "hasManagedHistory": False,
        "hasIntake": False,
        "workoutCount": 1,
        "checkInCount": 0,
    }


def test_preview_keeps_the_current_link(api, client):
    api.as_user(client.user).post("/invites/preview", {"code": create_invite().code})

    assert client.status == "active"


@pytest.mark.parametrize(
    ("method", "suffix"), [("POST", "invite"), ("DELETE", "invite"), ("POST", "archive")]
)
def test_reissuing_revoking_and_archiving_invalidate_the_code(api, method, suffix):
    client = create_invited_client()
    code = create_invite(client).code

    api.as_user(client.coach).request(method, f"/clients/{client.id}/{suffix}")

    assert redeem_code(api.as_user(create_lifter()), code).status_code == 410


def test_resending_keeps_the_code_and_restarts_its_lifetime(api):
    client = create_invited_client()
    invite = create_invite(client, expires_at=get_now() + timedelta(days=1))

    response = api.as_user(client.coach).post(f"/clients/{client.id}/invite/resend")

    assert response.json["inviteCode"] == invite.code
    assert invite.expires_at - invite.sent_at == timedelta(days=30)


def test_resending_replaces_an_expired_code(api):
    client = create_invited_client()
    expired_code = create_invite(client, expires_at=get_now()).code

    invite = api.as_user(client.coach).post(f"/clients/{client.id}/invite/resend").json["invite"]

    assert (invite["code"] == expired_code, invite["isExpired"]) == (False, False)


def test_client_with_an_account_gets_no_invite(api):
    client = create_client()

    response = api.as_user(client.coach).post(f"/clients/{client.id}/invite")

    assert (response.status_code, response.json["code"]) == (409, "client_already_linked")


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 410)])
def test_code_expires_after_thirty_days(api, offset_seconds, expected_status):
    with time_machine.travel(get_now(), tick=False) as clock:
        code = api.as_user(create_coach()).post("/clients", NEW_CLIENT_BODY).json["inviteCode"]
        clock.shift(timedelta(days=30, seconds=offset_seconds))

        assert redeem_code(api.as_user(create_lifter()), code).status_code == expected_status
