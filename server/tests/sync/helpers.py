"""Builds valid changes and sends them, so that a test states only the values that matter."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from tsela.sync.timestamps import format_timestamp

BASE_TIME = datetime(2027, 1, 8, tzinfo=UTC)


def build_change(index=1, *, time_ms=0, text="I like maps", **values):
    return {
        "kind": "reflection",
        "id": str(UUID(int=index)),
        "updatedAt": format_timestamp(BASE_TIME + timedelta(milliseconds=time_ms)),
        "data": {f"step{number}": text for number in range(1, 6)},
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
