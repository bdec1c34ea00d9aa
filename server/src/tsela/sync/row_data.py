"""The content of each kind of row that a phone syncs."""

from datetime import date
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tsela.catalogue.enums import InterestCode, Role
from tsela.catalogue.fields import Level, Name, Percent
from tsela.catalogue.subjects import SubjectCode
from tsela.schemas import ApiModel
from tsela.sync.timestamps import Timestamp

FreeText = Annotated[str, Field(max_length=5_000)]


class Language(StrEnum):
    ENGLISH = "en"
    AFRIKAANS = "af"
    ISIZULU = "zu"
    ISIXHOSA = "xh"


class ProfileData(ApiModel):
    role: Role
    grade: Annotated[int, Field(ge=9, le=12)] | None
    child_name: Annotated[str, Field(max_length=60)] | None
    language: Language


class ApsSubject(ApiModel):
    subject_code: SubjectCode
    percent: Percent
    level: Level


class ApsResultData(ApiModel):
    subjects: list[ApsSubject] = Field(max_length=7)
    total: int = Field(ge=0, le=42)
    created_at: Timestamp


class AssessmentRunData(ApiModel):
    answers: list[Annotated[int, Field(ge=1, le=5)]] = Field(max_length=30)
    interest_scores: dict[InterestCode, Annotated[int, Field(ge=0, le=25)]]
    completed_at: Timestamp | None


class ReflectionData(ApiModel):
    step1: FreeText
    step2: FreeText
    step3: FreeText
    step4: FreeText
    step5: FreeText


class SavedItemKind(StrEnum):
    CAREER = auto()
    COURSE = auto()
    BURSARY = auto()
    INSTITUTION = auto()


class SavedItemData(ApiModel):
    kind: SavedItemKind
    ref_id: UUID
    title: Name
    saved_at: Timestamp


class ApplicationKind(StrEnum):
    COURSE = auto()
    BURSARY = auto()
    OTHER = auto()


class ApplicationStatus(StrEnum):
    PLANNED = "planned"
    IN_PROGRESS = "inProgress"
    SUBMITTED = "submitted"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class ChecklistItem(ApiModel):
    id: UUID
    text: Name
    done: bool
    due_on: date | None


class ApplicationData(ApiModel):
    kind: ApplicationKind
    ref_id: UUID | None
    title: Name
    deadline: date
    is_deadline_expected: bool
    catalogue_closes_on: date | None = Field(description="The catalogue date that was last seen.")
    status: ApplicationStatus
    checklist: list[ChecklistItem] = Field(max_length=50)
    remind7d: bool = Field(alias="remind7d")
    remind1d: bool = Field(alias="remind1d")
    notes: FreeText
