"""Writes every record of one kind as a CSV file in the import format."""

import csv
import io
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tsela.catalogue.importing.cells import format_cell, get_field_names_by_column
from tsela.catalogue.importing.table import KEY_COLUMN
from tsela.catalogue.record_types import RECORD_TYPES, RecordType


class CsvDelimiter(StrEnum):
    """Excel expects `semicolon` where its decimal separator is a comma."""

    COMMA = auto()
    SEMICOLON = auto()


def export_records(session: Session, record_type: RecordType, delimiter: CsvDelimiter) -> bytes:
    records = session.scalars(select(record_type.model).order_by(record_type.model.key)).all()
    # Read after the records, so that it holds every record to which they refer.
    reference_keys = load_reference_keys(session, record_type)
    field_names = get_field_names_by_column(record_type)
    columns = sorted(field_names, key=lambda column: column != record_type.title_field)
    cell_separator, decimal_separator = (
        (";", ",") if delimiter is CsvDelimiter.SEMICOLON else (",", ".")
    )

    output = io.StringIO()
    writer = csv.writer(output, delimiter=cell_separator)
    writer.writerow([KEY_COLUMN, *columns])
    for record in records:
        fields = record_type.fields_schema.model_validate(record)
        values = [getattr(fields, field_names[column]) for column in columns]
        writer.writerow(
            format_cell(replace_ids_with_keys(value, reference_keys), decimal_separator)
            for value in [record.key, *values]
        )
    # Without the byte order mark, Excel reads the file as Windows-1252.
    return output.getvalue().encode("utf-8-sig")


def load_reference_keys(session: Session, record_type: RecordType) -> dict[UUID, str]:
    if record_type.reference is None:
        return {}
    model = RECORD_TYPES[record_type.reference.target_kind].model
    return {row.id: row.key for row in session.execute(select(model.id, model.key))}


def replace_ids_with_keys(value: object, keys: dict[UUID, str]) -> object:
    if isinstance(value, UUID):
        return keys[value]
    if isinstance(value, list) and all(isinstance(item, UUID) for item in value):
        return sorted(keys[record_id] for record_id in value)
    return value
