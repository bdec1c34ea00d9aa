"""A local endpoint for the three S3 operations that the API uses. It checks no signature."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event

from dev.processes import LOOPBACK_ADDRESS, run_server_thread


class S3Server(ThreadingHTTPServer):
    request_queue_size = 128

    def __init__(self) -> None:
        super().__init__((LOOPBACK_ADDRESS, 0), RequestHandler)
        self.url = f"http://{LOOPBACK_ADDRESS}:{self.server_port}"
        self.content_by_path: dict[str, bytes] = {}
        # While this is clear, requests get no response.
        self.is_responsive = Event()
        self.is_responsive.set()


class RequestHandler(BaseHTTPRequestHandler):
    server: S3Server
    # boto3 waits for the `100 Continue` of HTTP/1.1 before it sends a body.
    protocol_version = "HTTP/1.1"

    def do_PUT(self) -> None:
        content = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.content_by_path[self.path] = content
        self._send_content(200)

    def do_GET(self) -> None:
        content = self.server.content_by_path.get(self.path)
        self._send_content(404 if content is None else 200, content or b"")

    def do_DELETE(self) -> None:
        self.server.content_by_path.pop(self.path, None)
        self._send_content(204)

    def _send_content(self, status_code: int, content: bytes = b"") -> None:
        self.server.is_responsive.wait()
        # A client that timed out has closed the connection.
        with suppress(ConnectionError):
            self.send_response_only(status_code)
            self.send_header("Content-Length", str(len(content)))
            self.send_header("Connection", "close")
            self.end_headers()
            self.wfile.write(content)


@contextmanager
def run_s3_server() -> Iterator[S3Server]:
    server = S3Server()
    with run_server_thread(server):
        yield server
