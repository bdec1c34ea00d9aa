"""Converts every expected exception to an `ErrorResponse`."""

from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from tsela.errors import (
    ApiError,
    ErrorCode,
    FieldError,
    build_invalid_request_error,
    build_unavailable_error,
)
from tsela.schemas import UNSTORABLE_CHARACTER

MAX_FIELD_ERROR_COUNT = 50
ERROR_CODE_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    429: ErrorCode.RATE_LIMITED,
}


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        items = error.errors()[:MAX_FIELD_ERROR_COUNT]
        field_errors = [convert_validation_error(item) for item in items]
        return build_invalid_request_error(field_errors).build_response()

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
        code = ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return ApiError(error.status_code, code, error.detail).build_response(error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_request: Request, _error: Exception) -> Response:
        return build_unavailable_error("database").build_response()

    # slowapi falls back to memory on the first Redis error, but raises in concurrent requests.
    @app.exception_handler(RedisError)
    async def handle_redis_outage(_request: Request, _error: RedisError) -> Response:
        return build_unavailable_error("rate limiter").build_response()


def convert_validation_error(error: Mapping[str, Any]) -> FieldError:
    """Convert one of pydantic's errors, whose location and message can echo the input."""
    # The first part of a location is its source: body, query or path.
    field = ".".join(map(str, error["loc"][1:]))
    return FieldError(
        field=UNSTORABLE_CHARACTER.sub("?", field),
        type=error["type"],
        message=UNSTORABLE_CHARACTER.sub("?", error["msg"]),
    )
