import pytest

from tests.editor.helpers import put_fields
from tests.factories import create_record, update_record
from tsela.catalogue.enums import RecordKind


def get_page(client, **parameters):
    return client.get("/editor/change-log", params=parameters).json()


@pytest.mark.parametrize(
    ("field", "old_value", "new_value"),
    [
        ("closesOn", None, "2027-10-31"),
        ("minAps", None, 32.5),
        ("needsConfirmation", False, True),
        ("requiredSubjects", [], [{"anyOf": [{"subjectCode": "MATH", "minLevel": 5}]}]),
    ],
)
def test_logs_the_old_and_new_value(editor_client, session, field, old_value, new_value):
    put_fields(editor_client, "course", create_record(session, "course"), **{field: new_value})

    changes = get_page(editor_client)["items"][0]["changes"]

    assert changes == [{"field": field, "oldValue": old_value, "newValue": new_value}]


def test_names_the_editor_unless_a_command_wrote(editor_client, session):
    put_fields(editor_client, "career", create_record(session, "career"), title="Miner")

    emails = [item["editorEmail"] for item in get_page(editor_client)["items"]]

    assert emails == ["editor@example.com", None]


@pytest.mark.parametrize("kind", RecordKind)
def test_lists_one_records_actions_newest_first(editor_client, session, kind):
    create_record(session, kind)
    record = create_record(session, kind, status="draft")
    update_record(session, kind, record, source_note="Page 36")
    update_record(session, kind, record, status="published")
    update_record(session, kind, record, status="retired")

    items = get_page(editor_client, recordId=str(record.id))["items"]

    assert [item["action"] for item in items] == ["retired", "published", "updated", "created"]


def test_next_page_is_unaffected_by_a_new_entry(editor_client, session):
    for title in "ABC":
        create_record(session, "career", title=title)
    cursor = get_page(editor_client, limit=2)["nextCursor"]
    create_record(session, "career", title="D")

    page = get_page(editor_client, limit=2, cursor=cursor)

    assert ([item["recordTitle"] for item in page["items"]], page["nextCursor"]) == (["A"], None)
