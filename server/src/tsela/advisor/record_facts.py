"""States a catalogue record compactly for the model, with the unit or scale of each number."""

from dataclasses import dataclass
from datetime import date

from tsela.advisor.schemas import RecordReference
from tsela.catalogue.enums import CourseCondition, QualificationType, StudyField
from tsela.catalogue.fields import SubjectGroup
from tsela.catalogue.models import Bursary, Career, CatalogueRecord, Course, Institution, Resource
from tsela.catalogue.scoring_methods import MAXIMUM_SCORES

Facts = dict[str, object]

POSTGRADUATE_TYPES = (QualificationType.POSTGRADUATE, QualificationType.MBA)
MAX_TEXT_LENGTH = 450
MAX_LISTED_SUBJECT_COUNT = 5


@dataclass(frozen=True)
class RetrievedRecord:
    reference: RecordReference
    facts: Facts


def truncate_text(text: str, max_length: int) -> str:
    """Cut at a space where there is one, because part of a number or date is a different value."""
    if len(text) <= max_length:
        return text
    return text[: max_length - 1].rsplit(" ", 1)[0] + "…"


def omit_empty_values(facts: Facts) -> Facts:
    return {name: value for name, value in facts.items() if value}


def describe_record(record: CatalogueRecord, today: date) -> Facts:
    facts: Facts = {"title": record.title}
    match record:
        case Course():
            facts |= describe_course(record, today)
        case Career():
            facts |= describe_career(record)
        case Institution():
            facts |= describe_institution(record, today)
        case Bursary():
            facts |= describe_bursary(record, today)
        case Resource():
            facts["summary"] = record.summary
    return {
        name: truncate_text(value, MAX_TEXT_LENGTH) if isinstance(value, str) else value
        for name, value in omit_empty_values(facts).items()
    }


def describe_course(course: Course, today: date) -> Facts:
    method = course.scoring_method
    score_template = f"{{:g}} of {MAXIMUM_SCORES[method]:g} on the {method} scale"
    groups = [SubjectGroup.model_validate(group) for group in course.required_subjects]
    return {
        "institution": course.institution.title,
        "location": course.institution.province or course.institution.country,
        "type": course.qual_type,
        "years": course.duration_years,
        "minScore": format_number(score_template, course.min_aps),
        "withMathsLiteracy": format_number(score_template, course.min_aps_with_maths_literacy),
        "withTechnicalMaths": format_number(score_template, course.min_aps_with_technical_maths),
        "requiredSubjects": [describe_subject_group(group) for group in groups],
        "otherConditions": course.conditions,
        "entryRequirements": course.entry_requirements,
        **describe_course_window(course, today),
        "source": course.source_note,
    }


def describe_subject_group(group: SubjectGroup) -> str:
    options = [
        f"{option.subject_code} {option.min_percent}%"
        if option.min_percent
        else f"{option.subject_code} level {option.min_level}"
        for option in group.any_of
    ]
    if len(options) > MAX_LISTED_SUBJECT_COUNT:
        return f"one of {len(options)} subjects, such as {options[0]}"
    return " or ".join(options)


def describe_course_window(course: Course, today: date) -> Facts:
    """An undergraduate course inherits each date that it does not state from its institution."""
    fallback = course if course.qual_type in POSTGRADUATE_TYPES else course.institution
    opens_on = course.opens_on or fallback.opens_on
    closes_on = course.closes_on or fallback.closes_on
    is_inherited = closes_on != course.closes_on
    has_selection = (
        course.field is StudyField.HEALTH or CourseCondition.SELECTION_STEP in course.conditions
    )
    return {
        "applications": describe_window(opens_on, closes_on, today),
        "mayCloseEarlier": is_inherited and has_selection,
        "needsConfirmation": course.needs_confirmation
        or (is_inherited and fallback.needs_confirmation),
    }


def describe_window(opens_on: date | None, closes_on: date | None, today: date) -> str:
    if closes_on is None:
        return "closing date not announced"
    if closes_on < today:
        return f"closed on {closes_on}; next dates not announced"
    if opens_on is None:
        return f"closing date {closes_on}"
    return f"from {opens_on} to {closes_on}"


def describe_career(career: Career) -> Facts:
    return {
        "summary": career.summary,
        "schoolSubjects": career.school_subjects,
        "qualifications": career.qualifications,
        "registration": career.registration,
        "estimatedSalary": f"R{career.salary_min_zar} to R{career.salary_max_zar} a month",
        "estimatedDemand" if career.is_demand_estimate else "demand": career.demand,
    }


def describe_institution(institution: Institution, today: date) -> Facts:
    return {
        "type": institution.type,
        "city": institution.city,
        "location": institution.province or institution.country,
        "applications": describe_window(institution.opens_on, institution.closes_on, today),
        "applicationChannel": institution.application_channel,
        "applicationFee": format_number("R{}", institution.application_fee_zar),
        "url": institution.application_url or institution.website,
        "needsConfirmation": institution.needs_confirmation,
    }


def describe_bursary(bursary: Bursary, today: date) -> Facts:
    return {
        "funder": bursary.funder,
        "fields": bursary.fields,
        "studyLevels": bursary.study_levels,
        "covers": bursary.value_text,
        "eligibility": bursary.eligibility,
        "documents": "; ".join(bursary.documents),
        "minAverage": format_number("{}%", bursary.min_average_percent),
        "maxHouseholdIncome": format_number("R{} a year", bursary.household_income_max_zar),
        "applications": describe_window(bursary.opens_on, bursary.closes_on, today),
        "needsConfirmation": bursary.needs_confirmation,
    }


def format_number(template: str, value: float | None) -> str | None:
    return None if value is None else template.format(value)
