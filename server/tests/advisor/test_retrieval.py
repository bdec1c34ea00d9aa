from uuid import uuid4

import pytest

from tests.factories import create_record, update_record


@pytest.fixture
def fetch_record_ids(guest_client):
    def fetch(message, **values):
        response = guest_client.post("/advisor", json={"message": message, **values})
        return [reference["id"] for reference in response.raise_for_status().json()["references"]]

    return fetch


@pytest.fixture
def add_record(session):
    return lambda kind, **values: str(create_record(session, kind, **values).id)


@pytest.fixture
def nursing_course_ids(add_record):
    institutions = [
        ("University of Johannesburg", "UJ", "Johannesburg", "Gauteng"),
        ("University of Pretoria", "UP", "Pretoria", "Gauteng"),
        ("Durban University of Technology", "DUT", "Durban", "KwaZulu-Natal"),
    ]
    course_ids = {}
    for name, short_name, city, province in institutions:
        institution_id = add_record(
            "institution", name=name, short_name=short_name, city=city, province=province
        )
        course_ids[short_name] = add_record(
            "course", name="Bachelor of Nursing", field="health", institution_id=institution_id
        )
    return course_ids


@pytest.mark.parametrize(
    ("message", "expected_institution"),
    [
        ("nursing at uj", "UJ"),
        ("NURSING IN JOBURG", "UJ"),
        ("nursing at tuks", "UP"),
        ("UP nursing", "UP"),
        ("can i do nursing with maths lit in kzn", "DUT"),
        ("i grew up in durban and like nursing", "DUT"),
        ("nursng at dut", "DUT"),
    ],
)
def test_named_institution_or_location_ranks_first(
    fetch_record_ids, nursing_course_ids, message, expected_institution
):
    assert fetch_record_ids(message)[0] == nursing_course_ids[expected_institution]


def test_follow_up_takes_its_topic_from_the_history(fetch_record_ids, nursing_course_ids):
    history = [{"role": "user", "content": "nursing at uj"}]

    assert fetch_record_ids("and at dut?", history=history)[0] == nursing_course_ids["DUT"]


@pytest.mark.usefixtures("nursing_course_ids")
def test_new_topic_outranks_the_history(fetch_record_ids, add_record):
    career_id = add_record("career", title="Geologist")
    history = [{"role": "user", "content": "nursing at uj"}]

    assert fetch_record_ids("what is a geologist", history=history)[0] == career_id


@pytest.mark.parametrize("status", ["draft", "retired"])
def test_unpublished_record_is_never_used(fetch_record_ids, add_record, status):
    reference = {"kind": "career", "id": add_record("career", status=status)}
    profile = {"role": "learner", "savedItems": [reference]}

    assert fetch_record_ids("my saved geologist", record=reference, profile=profile) == []


def test_course_of_a_retired_institution_is_never_used(fetch_record_ids, add_record):
    institution_id = add_record("institution", status="retired")
    course_id = add_record("course", name="Geologist Diploma", institution_id=institution_id)
    career_id = add_record("career", title="Geologist", course_ids=[course_id])

    assert fetch_record_ids("geologist at karoo university") == [career_id]


def test_draft_bursary_is_not_offered_as_funding(fetch_record_ids, add_record):
    add_record("bursary", status="draft")

    assert fetch_record_ids("i need a bursary") == []


def test_local_bursary_is_not_offered_for_study_abroad(fetch_record_ids, add_record):
    add_record("bursary", is_featured=True)
    abroad_id = add_record("bursary", eligibility="You will study abroad")

    assert fetch_record_ids("funding to study overseas") == [abroad_id]


def test_edit_is_searchable_immediately(fetch_record_ids, session):
    institution = create_record(session, "institution")
    fetch_record_ids("kru")

    update_record(session, "institution", institution, short_name="KRU")

    assert fetch_record_ids("kru") == [str(institution.id)]


def test_asked_record_precedes_its_related_courses(fetch_record_ids, add_record):
    course_id = add_record("course", name="BPharm")
    career_id = add_record("career", title="Pharmacist", course_ids=[course_id])

    actual = fetch_record_ids("tell me more", record={"kind": "career", "id": career_id})

    assert actual == [career_id, course_id]


def test_unknown_asked_record_is_ignored(fetch_record_ids):
    assert fetch_record_ids("hi", record={"kind": "course", "id": str(uuid4())}) == []


def test_saved_item_outranks_equal_matches(fetch_record_ids, nursing_course_ids):
    saved_id = nursing_course_ids["UP"]
    profile = {"role": "learner", "savedItems": [{"kind": "course", "id": saved_id}]}

    assert fetch_record_ids("nursing", profile=profile)[0] == saved_id


def test_question_about_saved_items_returns_them(fetch_record_ids, add_record):
    bursary_id = add_record("bursary")
    profile = {"role": "learner", "savedItems": [{"kind": "bursary", "id": bursary_id}]}

    assert fetch_record_ids("compare what i saved", profile=profile) == [bursary_id]


@pytest.mark.parametrize(
    ("message", "expected_type"), [("psychology", "degree"), ("psych postgrad", "postgraduate")]
)
def test_undergraduate_ranks_first_unless_postgraduate_is_meant(
    fetch_record_ids, add_record, message, expected_type
):
    course_ids = {
        qual_type: add_record("course", name="Psychology", qual_type=qual_type)
        for qual_type in ("degree", "postgraduate")
    }

    assert fetch_record_ids(message)[0] == course_ids[expected_type]


def test_synonym_finds_the_catalogue_name(fetch_record_ids, add_record):
    course_id = add_record("course", name="Bachelor of Medicine and Surgery")

    assert fetch_record_ids("i wanna be a doctor") == [course_id]


def test_activity_finds_its_worker(fetch_record_ids, add_record):
    career_id = add_record("career", title="Welder")

    assert fetch_record_ids("welding") == [career_id]


@pytest.mark.parametrize("message", ["agric", "bsc"])
def test_abbreviation_finds_the_full_name(fetch_record_ids, add_record, message):
    course_id = add_record("course", name="Bachelor of Science in Agriculture")

    assert fetch_record_ids(message) == [course_id]


def test_negated_topic_is_not_searched(fetch_record_ids, add_record):
    add_record("career", title="Accountant")
    career_id = add_record("career", title="Chef")

    assert fetch_record_ids("i dont want to be an accountant, maybe a chef") == [career_id]


def test_school_subject_does_not_match_a_course_name(fetch_record_ids, add_record):
    add_record("course", name="BSc Mathematics")

    assert fetch_record_ids("what can i study without maths") == []


@pytest.mark.usefixtures("nursing_course_ids")
def test_funding_question_prefers_the_field_of_its_topic(fetch_record_ids, add_record):
    law_id = add_record("bursary", fields=["law"])
    health_id = add_record("bursary", fields=["health"])

    actual = fetch_record_ids("bursaries for nursing")

    assert {law_id, health_id}.intersection(actual) == {health_id}


def test_many_matching_courses_leave_room_for_another_kind(fetch_record_ids, add_record):
    for _ in range(7):
        add_record("course", name="Geology")
    career_id = add_record("career", qualifications="A BSc in Geology.")

    assert career_id in fetch_record_ids("geology")


@pytest.mark.parametrize("text", ["'", "a & (b | !c):*", "100% _x_ \\", "<->", '"', "日本語 😀"])
def test_search_operators_are_plain_text(fetch_record_ids, add_record, text):
    guide_id = add_record("resource", title="Geology")

    assert fetch_record_ids(f"geology {text}") == [guide_id]
