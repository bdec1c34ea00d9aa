from datetime import datetime, timedelta
from functools import partial

from fastapi.testclient import TestClient
from sqlalchemy import select

from tests.auth.helpers import build_wrong_code, receive_code, request_code, verify_code
from tests.helpers import get_error, run_concurrently, simulate_queue_outage
from tsela.app import create_app
from tsela.auth.models import SignInCode
from tsela.auth.tasks import purge_expired_codes


def send_wrong_attempts(client, attempt_count):
    """Return the new code that the attempts were made against."""
    code = receive_code(client)
    for _ in range(attempt_count):
        verify_code(client, build_wrong_code(code))
    return code


def reach_daily_attempt_limit(client):
    """Return the last code, which is still below the limit per code."""
    return [send_wrong_attempts(client, 4) for _ in range(5)][-1]


def request_codes_during_queue_outage(client, adapters, request_count):
    with simulate_queue_outage(adapters):
        for _ in range(request_count):
            assert request_code(client).status_code == 503


def get_retry_time(response):
    return datetime.fromisoformat(response.json()["retryAt"])


def test_code_works_after_four_wrong_attempts(guest_client):
    code = send_wrong_attempts(guest_client, 4)

    assert verify_code(guest_client, code).status_code == 200


def test_code_is_refused_after_five_wrong_attempts(guest_client):
    code = send_wrong_attempts(guest_client, 5)

    assert get_error(verify_code(guest_client, code)) == (429, "too_many_attempts")


def test_wrong_attempts_are_counted_under_concurrency(guest_client, session):
    wrong_code = build_wrong_code(receive_code(guest_client))

    responses = run_concurrently([lambda: verify_code(guest_client, wrong_code)] * 10)

    assert sorted(response.status_code for response in responses) == [400] * 4 + [429] * 6
    assert session.scalar(select(SignInCode.wrong_attempt_count)) == 5


def test_code_is_refused_after_twenty_wrong_attempts_in_a_day(guest_client):
    code = reach_daily_attempt_limit(guest_client)

    assert get_error(verify_code(guest_client, code)) == (429, "too_many_attempts")


def test_daily_attempt_limit_ends_at_the_retry_time(guest_client, clock):
    reach_daily_attempt_limit(guest_client)

    clock.now = get_retry_time(request_code(guest_client))

    assert verify_code(guest_client, receive_code(guest_client)).status_code == 200


def test_purge_does_not_reset_the_daily_attempt_limit(app, guest_client, clock):
    reach_daily_attempt_limit(guest_client)
    clock.now += timedelta(hours=23)

    purge_expired_codes(app.state.context)

    assert get_error(request_code(guest_client)) == (429, "too_many_attempts")


def test_sixth_code_in_an_hour_is_refused(guest_client, clock):
    response = [request_code(guest_client) for _ in range(6)][-1]

    assert get_error(response) == (429, "rate_limited")
    assert get_retry_time(response) == clock.now + timedelta(hours=1)


def test_hourly_code_limit_ends_after_an_hour(guest_client, clock):
    for _ in range(6):
        request_code(guest_client)
    clock.now += timedelta(hours=1)

    assert request_code(guest_client).status_code == 204


def test_hourly_code_limit_holds_across_application_instances(guest_client, settings, adapters):
    with TestClient(create_app(settings, adapters)) as other_client:
        clients = [guest_client, other_client] * 5
        responses = run_concurrently([partial(request_code, client) for client in clients])

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 5


def test_ip_address_limit_covers_all_addresses(settings, adapters, session_factory, monkeypatch):
    monkeypatch.setattr("tsela.auth.router.CODE_REQUEST_LIMIT_PER_IP", "1/hour")
    with TestClient(create_app(settings, adapters)) as client:
        request_code(client, "first@example.com")

        assert get_error(request_code(client, "second@example.com")) == (429, "rate_limited")


def test_unsent_codes_do_not_count_towards_the_hourly_limit(guest_client, adapters):
    request_codes_during_queue_outage(guest_client, adapters, 5)

    assert request_code(guest_client).status_code == 204


def test_unsent_code_does_not_replace_a_sent_code(guest_client, adapters):
    code = receive_code(guest_client)

    request_codes_during_queue_outage(guest_client, adapters, 1)

    assert verify_code(guest_client, code).status_code == 200
