import pytest

from tests.sync.helpers import build_change, build_tombstone, pull_changes, send_changes
from tsela.sync.reader import MAX_PAGE_BYTES


@pytest.fixture
def full_account_client(learner_client, monkeypatch):
    monkeypatch.setattr("tsela.sync.writer.MAX_LIVE_ROW_COUNT", 2)
    send_changes(learner_client, build_change(1), build_change(2))
    return learner_client


def store_large_rows(client):
    changes = [build_change(index, time_ms=1, text="a" * 5_000) for index in range(30)]
    return changes, send_changes(client, *changes)["cursor"]


def test_row_over_the_quota_is_rejected_alone(full_account_client):
    addition, edit = build_change(3), build_change(2, time_ms=1)

    response = send_changes(full_account_client, addition, edit)

    expected = {"kind": "reflection", "id": addition["id"], "reason": "quota_exceeded"}
    assert response["rejectedChanges"] == [expected]
    assert pull_changes(full_account_client) == [build_change(1), edit]


def test_delete_frees_quota_within_the_same_request(full_account_client):
    response = send_changes(full_account_client, build_change(3), build_tombstone(1, time_ms=1))

    assert response["rejectedChanges"] == []


def test_tombstones_do_not_count_towards_the_quota(full_account_client):
    send_changes(full_account_client, build_tombstone(1, time_ms=1))

    assert send_changes(full_account_client, build_change(3))["rejectedChanges"] == []


def test_only_the_oldest_excess_tombstones_are_purged(learner_client, monkeypatch):
    monkeypatch.setattr("tsela.sync.writer.MAX_TOMBSTONE_COUNT", 2)
    tombstones = [build_tombstone(index) for index in (2, 3, 4)]

    for change in [build_change(1), *tombstones]:
        send_changes(learner_client, change)

    assert pull_changes(learner_client) == [build_change(1), *tombstones[1:]]


def test_page_is_limited_by_row_count(learner_client):
    send_changes(learner_client, *(build_tombstone(index) for index in range(500)))
    send_changes(learner_client, build_tombstone(500))

    page = send_changes(learner_client)

    assert (len(page["changes"]), page["hasMore"]) == (500, True)


def test_page_is_limited_by_size(learner_client):
    store_large_rows(learner_client)

    response = learner_client.put("/sync", json={"cursor": 0, "changes": []})

    assert MAX_PAGE_BYTES / 2 < len(response.content) < MAX_PAGE_BYTES


def test_pages_return_every_row_once(learner_client):
    changes, _ = store_large_rows(learner_client)

    assert pull_changes(learner_client) == changes


def test_winners_that_exceed_a_page_follow_on_later_pages(learner_client):
    winners, cursor = store_large_rows(learner_client)
    older_changes = [build_change(index) for index in range(len(winners))]

    page = send_changes(learner_client, *older_changes, cursor=cursor)

    assert page["hasMore"]
    assert page["changes"] + pull_changes(learner_client, page["cursor"]) == winners
