"""Connects sockets to the production API in a separate process, and edits from this one."""

import json

import pytest
import redis
from typer.testing import CliRunner
from websockets.sync.client import connect

from tests.editor.helpers import DATES_CSV, put_fields
from tsela.adapters.redis_events import CHANNEL
from tsela.cli import cli

CHANGE_EVENT = {"type": "changed"}
TIMEOUT_SECONDS = 60


def receive_event(socket):
    return json.loads(socket.recv(timeout=TIMEOUT_SECONDS))


def open_socket(deployment):
    return connect(deployment.events_url, proxy=None, open_timeout=TIMEOUT_SECONDS)


@pytest.fixture
def socket(deployment):
    with deployment.run_api(), open_socket(deployment) as socket:
        # A process sends an event whenever it has subscribed to Redis.
        receive_event(socket)
        yield socket


def test_edit_reaches_every_socket(editor_client, bursary, deployment, socket):
    with open_socket(deployment) as second_socket:
        put_fields(editor_client, "bursary", bursary, title="Renamed")

        assert receive_event(socket) == receive_event(second_socket) == CHANGE_EVENT


@pytest.mark.usefixtures("socket")
def test_sockets_of_one_process_share_a_subscription(deployment):
    with open_socket(deployment), redis.Redis.from_url(deployment.redis.url) as client:
        assert client.pubsub_numsub(CHANNEL) == [(CHANNEL.encode(), 1)]


def test_socket_survives_a_redis_restart(editor_client, bursary, deployment, socket):
    put_fields(editor_client, "bursary", bursary, title="Before the restart")
    receive_event(socket)
    deployment.redis.stop()
    deployment.redis.start()
    subscription_event = receive_event(socket)

    put_fields(editor_client, "bursary", bursary, title="After the restart")

    assert subscription_event == receive_event(socket) == CHANGE_EVENT


@pytest.mark.usefixtures("bursary")
def test_command_line_import_reaches_a_socket(deployment, socket, tmp_path):
    path = tmp_path / "bursaries.csv"
    path.write_text(DATES_CSV)

    CliRunner(env=deployment.build_environment()).invoke(cli, ["import-catalogue", str(path)])

    assert receive_event(socket) == CHANGE_EVENT
