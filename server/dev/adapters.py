"""Adapters that need no service, for development and tests."""

import asyncio
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from typing import BinaryIO

from tsela.adapters.protocols import TaskFunction
from tsela.context import AppContext


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class ConsoleMailer:
    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []

    def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        self.sent_mails.append(Mail(recipient, subject, body))
        print(f"To: {recipient}\nSubject: {subject}\n\n{body}", flush=True)


class InProcessTaskQueue:
    def enqueue_task(self, task: TaskFunction, context: AppContext, **arguments: str) -> None:
        task(context, **arguments)


class InProcessCatalogueEvents:
    def __init__(self) -> None:
        self._listeners: list[Callable[[], object]] = []

    def publish_change(self) -> None:
        for listener in list(self._listeners):
            listener()

    @asynccontextmanager
    async def subscribe_to_changes(self) -> AsyncIterator[AsyncIterator[object]]:
        queue: asyncio.Queue[object] = asyncio.Queue()

        async def iterate_changes() -> AsyncIterator[object]:
            while True:
                yield await queue.get()

        # Synchronous routes publish from worker threads.
        listener = partial(asyncio.get_running_loop().call_soon_threadsafe, queue.put_nowait, None)
        self._listeners.append(listener)
        try:
            yield iterate_changes()
        finally:
            self._listeners.remove(listener)


class DirectoryFileStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def save_file(self, key: str, content: BinaryIO) -> None:
        path = self._directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content.read())

    def read_file(self, key: str) -> Iterator[bytes]:
        return iter([(self._directory / key).read_bytes()])

    def delete_file(self, key: str) -> None:
        (self._directory / key).unlink(missing_ok=True)
