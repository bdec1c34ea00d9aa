"""Hands tasks to Celery workers through Redis."""

from celery import Celery
from kombu.exceptions import OperationalError

from tsela.adapters.protocols import TaskFunction
from tsela.adapters.redis_options import REDIS_TIMEOUT_OPTIONS
from tsela.context import AppContext
from tsela.errors import ApiError, ErrorCode

# Workers log a task's `kwargsrepr`, and its arguments can hold a sign-in code.
REDACTED_ARGUMENTS = "<redacted>"


class CeleryTaskQueue:
    def __init__(self, redis_url: str) -> None:
        self._celery = Celery("tsela", broker=redis_url, set_as_current=False)
        # With Celery's default retries, a publish blocks for 45 seconds while Redis is down.
        self._celery.conf.update(
            task_publish_retry=False,
            broker_transport_options={"max_retries": 0, **REDIS_TIMEOUT_OPTIONS},
        )

    def enqueue_task(self, task: TaskFunction, context: AppContext, **arguments: str) -> None:
        try:
            self._celery.send_task(task.__name__, kwargs=arguments, kwargsrepr=REDACTED_ARGUMENTS)
        except OperationalError as error:
            message = "The task queue is unavailable"
            raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, message) from error
