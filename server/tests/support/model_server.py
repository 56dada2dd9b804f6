"""A loopback HTTP server in the role of a Chat Completions endpoint."""

import json
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

POLL_INTERVAL_SECONDS = 0.01


class ModelServer(ThreadingHTTPServer):
    request_queue_size = 64

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ModelRequestHandler)
        self.requests = []
        self.status = 200
        self.body = b""
        self.missing_byte_count = 0
        self.response_delay_seconds = 0
        self.byte_interval_seconds = 0
        self.stopped = Event()

    @property
    def base_url(self):
        return f"http://127.0.0.1:{self.server_port}/v1"

    def set_completion(self, content, finish_reason="stop", refusal=None):
        message = {"role": "assistant", "content": content, "refusal": refusal}
        choice = {"index": 0, "message": message, "finish_reason": finish_reason}
        self.body = json.dumps({"object": "chat.completion", "choices": [choice]}).encode()


class ModelRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        server = self.server
        text = self.rfile.read(int(self.headers["Content-Length"])).decode()
        server.requests.append({"path": self.path, "headers": self.headers, "text": text})
        server.stopped.wait(server.response_delay_seconds)
        # The adapter hangs up at its deadline.
        with suppress(ConnectionError):
            self.send_response(server.status)
            self.send_header("Content-Type", "application/json")
            self.send_header("Content-Length", str(len(server.body) + server.missing_byte_count))
            self.end_headers()
            self.write_body()

    def write_body(self):
        server = self.server
        if not server.byte_interval_seconds:
            self.wfile.write(server.body)
            return
        for byte in server.body:
            self.wfile.write(bytes([byte]))
            if server.stopped.wait(server.byte_interval_seconds):
                return

    def log_message(self, *_):
        """Keep the access log out of the test output."""


@contextmanager
def run_model_server():
    with ModelServer() as server:
        Thread(target=server.serve_forever, args=[POLL_INTERVAL_SECONDS], daemon=True).start()
        try:
            yield server
        finally:
            server.stopped.set()
            server.shutdown()
