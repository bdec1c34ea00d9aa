"""Starts private server processes on loopback for tests and benchmarks."""

import socket
import subprocess
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from socketserver import BaseServer
from threading import Thread
from typing import Any

LOOPBACK_ADDRESS = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.02

Process = subprocess.Popen[bytes]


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
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def run_process(arguments: Sequence[str], **options: Any) -> Iterator[Process]:
    """Yield the process, then terminate it. `options` are those of `subprocess.Popen`."""
    with subprocess.Popen(arguments, **options) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_server_process(arguments: Sequence[str], port: int, **options: Any) -> Iterator[Process]:
    """Yield the process once it listens on `port`, then terminate it."""
    with run_process(arguments, stdout=subprocess.DEVNULL, **options) as process:
        wait_until(lambda: process.poll() is not None or is_port_open(port))
        if process.returncode is not None:
            raise subprocess.CalledProcessError(process.returncode, arguments)
        yield process


@contextmanager
def run_server_thread(server: BaseServer) -> Iterator[None]:
    with server:
        Thread(target=server.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
        try:
            yield
        finally:
            server.shutdown()
