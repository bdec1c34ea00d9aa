"""The WebSocket that announces catalogue changes."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from tsela.dependencies import ContextDep

router = APIRouter()


@router.websocket("/catalogue/events")
async def stream_catalogue_events(websocket: WebSocket, context: ContextDep) -> None:
    """Send `{"type": "changed"}` after catalogue changes, and ignore the client's messages."""
    # Subscribing precedes accepting, so that a client that fetches on open misses no change.
    async with (
        context.adapters.catalogue_events.subscribe_to_changes() as changes,
        asyncio.TaskGroup() as tasks,
    ):
        await websocket.accept()
        sender = tasks.create_task(send_change_events(websocket, changes))
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        sender.cancel()


async def send_change_events(websocket: WebSocket, changes: AsyncIterator[object]) -> None:
    with suppress(WebSocketDisconnect):
        async for _ in changes:
            await websocket.send_json({"type": "changed"})
