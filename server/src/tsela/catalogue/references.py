"""Checks the references from one record to others."""

from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.orm import Session

from tsela.catalogue.enums import RecordStatus
from tsela.catalogue.fields import RecordFields
from tsela.catalogue.models import CatalogueRecord, Course
from tsela.catalogue.record_types import RECORD_TYPES, RecordType
from tsela.errors import FieldError

ReferenceStatuses = dict[UUID, RecordStatus]


def load_reference_statuses(session: Session, record_type: RecordType) -> ReferenceStatuses:
    """Return the status of every record to which a record of `record_type` may refer."""
    if record_type.reference is None:
        return {}
    model = RECORD_TYPES[record_type.reference.target_kind].model
    return {row.id: row.status for row in session.execute(select(model.id, model.status))}


def find_reference_error(
    record_type: RecordType,
    stored_record: CatalogueRecord | None,
    fields: RecordFields,
    statuses: ReferenceStatuses,
) -> FieldError | None:
    reference = record_type.reference
    if reference is None:
        return None
    value = getattr(fields, reference.field_name)
    for target_id in value if isinstance(value, list) else [value]:
        if target_id not in statuses:
            return FieldError(
                field=to_camel(reference.field_name),
                type="unknown_reference",
                message=f"no {reference.target_kind} has the id {target_id}",
            )
        if statuses[target_id] is RecordStatus.DRAFT and is_course_move(stored_record, target_id):
            # No delta mentions a draft institution's courses, so phones would keep the old copy.
            return FieldError(
                field=to_camel(reference.field_name),
                type="draft_reference",
                message="only a draft course can move to a draft institution",
            )
    return None


def is_course_move(record: CatalogueRecord | None, institution_id: UUID) -> bool:
    """Whether `record` is a published or retired course of another institution."""
    return (
        isinstance(record, Course)
        and record.status is not RecordStatus.DRAFT
        and record.institution_id != institution_id
    )
