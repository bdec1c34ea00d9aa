import json
from uuid import UUID

import pytest

from tests.sync.helpers import build_change, pull_changes, send_changes

TIMESTAMP = "2027-01-08T09:30:00.000Z"
RECORD_ID = str(UUID(int=99))
CHECKLIST_ITEM = {"id": RECORD_ID, "text": "Write the NBT", "done": False, "dueOn": "2027-06-05"}
DATA_BY_KIND = {
    "profile": {"role": "parent", "grade": None, "childName": "Zoë 🌍", "language": "af"},
    "apsResult": {
        "subjects": [{"subjectCode": "MATH_LIT", "percent": 72, "level": 6}],
        "total": 6,
        "createdAt": TIMESTAMP,
    },
    "assessmentRun": {"answers": [1, 5], "interestScores": {"R": 6}, "completedAt": None},
    "reflection": build_change(text="  '; DROP TABLE users; -- <b>\\u0000\n")["data"],
    "savedItem": {"kind": "course", "refId": RECORD_ID, "title": "BSc", "savedAt": TIMESTAMP},
    "application": {
        "kind": "course",
        "refId": RECORD_ID,
        "title": "BSc",
        "deadline": "2027-09-30",
        "isDeadlineExpected": False,
        "catalogueClosesOn": None,
        "status": "inProgress",
        "checklist": [CHECKLIST_ITEM] * 50,
        "remind7d": True,
        "remind1d": False,
        "notes": "é" * 5_000,
    },
}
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
    """`json.dumps` escapes a lone surrogate, as `JSON.stringify` does."""
    headers = {"Content-Type": "application/json"}
    return client.put("/sync", content=json.dumps(body), headers=headers)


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
