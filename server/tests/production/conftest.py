from dataclasses import replace

import pytest

from dev.deployment import create_local_deployment
from tsela.adapters.celery_queue import CeleryTaskQueue
from tsela.adapters.redis_events import RedisCatalogueEvents
from tsela.adapters.redis_limiter import create_redis_limiter


@pytest.fixture
def deployment(settings):
    with create_local_deployment(settings.database_url, settings.jwt_secret) as deployment:
        yield deployment


@pytest.fixture
def redis_url(deployment):
    return deployment.redis.url


@pytest.fixture
def adapters(adapters, redis_url):
    return replace(
        adapters,
        task_queue=CeleryTaskQueue(redis_url),
        limiter=create_redis_limiter(redis_url),
        catalogue_events=RedisCatalogueEvents(redis_url),
    )
