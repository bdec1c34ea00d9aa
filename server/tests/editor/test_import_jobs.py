from datetime import timedelta
from functools import partial

import pytest

from tests.editor.helpers import apply_job, get_job, get_record_path, upload_table
from tests.factories import create_record, update_record
from tsela.catalogue.importing import importer
from tsela.editor import tasks
from tsela.errors import ApiError, ErrorCode

DATES_CSV = "key,closes_on\nkaroo,31/10/2027\n"
HEADER = "key,title,funder,fields,source_note\n"


def build_bursaries_csv(row_count):
    return HEADER + "".join(f"b{index},Fund,Trust,any,Test\n" for index in range(row_count))


def count_bursaries(client, **parameters):
    return client.get("/editor/bursaries", params=parameters).json()["total"]


@pytest.fixture
def bursary(session):
    return create_record(session, "bursary", key="karoo", closes_on="2027-09-30", value_text="Fees")


@pytest.fixture
def defer_tasks(adapters, monkeypatch):
    """Call it to collect later tasks in the returned list instead of running them."""

    def start_deferring():
        pending_tasks = []

        def enqueue_task(task, context, **arguments):
            pending_tasks.append(partial(task, context, **arguments))

        monkeypatch.setattr(adapters.task_queue, "enqueue_task", enqueue_task)
        return pending_tasks

    return start_deferring


def test_is_planning_until_a_worker_runs_the_task(editor_client, defer_tasks):
    pending_tasks = defer_tasks()
    job = upload_table(editor_client, "bursary", HEADER).json()

    pending_tasks.pop()()

    assert (job["status"], get_job(editor_client, job)["status"]) == ("planning", "preview")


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


def test_applies_new_rows_as_drafts(editor_client):
    job = upload_table(editor_client, "bursary", build_bursaries_csv(2)).json()

    assert apply_job(editor_client, job).json()["status"] == "done"
    assert count_bursaries(editor_client, status="draft") == 2


def test_changes_only_the_columns_in_the_file(editor_client, bursary):
    path = get_record_path("bursary", bursary)
    expected = {**editor_client.get(path).json()["fields"], "closesOn": "2027-10-31"}

    apply_job(editor_client, upload_table(editor_client, "bursary", DATES_CSV).json())

    actual = editor_client.get(path).json()
    assert (actual["fields"], actual["status"]) == (expected, "published")


def test_repeated_apply_logs_the_editors_change_once(editor_client, bursary):
    job = upload_table(editor_client, "bursary", DATES_CSV).json()
    apply_job(editor_client, job)

    assert apply_job(editor_client, job).json()["status"] == "done"
    items = editor_client.get("/editor/change-log").json()["items"]
    assert [item["editorEmail"] for item in items] == ["editor@example.com", None]


def test_refuses_to_apply_a_file_with_a_bad_row(editor_client):
    content = build_bursaries_csv(1) + "bad,,Trust,any,Test\n"

    response = apply_job(editor_client, upload_table(editor_client, "bursary", content).json())

    assert (response.status_code, count_bursaries(editor_client)) == (422, 0)


@pytest.mark.parametrize("file_date", ["2027-10-31", "2027-09-30"], ids=["changed", "unchanged"])
def test_fails_if_a_record_changed_after_the_preview(editor_client, session, bursary, file_date):
    job = upload_table(editor_client, "bursary", f"key,closes_on\nkaroo,{file_date}\n").json()
    update_record(session, "bursary", bursary, closes_on="2027-11-30")

    failure = apply_job(editor_client, job).json()["failure"]

    session.refresh(bursary)
    assert (failure["code"], str(bursary.closes_on)) == ("records_changed", "2027-11-30")


def test_error_in_a_later_batch_writes_nothing(editor_client, monkeypatch):
    write_records = importer.write_records

    def fail_on_second_row(session, record_type, writes, **options):
        if writes[0].key == "b1":
            raise RuntimeError("disk full")
        return write_records(session, record_type, writes, **options)

    monkeypatch.setattr(importer, "BATCH_SIZE", 1)
    monkeypatch.setattr(importer, "write_records", fail_on_second_row)
    job = upload_table(editor_client, "bursary", build_bursaries_csv(2)).json()

    with pytest.raises(RuntimeError):
        apply_job(editor_client, job)

    assert (get_job(editor_client, job)["status"], count_bursaries(editor_client)) == ("failed", 0)


def test_reports_progress_while_applying(editor_client, monkeypatch):
    job = upload_table(editor_client, "bursary", build_bursaries_csv(2)).json()
    fractions = []

    def poll_progress(*_arguments, **_options):
        fractions.append(get_job(editor_client, job)["progress"])

    monkeypatch.setattr(importer, "BATCH_SIZE", 1)
    monkeypatch.setattr(importer, "write_records", poll_progress)

    apply_job(editor_client, job)

    assert fractions == [0.5, 0.75]


def test_fails_a_job_without_a_heartbeat(editor_client, defer_tasks, clock):
    defer_tasks()
    job = upload_table(editor_client, "bursary", HEADER).json()

    clock.now += timedelta(minutes=4)

    assert get_job(editor_client, job)["failure"]["code"] == "interrupted"


def test_job_reported_failed_never_commits(editor_client, clock, monkeypatch):
    job = upload_table(editor_client, "bursary", build_bursaries_csv(1)).json()

    def apply_then_time_out(*arguments, **options):
        importer.apply_import(*arguments, **options)
        clock.now += timedelta(minutes=4)
        get_job(editor_client, job)

    monkeypatch.setattr(tasks, "apply_import", apply_then_time_out)

    assert apply_job(editor_client, job).json()["status"] == "failed"
    assert count_bursaries(editor_client) == 0


def test_keeps_the_preview_when_the_queue_is_unavailable(editor_client, adapters, monkeypatch):
    def refuse_task(*_arguments, **_options):
        raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "The task queue is unavailable")

    job = upload_table(editor_client, "bursary", build_bursaries_csv(1)).json()
    monkeypatch.setattr(adapters.task_queue, "enqueue_task", refuse_task)

    assert apply_job(editor_client, job).status_code == 503
    assert get_job(editor_client, job)["status"] == "preview"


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


def test_hides_a_job_from_another_editor(editor_client, create_signed_in_client):
    job = upload_table(editor_client, "bursary", HEADER).json()

    other_client = create_signed_in_client("other@example.com", is_editor=True)

    assert apply_job(other_client, job).status_code == 404
