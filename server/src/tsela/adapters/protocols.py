"""The outside services that the server uses. Each entry point supplies implementations."""

from collections.abc import AsyncIterator, Callable, Iterator, Sequence
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import TYPE_CHECKING, BinaryIO, Concatenate, Literal, Protocol, TypedDict

from slowapi import Limiter

if TYPE_CHECKING:
    from tsela.context import AppContext

TaskFunction = Callable[Concatenate["AppContext", ...], None]


class Mailer(Protocol):
    def send_mail(self, *, recipient: str, subject: str, body: str) -> None: ...


class TaskQueue(Protocol):
    def enqueue_task(self, task: TaskFunction, context: "AppContext", **arguments: str) -> None:
        """Have `task(context, **arguments)` run; a worker process uses its own context.

        Raises a 503 `ApiError` when the queue is unreachable.
        """


class CatalogueEvents(Protocol):
    def publish_change(self) -> None:
        """Notify every subscriber. Never raises, because the change is already committed."""

    def subscribe_to_changes(self) -> AbstractAsyncContextManager[AsyncIterator[object]]:
        """Enter to get an iterator that yields after later changes; a burst may yield once."""


class FileStorage(Protocol):
    """Saving and reading raise a 503 `ApiError` when the storage is unreachable."""

    def save_file(self, key: str, content: BinaryIO) -> None: ...

    def read_file(self, key: str) -> Iterator[bytes]: ...

    def delete_file(self, key: str) -> None:
        """Never raises, because no record refers to the file any longer."""


class ModelMessage(TypedDict):
    role: Literal["system", "user", "assistant"]
    content: str


class AdvisorModel(Protocol):
    async def generate_reply(self, messages: Sequence[ModelMessage]) -> str:
        """Return non-blank text, or raise a 502, 503 or 504 `ApiError`."""


def get_system_time() -> datetime:
    return datetime.now(UTC)


@dataclass(frozen=True)
class Adapters:
    mailer: Mailer
    task_queue: TaskQueue
    limiter: Limiter
    catalogue_events: CatalogueEvents
    file_storage: FileStorage
    # None when the operator has connected no model.
    advisor_model: AdvisorModel | None
    get_current_time: Callable[[], datetime] = get_system_time
