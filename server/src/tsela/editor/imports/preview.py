"""Summarises an import plan for the editor who must approve it."""

import hashlib

from sqlalchemy.orm import Session

from tsela.catalogue.importing.importer import ImportPlan
from tsela.catalogue.importing.rows import RowError
from tsela.catalogue.writer import diff_record, load_records_by_key
from tsela.editor.change_log import build_field_changes
from tsela.editor.imports.schemas import ImportCreate, ImportPreview, ImportRowError, ImportUpdate

MAX_ITEM_COUNT = 100
MAX_VALUE_LENGTH = 200
MAX_MESSAGE_LENGTH = 500


def build_preview(session: Session, plan: ImportPlan) -> ImportPreview:
    return ImportPreview(
        create_count=len(plan.creates),
        update_count=len(plan.updates),
        unchanged_count=plan.unchanged_count,
        invalid_row_count=len({error.row.number for error in plan.errors}),
        creates=[
            ImportCreate(key=write.key, title=plan.record_type.get_title(write.fields))
            for write in plan.creates[:MAX_ITEM_COUNT]
        ],
        updates=build_updates(session, plan),
        errors=[build_row_error(error) for error in plan.errors[:MAX_ITEM_COUNT]],
    )


def build_updates(session: Session, plan: ImportPlan) -> list[ImportUpdate]:
    writes = plan.updates[:MAX_ITEM_COUNT]
    records = load_records_by_key(session, plan.record_type, [write.key for write in writes])
    return [
        ImportUpdate(
            key=write.key,
            title=records[write.key].title,
            changes=build_field_changes(*diff_record(plan.record_type, records[write.key], write)),
        )
        for write in writes
    ]


def build_row_error(error: RowError) -> ImportRowError:
    return ImportRowError(
        row=error.row.number,
        column=error.column,
        value=error.row.cells.get(error.column, "")[:MAX_VALUE_LENGTH],
        message=error.message[:MAX_MESSAGE_LENGTH],
    )


def compute_plan_hash(plan: ImportPlan) -> str:
    """Two plans of one file have equal hashes if they write to the same record versions."""
    versions = [f"{write.key} {write.expected_updated_at}" for write in plan.creates + plan.updates]
    return hashlib.sha256(repr((versions, len(plan.errors))).encode()).hexdigest()
