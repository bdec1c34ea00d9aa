"""Runs the production API, worker and command as separate processes on a private Redis."""

import dataclasses
import json
import os
import subprocess
import sys
from contextlib import contextmanager

import pytest
import redis
from websockets.sync.client import connect

from dev.processes import (
    LOOPBACK_ADDRESS,
    find_free_port,
    run_redis_server,
    run_server_process,
    wait_until,
)
from tests.editor.helpers import apply_job, get_job, put_fields, upload_table
from tests.factories import create_record
from tsela.adapters.celery_queue import CeleryTaskQueue
from tsela.adapters.redis_events import CHANNEL, RedisCatalogueEvents

CHANGE_EVENT = {"type": "changed"}
RENAMING_CSV = "key,title\nkaroo,Renamed\n"


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def redis_url(redis_port):
    return f"redis://{LOOPBACK_ADDRESS}:{redis_port}/0"


@pytest.fixture
def redis_server(redis_port):
    with run_redis_server(redis_port):
        yield


@pytest.fixture
def adapters(adapters, redis_url):
    return dataclasses.replace(
        adapters,
        task_queue=CeleryTaskQueue(redis_url),
        catalogue_events=RedisCatalogueEvents(redis_url),
    )


@pytest.fixture
def environment(settings, redis_url):
    unused_names = ["MAIL_FROM", "S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"]
    return {
        **os.environ,
        **dict.fromkeys(unused_names, "unused"),
        "SMTP_HOST": "unused.invalid",
        "S3_ENDPOINT_URL": "https://unused.invalid",
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "REDIS_URL": redis_url,
    }


@pytest.fixture
def socket_url(environment):
    port = find_free_port()
    arguments = [sys.executable, "-m", "uvicorn", "tsela.main:app", "--port", str(port)]
    with run_server_process(arguments, port, environment):
        yield f"ws://{LOOPBACK_ADDRESS}:{port}/catalogue/events"


@pytest.fixture
def worker(environment, redis_server):
    arguments = [sys.executable, "-m", "celery", "--app", "tsela.worker", "worker"]
    arguments += ["--concurrency=1", "--without-mingle"]
    with subprocess.Popen(arguments, env=environment) as process:
        yield
        process.terminate()


@pytest.fixture
def bursary(session):
    return create_record(session, "bursary", key="karoo")


def receive_event(socket):
    return json.loads(socket.recv(timeout=60))


@contextmanager
def open_first_socket(socket_url):
    with connect(socket_url, proxy=None) as socket:
        # A process sends an event whenever it has subscribed to Redis.
        receive_event(socket)
        yield socket


@pytest.mark.usefixtures("redis_server")
def test_edit_reaches_another_process_through_one_subscription(
    editor_client, bursary, socket_url, redis_url
):
    with open_first_socket(socket_url) as first, connect(socket_url, proxy=None) as second:
        put_fields(editor_client, "bursary", bursary, title="Renamed")

        assert receive_event(first) == receive_event(second) == CHANGE_EVENT
        with redis.Redis.from_url(redis_url) as client:
            assert client.pubsub_numsub(CHANNEL) == [(CHANNEL.encode(), 1)]


def test_socket_survives_a_redis_restart(editor_client, bursary, socket_url, redis_port):
    with connect(socket_url, proxy=None) as socket:
        for title in ("Before the restart", "After the restart"):
            with run_redis_server(redis_port):
                subscription_event = receive_event(socket)
                put_fields(editor_client, "bursary", bursary, title=title)

                assert subscription_event == receive_event(socket) == CHANGE_EVENT


def test_edit_succeeds_while_redis_is_down(editor_client, bursary):
    assert put_fields(editor_client, "bursary", bursary, title="Renamed").status_code == 200


@pytest.mark.usefixtures("redis_server", "bursary")
def test_command_line_import_reaches_a_socket(socket_url, environment, tmp_path):
    path = tmp_path / "bursaries.csv"
    path.write_text(RENAMING_CSV)
    arguments = [sys.executable, "-c", "from tsela.cli import cli; cli()", "import-catalogue", path]

    with open_first_socket(socket_url) as socket:
        subprocess.run(arguments, env=environment, check=True)

        assert receive_event(socket) == CHANGE_EVENT


@pytest.mark.usefixtures("worker")
def test_celery_worker_plans_and_applies_an_import(editor_client, session, bursary):
    job = upload_table(editor_client, "bursary", RENAMING_CSV).json()
    wait_until(lambda: get_job(editor_client, job)["status"] == "preview")

    apply_job(editor_client, job)
    wait_until(lambda: get_job(editor_client, job)["status"] == "done")

    session.refresh(bursary)
    assert bursary.title == "Renamed"
