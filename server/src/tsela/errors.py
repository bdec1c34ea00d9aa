"""The API's one error type and its response body."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from fastapi import Response

from tsela.schemas import ApiModel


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


def build_invalid_request_error(field_errors: Sequence[FieldError]) -> ApiError:
    message = "; ".join(f"{error.field}: {error.message}" for error in field_errors)
    return ApiError(422, ErrorCode.INVALID_REQUEST, message, field_errors=field_errors)


def build_unavailable_error(service_name: str) -> ApiError:
    return ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, f"The {service_name} is unavailable")
