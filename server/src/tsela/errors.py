"""The API's one error type, its response body and the handlers that produce it."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from tsela.schemas import UNSTORABLE_CHARACTER, ApiModel

MAX_FIELD_ERROR_COUNT = 50


class ErrorCode(StrEnum):
    """The app translates each code into a message for its user."""

    INVALID_REQUEST = auto()
    PAYLOAD_TOO_LARGE = auto()
    NOT_FOUND = auto()
    UNAUTHORIZED = auto()
    FORBIDDEN = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    WRONG_CODE = auto()
    EXPIRED_CODE = auto()
    TOO_MANY_ATTEMPTS = auto()
    ADVISOR_DAILY_LIMIT = auto()
    ADVISOR_GUEST_LIMIT = auto()
    ADVISOR_INVALID_REPLY = auto()
    ADVISOR_UNAVAILABLE = auto()
    ADVISOR_TIMEOUT = auto()
    STALE_RECORD = auto()
    INVALID_STATUS_CHANGE = auto()
    INVALID_FILE = auto()


class FieldError(ApiModel):
    field: str
    """Dotted camelCase path of the invalid value, such as `requiredSubjects.0.anyOf`."""
    type: str
    message: str


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    field_errors: list[FieldError]
    retry_at: datetime | None


class ApiError(Exception):
    def __init__(
        self,
        status_code: int,
        code: ErrorCode,
        message: str,
        *,
        field_errors: Sequence[FieldError] = (),
        retry_at: datetime | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = ErrorResponse(
            code=code, message=message, field_errors=list(field_errors), retry_at=retry_at
        )

    def build_response(self, headers: Mapping[str, str] | None = None) -> Response:
        return Response(self.body.model_dump_json(), self.status_code, headers, "application/json")


def declare_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return a route's `responses` argument for the error statuses that it can send."""
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}


def convert_validation_errors(errors: Iterable[Mapping[str, Any]]) -> list[FieldError]:
    """Convert pydantic's error dictionaries, whose locations and messages can echo the input."""
    return [
        FieldError(
            field=UNSTORABLE_CHARACTER.sub("?", ".".join(map(str, error["loc"]))),
            type=error["type"],
            message=UNSTORABLE_CHARACTER.sub("?", error["msg"]),
        )
        for error in errors
    ]


def build_invalid_request_error(field_errors: Sequence[FieldError]) -> ApiError:
    reported_errors = field_errors[:MAX_FIELD_ERROR_COUNT]
    message = "; ".join(f"{error.field}: {error.message}" for error in reported_errors)
    return ApiError(422, ErrorCode.INVALID_REQUEST, message, field_errors=reported_errors)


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
        # The first part of a location is its source: body, query or path.
        errors = [{**item, "loc": item["loc"][1:]} for item in error.errors()]
        return build_invalid_request_error(convert_validation_errors(errors)).build_response()

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
        code = ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return ApiError(error.status_code, code, error.detail).build_response(error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_request: Request, _error: Exception) -> Response:
        error = ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable")
        return error.build_response()

    # slowapi falls back to memory on the first Redis error, but raises in concurrent requests.
    @app.exception_handler(RedisError)
    async def handle_redis_outage(_request: Request, _error: RedisError) -> Response:
        error = ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "The rate limiter is unavailable")
        return error.build_response()
