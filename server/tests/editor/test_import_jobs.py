from datetime import timedelta
from functools import partial

import pytest

from tests.editor.helpers import (
    BURSARIES_HEADER,
    DATES_CSV,
    apply_job,
    build_bursaries_csv,
    count_bursaries,
    get_job,
    get_record_path,
    upload_table,
)
from tests.factories import update_record
from tests.helpers import simulate_queue_outage
from tsela.catalogue.importing import importer
from tsela.editor.imports import tasks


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
    job = upload_table(editor_client, "bursary", BURSARIES_HEADER).json()

    pending_tasks.pop()()

    assert (job["status"], get_job(editor_client, job)["status"]) == ("planning", "preview")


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
    job = upload_table(editor_client, "bursary", BURSARIES_HEADER).json()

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


def test_keeps_the_preview_when_the_queue_is_unavailable(editor_client, adapters):
    job = upload_table(editor_client, "bursary", build_bursaries_csv(1)).json()

    with simulate_queue_outage(adapters):
        response = apply_job(editor_client, job)

    assert (response.status_code, get_job(editor_client, job)["status"]) == (503, "preview")


def test_hides_a_job_from_another_editor(editor_client, create_signed_in_client):
    job = upload_table(editor_client, "bursary", BURSARIES_HEADER).json()

    other_client = create_signed_in_client("other@example.com", is_editor=True)

    assert apply_job(other_client, job).status_code == 404
