"""Passes a catalogue change to every subscriber in this process."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from functools import partial


class ChangeBroadcaster:
    def __init__(self) -> None:
        self._listeners: set[Callable[[], object]] = set()

    def publish_change(self) -> None:
        for listener in self._listeners.copy():
            listener()

    @asynccontextmanager
    async def subscribe_to_changes(self) -> AsyncIterator[AsyncIterator[object]]:
        # An event, not a queue, so that changes cannot accumulate behind a slow subscriber.
        has_change = asyncio.Event()

        async def iterate_changes() -> AsyncIterator[object]:
            while True:
                await has_change.wait()
                has_change.clear()
                yield None

        # Synchronous routes publish from worker threads.
        listener = partial(asyncio.get_running_loop().call_soon_threadsafe, has_change.set)
        self._listeners.add(listener)
        try:
            yield iterate_changes()
        finally:
            self._listeners.remove(listener)
