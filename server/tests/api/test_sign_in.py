from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import Text, cast, select

from kasrat.clock import get_now
from kasrat.models.auth import SignInCode
from kasrat.models.base import db
from tests.support.api_client import ApiClient, run_concurrently
from tests.support.factories import create_coach, create_lifter

EMAIL = "neha@example.com"
PROFILE = {"role": "lifter", "adultConfirmed": True, "displayName": "Neha"}


@pytest.fixture
def send_code(api, gateways):
    def send(identifier=EMAIL):
        api.post("/auth/request-code", {"identifier": identifier})
        return list(gateways.email.code_by_recipient.values())[-1]

    return send


def verify_code(api, code, identifier=EMAIL, profile=PROFILE):
    return api.post("/auth/verify", {"identifier": identifier, "code": code, **profile})


def test_verified_code_returns_a_working_token(app, api, send_code):
    token = verify_code(api, send_code()).json["token"]

    assert ApiClient(app, token).get("/me").json["displayName"] == "Neha"


@pytest.mark.parametrize(
    ("identifier", "field", "expected"),
    [
        ("98765 43210", "phone", "+919876543210"),
        ("098765-43210", "phone", "+919876543210"),
        ("+91 98765 43210", "phone", "+919876543210"),
        (" Neha@Example.COM ", "email", EMAIL),
    ],
)
def test_identifier_is_normalized(api, send_code, identifier, field, expected):
    response = verify_code(api, send_code(identifier), identifier)

    assert response.json["user"][field] == expected


@pytest.mark.parametrize("identifier", ["1234567890", "neha", "neha@", ""])
def test_invalid_identifier_is_refused(api, identifier):
    response = api.post("/auth/request-code", {"identifier": identifier})

    assert (response.status_code, response.json["code"]) == (422, "invalid_identifier")


def test_code_accepts_lower_case_and_spaces(api, send_code):
    assert verify_code(api, " ".join(send_code().lower())).status_code == 200


def test_code_is_single_use_under_concurrent_requests(api, send_code):
    code = send_code()

    responses = run_concurrently([lambda: verify_code(api, code)] * 5)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


def test_code_expires_after_ten_minutes(api, send_code):
    code = send_code()

    with time_machine.travel(get_now() + timedelta(minutes=11)):
        assert verify_code(api, code).json["code"] == "code_expired"


def test_code_is_unusable_after_five_wrong_attempts(api, send_code):
    code = send_code()
    for _ in range(5):
        verify_code(api, "000000")

    assert verify_code(api, code).json["code"] == "code_expired"


def test_sixth_send_in_an_hour_is_refused(api, send_code):
    for _ in range(5):
        send_code()

    assert api.post("/auth/request-code", {"identifier": EMAIL}).status_code == 429


def test_new_account_requires_the_adult_confirmation(api, send_code):
    response = verify_code(api, send_code(), profile=PROFILE | {"adultConfirmed": False})

    assert (response.status_code, response.json["code"]) == (422, "profile_required")


def test_code_stays_usable_after_a_missing_profile(api, send_code):
    code = send_code()
    verify_code(api, code, profile={})

    assert verify_code(api, code).status_code == 200


def test_existing_account_keeps_its_role(api, send_code):
    create_coach(email=EMAIL)

    assert verify_code(api, send_code()).json["user"]["role"] == "trainer"


def test_phone_is_not_offered_without_an_sms_gateway(api, gateways):
    gateways.sms = None

    assert api.get("/auth/methods").json == {"isPhoneEnabled": False}


def test_sign_out_revokes_the_token(api):
    user_api = api.as_user(create_lifter())

    user_api.post("/auth/sign-out")

    assert user_api.get("/me").status_code == 401


def test_token_expires_after_thirty_idle_days(api):
    user_api = api.as_user(create_lifter())

    with time_machine.travel(get_now() + timedelta(days=31)):
        assert user_api.get("/me").status_code == 401


def test_token_in_use_does_not_expire(api):
    user_api = api.as_user(create_lifter())
    with time_machine.travel(get_now() + timedelta(days=20)):
        user_api.get("/me")

    with time_machine.travel(get_now() + timedelta(days=40)):
        assert user_api.get("/me").status_code == 200


def test_new_account_has_the_indian_time_zone_and_no_birth_date(api, send_code):
    user = verify_code(api, send_code()).json["user"]

    assert (user["timeZone"], user["birthDate"]) == ("Asia/Kolkata", None)


def test_only_a_correct_code_reveals_whether_an_account_exists(api):
    create_lifter(email=EMAIL)

    def list_responses(identifier):
        responses = [
            verify_code(api, "000000", identifier, profile={}),
            api.post("/auth/request-code", {"identifier": identifier}),
            verify_code(api, "000000", identifier, profile={}),
        ]
        return [(response.status_code, response.text) for response in responses]

    assert list_responses(EMAIL) == list_responses("nobody@example.com")


def test_code_and_identifier_are_stored_hashed(send_code):
    code = send_code()

    row_text = db.session.scalar(select(cast(SignInCode.__table__.table_valued(), Text)))

    assert (code in row_text, EMAIL in row_text) == (False, False)


def test_fifth_attempt_can_still_sign_in(api, send_code):
    code = send_code()
    for _ in range(4):
        verify_code(api, "000000")

    assert verify_code(api, code).status_code == 200


def test_phone_code_is_refused_without_an_sms_gateway(api, gateways):
    gateways.sms = None

    response = api.post("/auth/request-code", {"identifier": "98765 43210"})

    assert response.json["code"] == "phone_unavailable"


def test_new_trainer_gets_a_demo_client(app, api, send_code):
    token = verify_code(api, send_code(), profile=PROFILE | {"role": "trainer"}).json["token"]

    clients = ApiClient(app, token).get("/clients").json["items"]

    assert [client["isDemo"] for client in clients] == [True]
