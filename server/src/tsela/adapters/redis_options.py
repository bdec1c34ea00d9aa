"""Connection options for every Redis client, so that an outage fails a request quickly."""

from typing import Any

REDIS_TIMEOUT_OPTIONS: dict[str, Any] = {"socket_connect_timeout": 0.5, "socket_timeout": 0.5}
