from datetime import timedelta
from unittest.mock import patch

from celery import Celery
from sqlalchemy import select

from tests.auth.helpers import request_code
from tsela.auth.codes import RETENTION_PERIOD
from tsela.auth.models import SignInCode
from tsela.auth.tasks import register_tasks, send_code_mail


def capture_task_arguments(client, adapters):
    with patch.object(adapters.task_queue, "enqueue_task") as enqueue_task:
        request_code(client)
    return enqueue_task.call_args.kwargs


def test_expired_code_is_not_mailed(app, guest_client, adapters, clock):
    arguments = capture_task_arguments(guest_client, adapters)
    clock.now += timedelta(minutes=10)

    send_code_mail(app.state.context, **arguments)

    assert adapters.mailer.sent_mails == []


def test_replaced_code_is_not_mailed(app, guest_client, adapters):
    arguments = capture_task_arguments(guest_client, adapters)
    capture_task_arguments(guest_client, adapters)

    send_code_mail(app.state.context, **arguments)

    assert adapters.mailer.sent_mails == []


def test_periodic_task_purges_only_codes_past_retention(app, guest_client, clock, session):
    request_code(guest_client)
    clock.now += RETENTION_PERIOD
    request_code(guest_client)
    celery = Celery(set_as_current=False)
    register_tasks(celery, app.state.context)

    [schedule_entry] = celery.conf.beat_schedule.values()
    celery.tasks[schedule_entry["task"]]()

    assert session.scalars(select(SignInCode.created_at)).all() == [clock.now]
