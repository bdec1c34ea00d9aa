"""Hands tasks to Celery workers through Redis."""

import time

from celery import Celery
from kombu.exceptions import OperationalError

from tsela.adapters.protocols import TaskFunction
from tsela.adapters.redis_options import REDIS_TIMEOUT_OPTIONS
from tsela.context import AppContext
from tsela.errors import build_unavailable_error

# Workers log a task's `kwargsrepr`, and its arguments can hold a sign-in code.
REDACTED_ARGUMENTS = "<redacted>"
# One connection per request thread, so that no publish waits for another's timeout.
CONNECTION_POOL_SIZE = 40
# After a failure, publishes fail at once for this long, which frees the threads for other routes.
CIRCUIT_BREAKER_SECONDS = 2


class CeleryTaskQueue:
    def __init__(self, redis_url: str) -> None:
        self._celery = Celery("tsela", broker=redis_url, set_as_current=False)
        # With Celery's default retries, a publish blocks for 45 seconds while Redis is down.
        self._celery.conf.update(
            task_publish_retry=False,
            broker_pool_limit=CONNECTION_POOL_SIZE,
            broker_transport_options={"max_retries": 0, **REDIS_TIMEOUT_OPTIONS},
        )
        self._next_attempt_time = time.monotonic()

    def enqueue_task(self, task: TaskFunction, context: AppContext, **arguments: str) -> None:
        if time.monotonic() < self._next_attempt_time:
            raise build_unavailable_error("task queue")
        try:
            self._celery.send_task(task.__name__, kwargs=arguments, kwargsrepr=REDACTED_ARGUMENTS)
        except OperationalError as error:
            self._next_attempt_time = time.monotonic() + CIRCUIT_BREAKER_SECONDS
            raise build_unavailable_error("task queue") from error
