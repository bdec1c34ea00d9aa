"""Announces catalogue changes to every API process through Redis pub/sub."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import redis
import redis.asyncio

from tsela.adapters.redis_options import REDIS_TIMEOUT_OPTIONS

CHANNEL = "tsela:catalogue"

logger = logging.getLogger(__name__)


class RedisCatalogueEvents:
    def __init__(self, redis_url: str) -> None:
        self._redis_url = redis_url
        self._publisher = redis.Redis.from_url(redis_url, **REDIS_TIMEOUT_OPTIONS)

    def publish_change(self) -> None:
        try:
            self._publisher.publish(CHANNEL, "changed")
        except redis.RedisError as error:
            logger.warning("Publishing to %s failed: %s", CHANNEL, error)

    @asynccontextmanager
    async def subscribe_to_changes(self) -> AsyncIterator[AsyncIterator[object]]:
        async with (
            redis.asyncio.Redis.from_url(self._redis_url) as client,
            client.pubsub(ignore_subscribe_messages=True) as subscription,
        ):
            await subscription.subscribe(CHANNEL)
            yield subscription.listen()
