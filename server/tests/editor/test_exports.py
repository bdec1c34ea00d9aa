import codecs
import csv
import io
import re
from datetime import timedelta

import pytest
from sqlalchemy import update

from tests.editor.helpers import get_collection_path, upload_table
from tests.factories import create_record
from tsela.auth.models import User
from tsela.catalogue.enums import RecordKind
from tsela.catalogue.importing.seed import seed_catalogue


def read_rows(content, delimiter=","):
    return list(
        csv.reader(io.StringIO(content.decode("utf-8-sig"), newline=""), delimiter=delimiter)
    )


def convert_cell_like_excel(text):
    if re.fullmatch(r"\d{4}-\d\d-\d\d", text):
        return text.replace("-", "/")
    if re.fullmatch(r"\d+(\.\d+)?(E\d+)?", text, re.IGNORECASE):
        return f"{float(text):.11G}".replace(".", ",")
    if text.startswith(("=", "-", "+", "@")):
        return "#NAME?"
    return text.upper() if text in ("true", "false") else text


def save_like_excel(content):
    """Simulate "CSV UTF-8" under South African regional settings."""
    output = io.StringIO()
    rows = (map(convert_cell_like_excel, row) for row in read_rows(content))
    csv.writer(output, delimiter=";").writerows(rows)
    return output.getvalue().encode("utf-8-sig")


def create_link_path(client):
    return client.post("/editor/exports/bursary/link").json()["path"]


def test_unedited_export_of_the_seed_imports_as_no_change(editor_client, session, subtests):
    seed_catalogue(session)

    for kind in RecordKind:
        path = f"/editor/exports/{kind}"
        record_count = editor_client.get(get_collection_path(kind)).json()["total"]
        comma_export = editor_client.get(path).content
        variants = {
            "comma": comma_export,
            "semicolon": editor_client.get(path, params={"delimiter": "semicolon"}).content,
            "saved by Excel": save_like_excel(comma_export),
        }
        for variant, content in variants.items():
            with subtests.test(kind=kind.value, variant=variant):
                preview = upload_table(editor_client, kind, content).json()["preview"]

                assert (preview["errors"], preview["updates"]) == ([], [])
                assert preview["unchangedCount"] == record_count > 0


def test_starts_with_a_byte_order_mark(editor_client):
    assert editor_client.get("/editor/exports/course").content.startswith(codecs.BOM_UTF8)


def test_first_columns_identify_the_record(editor_client):
    [header] = read_rows(editor_client.get("/editor/exports/course").content)

    assert header[:2] == ["key", "name"]


@pytest.mark.parametrize("text", ["=1+1", "+cmd|x", "-2+3", "@SUM(A1)"])
def test_escapes_a_formula(editor_client, session, text):
    create_record(session, "bursary", title=text, documents=[text])

    _, row = read_rows(editor_client.get("/editor/exports/bursary").content)

    assert row.count(f"'{text}") == 2


def test_link_downloads_without_a_bearer_token(editor_client, guest_client, session):
    create_record(session, "bursary")

    response = guest_client.get(create_link_path(editor_client))

    assert response.content == editor_client.get("/editor/exports/bursary").content


def test_link_expires(editor_client, guest_client, clock):
    clock.now -= timedelta(minutes=6)

    assert guest_client.get(create_link_path(editor_client)).status_code == 401


def test_link_stops_working_for_a_revoked_editor(editor_client, guest_client, session):
    path = create_link_path(editor_client)
    session.execute(update(User).values(is_editor=False))
    session.commit()

    assert guest_client.get(path).status_code == 403


def test_link_serves_only_its_kind(editor_client, guest_client):
    path = create_link_path(editor_client).replace("/bursary", "/course")

    assert guest_client.get(path).status_code == 401


def test_link_token_is_not_a_bearer_token(editor_client, guest_client):
    token = create_link_path(editor_client).partition("token=")[2]

    response = guest_client.get("/editor/bursaries", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401
