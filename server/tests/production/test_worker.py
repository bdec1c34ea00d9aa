"""Runs the production worker as a separate process."""

import logging
import re

import pytest

from dev.processes import wait_until
from tests.auth.helpers import EMAIL, extract_code, request_code, verify_code
from tests.editor.helpers import DATES_CSV, apply_job, get_job, upload_table
from tests.helpers import build_headers
from tests.sync.helpers import build_change, send_changes


@pytest.fixture
def worker_log_path(tmp_path):
    path = tmp_path / "worker.log"
    path.touch()
    return path


@pytest.fixture(autouse=True)
def worker(deployment, worker_log_path):
    options = ["--concurrency=1", "--loglevel=DEBUG", f"--logfile={worker_log_path}"]
    with deployment.run_worker(*options):
        yield


def receive_mail(client, deployment):
    messages = deployment.smtp_server.latest_message_by_recipient
    wait_until(lambda: request_code(client).status_code == 204)
    wait_until(lambda: EMAIL in messages)
    return messages.pop(EMAIL)


def test_deferred_mail_is_retried_with_a_working_code(guest_client, deployment):
    deployment.smtp_server.pending_deferral_count = 1

    code = extract_code(receive_mail(guest_client, deployment).get_content())

    assert verify_code(guest_client, code).status_code == 200


def test_mail_has_the_headers_that_providers_require(guest_client, deployment):
    message = receive_mail(guest_client, deployment)

    assert {"From", "To", "Date", "Message-ID"} <= set(message.keys())


def test_worker_with_a_reserved_task_survives_a_redis_restart(
    guest_client, deployment, worker_log_path
):
    deployment.smtp_server.pending_deferral_count = 100
    request_code(guest_client, "deferred@example.com")
    wait_until(lambda: worker_log_path.read_text().count("] received") > 2)
    deployment.redis.stop()
    wait_until(lambda: "Connection to broker lost" in worker_log_path.read_text())
    deployment.smtp_server.pending_deferral_count = 0

    deployment.redis.start()

    assert receive_mail(guest_client, deployment)["To"] == EMAIL


def test_debug_logs_hold_no_code_token_or_user_text(
    guest_client, deployment, worker_log_path, caplog
):
    # `mail.log` is the logger of the test's own SMTP server.
    caplog.set_level(logging.ERROR, logger="mail.log")
    caplog.set_level(logging.INFO, logger="sqlalchemy.engine")
    caplog.set_level(logging.DEBUG)
    deployment.smtp_server.pending_deferral_count = 1

    code = extract_code(receive_mail(guest_client, deployment).get_content())
    token = verify_code(guest_client, code).json()["token"]
    guest_client.headers = build_headers(token)
    send_changes(guest_client, build_change(1, text="my diary"), build_change(2, text="my diary\0"))
    wait_until(lambda: "succeeded" in worker_log_path.read_text())

    logs = caplog.text + worker_log_path.read_text()
    assert [text for text in (token, EMAIL, "my diary") if text in logs] == []
    assert re.search(rf"(?<![\w.]){code}\b", logs) is None


def test_import_is_planned_and_applied(editor_client, session, bursary):
    job = upload_table(editor_client, "bursary", DATES_CSV).json()
    wait_until(lambda: get_job(editor_client, job)["status"] == "preview")

    apply_job(editor_client, job)
    wait_until(lambda: get_job(editor_client, job)["status"] == "done")

    session.refresh(bursary)
    assert str(bursary.closes_on) == "2027-10-31"
