"""Announces catalogue changes to every API process through Redis pub/sub."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import redis
import redis.asyncio

from tsela.adapters.change_broadcaster import ChangeBroadcaster
from tsela.adapters.redis_options import REDIS_TIMEOUT_OPTIONS

CHANNEL = "tsela:catalogue"
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 15

logger = logging.getLogger(__name__)


class RedisCatalogueEvents:
    """All subscribers in a process share one Redis subscription, which the first one starts."""

    def __init__(self, redis_url: str) -> None:
        self._redis_url = redis_url
        self._publisher = redis.Redis.from_url(redis_url, **REDIS_TIMEOUT_OPTIONS)
        self._broadcaster = ChangeBroadcaster()
        self._subscription_task: asyncio.Task[None] | None = None

    def publish_change(self) -> None:
        try:
            self._publisher.publish(CHANNEL, "changed")
        except redis.RedisError as error:
            logger.warning("Publishing to %s failed: %s", CHANNEL, error)

    @asynccontextmanager
    async def subscribe_to_changes(self) -> AsyncIterator[AsyncIterator[object]]:
        async with self._broadcaster.subscribe_to_changes() as changes:
            if self._subscription_task is None or self._subscription_task.done():
                self._subscription_task = asyncio.create_task(self._maintain_subscription())
            yield changes

    async def _maintain_subscription(self) -> None:
        while True:
            try:
                await self._forward_messages()
            except (redis.RedisError, OSError) as error:
                logger.warning("The subscription to %s failed: %s", CHANNEL, error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_messages(self) -> None:
        client = redis.asyncio.Redis.from_url(
            self._redis_url,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
            **REDIS_TIMEOUT_OPTIONS,
        )
        async with client, client.pubsub() as subscription:
            await subscription.subscribe(CHANNEL)
            while True:
                # The subscription's confirmation is forwarded too, since changes committed
                # while this process was not subscribed have not been announced.
                if await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                    self._broadcaster.publish_change()
