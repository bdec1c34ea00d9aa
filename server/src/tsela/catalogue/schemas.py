"""The catalogue as `GET /catalogue` sends it."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from tsela.catalogue import fields
from tsela.catalogue.enums import RecordKind
from tsela.catalogue.markdown import render_markdown
from tsela.schemas import ApiModel

RenderedMarkdown = Annotated[
    str, AfterValidator(render_markdown), Field(description="Sanitised HTML.")
]


class Attachment(ApiModel):
    """A PDF, served at `/catalogue/attachments/{id}`."""

    id: UUID
    file_name: str
    size_bytes: int


class RecordIdentity(ApiModel):
    id: UUID
    updated_at: datetime


class Institution(fields.InstitutionFields, RecordIdentity):
    guide: RenderedMarkdown
    attachment: Attachment | None


class Course(fields.CourseFields, RecordIdentity):
    pass


class Career(fields.CareerFields, RecordIdentity):
    pass


class Bursary(fields.BursaryFields, RecordIdentity):
    attachment: Attachment | None


class Resource(fields.ResourceFields, RecordIdentity):
    body: RenderedMarkdown


class RetiredRecord(ApiModel):
    kind: RecordKind
    id: UUID
    title: str


class CatalogueResponse(ApiModel):
    careers: list[Career]
    institutions: list[Institution]
    courses: list[Course]
    bursaries: list[Bursary]
    resources: list[Resource]
    retired_records: list[RetiredRecord]
    next_cursor: datetime = Field(description="The `since` value of the next request.")
    dataset_id: UUID = Field(description="When it changes, earlier cursors are invalid.")
