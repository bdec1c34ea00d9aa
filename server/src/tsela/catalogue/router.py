"""The public catalogue routes."""

import gzip
from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Query, Request, Response
from pydantic import AwareDatetime

from tsela.auth.dependencies import get_current_editor
from tsela.catalogue import attachment_routes, event_routes
from tsela.catalogue.response_cache import CatalogueResponseCache
from tsela.catalogue.schemas import CatalogueResponse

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
router.include_router(attachment_routes.router)
router.include_router(event_routes.router)
