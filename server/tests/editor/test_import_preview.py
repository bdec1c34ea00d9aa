from tests.editor.helpers import DATES_CSV, build_bursaries_csv, count_bursaries, upload_table
from tests.factories import create_record


def test_previews_old_and_new_values(editor_client, bursary):
    [update] = upload_table(editor_client, "bursary", DATES_CSV).json()["preview"]["updates"]

    assert update["changes"] == [
        {"field": "closesOn", "oldValue": "2027-09-30", "newValue": "2027-10-31"}
    ]


def test_preview_writes_nothing(editor_client):
    upload_table(editor_client, "bursary", build_bursaries_csv(1))

    assert count_bursaries(editor_client) == 0


def test_preview_counts_all_rows_and_lists_100(editor_client):
    preview = upload_table(editor_client, "bursary", build_bursaries_csv(101)).json()["preview"]

    assert (preview["createCount"], len(preview["creates"])) == (101, 100)


def test_previews_the_location_and_cause_of_a_bad_cell(editor_client, bursary):
    content = "Dates for 2027\n\nkey,closes_on\nkaroo,10/31/2027\n"

    [error] = upload_table(editor_client, "bursary", content).json()["preview"]["errors"]

    assert (error["row"], error["column"], error["value"]) == (4, "closes_on", "10/31/2027")
    assert "day before the month" in error["message"]


def test_fails_a_file_with_an_unknown_column(editor_client):
    failure = upload_table(editor_client, "bursary", "key,deadline\nkaroo,\n").json()["failure"]

    assert failure["code"] == "invalid_file"
    assert "column 'deadline' is unknown" in failure["message"]


def test_ignores_a_column_added_to_a_complete_export(editor_client, bursary):
    header, row = editor_client.get("/editor/exports/bursary").text.splitlines()

    job = upload_table(editor_client, "bursary", f"{header},Remarks\n{row},Phoned them").json()

    assert job["preview"]["unchangedCount"] == 1


def test_previews_a_move_to_a_draft_institution_as_an_error(editor_client, session):
    create_record(session, "course", key="bsc")
    create_record(session, "institution", key="new", status="draft")

    job = upload_table(editor_client, "course", "key,institution_key\nbsc,new\n").json()

    assert [error["column"] for error in job["preview"]["errors"]] == ["institution_key"]


def test_fails_a_file_above_50000_rows(editor_client):
    job = upload_table(editor_client, "bursary", build_bursaries_csv(50_001)).json()

    assert job["failure"]["code"] == "file_too_large"


def test_refuses_a_file_above_20_mb(editor_client):
    assert upload_table(editor_client, "bursary", bytes(21 * 1024 * 1024)).status_code == 413


def test_refuses_a_request_without_a_file(editor_client):
    response = editor_client.post("/editor/imports", params={"kind": "bursary"})

    assert response.json()["fieldErrors"][0]["field"] == "file"
