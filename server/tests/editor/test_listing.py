from datetime import datetime

import pytest

from tests.editor.helpers import get_collection_path
from tests.factories import create_record
from tsela.catalogue.enums import RecordKind


def list_titles(client, kind, **parameters):
    page = client.get(get_collection_path(kind), params=parameters).json()
    return [item["title"] for item in page["items"]]


@pytest.mark.parametrize("kind", RecordKind)
def test_lists_every_status(editor_client, session, kind):
    for status in ("draft", "published", "retired"):
        create_record(session, kind, status=status)

    assert len(list_titles(editor_client, kind)) == 3


def test_summarises_a_course_with_its_institution(editor_client, session):
    create_record(session, "course", closes_on="2027-09-30")

    [item] = editor_client.get("/editor/courses").json()["items"]

    assert (item["subtitle"], item["closesOn"]) == ("Karoo University", "2027-09-30")


def test_pages_in_title_order_with_a_total(editor_client, session):
    for title in "CAB":
        create_record(session, "career", title=title)

    page = editor_client.get("/editor/careers", params={"offset": 1, "limit": 1}).json()

    assert ([item["title"] for item in page["items"]], page["total"]) == (["B"], 3)


@pytest.mark.parametrize(("search", "expected"), [("LAWS wits", ["Laws"]), ("%", [])])
def test_searches_literal_words_in_any_order(editor_client, session, search, expected):
    institution = create_record(session, "institution", short_name="Wits")
    create_record(session, "course", name="Laws", institution_id=institution.id)
    create_record(session, "course", name="Laws elsewhere")

    assert list_titles(editor_client, "course", search=search) == expected


def test_filters_by_status(editor_client, session):
    create_record(session, "career", title="Draft", status="draft")
    create_record(session, "career", title="Published")

    assert list_titles(editor_client, "career", status="draft") == ["Draft"]


def test_filters_by_ids(editor_client, session):
    ids = [str(create_record(session, "career", title=title).id) for title in "ABC"]

    assert list_titles(editor_client, "career", ids=ids[:2]) == ["A", "B"]


@pytest.mark.parametrize(("has_own_dates", "expected"), [(True, ["Own"]), (False, ["Inherited"])])
def test_filters_an_institutions_courses_by_own_dates(
    editor_client, session, has_own_dates, expected
):
    institution_id = str(create_record(session, "institution").id)
    create_record(
        session, "course", name="Own", institution_id=institution_id, closes_on="2027-06-30"
    )
    create_record(session, "course", name="Inherited", institution_id=institution_id)
    create_record(session, "course", name="Elsewhere", closes_on="2027-06-30")

    actual = list_titles(
        editor_client, "course", institutionId=institution_id, hasOwnDates=has_own_dates
    )

    assert actual == expected


@pytest.mark.parametrize(
    ("now", "expected"),
    [("2027-09-30T21:30:00Z", []), ("2027-09-30T22:30:00Z", ["Published"])],
)
def test_needs_review_after_the_closing_day_in_sast(editor_client, session, clock, now, expected):
    create_record(session, "bursary", title="Published", closes_on="2027-09-30")
    create_record(session, "bursary", title="Retired", closes_on="2027-09-30", status="retired")
    create_record(session, "bursary", title="Undated")
    clock.now = datetime.fromisoformat(now)

    assert list_titles(editor_client, "bursary", needsReview=True) == expected


def test_counts_a_closed_institution_without_its_inheriting_courses(editor_client, session):
    institution = create_record(session, "institution", closes_on="2020-09-30")
    create_record(session, "course", institution_id=institution.id)

    counts = editor_client.get("/editor/needs-review").json()

    assert counts == {"institution": 1, "course": 0, "bursary": 0}
