"""The public download of a record's PDF."""

from collections.abc import Iterator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse
from slugify import slugify

from tsela.catalogue import service
from tsela.catalogue.models import Attachment
from tsela.dependencies import ContextDep
from tsela.errors import declare_errors

PDF_MEDIA_TYPE = "application/pdf"
# Each call holds one of the 40 request threads for as long as the storage is unresponsive.
MAX_STORAGE_CALL_COUNT = 8

router = APIRouter()


def load_attachment(attachment_id: UUID, context: ContextDep) -> Attachment:
    """Return it detached, so that no connection stays checked out during the storage call."""
    with context.session_factory() as session:
        return service.get_published_attachment(session, attachment_id)


AttachmentDep = Annotated[Attachment, Depends(load_attachment)]


def open_attachment(attachment: AttachmentDep, context: ContextDep) -> Iterator[bytes]:
    return context.adapters.file_storage.read_file(attachment.storage_key)


ChunksDep = Annotated[
    Iterator[bytes], Depends(open_attachment, max_concurrency=MAX_STORAGE_CALL_COUNT)
]


@router.get(
    "/catalogue/attachments/{attachment_id}",
    response_class=StreamingResponse,
    responses={200: {"content": {PDF_MEDIA_TYPE: {}}}, **declare_errors(404)},
)
async def download_attachment(attachment: AttachmentDep, chunks: ChunksDep) -> StreamingResponse:
    file_stem = slugify(attachment.file_name.lower().removesuffix(".pdf")) or "attachment"
    headers = {
        "Cache-Control": "no-store",
        "Content-Disposition": f'inline; filename="{file_stem}.pdf"',
        "Content-Length": str(attachment.size_bytes),
        "X-Content-Type-Options": "nosniff",
    }
    return StreamingResponse(chunks, headers=headers, media_type=PDF_MEDIA_TYPE)
