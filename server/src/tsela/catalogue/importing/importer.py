"""Plans and applies an import of table rows into one kind of record."""

import re
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, field
from typing import TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from tsela.catalogue.enums import RecordStatus
from tsela.catalogue.importing.escaping import unescape_text
from tsela.catalogue.importing.rows import InvalidRowsError, RowError, RowParser
from tsela.catalogue.importing.table import KEY_COLUMN, TableRow
from tsela.catalogue.record_types import RecordType
from tsela.catalogue.references import load_reference_statuses
from tsela.catalogue.writer import (
    RecordWrite,
    load_records_by_key,
    write_records,
)

KEY_PATTERN = re.compile(r"[a-z0-9][a-z0-9-]{0,199}")
BATCH_SIZE = 1_000

ItemT = TypeVar("ItemT")
# Receives the completed fraction, from 0 to 1.
ProgressCallback = Callable[[float], None]


@dataclass
class ImportPlan:
    record_type: RecordType
    creates: list[RecordWrite] = field(default_factory=list)
    updates: list[RecordWrite] = field(default_factory=list)
    unchanged_count: int = 0
    errors: list[RowError] = field(default_factory=list)


def plan_import(
    session: Session,
    record_type: RecordType,
    rows: Sequence[TableRow],
    *,
    report_progress: ProgressCallback | None = None,
) -> ImportPlan:
    """Compare `rows` with the database. A new key is a draft; an absent column is unchanged."""
    parser = RowParser(record_type, load_reference_statuses(session, record_type))
    plan = ImportPlan(record_type)
    seen_keys: set[str] = set()

    for batch in iterate_batches(rows, report_progress):
        keys = [unescape_text(row.cells[KEY_COLUMN].strip()).lower() for row in batch]
        stored_records = load_records_by_key(session, record_type, keys)
        for key, row in zip(keys, batch, strict=True):
            record = stored_records.get(key)
            stored_fields = record_type.fields_schema.model_validate(record) if record else None
            try:
                check_key(row, key, seen_keys)
                seen_keys.add(key)
                fields = parser.parse_row(row, stored_fields)
                parser.check_references(row, record, fields)
            except InvalidRowsError as error:
                plan.errors += error.errors
                continue
            if record is None:
                plan.creates.append(RecordWrite(key, fields, RecordStatus.DRAFT, None))
            elif fields != stored_fields:
                plan.updates.append(RecordWrite(key, fields, record.status, record.updated_at))
            else:
                plan.unchanged_count += 1
    return plan


def apply_import(
    session: Session,
    plan: ImportPlan,
    *,
    editor_id: UUID | None,
    report_progress: ProgressCallback | None = None,
) -> None:
    """Write all of `plan`, or nothing if it has errors. The caller commits."""
    if plan.errors:
        raise InvalidRowsError(plan.errors)
    for writes in iterate_batches(plan.creates + plan.updates, report_progress):
        write_records(session, plan.record_type, writes, editor_id=editor_id)


def iterate_batches(
    items: Sequence[ItemT], report_progress: ProgressCallback | None
) -> Iterator[Sequence[ItemT]]:
    for start in range(0, len(items), BATCH_SIZE):
        if report_progress:
            report_progress(start / len(items))
        yield items[start : start + BATCH_SIZE]


def check_key(row: TableRow, key: str, seen_keys: set[str]) -> None:
    if not KEY_PATTERN.fullmatch(key):
        message = "key must be 1 to 200 letters, digits and hyphens"
        raise InvalidRowsError([RowError(row, KEY_COLUMN, message)])
    if key in seen_keys:
        raise InvalidRowsError([RowError(row, KEY_COLUMN, "key is used by an earlier row")])
