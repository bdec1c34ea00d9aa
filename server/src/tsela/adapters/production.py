"""The adapters of the production API and worker."""

from tsela.adapters.celery_queue import CeleryTaskQueue
from tsela.adapters.chat_completions import create_advisor_model
from tsela.adapters.protocols import Adapters
from tsela.adapters.redis_events import RedisCatalogueEvents
from tsela.adapters.redis_limiter import create_redis_limiter
from tsela.adapters.s3_storage import S3FileStorage
from tsela.adapters.smtp_mailer import SmtpMailer
from tsela.settings import ProductionSettings


def create_production_adapters(settings: ProductionSettings) -> Adapters:
    return Adapters(
        mailer=SmtpMailer(settings),
        task_queue=CeleryTaskQueue(settings.redis_url),
        limiter=create_redis_limiter(settings.redis_url),
        catalogue_events=RedisCatalogueEvents(settings.redis_url),
        file_storage=S3FileStorage(settings),
        advisor_model=create_advisor_model(settings),
    )
