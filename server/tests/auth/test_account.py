from datetime import timedelta

import jwt
import pytest
from pydantic import SecretStr
from sqlalchemy import select

from tests.auth.helpers import receive_code, sign_in, verify_code
from tests.helpers import build_headers, get_error
from tests.sync.helpers import build_change, build_tombstone, pull_changes, send_changes
from tsela.auth.tokens import create_token
from tsela.sync.models import SyncRow

PROTECTED_ROUTES = [("GET", "/account"), ("DELETE", "/account"), ("PUT", "/sync")]
SYNC_BODY = {"cursor": 0, "changes": [build_change()]}


def is_editor(client):
    return client.get("/account").json()["isEditor"]


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
@pytest.mark.parametrize("headers", [{}, build_headers("malformed")])
def test_route_requires_a_valid_token(guest_client, method, path, headers):
    response = guest_client.request(method, path, json=SYNC_BODY, headers=headers)

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (91, 401)])
def test_token_lasts_ninety_days(guest_client, clock, age_days, expected_status):
    clock.now -= timedelta(days=age_days)
    headers = build_headers(sign_in(guest_client)["token"])

    assert guest_client.get("/account", headers=headers).status_code == expected_status


def test_token_signed_with_another_secret_is_refused(guest_client, clock):
    token = create_token(sign_in(guest_client)["user"]["id"], SecretStr("x" * 32), clock.now)

    assert guest_client.get("/account", headers=build_headers(token)).status_code == 401


def test_token_carries_no_address_or_role(guest_client):
    claims = jwt.decode(sign_in(guest_client)["token"], options={"verify_signature": False})

    assert claims.keys() == {"sub", "exp"}


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_token_of_a_deleted_account_is_refused(learner_client, method, path):
    assert learner_client.delete("/account").status_code == 204

    assert get_error(learner_client.request(method, path, json=SYNC_BODY)) == (401, "unauthorized")


def test_old_token_is_refused_after_the_address_signs_up_again(learner_client, guest_client):
    learner_client.delete("/account")

    sign_in(guest_client, "learner@example.com")

    assert learner_client.get("/account").status_code == 401


def test_deleting_an_account_deletes_its_rows(learner_client, session):
    send_changes(learner_client, build_change(1), build_tombstone(2))

    learner_client.delete("/account")

    assert session.scalars(select(SyncRow)).all() == []


def test_deleting_an_account_keeps_the_rows_of_other_users(learner_client, editor_client):
    send_changes(editor_client, build_change())

    learner_client.delete("/account")

    assert pull_changes(editor_client) == [build_change()]


@pytest.mark.parametrize("fields", [{"isEditor": True}, {"is_editor": True}, {"role": "editor"}])
def test_sign_in_refuses_a_role_field(guest_client, fields):
    response = verify_code(guest_client, receive_code(guest_client), **fields)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("fields", [{"isEditor": True}, {"role": "editor"}])
def test_synced_profile_cannot_set_the_editor_role(learner_client, fields):
    data = {"role": "learner", "grade": 11, "childName": None, "language": "en", **fields}

    send_changes(learner_client, build_change(kind="profile", data=data))

    assert not is_editor(learner_client)


def test_sign_in_keeps_the_editor_role(guest_client, editor_client):
    assert sign_in(guest_client, "editor@example.com")["user"]["isEditor"]


def test_grant_editor_applies_to_an_existing_token(learner_client, run_command):
    run_command("grant-editor", "Learner@Example.com")

    assert is_editor(learner_client)


def test_revoke_editor_applies_to_an_existing_token(editor_client, run_command):
    run_command("revoke-editor", "editor@example.com")

    assert not is_editor(editor_client)


def test_grant_editor_refuses_an_unknown_address(run_command):
    result = run_command("grant-editor", "unknown@example.com")

    assert result.exit_code == 1
    assert "No account has email unknown@example.com" in result.output
