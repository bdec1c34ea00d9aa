import pytest

from tests.editor.helpers import (
    PDF_CONTENT,
    download_attachment,
    get_record_path,
    get_version,
    put_fields,
    upload_attachment,
)
from tests.factories import create_record
from tests.helpers import get_error


def count_stored_files(tmp_path):
    return len(list(tmp_path.rglob("*.pdf")))


@pytest.mark.parametrize("kind", ["institution", "bursary"])
def test_serves_a_published_records_file_to_a_guest(editor_client, guest_client, session, kind):
    upload = upload_attachment(editor_client, kind, create_record(session, kind))

    response = download_attachment(guest_client, upload)

    assert response.content == PDF_CONTENT
    assert response.headers["Content-Type"] == "application/pdf"
    assert response.headers["Content-Length"] == str(len(PDF_CONTENT))


@pytest.mark.parametrize("status", ["draft", "retired"])
def test_hides_an_unpublished_records_file(editor_client, guest_client, session, status):
    bursary = create_record(session, "bursary", status=status)

    upload = upload_attachment(editor_client, "bursary", bursary)

    assert download_attachment(guest_client, upload).status_code == 404


def test_delta_carries_the_name_and_size(editor_client, guest_client, bursary):
    cursor = guest_client.get("/catalogue").json()["nextCursor"]

    upload_attachment(editor_client, "bursary", bursary, file_name="Vorm%202027.pdf")

    [actual] = guest_client.get("/catalogue", params={"since": cursor}).json()["bursaries"]
    assert actual["attachment"]["fileName"] == "Vorm 2027.pdf"
    assert actual["attachment"]["sizeBytes"] == len(PDF_CONTENT)


def test_logs_an_upload(editor_client, bursary):
    attachment = upload_attachment(editor_client, "bursary", bursary).json()["attachment"]

    changes = editor_client.get("/editor/change-log").json()["items"][0]["changes"]

    assert changes == [{"field": "attachment", "oldValue": None, "newValue": attachment}]


def test_sanitises_the_file_name_header(editor_client, bursary):
    file_name = "..%2Fé%22%0D%0A%00; x=1.html"

    upload = upload_attachment(editor_client, "bursary", bursary, file_name=file_name)

    header = download_attachment(editor_client, upload).headers["Content-Disposition"]
    assert header == 'inline; filename="e-x-1-html.pdf"'


@pytest.mark.parametrize("content", [b"", b"<html>%PDF-1.7</html>"])
def test_refuses_content_that_is_not_pdf(editor_client, bursary, content):
    response = upload_attachment(editor_client, "bursary", bursary, content)

    assert get_error(response) == (422, "invalid_file")


def test_refuses_a_file_above_20_mb(editor_client, bursary):
    content = PDF_CONTENT + bytes(20 * 1024 * 1024)

    assert upload_attachment(editor_client, "bursary", bursary, content).status_code == 413


def test_stale_upload_keeps_only_the_existing_file(editor_client, bursary, tmp_path):
    first_upload = upload_attachment(editor_client, "bursary", bursary)

    assert upload_attachment(editor_client, "bursary", bursary).status_code == 409
    assert download_attachment(editor_client, first_upload).content == PDF_CONTENT
    assert count_stored_files(tmp_path) == 1


def test_replacing_deletes_the_old_file(editor_client, session, bursary, tmp_path):
    upload_attachment(editor_client, "bursary", bursary)
    session.refresh(bursary)

    upload = upload_attachment(editor_client, "bursary", bursary, b"%PDF-2.0")

    assert download_attachment(editor_client, upload).content == b"%PDF-2.0"
    assert count_stored_files(tmp_path) == 1


def test_removing_deletes_the_file(editor_client, session, bursary, tmp_path):
    upload_attachment(editor_client, "bursary", bursary)
    session.refresh(bursary)

    path = f"{get_record_path('bursary', bursary)}/attachment"
    response = editor_client.delete(path, params=get_version(bursary))

    assert (response.json()["attachment"], count_stored_files(tmp_path)) == (None, 0)


def test_updating_fields_keeps_the_attachment(editor_client, bursary):
    attachment = upload_attachment(editor_client, "bursary", bursary).json()["attachment"]

    response = put_fields(editor_client, "bursary", bursary, title="Renamed")

    assert response.json()["attachment"] == attachment
