from functools import partial
from uuid import uuid4

import pytest

from tests.editor.helpers import get_record_path, get_version, post_action, post_draft, put_fields
from tests.factories import create_record
from tests.helpers import get_error, run_concurrently
from tsela.catalogue.enums import RecordKind


@pytest.mark.parametrize("kind", RecordKind)
def test_creates_a_draft(editor_client, session, kind):
    response = post_draft(editor_client, session, kind)

    assert (response.status_code, response.json()["status"]) == (201, "draft")


def test_derives_a_unique_key_from_the_title(editor_client, session):
    def create_draft():
        return post_draft(editor_client, session, "career", title="Café Chef").json()["key"]

    keys = sorted(run_concurrently([create_draft] * 3))

    assert keys == ["cafe-chef", "cafe-chef-2", "cafe-chef-3"]


def test_uses_the_kind_as_the_key_of_a_title_without_letters(editor_client, session):
    assert post_draft(editor_client, session, "career", title="???").json()["key"] == "career"


@pytest.mark.parametrize("kind", RecordKind)
def test_updates_a_field(editor_client, session, kind):
    record = create_record(session, kind)

    put_fields(editor_client, kind, record, sourceNote="Page 36")

    stored = editor_client.get(get_record_path(kind, record)).json()
    assert stored["fields"]["sourceNote"] == "Page 36"


def test_sends_markdown_unrendered(editor_client, session):
    resource = create_record(session, "resource", body="**Apply** early")

    stored = editor_client.get(get_record_path("resource", resource)).json()

    assert stored["fields"]["body"] == "**Apply** early"


def test_previews_markdown_as_sanitised_html(editor_client):
    body = {"markdown": "**Apply** <script>alert(1)</script>"}

    response = editor_client.post("/editor/markdown-preview", json=body)

    assert response.json() == {"html": "<p><strong>Apply</strong> </p>\n"}


def test_returns_404_for_an_id_of_another_kind(editor_client, session):
    bursary = create_record(session, "bursary")

    assert editor_client.get(get_record_path("career", bursary)).status_code == 404


@pytest.mark.parametrize(
    ("status", "action", "expected"),
    [
        ("draft", "publish", "published"),
        ("published", "retire", "retired"),
        ("retired", "publish", "published"),
    ],
)
def test_changes_the_status(editor_client, session, status, action, expected):
    career = create_record(session, "career", status=status)

    assert post_action(editor_client, "career", career, action).json()["status"] == expected


def test_refuses_to_retire_a_draft(editor_client, session):
    career = create_record(session, "career", status="draft")

    response = post_action(editor_client, "career", career, "retire")

    assert get_error(response) == (409, "invalid_status_change")


def test_refuses_a_stale_status_change(editor_client, session):
    career = create_record(session, "career", status="draft")
    put_fields(editor_client, "career", career, title="Miner")

    response = post_action(editor_client, "career", career, "publish")

    assert get_error(response) == (409, "stale_record")


def test_accepts_one_of_several_updates_from_the_same_version(editor_client, session):
    career = create_record(session, "career")

    def update_title(title):
        return put_fields(editor_client, "career", career, title=title, **get_version(career))

    responses = run_concurrently([partial(update_title, title) for title in "ABCD"])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


INVALID_VALUES = [
    (
        "bursary",
        {"opensOn": "2027-05-02", "closesOn": "2027-05-01"},
        "closesOn",
        "closes_before_opening",
    ),
    (
        "institution",
        {"opensOn": "2026-04-01", "closesOn": "2027-09-30"},
        "closesOn",
        "window_too_long",
    ),
    ("institution", {"website": "javascript:alert(1)"}, "website", "string_pattern_mismatch"),
    ("career", {"salaryMinZar": 2, "salaryMaxZar": 1}, "salaryMaxZar", "salary_below_minimum"),
    ("career", {"courseIds": [str(uuid4())]}, "courseIds", "unknown_reference"),
    ("course", {"institutionId": str(uuid4())}, "institutionId", "unknown_reference"),
    ("course", {"minAps": 43}, "minAps", "score_above_maximum"),
    ("course", {"scoringMethod": "wits_aps", "minAps": 57}, "minAps", "score_above_maximum"),
    (
        "course",
        {"requiredSubjects": [{"anyOf": [{"subjectCode": "MATHS", "minLevel": 4}]}]},
        "requiredSubjects.0.anyOf.0.subjectCode",
        "enum",
    ),
    ("resource", {"title": "  "}, "title", "string_too_short"),
    ("resource", {"body": " \r\n"}, "body", "string_too_short"),
]


def get_field_errors(response):
    return [(error["field"], error["type"]) for error in response.json()["fieldErrors"]]


@pytest.mark.parametrize(("kind", "values", "field", "error_type"), INVALID_VALUES)
def test_creation_names_the_invalid_field(editor_client, session, kind, values, field, error_type):
    response = post_draft(editor_client, session, kind, **values)

    assert get_field_errors(response) == [(field, error_type)]


@pytest.mark.parametrize(("kind", "values", "field", "error_type"), INVALID_VALUES)
def test_update_names_the_invalid_field(editor_client, session, kind, values, field, error_type):
    response = put_fields(editor_client, kind, create_record(session, kind), **values)

    assert get_field_errors(response) == [(field, error_type)]


def test_refuses_to_move_a_published_course_to_a_draft_institution(editor_client, session):
    course = create_record(session, "course")
    institution = create_record(session, "institution", status="draft")

    response = put_fields(editor_client, "course", course, institutionId=str(institution.id))

    assert get_field_errors(response) == [("institutionId", "draft_reference")]


def test_acceptance_11_refresh_carries_a_changed_closing_date(
    editor_client, learner_client, session
):
    course = create_record(session, "course", closes_on="2027-09-30")
    cursor = learner_client.get("/catalogue").json()["nextCursor"]

    put_fields(editor_client, "course", course, closesOn="2027-10-31")

    [actual] = learner_client.get("/catalogue", params={"since": cursor}).json()["courses"]
    assert (actual["id"], actual["closesOn"]) == (str(course.id), "2027-10-31")
