import pytest

from tests.sync.helpers import build_change, build_tombstone, pull_changes, send_changes


def test_returns_only_rows_changed_after_the_cursor(learner_client):
    cursor = send_changes(learner_client, build_change(1))["cursor"]
    send_changes(learner_client, build_change(2))

    assert pull_changes(learner_client, cursor) == [build_change(2)]


def test_does_not_echo_a_written_row(learner_client):
    assert send_changes(learner_client, build_change())["changes"] == []


def test_does_not_echo_a_repeated_request(learner_client):
    send_changes(learner_client, build_change(1), build_tombstone(2))

    assert send_changes(learner_client, build_change(1), build_tombstone(2))["changes"] == []


def test_repeated_request_sends_nothing_to_other_phones(learner_client):
    cursor = send_changes(learner_client, build_change())["cursor"]

    send_changes(learner_client, build_change())

    assert pull_changes(learner_client, cursor) == []


@pytest.mark.parametrize(
    ("stored_change", "later_change"),
    [
        (build_change(), build_change(time_ms=1, text="later")),
        (build_change(), build_tombstone(time_ms=1)),
        (build_tombstone(), build_change(time_ms=1)),
    ],
    ids=["edit", "delete", "recreate"],
)
def test_later_change_replaces_the_row(learner_client, stored_change, later_change):
    send_changes(learner_client, stored_change)

    send_changes(learner_client, later_change)

    assert pull_changes(learner_client) == [later_change]


@pytest.mark.parametrize(
    ("stored_change", "losing_change"),
    [
        (build_change(time_ms=1), build_change(text="older")),
        (build_change(), build_change(text="same time")),
        (build_tombstone(time_ms=1), build_change()),
        (build_change(time_ms=1), build_tombstone()),
    ],
    ids=["older edit", "tie", "edit older than a delete", "delete older than an edit"],
)
def test_lost_write_returns_the_stored_row(learner_client, stored_change, losing_change):
    cursor = send_changes(learner_client, stored_change)["cursor"]

    response = send_changes(learner_client, losing_change, cursor=cursor)

    assert response["changes"] == [stored_change]


@pytest.mark.parametrize("times_ms", [(1, 2), (2, 1), (2, 2)])
def test_same_row_twice_in_a_request_keeps_the_latest(learner_client, times_ms):
    send_changes(learner_client, *(build_change(time_ms=time_ms) for time_ms in times_ms))

    assert pull_changes(learner_client) == [build_change(time_ms=2)]


def test_rows_of_different_kinds_can_share_an_id(learner_client):
    changes = [build_change(), build_change(time_ms=1, kind="savedItem", data=None)]

    send_changes(learner_client, *changes)

    assert sorted(pull_changes(learner_client), key=lambda change: change["kind"]) == changes


@pytest.mark.parametrize("cursor", [2, 10**30])
def test_cursor_ahead_of_the_server_returns_every_row(learner_client, cursor):
    send_changes(learner_client, build_change(1))

    response = send_changes(learner_client, build_change(2), build_change(3), cursor=cursor)

    assert (response["changes"], response["cursor"]) == ([build_change(1)], 3)


def test_dataset_id_equals_the_catalogue_dataset_id(learner_client):
    expected = learner_client.get("/catalogue").json()["datasetId"]

    assert send_changes(learner_client)["datasetId"] == expected
