"""South African Standard Time, which has no daylight saving."""

from datetime import timedelta, timezone

SAST = timezone(timedelta(hours=2))
