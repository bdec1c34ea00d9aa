"""The editable fields of each record kind, with their validation rules."""

import re
from datetime import date, timedelta
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from tsela.catalogue import enums
from tsela.catalogue.scoring_methods import MAXIMUM_SCORES, ScoringMethod
from tsela.catalogue.subjects import SubjectCode
from tsela.schemas import ApiModel

MAX_WINDOW_LENGTH = timedelta(days=366)
MAX_MARKDOWN_LENGTH = 30_000

UnixLineEndings = AfterValidator(lambda text: re.sub(r"\r\n?", "\n", text))

Code = Annotated[str, Field(min_length=1, max_length=40)]
Name = Annotated[str, Field(min_length=1, max_length=200)]
Paragraph = Annotated[str, Field(min_length=1, max_length=2_000), UnixLineEndings]
Markdown = Annotated[str, Field(min_length=1, max_length=MAX_MARKDOWN_LENGTH), UnixLineEndings]
WebUrl = Annotated[str, Field(max_length=500, pattern=r"^https?://[^\s/]+\S*$")]
RandAmount = Annotated[int, Field(ge=0, le=100_000_000)]
Percent = Annotated[int, Field(ge=0, le=100)]
Level = Annotated[int, Field(ge=1, le=7)]
Score = Annotated[float, Field(gt=0)]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2099, 12, 31))]
Deduplicated = AfterValidator(lambda items: list(dict.fromkeys(items)))


class RecordFields(ApiModel):
    model_config = ConfigDict(str_strip_whitespace=True)

    source_note: Paragraph


class ApplicationWindowFields(RecordFields):
    opens_on: CalendarDate | None
    closes_on: CalendarDate | None
    needs_confirmation: bool = Field(
        default=False, description="The facts are recalled, unconfirmed or from one source."
    )

    @field_validator("closes_on")
    @classmethod
    def check_window(cls, closes_on: date | None, info: ValidationInfo) -> date | None:
        opens_on = info.data.get("opens_on")
        if closes_on is None or opens_on is None:
            return closes_on
        dates = {"closes_on": str(closes_on), "opens_on": str(opens_on)}
        if closes_on < opens_on:
            raise PydanticCustomError(
                "closes_before_opening",
                "closes_on ({closes_on}) must not precede opens_on ({opens_on})",
                dates,
            )
        if closes_on - opens_on > MAX_WINDOW_LENGTH:
            raise PydanticCustomError(
                "window_too_long",
                "closes_on ({closes_on}) must be within a year of opens_on ({opens_on})",
                dates,
            )
        return closes_on


class InstitutionFields(ApplicationWindowFields):
    name: Name
    short_name: Code | None
    type: enums.InstitutionType
    province: enums.Province | None
    country: Name
    city: Name | None
    website: WebUrl | None
    application_url: WebUrl | None
    application_channel: enums.ApplicationChannel | None
    application_fee_zar: RandAmount | None
    registration_number: Code | None
    scoring_method: ScoringMethod | None = Field(description="The scale of most of its courses.")
    guide: Markdown


class SubjectOption(ApiModel):
    subject_code: SubjectCode
    min_level: Level
    min_percent: Percent | None = Field(
        default=None,
        exclude_if=lambda value: value is None,
        description="Set when the minimum falls inside a level, such as 65%.",
    )


class SubjectGroup(ApiModel):
    any_of: list[SubjectOption] = Field(min_length=1, max_length=len(SubjectCode))


class CourseFields(ApplicationWindowFields):
    institution_id: UUID
    name: Name
    qual_type: enums.QualificationType
    field: enums.StudyField
    qualification_code: Code | None
    duration_years: Annotated[float, Field(gt=0, le=10)] | None
    scoring_method: ScoringMethod = ScoringMethod.STANDARD_APS
    min_aps: Score | None
    min_aps_with_maths_literacy: Score | None
    min_aps_with_technical_maths: Score | None
    required_subjects: list[SubjectGroup] = Field(max_length=20)
    conditions: Annotated[list[enums.CourseCondition], Field(max_length=20), Deduplicated]
    entry_requirements: Paragraph | None

    @field_validator("min_aps", "min_aps_with_maths_literacy", "min_aps_with_technical_maths")
    @classmethod
    def check_score_scale(cls, score: float | None, info: ValidationInfo) -> float | None:
        method = info.data.get("scoring_method")
        if score is not None and method is not None and score > MAXIMUM_SCORES[method]:
            raise PydanticCustomError(
                "score_above_maximum",
                "score ({score}) must not exceed the maximum of {method} ({maximum})",
                {"score": f"{score:g}", "method": str(method), "maximum": MAXIMUM_SCORES[method]},
            )
        return score


class CareerFields(RecordFields):
    title: Name
    field: enums.StudyField
    summary: Paragraph
    tasks: Paragraph = Field(description="Typical work, one task per line.")
    school_subjects: Paragraph | None
    qualifications: Paragraph
    registration: Paragraph | None
    salary_min_zar: RandAmount
    salary_max_zar: RandAmount
    demand: enums.Demand
    is_demand_estimate: bool = True
    interest_codes: Annotated[
        list[enums.InterestCode], Field(min_length=1, max_length=3), Deduplicated
    ]
    interest_ratings: list[Annotated[float, Field(ge=1, le=7)]] = Field(
        min_length=6, max_length=6, description="In the order R, I, A, S, E, C."
    )
    course_ids: list[UUID] = Field(max_length=300)

    @field_validator("salary_max_zar")
    @classmethod
    def check_salary_range(cls, maximum: int, info: ValidationInfo) -> int:
        minimum = info.data.get("salary_min_zar")
        if minimum is not None and maximum < minimum:
            raise PydanticCustomError(
                "salary_below_minimum",
                "salary_max_zar ({maximum}) must not be below salary_min_zar ({minimum})",
                {"maximum": maximum, "minimum": minimum},
            )
        return maximum

    @field_validator("course_ids")
    @classmethod
    def sort_course_ids(cls, course_ids: list[UUID]) -> list[UUID]:
        """The links are a set, so a different order must not count as a change."""
        return sorted(set(course_ids))


class BursaryFields(ApplicationWindowFields):
    title: Name
    funder: Name
    fields: Annotated[
        list[enums.StudyField | Literal["any"]], Field(min_length=1, max_length=20), Deduplicated
    ]
    study_levels: Annotated[list[enums.StudyLevel], Field(max_length=4), Deduplicated]
    value_text: Paragraph | None
    eligibility: Paragraph | None = Field(description="One condition per line.")
    documents: list[Name] = Field(max_length=30)
    min_average_percent: Percent | None
    household_income_max_zar: RandAmount | None = Field(description="Per year.")
    url: WebUrl | None
    is_listing_url: bool = Field(default=False, description="`url` is an aggregator's page.")
    is_featured: bool = False


class ResourceFields(RecordFields):
    title: Name
    summary: Paragraph
    topic: enums.ResourceTopic
    audience: Annotated[list[enums.Role], Field(min_length=1, max_length=5), Deduplicated]
    body: Markdown
