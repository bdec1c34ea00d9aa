"""The requests and responses of the editor's record routes."""

from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from tsela.catalogue.enums import RecordKind, RecordStatus
from tsela.catalogue.fields import (
    MAX_MARKDOWN_LENGTH,
    BursaryFields,
    CareerFields,
    CourseFields,
    InstitutionFields,
    ResourceFields,
    SubjectGroup,
)
from tsela.catalogue.schemas import Attachment
from tsela.schemas import ApiModel

MAX_PAGE_SIZE = 100

PageSize = Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)]


class RecordQuery(ApiModel):
    search: str = Field(default="", max_length=200, description="Every word must match.")
    status: RecordStatus | None = None
    needs_review: bool = Field(
        default=False, description="Only published records whose own closing date has passed."
    )
    ids: list[UUID] = Field(
        default=[], max_length=MAX_PAGE_SIZE, description="Only these records: `ids=a&ids=b`."
    )
    offset: int = Field(default=0, ge=0, le=10_000_000)
    limit: PageSize = 50


class CourseQuery(RecordQuery):
    institution_id: UUID | None = None
    has_own_dates: bool | None = Field(
        default=None, description="Whether the course stores an opening or closing date."
    )


class RecordSummary(ApiModel):
    id: UUID
    title: str
    subtitle: str = Field(description="The institution, funder, location or summary.")
    status: RecordStatus
    updated_at: datetime
    closes_on: date | None = Field(description="The record's own date, never an inherited one.")


class RecordPage(ApiModel):
    items: list[RecordSummary]
    total: int


class NeedsReviewCounts(ApiModel):
    institution: int
    course: int
    bursary: int


class EditorRecord(ApiModel):
    id: UUID
    key: str
    status: RecordStatus
    updated_at: datetime


class EditorCareer(EditorRecord):
    fields: CareerFields


class EditorInstitution(EditorRecord):
    fields: InstitutionFields
    attachment: Attachment | None


class EditorCourse(EditorRecord):
    fields: CourseFields


class EditorBursary(EditorRecord):
    fields: BursaryFields
    attachment: Attachment | None


class EditorResource(EditorRecord):
    fields: ResourceFields


class RecordVersion(ApiModel):
    updated_at: AwareDatetime = Field(description="Exactly as it was read; a stale one gets 409.")


# An update is flat, so that an error's path is the form's field name, as it is on creation.
class CareerUpdate(CareerFields, RecordVersion):
    pass


class InstitutionUpdate(InstitutionFields, RecordVersion):
    pass


class CourseUpdate(CourseFields, RecordVersion):
    pass


class BursaryUpdate(BursaryFields, RecordVersion):
    pass


class ResourceUpdate(ResourceFields, RecordVersion):
    pass


FieldValue = (
    bool | int | float | str | list[str] | list[float] | list[SubjectGroup] | Attachment | None
)


class FieldChange(ApiModel):
    field: str = Field(description="The camelCase name of a field, `status` or `attachment`.")
    old_value: FieldValue
    new_value: FieldValue


class ChangeAction(StrEnum):
    CREATED = auto()
    UPDATED = auto()
    PUBLISHED = auto()
    RETIRED = auto()


class ChangeLogQuery(ApiModel):
    record_id: UUID | None = None
    cursor: int | None = Field(
        default=None, ge=0, le=2**53, description="The `nextCursor` of the previous page."
    )
    limit: PageSize = 30


class ChangeLogItem(ApiModel):
    id: int
    record_kind: RecordKind
    record_id: UUID
    record_title: str
    action: ChangeAction
    editor_email: str | None = Field(description="Null for a command or a deleted account.")
    changed_at: datetime
    changes: list[FieldChange]


class ChangeLogPage(ApiModel):
    items: list[ChangeLogItem]
    next_cursor: int | None


class MarkdownPreviewRequest(ApiModel):
    markdown: str = Field(max_length=MAX_MARKDOWN_LENGTH)


class MarkdownPreview(ApiModel):
    html: str


class ExportLink(ApiModel):
    path: str = Field(description="Append it to the API's address and open it in a browser.")
    expires_at: datetime
