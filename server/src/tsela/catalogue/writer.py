"""The only code that writes catalogue records, for the editor, the importer and the seed."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, insert, literal, select, update
from sqlalchemy.orm import Session

from tsela.catalogue import schemas
from tsela.catalogue.enums import RecordKind, RecordStatus
from tsela.catalogue.fields import RecordFields
from tsela.catalogue.models import (
    Attachment,
    AttachmentOwner,
    CatalogueRecord,
    CatalogueState,
    ChangeLogEntry,
    Course,
)
from tsela.catalogue.record_types import RecordType, derive_record_id
from tsela.catalogue.references import find_reference_error, load_reference_statuses
from tsela.errors import ApiError, ErrorCode, build_invalid_request_error

ALLOWED_STATUS_CHANGES = {
    (RecordStatus.DRAFT, RecordStatus.PUBLISHED),
    (RecordStatus.PUBLISHED, RecordStatus.RETIRED),
    (RecordStatus.RETIRED, RecordStatus.PUBLISHED),
}


@dataclass(frozen=True)
class AttachmentWrite:
    # None removes the record's attachment.
    attachment: Attachment | None


@dataclass(frozen=True)
class RecordWrite:
    key: str
    fields: RecordFields
    status: RecordStatus
    # The `updated_at` that the caller read, or None to create the record.
    expected_updated_at: datetime | None
    attachment_write: AttachmentWrite | None = None


def lock_catalogue(session: Session) -> CatalogueState:
    """Block other catalogue writers until this transaction ends."""
    return session.get_one(CatalogueState, 1, with_for_update=True, populate_existing=True)


def write_records(
    session: Session,
    record_type: RecordType,
    writes: Sequence[RecordWrite],
    *,
    editor_id: UUID | None,
) -> list[CatalogueRecord]:
    """Apply `writes` with their change log entries. The caller commits, then announces."""
    state = lock_catalogue(session)
    # Strictly increasing whatever the clock says, so that no change falls behind a cursor.
    changed_at = max(datetime.now(UTC), state.changed_at + timedelta(microseconds=1))
    stored_records = load_records_by_key(session, record_type, [write.key for write in writes])
    reference_statuses = load_reference_statuses(session, record_type)

    records = []
    log_entries = []
    for write in writes:
        record = stored_records.get(write.key)
        check_write(record, write)
        if error := find_reference_error(record_type, record, write.fields, reference_statuses):
            raise build_invalid_request_error([error])
        old_values, new_values = diff_record(record_type, record, write)
        if record is None:
            record_id = derive_record_id(record_type.kind, write.key)
            record = record_type.model(id=record_id, key=write.key)
            session.add(record)
        records.append(record)
        if not new_values:
            continue

        for name, value in write.fields.model_dump(by_alias=False).items():
            setattr(record, name, value)
        if write.attachment_write and isinstance(record, AttachmentOwner):
            replace_attachment(session, record, write.attachment_write.attachment)
        record.status = write.status
        record.updated_at = changed_at
        if record_type.kind is RecordKind.INSTITUTION and "status" in old_values:
            restamp_courses(session, institution_id=record.id, changed_at=changed_at)
        log_entries.append(
            {
                "record_kind": record_type.kind,
                "record_id": record.id,
                "record_title": record.title,
                "editor_id": editor_id,
                "changed_at": changed_at,
                "old_values": old_values,
                "new_values": new_values,
            }
        )

    if log_entries:
        state.changed_at = changed_at
        session.flush()
        session.execute(insert(ChangeLogEntry), log_entries)
    return records


def load_records_by_key(
    session: Session, record_type: RecordType, keys: Sequence[str]
) -> dict[str, CatalogueRecord]:
    # One array parameter, because a statement takes at most 65,535 parameters.
    record_ids = literal([derive_record_id(record_type.kind, key) for key in keys], ARRAY(Uuid))
    statement = select(record_type.model).where(record_type.model.id == any_(record_ids))
    records = session.scalars(statement.execution_options(populate_existing=True))
    return {record.key: record for record in records}


def check_write(record: CatalogueRecord | None, write: RecordWrite) -> None:
    stored_updated_at = record.updated_at if record else None
    if stored_updated_at != write.expected_updated_at:
        raise ApiError(
            409,
            ErrorCode.STALE_RECORD,
            f"updated_at of {write.key} is {stored_updated_at}, not {write.expected_updated_at}",
        )
    if record is None or record.status is write.status:
        return
    if (record.status, write.status) not in ALLOWED_STATUS_CHANGES:
        raise ApiError(
            409,
            ErrorCode.INVALID_STATUS_CHANGE,
            f"status of {write.key} cannot change from {record.status} to {write.status}",
        )


def diff_record(
    record_type: RecordType, record: CatalogueRecord | None, write: RecordWrite
) -> tuple[dict[str, Any], dict[str, Any]]:
    """Return the old and the new JSON values of the fields that `write` changes."""
    new_values = {**write.fields.model_dump(mode="json"), "status": write.status}
    if record is None:
        return {}, new_values
    stored_fields = record_type.fields_schema.model_validate(record)
    old_values = {**stored_fields.model_dump(mode="json"), "status": record.status}
    if write.attachment_write and isinstance(record, AttachmentOwner):
        old_values["attachment"] = serialize_attachment(record.attachment)
        new_values["attachment"] = serialize_attachment(write.attachment_write.attachment)
    changed_names = [name for name, value in new_values.items() if value != old_values[name]]
    return (
        {name: old_values[name] for name in changed_names},
        {name: new_values[name] for name in changed_names},
    )


def serialize_attachment(attachment: Attachment | None) -> dict[str, Any] | None:
    if attachment is None:
        return None
    return schemas.Attachment.model_validate(attachment).model_dump(mode="json")


def replace_attachment(
    session: Session, record: AttachmentOwner, attachment: Attachment | None
) -> None:
    if record.attachment is not None:
        session.delete(record.attachment)
    record.attachment = attachment


def restamp_courses(session: Session, *, institution_id: UUID, changed_at: datetime) -> None:
    """Put an institution's courses in the next delta, since its status decides if they show."""
    session.execute(
        update(Course).where(Course.institution_id == institution_id).values(updated_at=changed_at)
    )
