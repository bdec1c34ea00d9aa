"""Middleware that refuses an oversized request body before it is read into memory.

FastAPI's `max_body_size` answers in plain text without the limit; the app needs an `ErrorResponse`.
"""

import re

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BODY_BYTES = 1024 * 1024
MAX_UPLOAD_BODY_BYTES = 20 * 1024 * 1024
# These routes authenticate before they read the body. A JSON route reads its body first.
UPLOAD_PATH = re.compile(r"/editor/(imports|\w+/[^/]+/attachment)")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_upload = UPLOAD_PATH.fullmatch(scope["path"]) is not None
        limit_bytes = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_JSON_BODY_BYTES
        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            if size_bytes > limit_bytes:
                raise HTTPException(413, f"The request body exceeds {limit_bytes} bytes")

        # A chunked body declares no length, so the bytes are also counted as they arrive.
        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(headers.get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
