"""Logs and error bodies hold no health data, contact, code or token."""

import logging

import pytest

EMAIL = "neha@example.com"


class FailingCodeGateway:
    def send_code(self, recipient, code):
        raise RuntimeError(f"could not send {code} to {recipient}")


@pytest.fixture
def list_messages(app, caplog):
    caplog.set_level(logging.INFO, logger="kasrat")
    return lambda: caplog.messages


@pytest.fixture
def cause_unexpected_error(app, api, gateways, monkeypatch):
    monkeypatch.setitem(app.config, "TESTING", False)
    gateways.email = FailingCodeGateway()
    return lambda: api.post("/auth/request-code", {"identifier": EMAIL})


def test_request_is_logged_by_its_rule_without_its_values(lifter_api, list_messages):
    lifter_api.get("/invite/K7QM3X?ref=neha")

    [message] = list_messages()
    assert message.startswith("GET /invite/<code> 200 ")


def test_unexpected_error_is_logged_without_its_message(cause_unexpected_error, list_messages):
    cause_unexpected_error()

    log_text = "\n".join(list_messages())
    assert ("RuntimeError" in log_text, EMAIL in log_text) == (True, False)


def test_unexpected_error_has_a_fixed_body(cause_unexpected_error):
    assert cause_unexpected_error().json == {
        "code": "internal_error",
        "message": "the server failed to handle the request",
    }
