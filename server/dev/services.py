"""A private Redis and a private PostgreSQL cluster, which a test or benchmark may restart."""

import os
import secrets
import shutil
import signal
import subprocess
from abc import ABC, abstractmethod
from contextlib import AbstractContextManager, ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any, Self

from dev.processes import LOOPBACK_ADDRESS, Process, find_free_port, run_server_process, wait_until


class Service(ABC):
    """Runs for the duration of a `with` block. Its port and its data survive `stop` and `start`."""

    def __init__(self) -> None:
        self.port = find_free_port()
        self._exit_stack = ExitStack()
        self._directory = self._exit_stack.enter_context(TemporaryDirectory())

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self.stop()
        self._exit_stack.close()

    def start(self) -> None:
        self._process = self._exit_stack.enter_context(self._run_process())

    def stop(self, signal_number: int = signal.SIGINT) -> None:
        """On the default signal, both servers disconnect their clients and shut down cleanly."""
        self._process.send_signal(signal_number)
        self._process.wait()

    @abstractmethod
    def _run_process(self) -> AbstractContextManager[Process]: ...


class RedisService(Service):
    @property
    def url(self) -> str:
        return f"redis://{LOOPBACK_ADDRESS}:{self.port}/0"

    def _run_process(self) -> AbstractContextManager[Process]:
        arguments = ["redis-server", "--bind", LOOPBACK_ADDRESS, "--port", str(self.port)]
        arguments += ["--save", "", "--appendonly", "yes"]
        return run_server_process(arguments, self.port, cwd=self._directory)


class PostgresService(Service):
    def __init__(self) -> None:
        super().__init__()
        self._options: dict[str, Any] = {"cwd": self._directory}
        # PostgreSQL refuses to run as root.
        if os.geteuid() == 0:
            shutil.chown(self._directory, "postgres")
            self._options |= {"user": "postgres", "group": "postgres", "extra_groups": []}
        self._password = secrets.token_hex(16)
        Path(self._directory, "password").write_text(self._password)
        arguments = [find_postgres_program("initdb"), "--pgdata=data", "--encoding=UTF8"]
        arguments += ["--username=tsela", "--auth=scram-sha-256", "--pwfile=password", "--no-sync"]
        subprocess.run(arguments, check=True, stdout=subprocess.DEVNULL, **self._options)

    @property
    def url(self) -> str:
        return f"postgresql://tsela:{self._password}@{LOOPBACK_ADDRESS}:{self.port}/postgres"

    def start(self) -> None:
        super().start()
        # The port opens before crash recovery ends.
        arguments = [find_postgres_program("pg_isready"), "--quiet", "--dbname", self.url]
        wait_until(lambda: subprocess.run(arguments).returncode == 0)

    def _run_process(self) -> AbstractContextManager[Process]:
        arguments = [find_postgres_program("postgres"), "-D", "data", f"--port={self.port}"]
        arguments += [f"--listen_addresses={LOOPBACK_ADDRESS}", "--unix_socket_directories="]
        arguments += ["--log_min_messages=panic"]
        return run_server_process(arguments, self.port, **self._options)


def find_postgres_program(name: str) -> str:
    """Debian keeps the server's programs off `PATH`."""
    directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    return str(Path(directory, name))
