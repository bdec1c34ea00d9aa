import dataclasses

import pytest
from fastapi.testclient import TestClient

from tsela.adapters.celery_queue import CeleryTaskQueue
from tsela.adapters.redis_events import RedisCatalogueEvents
from tsela.adapters.redis_limiter import create_redis_limiter
from tsela.app import create_app


@pytest.fixture
def create_redis_backed_client(settings, adapters, session_factory):
    def create_client(redis_url):
        redis_adapters = dataclasses.replace(
            adapters,
            task_queue=CeleryTaskQueue(redis_url),
            limiter=create_redis_limiter(redis_url),
            catalogue_events=RedisCatalogueEvents(redis_url),
        )
        return TestClient(create_app(settings, redis_adapters))

    return create_client
