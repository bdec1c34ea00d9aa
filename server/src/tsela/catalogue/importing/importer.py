"""Plans and applies an import of table rows into one kind of record."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from sqlalchemy.orm import Session

from tsela.catalogue.enums import RecordStatus
from tsela.catalogue.fields import RecordFields
from tsela.catalogue.importing.cells import get_field_names_by_column, parse_cell
from tsela.catalogue.importing.table import TableRow
from tsela.catalogue.record_types import RecordType, Reference, derive_record_id
from tsela.catalogue.writer import (
    RecordWrite,
    load_records_by_key,
    load_reference_ids,
    write_records,
)

KEY_COLUMN = "key"
KEY_PATTERN = re.compile(r"[a-z0-9][a-z0-9-]{0,199}")


@dataclass(frozen=True)
class RowError:
    row: TableRow
    column: str
    message: str

    def __str__(self) -> str:
        value = self.row.cells.get(self.column, "")
        location = f"{self.row.file_name}, row {self.row.number}, column {self.column}"
        return f"{location}, value {value[:80]!r}: {self.message}"


class InvalidRowsError(Exception):
    def __init__(self, errors: Sequence[RowError]) -> None:
        super().__init__("\n".join(map(str, errors)))
        self.errors = errors


@dataclass
class ImportPlan:
    record_type: RecordType
    creates: list[RecordWrite] = field(default_factory=list)
    updates: list[RecordWrite] = field(default_factory=list)
    unchanged_count: int = 0
    errors: list[RowError] = field(default_factory=list)


def plan_import(session: Session, record_type: RecordType, rows: Sequence[TableRow]) -> ImportPlan:
    """Compare `rows` with the database. A new key is a draft; an absent column is unchanged."""
    keys = [row.cells.get(KEY_COLUMN, "").strip() for row in rows]
    stored_records = load_records_by_key(session, record_type, keys)
    parser = RowParser(record_type, load_reference_ids(session, record_type))
    plan = ImportPlan(record_type)
    seen_keys: set[str] = set()

    for key, row in zip(keys, rows, strict=True):
        record = stored_records.get(key)
        stored_fields = record_type.fields_schema.model_validate(record) if record else None
        try:
            check_key(row, key, seen_keys)
            seen_keys.add(key)
            fields = parser.parse_row(row, stored_fields)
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


def apply_import(session: Session, plan: ImportPlan, *, editor_id: UUID | None) -> None:
    """Write all of `plan`, or nothing if it has errors. The caller commits."""
    if plan.errors:
        raise InvalidRowsError(plan.errors)
    write_records(session, plan.record_type, plan.creates + plan.updates, editor_id=editor_id)


def check_key(row: TableRow, key: str, seen_keys: set[str]) -> None:
    if not KEY_PATTERN.fullmatch(key):
        message = "key must be 1 to 200 lower-case letters, digits and hyphens"
        raise InvalidRowsError([RowError(row, KEY_COLUMN, message)])
    if key in seen_keys:
        raise InvalidRowsError([RowError(row, KEY_COLUMN, "key is used by an earlier row")])


class RowParser:
    def __init__(self, record_type: RecordType, reference_ids: set[UUID]) -> None:
        self._record_type = record_type
        self._reference_ids = reference_ids
        self._field_names = get_field_names_by_column(record_type)
        self._columns = {name: column for column, name in self._field_names.items()}
        self._empty_values = {name: parse_cell(record_type, name, "") for name in self._columns}

    def parse_row(self, row: TableRow, stored_fields: RecordFields | None) -> RecordFields:
        values: dict[str, object] = dict(stored_fields or self._empty_values)
        errors = []
        for column, text in row.cells.items():
            if column == KEY_COLUMN:
                continue
            if column not in self._field_names:
                errors.append(RowError(row, column, "unknown column"))
                continue
            try:
                values[self._field_names[column]] = self._parse_value(column, text)
            except ValueError as error:
                errors.append(RowError(row, column, str(error)))
        if errors:
            raise InvalidRowsError(errors)
        try:
            return self._record_type.fields_schema.model_validate(values)
        except ValidationError as error:
            raise InvalidRowsError(
                [
                    RowError(row, self._columns[to_snake(str(item["loc"][0]))], item["msg"])
                    for item in error.errors()
                ]
            ) from error

    def _parse_value(self, column: str, text: str) -> object:
        value = parse_cell(self._record_type, self._field_names[column], text)
        reference = self._record_type.reference
        if reference is None or column != reference.key_column or value is None:
            return value
        if isinstance(value, list):
            return [self._resolve_key(reference, key) for key in value]
        return self._resolve_key(reference, str(value))

    def _resolve_key(self, reference: Reference, key: str) -> UUID:
        record_id = derive_record_id(reference.target_kind, key)
        if record_id not in self._reference_ids:
            raise ValueError(f"no {reference.target_kind} has the key {key!r}")
        return record_id
