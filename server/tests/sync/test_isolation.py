from concurrent.futures import ThreadPoolExecutor
from functools import partial

from sqlalchemy import delete, select, text

from dev.processes import wait_until
from tests.helpers import run_concurrently
from tests.sync.helpers import build_change, build_tombstone, pull_changes, send_changes
from tsela.auth.models import User
from tsela.sync.models import SyncRow

COUNT_BLOCKED_LOCKS = text(
    "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def send_concurrently(client, changes):
    return run_concurrently([partial(send_changes, client, change) for change in changes])


def test_user_cannot_read_the_rows_of_another_user(learner_client, editor_client):
    send_changes(learner_client, build_change(1, time_ms=1), build_change(2))
    own_change = build_change(1, text="own row")

    assert send_changes(editor_client, own_change)["changes"] == []
    assert pull_changes(editor_client) == [own_change]


def test_user_cannot_overwrite_the_rows_of_another_user(learner_client, editor_client):
    send_changes(learner_client, build_change(1), build_change(2))

    send_changes(editor_client, build_change(1, time_ms=1), build_tombstone(2, time_ms=1))

    assert pull_changes(learner_client) == [build_change(1), build_change(2)]


def test_latest_of_concurrent_edits_wins(learner_client):
    send_concurrently(learner_client, [build_change(time_ms=index) for index in range(8)])

    assert pull_changes(learner_client) == [build_change(time_ms=7)]


def test_cursor_skips_no_concurrent_write(learner_client):
    pages = send_concurrently(learner_client, [build_change(index) for index in range(8)])

    for page in pages:
        assert len(page["changes"] + pull_changes(learner_client, page["cursor"])) == 7


def test_quota_holds_under_concurrency(learner_client, monkeypatch):
    monkeypatch.setattr("tsela.sync.writer.MAX_LIVE_ROW_COUNT", 3)

    send_concurrently(learner_client, [build_change(index) for index in range(8)])

    assert len(pull_changes(learner_client)) == 3


def test_request_during_account_deletion_stores_nothing(learner_client, session_factory):
    body = {"cursor": 0, "changes": [build_change()]}
    with ThreadPoolExecutor() as executor, session_factory() as session:
        session.execute(delete(User))
        future = executor.submit(learner_client.put, "/sync", json=body)
        wait_until(lambda: session.scalar(COUNT_BLOCKED_LOCKS))
        session.commit()

        assert future.result().status_code == 401
        assert session.scalars(select(SyncRow)).all() == []
