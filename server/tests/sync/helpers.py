"""Builds valid changes and sends them, so that a test states only the values that matter."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from tsela.sync.timestamps import format_timestamp

BASE_TIME = datetime(2027, 1, 8, tzinfo=UTC)
REFLECTION_STEPS = [f"step{number}" for number in range(1, 6)]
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
    "reflection": dict.fromkeys(REFLECTION_STEPS, "  '; DROP TABLE users; -- <b>\\u0000\n"),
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


def build_change(index=1, *, time_ms=0, text="I like maps", **values):
    return {
        "kind": "reflection",
        "id": str(UUID(int=index)),
        "updatedAt": format_timestamp(BASE_TIME + timedelta(milliseconds=time_ms)),
        "data": dict.fromkeys(REFLECTION_STEPS, text),
        **values,
    }


def build_tombstone(index=1, *, time_ms=0):
    return build_change(index, time_ms=time_ms, data=None)


def send_changes(client, *changes, cursor=0):
    response = client.put("/sync", json={"cursor": cursor, "changes": changes})
    assert response.status_code == 200, response.text
    return response.json()


def pull_changes(client, cursor=0):
    page = send_changes(client, cursor=cursor)
    return page["changes"] + (pull_changes(client, page["cursor"]) if page["hasMore"] else [])
