"""A local chat-completions endpoint with a scripted response, for tests and benchmarks."""

import json
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event

from dev.processes import LOOPBACK_ADDRESS, run_server_thread


@dataclass(frozen=True)
class ReceivedRequest:
    path: str
    authorization: str | None
    body: dict[str, object]


def encode_completion(finish_reason: str | None = "stop", **message: object) -> bytes:
    choice = {"message": {"role": "assistant", **message}, "finish_reason": finish_reason}
    return json.dumps({"object": "chat.completion", "choices": [choice]}).encode()


class ChatCompletionsServer(ThreadingHTTPServer):
    request_queue_size = 128

    def __init__(self) -> None:
        super().__init__((LOOPBACK_ADDRESS, 0), RequestHandler)
        self.base_url = f"http://{LOOPBACK_ADDRESS}:{self.server_port}/v1"
        self.requests: list[ReceivedRequest] = []
        self.status_code = 200
        self.body = encode_completion(content="Hello")
        # While this is clear, a response sends one space per interval and never its body.
        self.body_released = Event()
        self.body_released.set()
        self.padding_interval_seconds = 5.0


class RequestHandler(BaseHTTPRequestHandler):
    server: ChatCompletionsServer

    def do_POST(self) -> None:
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append(ReceivedRequest(self.path, self.headers["Authorization"], body))
        # A client that timed out has closed the connection.
        with suppress(ConnectionError):
            self.send_response_only(self.server.status_code)
            self.end_headers()
            while not self.server.body_released.wait(self.server.padding_interval_seconds):
                self.wfile.write(b" ")
            self.wfile.write(self.server.body)


@contextmanager
def run_chat_completions_server() -> Iterator[ChatCompletionsServer]:
    server = ChatCompletionsServer()
    with run_server_thread(server):
        try:
            yield server
        finally:
            server.body_released.set()
