from threading import Thread

import pytest
from pydantic import SecretStr
from werkzeug import Request, Response
from werkzeug.serving import make_server

from kasrat.gateways.sms import HttpSmsGateway


@pytest.fixture
def sms_endpoint():
    """Yield a loopback URL whose last path segment is its status, and the requests to it."""
    received_requests = []

    @Request.application
    def handle_request(request):
        received_requests.append((request.headers["Authorization"], request.json["to"]))
        return Response(status=int(request.path[1:]))

    server = make_server("127.0.0.1", 0, handle_request)
    Thread(target=server.serve_forever).start()
    yield f"http://127.0.0.1:{server.server_port}", received_requests
    server.shutdown()


def request_code(api, gateways, endpoint_url):
    gateways.sms = HttpSmsGateway(endpoint_url, SecretStr("sms-token"))
    return api.post("/auth/request-code", {"identifier": "98765 43210"})


def test_code_is_posted_with_the_token(api, gateways, sms_endpoint):
    base_url, received_requests = sms_endpoint

    request_code(api, gateways, f"{base_url}/200")

    assert received_requests == [("Bearer sms-token", "+919876543210")]


def test_refusing_endpoint_gives_a_delivery_error(api, gateways, sms_endpoint):
    base_url, _ = sms_endpoint

    assert request_code(api, gateways, f"{base_url}/500").json["code"] == "delivery_failed"
