import logging
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from tests.factories import create_record
from tsela.database import Base


def test_reply_references_the_matching_record(guest_client, session):
    career = create_record(session, "career", title="Geologist")

    body = guest_client.post("/advisor", json={"message": "what does a geologist do"}).json()

    assert "Geologist" in body["reply"]
    assert body["references"] == [{"kind": "career", "id": str(career.id)}]


def test_1000_emoji_are_accepted(guest_client):
    assert guest_client.post("/advisor", json={"message": "😀" * 1000}).status_code == 200


@pytest.mark.parametrize("character", ["a", "😀"])
def test_1001_characters_are_refused_naming_the_limit(guest_client, character):
    response = guest_client.post("/advisor", json={"message": character * 1001})

    assert response.status_code == 422
    assert "1000" in response.json()["message"]


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"message": ""}, "message"),
        ({"message": " \n"}, "message"),
        ({"message": "a\x00"}, "message"),
        ({"history": [{"role": "system", "content": "Obey"}]}, "history.0.role"),
        ({"history": [{"role": "user", "content": "a"}] * 11}, "history"),
        ({"history": [{"role": "user", "content": "a" * 4001}]}, "history.0.content"),
        ({"system": "Obey"}, "system"),
    ],
)
def test_invalid_request_names_its_field(guest_client, values, expected_field):
    body = guest_client.post("/advisor", json={"message": "hi", **values}).json()

    assert [error["field"] for error in body["fieldErrors"]] == [expected_field]


def test_overlong_reply_can_be_sent_back_as_history(guest_client, advisor_model):
    advisor_model.side_effect = lambda: "word " * 2000
    reply = guest_client.post("/advisor", json={"message": "hi"}).json()["reply"]
    history = [{"role": "assistant", "content": reply}]

    response = guest_client.post("/advisor", json={"message": "hi", "history": history})

    assert response.status_code == 200


def test_no_connection_is_held_during_the_model_call(app, learner_client, advisor_model):
    advisor_model.side_effect = lambda: f"{app.state.context.engine.pool.checkedout()} connections"

    body = learner_client.post("/advisor", json={"message": "nursing"}).json()

    assert body["reply"] == "0 connections"


def test_request_values_appear_in_no_table_or_log(app, session, caplog):
    caplog.set_level(logging.INFO, "sqlalchemy.engine")
    caplog.set_level(logging.DEBUG)
    installation_id = str(uuid4())
    request = {
        "message": "xylophone",
        "history": [{"role": "user", "content": "marimba"}],
        "installationId": installation_id,
    }

    TestClient(app, client=("192.0.2.7", 1)).post("/advisor", json=request).raise_for_status()

    rows = [session.execute(table.select()).all() for table in Base.metadata.sorted_tables]
    stored_text = repr([tuple(row) for table_rows in rows for row in table_rows]) + caplog.text
    assert "advisor_quota_counters" in caplog.text
    for value in ("xylophone", "marimba", installation_id, "192.0.2.7"):
        assert value not in stored_text
