from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from tests.auth.helpers import (
    EMAIL,
    build_wrong_code,
    extract_code,
    receive_code,
    request_code,
    sign_in,
    verify_code,
)
from tests.helpers import build_headers, get_error, run_concurrently
from tsela.auth.models import SignInCode, User
from tsela.sync.row_data import Language


@pytest.fixture
def distinct_codes(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", Mock(side_effect=range(10)))


def test_token_identifies_the_account(guest_client):
    result = sign_in(guest_client)

    account = guest_client.get("/account", headers=build_headers(result["token"])).json()

    assert account == result["user"] == {"id": account["id"], "email": EMAIL, "isEditor": False}


def test_code_request_creates_no_account(guest_client, session):
    receive_code(guest_client)

    assert session.scalars(select(User)).all() == []


def test_known_and_unknown_addresses_get_the_same_response(guest_client):
    sign_in(guest_client)

    responses = [request_code(guest_client, email) for email in (EMAIL, "new@example.com")]

    assert [(item.status_code, item.content) for item in responses] == [(204, b"")] * 2


def test_address_is_trimmed_and_lower_cased(guest_client):
    assert sign_in(guest_client, " Thandi@Example.COM ")["user"] == sign_in(guest_client)["user"]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "thandi",
        "a@example.com\r\nBcc: b@example.com",
        "a" * 300 + "@example.com",
        "\0@example.com",
        "=?utf-8?q?thandi?=@example.com",
    ],
)
def test_invalid_address_is_refused(guest_client, email):
    assert get_error(request_code(guest_client, email)) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("language", "expected_prefix"),
    [(None, "Your"), ("en", "Your"), ("af", "Jou"), ("zu", "Ikhodi"), ("xh", "Ikhowudi")],
)
def test_mail_is_in_the_requested_language(guest_client, adapters, language, expected_prefix):
    request_code(guest_client, language=language)

    [mail] = adapters.mailer.sent_mails
    assert mail.body.startswith(expected_prefix)


@pytest.mark.parametrize("language", Language)
def test_mail_subject_holds_the_code(guest_client, adapters, language):
    request_code(guest_client, language=language)

    [mail] = adapters.mailer.sent_mails
    assert extract_code(mail.body) in mail.subject


def test_code_pasted_with_whitespace_is_accepted(guest_client):
    code = receive_code(guest_client)

    assert verify_code(guest_client, f" {code[:3]} {code[3:]}\n").status_code == 200


def test_wrong_code_is_refused(guest_client):
    wrong_code = build_wrong_code(receive_code(guest_client))

    assert get_error(verify_code(guest_client, wrong_code)) == (400, "wrong_code")


def test_code_of_another_address_is_refused(guest_client, distinct_codes):
    receive_code(guest_client)
    other_code = receive_code(guest_client, "sipho@example.com")

    assert get_error(verify_code(guest_client, other_code)) == (400, "wrong_code")


def test_new_code_replaces_the_previous_code(guest_client, distinct_codes):
    codes = [receive_code(guest_client), receive_code(guest_client)]

    assert [verify_code(guest_client, code).status_code for code in codes] == [400, 200]


def test_address_without_a_code_is_refused(guest_client):
    assert get_error(verify_code(guest_client, "123456")) == (400, "expired_code")


def test_code_is_valid_until_ten_minutes(guest_client, clock):
    code = receive_code(guest_client)
    clock.now += timedelta(minutes=9, seconds=59)

    assert verify_code(guest_client, code).status_code == 200


def test_code_expires_after_ten_minutes(guest_client, clock):
    code = receive_code(guest_client)
    clock.now += timedelta(minutes=10)

    assert get_error(verify_code(guest_client, code)) == (400, "expired_code")


def test_code_works_once_under_concurrent_requests(guest_client):
    code = receive_code(guest_client)

    responses = run_concurrently([lambda: verify_code(guest_client, code)] * 10)

    assert sorted(response.status_code for response in responses) == [200] + [400] * 9


def test_database_holds_neither_code_nor_address(guest_client, session):
    code = receive_code(guest_client)

    stored_code = session.scalars(select(SignInCode)).one()

    assert code.encode() not in stored_code.code_digest
    assert EMAIL.encode() not in stored_code.email_digest
