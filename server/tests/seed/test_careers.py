import re

import pytest

from tsela.catalogue.enums import Demand, QualificationType

RATING_ORDER = "RIASEC"


@pytest.fixture(scope="module")
def careers(starter_catalogue):
    return starter_catalogue.careers


@pytest.fixture(scope="module")
def courses_by_career_title(starter_catalogue):
    courses_by_id = {course.id: course for course in starter_catalogue.courses}
    return {
        career.title: [courses_by_id[course_id] for course_id in career.course_ids]
        for career in starter_catalogue.careers
    }


def test_seed_publishes_every_career(careers):
    assert len(careers) == 404


@pytest.mark.parametrize("field_name", ["title", "summary", "tasks", "qualifications"])
def test_text_is_unique_to_each_career(careers, field_name):
    assert len({getattr(career, field_name) for career in careers}) == len(careers)


def test_summaries_have_15_to_28_words(careers):
    for career in careers:
        assert 15 <= len(career.summary.split()) <= 28, career.title


def test_each_career_lists_four_tasks(careers):
    for career in careers:
        assert len(career.tasks.splitlines()) == 4, career.title


def test_salary_ranges_are_rounded_to_1000_rand(careers):
    for career in careers:
        assert 0 < career.salary_min_zar < career.salary_max_zar, career.title
        assert career.salary_min_zar % 1000 == career.salary_max_zar % 1000 == 0, career.title


def test_demand_from_a_national_list_is_high(careers):
    assert {career.demand for career in careers if not career.is_demand_estimate} == {Demand.HIGH}


def test_source_notes_disclose_estimated_demand(careers):
    for career in careers:
        is_disclosed = "Demand is an AI estimate" in career.source_note
        assert is_disclosed == career.is_demand_estimate, career.title


def test_source_notes_credit_onet(careers):
    for career in careers:
        assert "O*NET" in career.source_note, career.title


def test_interest_codes_have_the_three_highest_ratings(careers):
    for career in careers:
        ratings_by_code = dict(zip(RATING_ORDER, career.interest_ratings, strict=True))
        expected = sorted(career.interest_ratings, reverse=True)[:3]
        assert [ratings_by_code[code] for code in career.interest_codes] == expected, career.title


def test_at_least_90_percent_of_careers_link_to_a_course(careers):
    linked_count = sum(1 for career in careers if career.course_ids)
    assert linked_count >= 0.9 * len(careers)


@pytest.mark.parametrize(
    ("title", "name_pattern"),
    [
        ("Advocate", r"LLB|Bachelor of Laws"),
        ("Civil Engineer", r"^(?!.*Tech).*Civil"),
        ("Electrician", r"Electric"),
        ("General Practitioner (Doctor)", r"MBChB|Medicine.*Surgery"),
        ("Ship's Deck Officer", r"\bNautical"),
        ("Sport or Fitness Centre Manager", r"\bSport"),
    ],
)
def test_linked_courses_match_the_discipline(courses_by_career_title, title, name_pattern):
    course_names = [course.name for course in courses_by_career_title[title]]
    assert course_names
    assert [name for name in course_names if not re.search(name_pattern, name)] == []


@pytest.mark.parametrize(
    ("title", "expected_type"),
    [
        ("Civil Engineer", QualificationType.DEGREE),
        ("Civil Engineering Technician", QualificationType.DIPLOMA),
        ("Professional Nurse", QualificationType.DEGREE),
    ],
)
def test_linked_courses_match_the_qualification_type(courses_by_career_title, title, expected_type):
    assert {course.qual_type for course in courses_by_career_title[title]} == {expected_type}
