"""The public catalogue routes."""

import asyncio
import gzip
from collections.abc import AsyncIterator
from contextlib import suppress
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import (
    APIRouter,
    Depends,
    HTTPException,
    Query,
    Request,
    Response,
    WebSocket,
    WebSocketDisconnect,
)
from fastapi.responses import StreamingResponse
from pydantic import AwareDatetime
from slugify import slugify

from tsela.auth.dependencies import get_current_editor
from tsela.catalogue import service
from tsela.catalogue.response_cache import CatalogueResponseCache
from tsela.catalogue.schemas import CatalogueResponse
from tsela.dependencies import ContextDep, SessionDep
from tsela.errors import declare_errors

PDF_MEDIA_TYPE = "application/pdf"

router = APIRouter(tags=["catalogue"])

SinceQuery = Annotated[
    AwareDatetime | None,
    Query(
        ge=datetime(1970, 1, 1, tzinfo=UTC),
        lt=datetime(3000, 1, 1, tzinfo=UTC),
        description="The `nextCursor` of the previous response.",
    ),
]


@router.get("/catalogue", response_model=CatalogueResponse)
def get_catalogue(request: Request, since: SinceQuery = None) -> Response:
    cache: CatalogueResponseCache = request.app.state.catalogue_response_cache
    body = cache.get_gzipped_body(since)
    headers = {"Cache-Control": "no-store", "Vary": "Accept-Encoding"}
    if "gzip" in request.headers.get("accept-encoding", ""):
        headers["Content-Encoding"] = "gzip"
    else:
        body = gzip.decompress(body)
    return Response(body, headers=headers, media_type="application/json")


@router.get(
    "/catalogue/attachments/{attachment_id}",
    response_class=StreamingResponse,
    responses={200: {"content": {PDF_MEDIA_TYPE: {}}}, **declare_errors(404)},
)
def download_attachment(
    attachment_id: UUID, session: SessionDep, context: ContextDep
) -> StreamingResponse:
    attachment = service.get_published_attachment(session, attachment_id)
    file_stem = slugify(attachment.file_name.lower().removesuffix(".pdf")) or "attachment"
    headers = {
        "Cache-Control": "no-store",
        "Content-Disposition": f'inline; filename="{file_stem}.pdf"',
        "Content-Length": str(attachment.size_bytes),
        "X-Content-Type-Options": "nosniff",
    }
    chunks = context.adapters.file_storage.read_file(attachment.storage_key)
    return StreamingResponse(chunks, headers=headers, media_type=PDF_MEDIA_TYPE)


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


async def refuse_catalogue_write() -> None:
    raise HTTPException(405, "/catalogue is read-only; write to /editor", {"Allow": "GET"})


for path in ("/catalogue", "/catalogue/{subpath:path}"):
    router.add_api_route(
        path,
        refuse_catalogue_write,
        methods=["POST", "PUT", "PATCH", "DELETE"],
        dependencies=[Depends(get_current_editor)],
        include_in_schema=False,
    )
