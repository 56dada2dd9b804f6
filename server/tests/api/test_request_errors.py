import pytest


def test_validation_error_names_the_field_without_its_value(lifter_api):
    response = lifter_api.patch("/me", {"timeZone": "Mars/Olympus"})

    assert list(response.json["fields"]) == ["timeZone"]
    assert "Olympus" not in response.text


def test_authentication_comes_before_validation(api):
    assert api.patch("/me", {"units": "stone"}).status_code == 401


def test_form_sent_to_a_json_route_is_refused(lifter_api):
    assert lifter_api.patch("/me", data={"units": "lb"}).status_code == 415


def test_malformed_json_is_refused(lifter_api):
    assert lifter_api.patch("/me", data="{", content_type="application/json").status_code == 400


def test_body_over_two_megabytes_is_refused(lifter_api):
    response = lifter_api.patch("/me", {"displayName": "a" * 2_100_000})

    assert (response.status_code, response.json["code"]) == (413, "too_large")


@pytest.mark.parametrize("name", ["a" * 101, "   ", "a\x00b", "\ud800"], ids=ascii)
def test_unstorable_name_is_refused(lifter_api, name):
    assert lifter_api.patch("/me", {"displayName": name}).status_code == 422


def test_unknown_route_has_the_error_shape(api):
    assert api.get("/missing").json == {"code": "not_found", "message": "Not Found"}
