"""Runs the production worker against a private Redis and a local SMTP server."""

import email.policy
import logging
import os
import re
import subprocess
import sys

import pytest
from aiosmtpd.controller import Controller

from dev.processes import LOOPBACK_ADDRESS, find_free_port, run_redis_server, wait_until
from tests.auth.helpers import EMAIL, build_headers, extract_code, request_code, verify_code
from tests.sync.helpers import build_change, send_changes


class GreylistingHandler:
    """Defers the first delivery with a reply that quotes the recipient, as real servers do."""

    def __init__(self):
        self.attempt_count = 0
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.attempt_count += 1
        if self.attempt_count == 1:
            return f"451 <{envelope.rcpt_tos[0]}> greylisted"
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(
        GreylistingHandler(), hostname=LOOPBACK_ADDRESS, port=find_free_port(), ready_timeout=60
    )
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def redis_url():
    with run_redis_server(find_free_port()) as url:
        yield url


@pytest.fixture
def worker_log_path(tmp_path):
    return tmp_path / "worker.log"


@pytest.fixture
def worker(settings, redis_url, smtp_server, worker_log_path, tmp_path):
    environment = {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "REDIS_URL": redis_url,
        "SMTP_HOST": smtp_server.hostname,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "Tsela <sign-in@example.com>",
        "S3_BUCKET": "unused",
        "S3_ENDPOINT_URL": "https://unused.invalid",
        "S3_ACCESS_KEY_ID": "unused",
        "S3_SECRET_ACCESS_KEY": "unused",
    }
    arguments = [sys.executable, "-m", "celery", "--app", "tsela.worker", "worker"]
    arguments += ["--concurrency=1", "--without-mingle", "--loglevel=DEBUG"]
    with (
        worker_log_path.open("w") as log_file,
        subprocess.Popen(
            arguments, env=environment, cwd=tmp_path, stdout=log_file, stderr=log_file
        ) as process,
    ):
        yield process
        process.terminate()


@pytest.fixture
def client(create_redis_backed_client, redis_url, worker):
    with create_redis_backed_client(redis_url) as client:
        yield client


def receive_code_over_smtp(client, smtp_server):
    assert request_code(client).status_code == 204
    wait_until(lambda: smtp_server.handler.messages)
    return extract_code(smtp_server.handler.messages[0].get_content())


def test_worker_retries_and_delivers_a_working_code(client, smtp_server):
    code = receive_code_over_smtp(client, smtp_server)

    [message] = smtp_server.handler.messages
    assert (message["From"], message["To"]) == ("Tsela <sign-in@example.com>", EMAIL)
    assert {"Date", "Message-ID"} <= set(message.keys())
    assert verify_code(client, code).status_code == 200


def test_debug_logs_hold_no_code_token_or_user_text(client, smtp_server, worker_log_path, caplog):
    # `mail.log` is the logger of the test's own SMTP server.
    caplog.set_level(logging.ERROR, logger="mail.log")
    caplog.set_level(logging.INFO, logger="sqlalchemy.engine")
    caplog.set_level(logging.DEBUG)

    code = receive_code_over_smtp(client, smtp_server)
    token = verify_code(client, code).json()["token"]
    client.headers = build_headers(token)
    send_changes(client, build_change(1, text="my diary"), build_change(2, text="my diary\0"))
    wait_until(lambda: "succeeded" in worker_log_path.read_text())

    logs = caplog.text + worker_log_path.read_text()
    assert [text for text in (token, EMAIL, "my diary") if text in logs] == []
    assert re.search(rf"(?<![\w.]){code}\b", logs) is None
