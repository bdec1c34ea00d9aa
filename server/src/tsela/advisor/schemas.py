"""The request and response of `POST /advisor`. Lengths count Unicode code points."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tsela.catalogue.enums import RecordKind, Role
from tsela.schemas import ApiModel
from tsela.sync.row_data import ApsSubject, Language, ReflectionData

MAX_MESSAGE_LENGTH = 1_000
MAX_REPLY_LENGTH = 4_000


class RecordReference(ApiModel):
    kind: RecordKind
    id: UUID


class AdvisorHistoryMessage(ApiModel):
    role: Literal["user", "assistant"]
    content: str = Field(max_length=MAX_REPLY_LENGTH)


class AdvisorAps(ApiModel):
    total: int = Field(ge=0, le=42)
    subjects: list[ApsSubject] = Field(max_length=7)


class AdvisorProfile(ApiModel):
    role: Role
    grade: Annotated[int, Field(ge=9, le=12)] | None = None
    aps: AdvisorAps | None = None
    saved_items: list[RecordReference] = Field(
        default_factory=list, max_length=50, description="At most 50, newest first."
    )


class AdvisorRequest(ApiModel):
    message: str = Field(max_length=MAX_MESSAGE_LENGTH, pattern=r"\S")
    history: list[AdvisorHistoryMessage] = Field(
        default_factory=list, max_length=10, description="At most 10 messages, oldest first."
    )
    installation_id: UUID | None = Field(default=None, description="Keys a guest's daily quota.")
    language: Language | None = None
    record: RecordReference | None = Field(
        default=None, description="The record that the user is asking about."
    )
    profile: AdvisorProfile | None = None
    reflection: ReflectionData | None = None


class AdvisorResponse(ApiModel):
    reply: str = Field(max_length=MAX_REPLY_LENGTH, description="Always fits a `history` message.")
    references: list[RecordReference]
    remaining_messages: int
