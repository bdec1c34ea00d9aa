"""The request and response of `PUT /sync`."""

from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, PlainValidator, TypeAdapter, ValidationError
from typing_extensions import TypeAliasType

from tsela.schemas import ApiModel
from tsela.sync import row_data
from tsela.sync.timestamps import Timestamp

MAX_CHANGE_COUNT = 500


class BaseChange(ApiModel):
    id: UUID
    updated_at: Timestamp


class ProfileChange(BaseChange):
    kind: Literal["profile"]
    data: row_data.ProfileData | None


class ApsResultChange(BaseChange):
    kind: Literal["apsResult"]
    data: row_data.ApsResultData | None


class AssessmentRunChange(BaseChange):
    kind: Literal["assessmentRun"]
    data: row_data.AssessmentRunData | None


class ReflectionChange(BaseChange):
    kind: Literal["reflection"]
    data: row_data.ReflectionData | None


class SavedItemChange(BaseChange):
    kind: Literal["savedItem"]
    data: row_data.SavedItemData | None


class ApplicationChange(BaseChange):
    kind: Literal["application"]
    data: row_data.ApplicationData | None


# `TypeAliasType` gives the union a name in the OpenAPI document.
SyncChange = TypeAliasType(
    "SyncChange",
    Annotated[
        ProfileChange
        | ApsResultChange
        | AssessmentRunChange
        | ReflectionChange
        | SavedItemChange
        | ApplicationChange,
        Field(discriminator="kind"),
    ],
)
CHANGE_ADAPTER: TypeAdapter[SyncChange] = TypeAdapter(SyncChange)


class RejectionReason(StrEnum):
    INVALID = auto()
    QUOTA_EXCEEDED = auto()


class ChangeKey(ApiModel):
    """Plain strings, because an unknown `kind` or a malformed `id` is also rejected alone."""

    model_config = ConfigDict(extra="ignore")

    kind: str = Field(max_length=100)
    id: str = Field(max_length=100)


class RejectedChange(ChangeKey):
    reason: RejectionReason


def parse_change(value: object) -> SyncChange | RejectedChange:
    """Fail the whole request only when `value` has no `kind` and `id` to report it by."""
    try:
        return CHANGE_ADAPTER.validate_python(value)
    except ValidationError:
        key = ChangeKey.model_validate(value)
        return RejectedChange(kind=key.kind, id=key.id, reason=RejectionReason.INVALID)


ParsedChange = Annotated[
    SyncChange | RejectedChange, PlainValidator(parse_change, json_schema_input_type=SyncChange)
]


class SyncRequest(ApiModel):
    cursor: int = Field(ge=0, description="The `cursor` of the previous response, or 0.")
    changes: list[ParsedChange] = Field(max_length=MAX_CHANGE_COUNT)


class SyncResponse(ApiModel):
    cursor: int = Field(description="Replaces the stored cursor, even when it is lower.")
    changes: list[SyncChange] = Field(
        description="Rows changed after the request's cursor, and the winner over each lost write."
    )
    rejected_changes: list[RejectedChange] = Field(
        description="Every change of the request that is not listed here is acknowledged."
    )
    has_more: bool = Field(description="Another request with `cursor` returns further rows.")
    dataset_id: UUID
