import select
import socket

import pytest

from dev.processes import LOOPBACK_ADDRESS
from tests.auth.helpers import EMAIL, request_code, verify_code
from tests.editor.helpers import put_fields
from tests.helpers import get_error, run_concurrently
from tests.sync.helpers import build_change, pull_changes, send_changes
from tsela.adapters.redis_options import REDIS_TIMEOUT_OPTIONS
from tsela.auth.codes import store_code


@pytest.fixture(params=["refusing", "unresponsive"])
def redis_socket(request):
    """A bound socket refuses connections; once it listens, it takes them and never replies."""
    with socket.socket() as server_socket:
        server_socket.bind((LOOPBACK_ADDRESS, 0))
        if request.param == "unresponsive":
            server_socket.listen()
        yield server_socket


@pytest.fixture
def redis_url(redis_socket):
    host, port = redis_socket.getsockname()
    return f"redis://{host}:{port}/0"


def count_pending_connections(server_socket):
    connection_count = 0
    while select.select([server_socket], [], [], 0)[0]:
        server_socket.accept()[0].close()
        connection_count += 1
    return connection_count


def test_concurrent_code_requests_return_503(guest_client):
    responses = run_concurrently([lambda: request_code(guest_client)] * 4)

    assert [get_error(response) for response in responses] == [(503, "service_unavailable")] * 4


@pytest.mark.parametrize("redis_socket", ["unresponsive"], indirect=True)
def test_timeouts_of_a_code_request_total_under_two_seconds(guest_client, redis_socket):
    request_code(guest_client)

    # Each connection ends in one timeout. Counting them is independent of the machine's load.
    timeout_count = count_pending_connections(redis_socket)
    assert 0 < timeout_count * max(REDIS_TIMEOUT_OPTIONS.values()) < 2


@pytest.mark.parametrize("redis_socket", ["unresponsive"], indirect=True)
def test_code_request_after_a_failure_opens_no_connection(guest_client, redis_socket, monkeypatch):
    monkeypatch.setattr("tsela.adapters.celery_queue.CIRCUIT_BREAKER_SECONDS", 600)
    guest_client.app.state.limiter.enabled = False

    statuses = [request_code(guest_client).status_code for _ in range(3)]

    assert (statuses, count_pending_connections(redis_socket)) == ([503] * 3, 1)


def test_code_sent_before_the_outage_still_works(guest_client, session, settings, clock):
    store_code(session, EMAIL, "123456", settings.jwt_secret, clock.now)

    assert verify_code(guest_client, "123456").status_code == 200


def test_catalogue_keeps_working(guest_client):
    assert guest_client.get("/catalogue").status_code == 200


def test_sync_keeps_working(learner_client):
    send_changes(learner_client, build_change())

    assert pull_changes(learner_client) == [build_change()]


def test_editing_keeps_working(editor_client, bursary):
    assert put_fields(editor_client, "bursary", bursary, title="Renamed").status_code == 200
