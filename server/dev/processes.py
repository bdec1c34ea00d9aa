"""Starts private server processes on loopback for tests and benchmarks."""

import socket
import subprocess
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager

from dev.paths import SERVER_DIRECTORY

LOOPBACK_ADDRESS = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as server:
        return int(server.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_ADDRESS, port)) == 0


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is false after timeout_seconds ({timeout_seconds})")
        time.sleep(0.05)


@contextmanager
def run_server_process(
    arguments: Sequence[str], port: int, environment: Mapping[str, str] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Yield the process once it listens on `port`, then terminate it."""
    with subprocess.Popen(
        arguments, env=environment, cwd=SERVER_DIRECTORY, stdout=subprocess.DEVNULL
    ) as process:
        try:
            wait_until(lambda: is_port_open(port))
            yield process
        finally:
            process.terminate()


@contextmanager
def run_redis_server(port: int) -> Iterator[str]:
    """Yield the address of an empty Redis, which shares no queue or counter with another run."""
    arguments = ["redis-server", "--bind", LOOPBACK_ADDRESS, "--port", str(port), "--save", ""]
    with run_server_process(arguments, port):
        yield f"redis://{LOOPBACK_ADDRESS}:{port}/0"
