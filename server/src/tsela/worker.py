"""The production worker: `celery --app tsela.worker worker --without-gossip --without-mingle`.

One `celery --app tsela.worker beat` process schedules the periodic tasks.
"""

import logging

from celery import Celery

from tsela.adapters.production import create_production_adapters
from tsela.auth import tasks as auth_tasks
from tsela.context import create_context
from tsela.editor.imports import tasks as import_tasks
from tsela.settings import ProductionSettings, load_settings

# At the DEBUG level this logger prints raw messages, in which only truncation hides a sign-in code.
logging.getLogger("celery.pool").setLevel(logging.INFO)

settings = load_settings(ProductionSettings)
context = create_context(settings, create_production_adapters(settings))

celery = Celery("tsela", broker=settings.redis_url)
celery.conf.update(
    # By default a worker exits after 100 failed connection attempts.
    broker_connection_max_retries=None,
    # With a broadcast queue, a Celery 5.7 worker that holds a reserved task can exit when Redis
    # disconnects. Remote control uses one, and so does gossip, which `--without-gossip` disables.
    worker_enable_remote_control=False,
    # A task that a dead worker had reserved is redelivered after this many seconds. It must exceed
    # the longest retry delay, and the default of one hour outlasts a sign-in code.
    broker_transport_options={"visibility_timeout": 2 * auth_tasks.MAX_RETRY_DELAY_SECONDS},
)
auth_tasks.register_tasks(celery, context)
import_tasks.register_tasks(celery, context)
