"""Converts one table row to the validated fields of a record."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from tsela.catalogue.fields import RecordFields
from tsela.catalogue.importing.cells import get_field_names_by_column, parse_cell
from tsela.catalogue.importing.table import KEY_COLUMN, InvalidFileError, TableRow
from tsela.catalogue.models import CatalogueRecord
from tsela.catalogue.record_types import RecordType, Reference, derive_record_id
from tsela.catalogue.references import ReferenceStatuses, find_reference_error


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


class RowParser:
    def __init__(self, record_type: RecordType, reference_statuses: ReferenceStatuses) -> None:
        self._record_type = record_type
        self._reference_statuses = reference_statuses
        self._field_names = get_field_names_by_column(record_type)
        self._columns = {name: column for column, name in self._field_names.items()}
        self._empty_values = {name: parse_cell(record_type, name, "") for name in self._columns}

    def parse_row(self, row: TableRow, stored_fields: RecordFields | None) -> RecordFields:
        self._check_columns(row)
        values: dict[str, object] = dict(stored_fields or self._empty_values)
        messages: dict[str, str] = {}
        for column, text in row.cells.items():
            if column not in self._field_names:
                continue
            try:
                values[self._field_names[column]] = self._parse_value(column, text)
            except ValueError as error:
                messages[column] = str(error)
        try:
            fields = self._record_type.fields_schema.model_validate(values)
        except ValidationError as error:
            for item in error.errors():
                column = self._columns[to_snake(str(item["loc"][0]))]
                is_empty = item["input"] in (None, [])
                messages.setdefault(column, "a value is required" if is_empty else item["msg"])
        if messages:
            raise InvalidRowsError([RowError(row, *item) for item in messages.items()])
        return fields

    def check_references(
        self, row: TableRow, stored_record: CatalogueRecord | None, fields: RecordFields
    ) -> None:
        statuses = self._reference_statuses
        if error := find_reference_error(self._record_type, stored_record, fields, statuses):
            column = self._columns[to_snake(error.field)]
            raise InvalidRowsError([RowError(row, column, error.message)])

    def _check_columns(self, row: TableRow) -> None:
        """An unknown column may be a misnamed one, so it is ignored only when none is absent."""
        unknown_columns = row.cells.keys() - self._field_names.keys() - {KEY_COLUMN}
        if unknown_columns and self._field_names.keys() - row.cells.keys():
            raise InvalidFileError(
                f"{row.file_name}: column {min(unknown_columns)!r} is unknown; remove it or "
                f"rename it to one of {', '.join(self._field_names)}"
            )

    def _parse_value(self, column: str, text: str) -> object:
        value = parse_cell(self._record_type, self._field_names[column], text)
        reference = self._record_type.reference
        if reference is None or column != reference.key_column or value is None:
            return value
        if isinstance(value, list):
            return [self._resolve_key(reference, key) for key in value]
        return self._resolve_key(reference, str(value))

    def _resolve_key(self, reference: Reference, key: str) -> UUID:
        record_id = derive_record_id(reference.target_kind, key.lower())
        if record_id not in self._reference_statuses:
            raise ValueError(f"no {reference.target_kind} has the key {key!r}")
        return record_id
