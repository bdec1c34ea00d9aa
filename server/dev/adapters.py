"""Adapters that need no service, for development and tests."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

from slowapi import Limiter
from slowapi.util import get_remote_address

from dev.stub_advisor_model import StubAdvisorModel
from tsela.adapters.change_broadcaster import ChangeBroadcaster
from tsela.adapters.protocols import Adapters, TaskFunction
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


def create_local_adapters(mailer: ConsoleMailer, file_directory: Path) -> Adapters:
    return Adapters(
        mailer=mailer,
        task_queue=InProcessTaskQueue(),
        limiter=Limiter(get_remote_address),
        catalogue_events=ChangeBroadcaster(),
        file_storage=DirectoryFileStorage(file_directory),
        advisor_model=StubAdvisorModel(),
    )
