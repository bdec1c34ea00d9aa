"""The production worker: `celery --app tsela.worker worker`.

One `celery --app tsela.worker beat` process schedules the periodic tasks.
"""

import logging

from celery import Celery

from tsela.adapters.production import create_production_adapters
from tsela.auth import tasks as auth_tasks
from tsela.context import create_context
from tsela.editor import tasks as editor_tasks
from tsela.settings import ProductionSettings, load_settings

# At the DEBUG level this logger prints raw messages, in which only truncation hides a sign-in code.
logging.getLogger("celery.pool").setLevel(logging.INFO)

settings = load_settings(ProductionSettings)
context = create_context(settings, create_production_adapters(settings))

celery = Celery("tsela", broker=settings.redis_url)
auth_tasks.register_tasks(celery, context)
editor_tasks.register_tasks(celery, context)
