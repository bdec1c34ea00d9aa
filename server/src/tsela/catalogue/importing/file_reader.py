"""Reads a CSV file or an XLSX workbook, whichever `content` is, into table rows."""

from tsela.catalogue.importing.csv_reader import read_csv
from tsela.catalogue.importing.table import (
    KEY_COLUMN,
    MAX_HEADER_ROW_NUMBER,
    FileTooLargeError,
    InvalidFileError,
    TableRow,
)
from tsela.catalogue.importing.xlsx_reader import read_workbook

MAX_FILE_BYTES = 20 * 1024 * 1024
ZIP_SIGNATURE = b"PK\x03\x04"


def read_table(file_name: str, content: bytes) -> list[TableRow]:
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError(f"{file_name} exceeds {MAX_FILE_BYTES >> 20} MB")
    if not content:
        raise InvalidFileError(f"{file_name} is empty")
    read_file = read_workbook if content.startswith(ZIP_SIGNATURE) else read_csv
    rows = read_file(file_name, content)
    if rows is None:
        raise InvalidFileError(
            f"{file_name} has no header in its first {MAX_HEADER_ROW_NUMBER} rows; "
            f"a header has a column named {KEY_COLUMN!r} and at least one other"
        )
    return rows
