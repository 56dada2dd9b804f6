import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from kasrat.config import SmtpSettings
from kasrat.gateways.email import SmtpEmailGateway
from tests.support.network import find_free_port


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


def create_gateway(port, **settings):
    defaults = {"host": "127.0.0.1", "security": "none", "sender": "kasrat@example.com"}
    return SmtpEmailGateway(SmtpSettings(port=port, **defaults | settings))


def request_code(api):
    return api.post("/auth/request-code", {"identifier": "neha@example.com"})


def test_emailed_code_signs_in(api, gateways, smtp_server):
    gateways.email = create_gateway(smtp_server.port)
    request_code(api)
    [message] = smtp_server.handler.messages
    profile = {"role": "lifter", "adultConfirmed": True, "displayName": "Neha"}

    response = api.post(
        "/auth/verify", {"identifier": message["To"], "code": message["Subject"][:6], **profile}
    )

    assert response.json["user"]["email"] == "neha@example.com"


def test_code_is_not_sent_in_clear_text_when_starttls_is_missing(api, gateways, smtp_server):
    gateways.email = create_gateway(smtp_server.port, security="starttls")

    request_code(api)

    assert smtp_server.handler.messages == []


def test_stalled_server_gives_a_delivery_error(api, gateways):
    with socket.create_server(("127.0.0.1", 0)) as silent_listener:
        gateways.email = create_gateway(silent_listener.getsockname()[1], timeout_seconds=0.2)

        response = request_code(api)

    assert (response.status_code, response.json["code"]) == (503, "delivery_failed")
