from unittest.mock import patch

import pytest

from tests.factories import create_record, update_record
from tsela.catalogue import response_cache
from tsela.catalogue.record_types import RECORD_TYPES
from tsela.catalogue.service import read_catalogue, rotate_dataset_id


def fetch_catalogue(client, **parameters):
    return client.get("/catalogue", params=parameters).raise_for_status().json()


def get_ids(records):
    return [record["id"] for record in records]


@pytest.mark.parametrize("kind", RECORD_TYPES)
def test_lists_a_published_record(guest_client, session, kind):
    record = create_record(session, kind)

    catalogue = fetch_catalogue(guest_client)

    assert get_ids(catalogue[RECORD_TYPES[kind].plural_name]) == [str(record.id)]


@pytest.mark.parametrize("kind", RECORD_TYPES)
def test_omits_a_draft(guest_client, session, kind):
    record = create_record(session, kind, status="draft")

    assert str(record.id) not in guest_client.get("/catalogue").text


def test_omits_the_courses_of_a_draft_institution(guest_client, session):
    institution = create_record(session, "institution", status="draft")
    course = create_record(session, "course", institution_id=institution.id)

    assert str(course.id) not in guest_client.get("/catalogue").text


def test_lists_a_retired_record_by_title_only(guest_client, session):
    bursary = create_record(session, "bursary", title="Old Bursary")
    update_record(session, "bursary", bursary, status="retired")

    catalogue = fetch_catalogue(guest_client)

    assert catalogue["bursaries"] == []
    assert catalogue["retiredRecords"] == [
        {"kind": "bursary", "id": str(bursary.id), "title": "Old Bursary"}
    ]


def test_delta_holds_only_records_changed_after_the_cursor(guest_client, session):
    create_record(session, "bursary")
    cursor = fetch_catalogue(guest_client)["nextCursor"]
    added_bursary = create_record(session, "bursary")

    delta = fetch_catalogue(guest_client, since=cursor)

    assert get_ids(delta["bursaries"]) == [str(added_bursary.id)]


def test_cursors_that_select_the_same_records_share_one_build(guest_client, bursary):
    with patch.object(response_cache, "read_catalogue", wraps=read_catalogue) as spy:
        for year in (2990, 2991):
            fetch_catalogue(guest_client, since=f"{year}-01-01T00:00:00Z")

    assert [call.args[1] for call in spy.call_args_list] == [bursary.updated_at]


def test_delta_retires_the_courses_of_a_retired_institution(guest_client, session):
    institution = create_record(session, "institution")
    course = create_record(session, "course", institution_id=institution.id)
    cursor = fetch_catalogue(guest_client)["nextCursor"]
    update_record(session, "institution", institution, status="retired")

    delta = fetch_catalogue(guest_client, since=cursor)

    assert get_ids(delta["retiredRecords"]) == [str(institution.id), str(course.id)]


def test_delta_restores_the_courses_of_a_republished_institution(guest_client, session):
    institution = create_record(session, "institution")
    course = create_record(session, "course", institution_id=institution.id)
    update_record(session, "institution", institution, status="retired")
    cursor = fetch_catalogue(guest_client)["nextCursor"]
    update_record(session, "institution", institution, status="published")

    assert get_ids(fetch_catalogue(guest_client, since=cursor)["courses"]) == [str(course.id)]


def test_full_response_after_edits_equals_a_fresh_read(guest_client, session, session_factory):
    records = {kind: create_record(session, kind) for kind in RECORD_TYPES}
    update_record(session, "career", records["career"], status="retired")
    fetch_catalogue(guest_client)
    update_record(session, "career", records["career"], status="published")
    update_record(session, "bursary", records["bursary"], status="retired")
    update_record(session, "course", records["course"], min_aps=30)

    with session_factory() as fresh_session:
        expected = read_catalogue(fresh_session, since=None).model_dump(mode="json")

    assert fetch_catalogue(guest_client) == expected


def test_rotation_drops_a_record_that_a_restore_removed(guest_client, session, bursary):
    fetch_catalogue(guest_client)
    session.delete(bursary)

    rotate_dataset_id(session)

    assert fetch_catalogue(guest_client)["bursaries"] == []


def test_sends_a_rotated_dataset_id_at_once(guest_client, session):
    fetch_catalogue(guest_client)

    dataset_id = rotate_dataset_id(session)

    assert fetch_catalogue(guest_client)["datasetId"] == str(dataset_id)


def test_sends_subject_groups_in_camel_case(guest_client, session):
    groups = [{"anyOf": [{"subjectCode": "MATH", "minLevel": 5, "minPercent": 65}]}]
    create_record(session, "course", required_subjects=groups)

    assert fetch_catalogue(guest_client)["courses"][0]["requiredSubjects"] == groups


def test_sends_markdown_as_html(guest_client, session):
    create_record(session, "resource", body="Apply **early**.")

    [resource] = fetch_catalogue(guest_client)["resources"]

    assert resource["body"] == "<p>Apply <strong>early</strong>.</p>\n"


@pytest.mark.parametrize(("kind", "field_name"), [("resource", "body"), ("institution", "guide")])
@pytest.mark.parametrize(
    ("markdown", "forbidden_text"),
    [
        ("<script>alert(1)</script>", "alert"),
        ('<p onclick="alert(1)">Text</p>', "onclick"),
        ('<a href="javascript:alert(1)">Link</a>', "href"),
        ("[Link](javascript:alert(1))", "href"),
        ("![Photo](https://example.com/photo.png)", "photo.png"),
        ('<iframe src="https://example.com"></iframe>', "iframe"),
    ],
)
def test_removes_active_content(guest_client, session, kind, field_name, markdown, forbidden_text):
    create_record(session, kind, **{field_name: markdown})

    [record] = fetch_catalogue(guest_client)[RECORD_TYPES[kind].plural_name]

    assert forbidden_text not in record[field_name]


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
def test_compresses_only_when_the_client_accepts_gzip(guest_client, accepted, expected):
    response = guest_client.get("/catalogue", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert response.json()["courses"] == []


@pytest.mark.parametrize("since", ["yesterday", "2027-01-08T10:00:00", "0001-01-01T00:00:00+14:00"])
def test_refuses_an_invalid_cursor(guest_client, since):
    response = guest_client.get("/catalogue", params={"since": since})

    assert response.status_code == 422
    assert response.json()["fieldErrors"][0]["field"] == "since"
