import select
import socket

import pytest

from dev.processes import LOOPBACK_ADDRESS, find_free_port, run_redis_server, wait_until
from tests.auth.helpers import get_error, receive_code, request_code, run_concurrently, verify_code
from tests.sync.helpers import build_change, pull_changes, send_changes
from tsela.adapters.redis_options import REDIS_TIMEOUT_OPTIONS


@pytest.fixture(params=["refusing", "unresponsive"])
def redis_socket(request):
    """A bound socket refuses connections; once it listens, it takes them and never replies."""
    with socket.socket() as server_socket:
        server_socket.bind((LOOPBACK_ADDRESS, 0))
        if request.param == "unresponsive":
            server_socket.listen()
        yield server_socket


@pytest.fixture
def client(create_redis_backed_client, redis_socket):
    host, port = redis_socket.getsockname()
    with create_redis_backed_client(f"redis://{host}:{port}/0") as client:
        yield client


def count_pending_connections(server_socket):
    connection_count = 0
    while select.select([server_socket], [], [], 0)[0]:
        server_socket.accept()[0].close()
        connection_count += 1
    return connection_count


def test_concurrent_code_requests_return_503(client):
    responses = run_concurrently([lambda: request_code(client)] * 4)

    assert [get_error(response) for response in responses] == [(503, "service_unavailable")] * 4


@pytest.mark.parametrize("redis_socket", ["unresponsive"], indirect=True)
def test_timeouts_of_a_code_request_total_under_two_seconds(client, redis_socket):
    request_code(client)

    # Each connection ends in one timeout. Counting them is independent of the machine's load.
    timeout_count = count_pending_connections(redis_socket)
    assert 0 < timeout_count * max(REDIS_TIMEOUT_OPTIONS.values()) < 2


@pytest.mark.parametrize("redis_socket", ["unresponsive"], indirect=True)
def test_code_request_after_a_failure_opens_no_connection(client, redis_socket, monkeypatch):
    monkeypatch.setattr("tsela.adapters.celery_queue.CIRCUIT_BREAKER_SECONDS", 600)
    client.app.state.limiter.enabled = False

    statuses = [request_code(client).status_code for _ in range(3)]

    assert (statuses, count_pending_connections(redis_socket)) == ([503] * 3, 1)


def test_code_sent_before_the_outage_still_works(client, guest_client):
    assert verify_code(client, receive_code(guest_client)).status_code == 200


def test_catalogue_keeps_working(client):
    assert client.get("/catalogue").status_code == 200


def test_sync_keeps_working(client, learner_client):
    client.headers = learner_client.headers

    send_changes(client, build_change())

    assert pull_changes(client) == [build_change()]


def test_code_request_works_after_redis_restarts(create_redis_backed_client):
    port = find_free_port()
    with create_redis_backed_client(f"redis://{LOOPBACK_ADDRESS}:{port}/0") as client:
        with run_redis_server(port):
            assert request_code(client).status_code == 204
        assert request_code(client).status_code == 503

        with run_redis_server(port):
            wait_until(lambda: request_code(client).status_code == 204)
