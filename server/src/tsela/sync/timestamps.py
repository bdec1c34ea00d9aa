"""The timestamp type of synced rows."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field, PlainSerializer


def truncate_to_milliseconds(value: datetime) -> datetime:
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


def format_timestamp(value: datetime) -> str:
    """Match JavaScript's `toISOString`, so that the app can compare timestamps as strings."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


# The range admits any wrong phone clock, and excludes values that overflow on conversion to UTC.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1000, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)),
    AfterValidator(truncate_to_milliseconds),
    PlainSerializer(format_timestamp, when_used="json"),
]
