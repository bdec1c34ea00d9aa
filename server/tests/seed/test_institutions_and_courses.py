import re
from bisect import bisect_right
from collections import Counter

import pytest

from tsela.catalogue.enums import CourseCondition, InstitutionType, QualificationType, StudyField
from tsela.catalogue.scoring_methods import MAXIMUM_SCORES

UNDERGRADUATE_TYPES = {
    QualificationType.DEGREE,
    QualificationType.DIPLOMA,
    QualificationType.HIGHER_CERTIFICATE,
}
UNENCODED_CONDITIONS = {
    CourseCondition.UNLISTED_CONDITION,
    CourseCondition.UNNAMED_SUBJECT_MINIMUMS,
}
LEVEL_LOWER_BOUNDS = [0, 30, 40, 50, 60, 70, 80]
MIN_GUIDE_WORD_COUNT = 50
# A minimum below this fraction of its method's maximum was probably taken from another scale.
MIN_SCORE_FRACTION = 1 / 3


@pytest.fixture
def institutions(starter_catalogue):
    return starter_catalogue.institutions


@pytest.fixture
def courses(starter_catalogue):
    return starter_catalogue.courses


@pytest.fixture
def evaluable_courses(courses):
    """The courses for which the app can report that a learner qualifies."""
    return [
        course
        for course in courses
        if course.min_aps is not None and UNENCODED_CONDITIONS.isdisjoint(course.conditions)
    ]


def get_subject_options(course):
    return [option for group in course.required_subjects for option in group.any_of]


def select_institution_courses(institutions, courses, short_name):
    [institution_id] = [record.id for record in institutions if record.short_name == short_name]
    return [course for course in courses if course.institution_id == institution_id]


@pytest.mark.parametrize(
    ("institution_type", "expected_count"),
    [(InstitutionType.UNIVERSITY, 26), (InstitutionType.TVET, 50)],
)
def test_every_public_institution_has_courses(
    institutions, courses, institution_type, expected_count
):
    types_by_id = {institution.id: institution.type for institution in institutions}
    ids_with_courses = {course.institution_id for course in courses}

    counts = Counter(types_by_id[institution_id] for institution_id in ids_with_courses)

    assert counts[institution_type] == expected_count


def test_only_south_african_institutions_have_a_province(institutions):
    for institution in institutions:
        has_province = institution.province is not None
        assert has_province == (institution.country == "South Africa"), institution.name


@pytest.mark.parametrize(
    ("institution_type", "field_name"),
    [
        (InstitutionType.UNIVERSITY, "short_name"),
        (InstitutionType.UNIVERSITY, "scoring_method"),
        (InstitutionType.UNIVERSITY, "application_url"),
        (InstitutionType.UNIVERSITY, "closes_on"),
        (InstitutionType.PRIVATE, "registration_number"),
    ],
)
def test_institutions_have_the_fields_of_their_type(institutions, institution_type, field_name):
    for institution in institutions:
        if institution.type is institution_type:
            assert getattr(institution, field_name) is not None, institution.name


def test_institution_guides_reach_the_minimum_word_count(institutions):
    for institution in institutions:
        assert len(institution.guide.split()) >= MIN_GUIDE_WORD_COUNT, institution.name


def test_source_notes_contain_no_file_name(institutions, courses):
    for record in [*institutions, *courses]:
        assert not re.search(r"\.(csv|json|mjs|pdf|php|ts)\b", record.source_note), record.name


def test_course_names_are_unique_within_an_institution(courses):
    counts = Counter((course.institution_id, course.name.casefold()) for course in courses)

    assert [name for (_, name), count in counts.items() if count > 1] == []


def test_no_course_repeats_the_closing_date_of_its_institution(institutions, courses):
    closing_dates = {institution.id: institution.closes_on for institution in institutions}

    for course in courses:
        if course.closes_on is not None:
            assert course.closes_on != closing_dates[course.institution_id], course.name


def test_minimum_scores_fit_the_scale_of_their_method(evaluable_courses):
    for course in evaluable_courses:
        fraction = course.min_aps / MAXIMUM_SCORES[course.scoring_method]
        assert fraction >= MIN_SCORE_FRACTION, course.name


def test_minimum_percentages_fall_within_their_level(courses):
    for course in courses:
        for option in get_subject_options(course):
            if option.min_percent is not None:
                expected_level = bisect_right(LEVEL_LOWER_BOUNDS, option.min_percent)
                assert option.min_level == expected_level, course.name


def test_evaluable_courses_have_subject_requirements(evaluable_courses):
    assert [course.name for course in evaluable_courses if not course.required_subjects] == []


def test_evaluable_engineering_courses_list_mathematics_and_physical_sciences(evaluable_courses):
    for course in evaluable_courses:
        if course.field is StudyField.ENGINEERING:
            subject_codes = {option.subject_code for option in get_subject_options(course)}
            assert {"MATH", "PHYS_SCI"} <= subject_codes, course.name


@pytest.mark.parametrize(
    ("short_name", "subject_code_prefixes", "min_level"),
    [
        ("NMU", ("ENG", "AFR", "XHO"), 3),
        ("UKZN", ("ENG",), 4),
        ("UKZN", ("LO",), 4),
        ("UL", ("ENG",), 3),
        ("UL", ("LO",), 3),
    ],
)
def test_evaluable_courses_include_the_university_wide_minimum(
    institutions, evaluable_courses, short_name, subject_code_prefixes, min_level
):
    def enforces_minimum(group):
        return all(
            option.subject_code.startswith(subject_code_prefixes) and option.min_level >= min_level
            for option in group.any_of
        )

    for course in select_institution_courses(institutions, evaluable_courses, short_name):
        assert any(map(enforces_minimum, course.required_subjects)), course.name


def test_no_mut_course_is_evaluable(institutions, evaluable_courses):
    # MUT defines no points below 40%, so `eight_point_aps` may overstate its score.
    assert select_institution_courses(institutions, evaluable_courses, "MUT") == []


def test_disputed_courses_need_confirmation(courses):
    for course in courses:
        if CourseCondition.SOURCES_DISAGREE in course.conditions:
            assert course.needs_confirmation, course.name


def test_only_undergraduate_courses_have_mark_requirements(courses):
    actual = {course.qual_type for course in courses if course.min_aps or course.required_subjects}

    assert actual == UNDERGRADUATE_TYPES


def test_non_undergraduate_courses_have_entry_requirements_text(courses):
    for course in courses:
        if course.qual_type not in UNDERGRADUATE_TYPES:
            assert course.entry_requirements, course.name


def test_exactly_the_nated_courses_are_phasing_out(courses):
    for course in courses:
        is_phasing_out = CourseCondition.PHASING_OUT in course.conditions
        assert is_phasing_out == (course.qual_type is QualificationType.NATED), course.name
