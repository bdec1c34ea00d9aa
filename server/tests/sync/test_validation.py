import pytest

from tests.helpers import send_json
from tests.sync.helpers import (
    CHECKLIST_ITEM,
    DATA_BY_KIND,
    RECORD_ID,
    build_change,
    pull_changes,
    send_changes,
)

INVALID_VALUES = {
    "long text": {"text": "a" * 5_001},
    "NUL": {"text": "a\0"},
    "lone surrogate": {"text": "a\ud83d"},
    "unknown kind": {"kind": "chat"},
    "data of another kind": {"kind": "profile"},
    "malformed id": {"id": "7"},
    "timestamp without a zone": {"updatedAt": "2027-01-08T09:30:00"},
    "timestamp that overflows": {"updatedAt": "9999-12-31T23:59:59-02:00"},
    "unknown field": {"userId": RECORD_ID},
    "long checklist": {
        "kind": "application",
        "data": {**DATA_BY_KIND["application"], "checklist": [CHECKLIST_ITEM] * 51},
    },
}


def send_body(client, body):
    return send_json(client, "PUT", "/sync", body)


@pytest.mark.parametrize("kind", DATA_BY_KIND)
def test_row_is_returned_as_sent(learner_client, kind):
    change = build_change(kind=kind, data=DATA_BY_KIND[kind])

    send_changes(learner_client, change)

    assert pull_changes(learner_client) == [change]


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [
        ("1969-12-31T22:00:00.000Z", "1969-12-31T22:00:00.000Z"),
        ("2099-01-01T00:00:00.120Z", "2099-01-01T00:00:00.120Z"),
        ("2027-01-08T02:00:00.123999+02:00", "2027-01-08T00:00:00.123Z"),
    ],
)
def test_timestamp_is_returned_in_utc_milliseconds(learner_client, timestamp, expected):
    send_changes(learner_client, build_change(updatedAt=timestamp))

    assert pull_changes(learner_client) == [build_change(updatedAt=expected)]


@pytest.mark.parametrize("case_name", INVALID_VALUES)
def test_invalid_change_is_rejected_alone(learner_client, case_name):
    invalid_change = build_change(1, **INVALID_VALUES[case_name])
    body = {"cursor": 0, "changes": [invalid_change, build_change(2)]}

    response = send_body(learner_client, body)

    expected = {"kind": invalid_change["kind"], "id": invalid_change["id"], "reason": "invalid"}
    assert response.json()["rejectedChanges"] == [expected]
    assert pull_changes(learner_client) == [build_change(2)]


def test_change_without_data_is_not_a_tombstone(learner_client):
    send_changes(learner_client, build_change())
    later_change = build_change(time_ms=1)
    del later_change["data"]

    send_changes(learner_client, later_change)

    assert pull_changes(learner_client) == [build_change()]


@pytest.mark.parametrize("change", [None, "text", [], {}, {"kind": [], "id": "\ud83d"}])
def test_change_without_a_usable_key_fails_the_request(learner_client, change):
    assert send_body(learner_client, {"cursor": 0, "changes": [change]}).status_code == 422


def test_more_than_500_changes_are_refused(learner_client):
    response = send_body(learner_client, {"cursor": 0, "changes": [build_change()] * 501})

    assert response.status_code == 422
    assert "at most 500" in response.json()["message"]
