from collections import Counter
from dataclasses import replace
from datetime import UTC, date, datetime, timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from tests.helpers import get_error, run_concurrently
from tsela.advisor import router
from tsela.advisor.models import QuotaCounter
from tsela.app import create_app
from tsela.errors import ApiError, ErrorCode

MIDNIGHT_SAST = datetime(2027, 3, 10, 22, tzinfo=UTC)
ONE_SECOND = timedelta(seconds=1)
TIMEOUT_ERROR = ApiError(504, ErrorCode.ADVISOR_TIMEOUT, "Timed out")


def send_message(client, installation_id=None):
    installation_id = installation_id and str(installation_id)
    return client.post("/advisor", json={"message": "hi", "installationId": installation_id})


def exhaust_quota(client, installation_id=None):
    for _ in range(30):
        send_message(client, installation_id).raise_for_status()


def test_each_reply_counts_down_the_remaining_messages(learner_client):
    actual = [send_message(learner_client).json()["remainingMessages"] for _ in range(3)]

    assert actual == [29, 28, 27]


def test_100_concurrent_requests_admit_exactly_30(guest_client):
    installation_id = uuid4()

    responses = run_concurrently([lambda: send_message(guest_client, installation_id)] * 100)

    assert Counter(response.status_code for response in responses) == {200: 30, 429: 70}


def test_31st_message_is_refused_with_the_reset_time(learner_client, clock):
    exhaust_quota(learner_client)
    clock.now = MIDNIGHT_SAST - ONE_SECOND

    response = send_message(learner_client)

    assert get_error(response) == (429, "advisor_daily_limit")
    assert datetime.fromisoformat(response.json()["retryAt"]) == MIDNIGHT_SAST


def test_quota_resets_at_2200_utc(learner_client, clock):
    exhaust_quota(learner_client)
    clock.now = MIDNIGHT_SAST

    assert send_message(learner_client).json()["remainingMessages"] == 29


def test_user_has_one_quota_across_installations(learner_client):
    send_message(learner_client, uuid4())

    assert send_message(learner_client, uuid4()).json()["remainingMessages"] == 28


def test_guests_on_one_ip_address_have_separate_quotas(guest_client):
    send_message(guest_client, uuid4())

    assert send_message(guest_client, uuid4()).json()["remainingMessages"] == 29


def test_guest_without_an_installation_id_has_a_quota(guest_client):
    exhaust_quota(guest_client)

    assert send_message(guest_client).json()["code"] == "advisor_daily_limit"


@pytest.mark.parametrize("name", ["advisor_guest_daily_limit_per_ip", "advisor_guest_daily_limit"])
def test_shared_guest_limit_has_its_own_code(guest_client, settings, name):
    setattr(settings, name, 1)
    send_message(guest_client, uuid4())

    response = send_message(guest_client, uuid4())

    assert get_error(response) == (429, "advisor_guest_limit")


def test_limit_per_ip_address_does_not_affect_another_address(app, guest_client, settings):
    settings.advisor_guest_daily_limit_per_ip = 1
    send_message(guest_client, uuid4())

    assert send_message(TestClient(app, client=("192.0.2.7", 1)), uuid4()).status_code == 200


def test_guest_limit_does_not_affect_a_signed_in_user(learner_client, settings):
    settings.advisor_guest_daily_limit = 0

    assert send_message(learner_client).status_code == 200


def test_message_refused_by_a_shared_limit_is_not_charged(guest_client, settings, session):
    settings.advisor_guest_daily_limit = 0

    assert send_message(guest_client).status_code == 429
    assert session.scalars(select(QuotaCounter)).all() == []


def test_failed_reply_is_refunded_to_every_counter(guest_client, advisor_model, session):
    advisor_model.side_effect = Mock(side_effect=TIMEOUT_ERROR)

    assert send_message(guest_client).status_code == 504
    assert session.scalars(select(QuotaCounter.message_count)).all() == [0, 0, 0]


def test_refund_after_midnight_goes_to_the_charged_date(
    learner_client, advisor_model, clock, session
):
    def fail_after_midnight():
        clock.now = MIDNIGHT_SAST
        raise TIMEOUT_ERROR

    advisor_model.side_effect = fail_after_midnight
    clock.now = MIDNIGHT_SAST - ONE_SECOND

    send_message(learner_client)

    counter = session.scalars(select(QuotaCounter)).one()
    assert (counter.quota_date, counter.message_count) == (date(2027, 3, 10), 0)


def test_missing_model_is_503_without_a_charge(settings, adapters, session):
    with TestClient(create_app(settings, replace(adapters, advisor_model=None))) as client:
        response = send_message(client)

    assert get_error(response) == (503, "advisor_unavailable")
    assert session.scalars(select(QuotaCounter)).all() == []


def test_counters_before_yesterday_are_purged(learner_client, clock, session):
    send_message(learner_client)
    clock.now += timedelta(days=2)

    send_message(learner_client)

    assert session.scalars(select(QuotaCounter.quota_date)).all() == [date(2027, 3, 12)]


@pytest.mark.usefixtures("session_factory")
def test_burst_is_refused_with_a_retry_time(settings, adapters, clock, monkeypatch):
    monkeypatch.setattr(router, "REQUESTS_PER_MINUTE_PER_IP", 1)

    with TestClient(create_app(settings, adapters)) as client:
        send_message(client)
        body = send_message(client).json()

    assert body["code"] == "rate_limited"
    assert datetime.fromisoformat(body["retryAt"]) == clock.now + timedelta(minutes=1)
