"""Rate limit counters that every API process shares."""

from slowapi import Limiter
from slowapi.util import get_remote_address

from tsela.adapters.redis_options import REDIS_TIMEOUT_OPTIONS


def create_redis_limiter(redis_url: str) -> Limiter:
    """Return a limiter that counts per process while Redis is down."""
    return Limiter(
        get_remote_address,
        storage_uri=redis_url,
        storage_options=dict(REDIS_TIMEOUT_OPTIONS),
        in_memory_fallback_enabled=True,
    )
