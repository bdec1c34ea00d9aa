import pytest

from tests.editor.helpers import apply_job, post_action, put_fields, upload_table
from tsela.catalogue.service import get_catalogue_version


@pytest.fixture
def announced_versions(adapters, session_factory, monkeypatch):
    """The version that another connection reads at each announcement."""
    versions = []

    def record_version():
        with session_factory() as session:
            versions.append(get_catalogue_version(session))

    monkeypatch.setattr(adapters.catalogue_events, "publish_change", record_version)
    return versions


def update_title(client, bursary):
    put_fields(client, "bursary", bursary, title="Renamed")


def retire_bursary(client, bursary):
    post_action(client, "bursary", bursary, "retire")


def import_title(client, bursary):
    apply_job(client, upload_table(client, "bursary", f"key,title\n{bursary.key},Renamed").json())


@pytest.mark.parametrize("make_change", [update_title, retire_bursary, import_title])
def test_announces_a_change_after_its_commit(
    editor_client, session, bursary, announced_versions, make_change
):
    make_change(editor_client, bursary)

    assert announced_versions == [get_catalogue_version(session)]


def test_does_not_announce_an_unchanged_update(editor_client, bursary, announced_versions):
    put_fields(editor_client, "bursary", bursary)

    assert announced_versions == []


def test_guests_socket_receives_a_change(guest_client, editor_client, bursary):
    with guest_client.websocket_connect("/catalogue/events") as socket:
        socket.send_bytes(b"ignored")
        update_title(editor_client, bursary)

        assert socket.receive_json() == {"type": "changed"}
