"""Receives a multipart upload, but only from an editor.

FastAPI reads an `UploadFile` parameter before it runs any dependency, so with one a guest could
make the server store 20 MB.
"""

from dataclasses import dataclass
from pathlib import PureWindowsPath
from typing import Annotated
from urllib.parse import unquote

from fastapi import Depends, Request
from starlette.datastructures import UploadFile

from tsela.auth.dependencies import CurrentEditor
from tsela.errors import FieldError, build_invalid_request_error

MAX_FILE_NAME_LENGTH = 200
UPLOAD_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}
UPLOAD_OPENAPI = {
    "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}
}


@dataclass(frozen=True)
class Upload:
    file_name: str
    content: bytes


async def receive_upload(request: Request, _editor: CurrentEditor) -> Upload:
    async with request.form(max_files=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            error = FieldError(field="file", type="missing", message="A file part is required")
            raise build_invalid_request_error([error])
        return Upload(clean_file_name(file.filename or ""), await file.read())


def clean_file_name(file_name: str) -> str:
    # React Native percent-encodes the name. A Windows path splits on both kinds of slash.
    base_name = PureWindowsPath(unquote(file_name)).name
    return "".join(filter(str.isprintable, base_name))[-MAX_FILE_NAME_LENGTH:].strip() or "upload"


UploadDep = Annotated[Upload, Depends(receive_upload)]
