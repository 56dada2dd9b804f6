import pytest

from tests.support.session_factories import build_set, start_session, upload_sets


def test_validation_error_names_the_field_without_its_value(lifter_api):
    response = lifter_api.patch("/me", {"timeZone": "Mars/Olympus"})

    assert list(response.json["fields"]) == ["timeZone"]
    assert "Olympus" not in response.text


def test_authentication_comes_before_validation(api):
    assert api.patch("/me", {"units": "stone"}).status_code == 401


def test_form_sent_to_a_json_route_is_refused(lifter_api):
    assert lifter_api.patch("/me", data={"units": "lb"}).status_code == 415


@pytest.mark.parametrize("body", ["{", "[" * 100_000], ids=["truncated", "deeply nested"])
def test_malformed_json_is_refused(lifter_api, body):
    assert lifter_api.patch("/me", data=body, content_type="application/json").status_code == 400


@pytest.mark.parametrize("name", ["a" * 101, "   ", "a\x00b", "\ud800"], ids=ascii)
def test_unstorable_name_is_refused(lifter_api, name):
    assert lifter_api.patch("/me", {"displayName": name}).status_code == 422


def test_unknown_route_has_the_error_shape(api):
    assert api.get("/missing").json == {"code": "not_found", "message": "Not Found"}


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [("80." + "1" * 20_000, 201), ("1e-999999999", 422), ("nan", 422), ("wide", 422)],
    ids=["many digits", "large exponent", "nan", "word"],
)
def test_number_sent_as_text_is_rounded_or_refused(lifter_api, text, expected_status):
    body = {"date": "2026-01-11", "weightKg": 70, "waistCm": text}

    assert lifter_api.post("/checkins", body).status_code == expected_status


def test_weight_with_a_large_exponent_is_stored_as_zero(lifter_api):
    session_id = start_session(lifter_api)["id"]

    upload_sets(lifter_api, build_set(session_id, weightKg="1e-999999999"))

    assert lifter_api.get(f"/sessions/{session_id}").json["sets"][0]["weightKg"] == 0


def test_set_with_an_unencodable_id_is_rejected(lifter_api):
    [result] = upload_sets(lifter_api, {"id": "\ud800"})

    assert (result["id"], result["status"]) == ("", "rejected")
