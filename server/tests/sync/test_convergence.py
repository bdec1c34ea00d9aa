"""Checks the protocol of docs/accounts.md with a minimal client and very small pages."""

from random import Random

import pytest

from tests.sync.helpers import build_change, build_tombstone, send_changes

STEP_COUNT = 60


class SyncClient:
    def __init__(self, http_client):
        self.http_client = http_client
        self.cursor = 0
        self.rows = {}
        self.pending_changes = {}

    def edit_row(self, change):
        """Return False for a timestamp that the app never gives: one before the row's own."""
        current_row = self.rows.get(change["id"])
        if current_row and change["updatedAt"] < current_row["updatedAt"]:
            return False
        self.rows[change["id"]] = self.pending_changes[change["id"]] = change
        return True

    def send_request(self):
        return send_changes(self.http_client, *self.pending_changes.values(), cursor=self.cursor)

    def sync_page(self):
        page = self.send_request()
        self.pending_changes = {}
        self.rows.update({change["id"]: change for change in page["changes"]})
        self.cursor = page["cursor"]
        return page["hasMore"]


@pytest.mark.parametrize("seed", range(10))
def test_clients_converge_on_the_latest_changes(learner_client, monkeypatch, seed):
    monkeypatch.setattr("tsela.sync.reader.MAX_PAGE_ROW_COUNT", 2)
    random = Random(seed)
    clients = [SyncClient(learner_client) for _ in range(3)]
    edits = []
    # Timestamps in random order represent wrong clocks.
    for time_ms in random.sample(range(STEP_COUNT), STEP_COUNT):
        client = random.choice(clients)
        build = random.choice([build_change, build_change, build_tombstone])
        change = build(random.randrange(12), time_ms=time_ms)
        if client.edit_row(change):
            edits.append(change)
        if random.random() < 0.5:
            # `send_request` alone is a request whose response is dropped.
            random.choice([client.send_request, client.sync_page])()

    for client in clients * 2:
        while client.sync_page():
            pass

    expected = {edit["id"]: edit for edit in sorted(edits, key=lambda edit: edit["updatedAt"])}
    assert [client.rows for client in clients] == [expected] * 3
