"""Reads a CSV file or an XLSX workbook into rows of text cells."""

import csv
import io
import re
import zlib
from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from dataclasses import dataclass
from itertools import islice, zip_longest
from typing import Any
from zipfile import BadZipFile, ZipFile

from bs4.dammit import UnicodeDammit
from openpyxl import load_workbook
from pydantic.alias_generators import to_snake

from tsela.schemas import UNSTORABLE_CHARACTER

KEY_COLUMN = "key"
MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_EXPANDED_WORKBOOK_BYTES = 100 * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 100
MAX_HEADER_ROW_NUMBER = 20
EXCEL_ROW_COUNT = 1_048_576

ZIP_SIGNATURE = b"PK\x03\x04"
ENCODINGS = ["utf-8", "windows-1252"]
BOM_ENCODINGS = ["utf-16le", "utf-16be"]
DELIMITERS = ",;\t|"
HEADER_LINE = re.compile(
    rf'(?:^|[{DELIMITERS}])[ "]*{KEY_COLUMN}[ "]*(?:[{DELIMITERS}]|\s*$)', re.I
)
MERGED_RANGE = re.compile(rb'mergeCell ref="(?P<range>[A-Z]+\d+:[A-Z]+(?P<last_row>\d+))"')
# What zipfile, the XML parser and openpyxl raise for a damaged or encrypted workbook.
WORKBOOK_ERRORS = (
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
    zlib.error,
)


class InvalidFileError(Exception):
    """The file as a whole cannot be imported."""


class FileTooLargeError(InvalidFileError):
    pass


@dataclass(frozen=True)
class TableRow:
    file_name: str
    # As a spreadsheet numbers it: the first row of the file is 1.
    number: int
    cells: dict[str, str]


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


def read_csv(file_name: str, content: bytes) -> list[TableRow] | None:
    decoded = UnicodeDammit(content, user_encodings=ENCODINGS)
    text = decoded.unicode_markup or ""
    if decoded.original_encoding not in ENCODINGS + BOM_ENCODINGS or UNSTORABLE_CHARACTER.search(
        text
    ):
        raise InvalidFileError(
            f"{file_name} holds bytes that are not text; save it as CSV UTF-8 or unencrypted XLSX"
        )
    lines = io.StringIO(text, newline=None)
    # Only the header is sniffed, because data rows hold lists and decimal commas.
    header_line = next(filter(HEADER_LINE.search, islice(lines, MAX_HEADER_ROW_NUMBER)), "")
    try:
        delimiter = csv.Sniffer().sniff(header_line[:1_000], DELIMITERS).delimiter
    except csv.Error:
        return None
    lines.seek(0)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        return build_rows(file_name, reader)
    except csv.Error as error:
        message = f"{file_name}, line {reader.line_num}: check the quotation marks ({error})"
        raise InvalidFileError(message) from error


def read_workbook(file_name: str, content: bytes) -> list[TableRow] | None:
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            check_expanded_size(file_name, archive)
            merged_ranges = find_merged_ranges(archive)
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        with closing(workbook):
            tables = {
                sheet.title: rows
                for sheet in workbook.worksheets
                if sheet.sheet_state == "visible"
                and (rows := build_rows(file_name, iterate_sheet_rows(sheet))) is not None
            }
    except WORKBOOK_ERRORS as error:
        raise InvalidFileError(f"{file_name} is not a readable XLSX workbook") from error
    if len(tables) > 1:
        sheet_names = ", ".join(tables)
        raise InvalidFileError(
            f"{file_name} has several sheets of records ({sheet_names}); keep one"
        )
    rows = next(iter(tables.values()), None)
    if rows:
        check_merged_ranges(file_name, merged_ranges, rows)
    return rows


def check_expanded_size(file_name: str, archive: ZipFile) -> None:
    """The declared sizes suffice, because zipfile never reads past them."""
    expanded_bytes = sum(member.file_size for member in archive.infolist())
    if expanded_bytes > MAX_EXPANDED_WORKBOOK_BYTES:
        raise FileTooLargeError(f"{file_name} expands past {MAX_EXPANDED_WORKBOOK_BYTES >> 20} MB")


def find_merged_ranges(archive: ZipFile) -> dict[int, str]:
    """Return the ranges by their last row number. openpyxl's read-only mode omits them."""
    return {
        int(match["last_row"]): match["range"].decode()
        for name in archive.namelist()
        if name.startswith("xl/worksheets/")
        for match in MERGED_RANGE.finditer(archive.read(name))
    }


def check_merged_ranges(file_name: str, ranges: dict[int, str], rows: Sequence[TableRow]) -> None:
    """All but the first cell of a merged range read as empty, which would clear their fields."""
    for row in rows:
        if row.number in ranges:
            raise InvalidFileError(f"{file_name}: unmerge the cells {ranges[row.number]}")


def iterate_sheet_rows(sheet: Any) -> Iterator[list[str]]:
    # Some programs declare a smaller range than the sheet has, which would drop rows.
    sheet.reset_dimensions()
    for cells in islice(sheet.iter_rows(), EXCEL_ROW_COUNT):
        yield [format_sheet_cell(cell) for cell in cells]


def format_sheet_cell(cell: Any) -> str:
    if type(cell.value) not in (int, float):
        return "" if cell.value is None else str(cell.value)
    # Excel shows 15 significant digits, and stores 65% as 0.65.
    return f"{cell.value * 100:.15g}%" if "0%" in cell.number_format else f"{cell.value:.15g}"


def build_rows(file_name: str, cell_rows: Iterable[Sequence[str]]) -> list[TableRow] | None:
    """Return the non-empty rows below the header, or None if there is no header."""
    numbered_rows = enumerate(cell_rows, start=1)
    for _, texts in islice(numbered_rows, MAX_HEADER_ROW_NUMBER):
        columns = ["_".join(to_snake(text).split()) for text in texts[:MAX_COLUMN_COUNT]]
        if KEY_COLUMN in columns:
            break
    else:
        return None
    for column, count in Counter(columns).items():
        if column and count > 1:
            raise InvalidFileError(f"{file_name}: column {column!r} appears {count} times")

    rows: list[TableRow] = []
    for number, texts in numbered_rows:
        if not "".join(texts).strip():
            continue
        if len(rows) == MAX_ROW_COUNT:
            raise FileTooLargeError(f"{file_name} has more than {MAX_ROW_COUNT:,} rows")
        rows.append(build_row(file_name, number, columns, texts))
    return rows


def build_row(
    file_name: str, number: int, columns: Sequence[str], texts: Sequence[str]
) -> TableRow:
    cells = {}
    for column, text in zip_longest(columns, texts, fillvalue=""):
        if column:
            cells[column] = text
        elif text.strip():
            message = f"{file_name}, row {number}: value {text[:80]!r} has no column header"
            raise InvalidFileError(message)
    return TableRow(file_name, number, cells)
