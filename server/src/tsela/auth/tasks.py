"""The auth background tasks."""

from datetime import timedelta

from celery import Celery
from sqlalchemy.exc import OperationalError

from tsela.adapters.celery_queue import REDACTED_ARGUMENTS
from tsela.adapters.smtp_mailer import MailDeliveryError
from tsela.auth import codes
from tsela.auth.mail_templates import SIGN_IN_TEMPLATES
from tsela.context import AppContext
from tsela.sync.row_data import Language

MAX_RETRY_DELAY_SECONDS = 30
PURGE_INTERVAL_SECONDS = 60 * 60


def send_code_mail(
    context: AppContext, *, code_id: str, email: str, code: str, language: str
) -> None:
    """Send nothing once the code has expired or been replaced, which also ends the retries."""
    now = context.adapters.get_current_time()
    with context.session_factory() as session:
        valid_code_id = codes.find_valid_code_id(session, email, context.settings.jwt_secret, now)
    if valid_code_id != int(code_id):
        return
    template = SIGN_IN_TEMPLATES[Language(language)]
    context.adapters.mailer.send_mail(
        recipient=email,
        subject=template.subject.format(code=code),
        body=template.body.format(code=code, minutes=codes.CODE_LIFETIME // timedelta(minutes=1)),
    )


def purge_expired_codes(context: AppContext) -> None:
    with context.session_factory() as session:
        codes.delete_codes_past_retention(session, context.adapters.get_current_time())


def register_tasks(celery: Celery, context: AppContext) -> None:
    """Register each task with `celery` under its function's name."""

    @celery.task(
        name=send_code_mail.__name__,
        shared=False,
        # If the worker dies during the task, a repeated mail is better than none.
        acks_late=True,
        reject_on_worker_lost=True,
        autoretry_for=(MailDeliveryError, OperationalError),
        max_retries=None,
        retry_backoff=True,
        retry_backoff_max=MAX_RETRY_DELAY_SECONDS,
        retry_kwargs={"kwargsrepr": REDACTED_ARGUMENTS},
    )
    def run_send_code_mail(**arguments: str) -> None:
        send_code_mail(context, **arguments)

    @celery.task(name=purge_expired_codes.__name__, shared=False)
    def run_purge_expired_codes() -> None:
        purge_expired_codes(context)

    celery.add_periodic_task(PURGE_INTERVAL_SECONDS, run_purge_expired_codes.s())
