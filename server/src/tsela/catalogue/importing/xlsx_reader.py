"""Reads the one sheet of records in an XLSX workbook into table rows."""

import io
import re
import zlib
from collections.abc import Iterator, Sequence
from contextlib import closing
from itertools import chain, islice
from typing import Any
from zipfile import BadZipFile, ZipFile

from openpyxl import Workbook, load_workbook
from openpyxl.cell.read_only import EMPTY_CELL

from tsela.catalogue.importing.table import (
    FileTooLargeError,
    InvalidFileError,
    TableRow,
    build_rows,
)

MAX_EXPANDED_WORKBOOK_BYTES = 100 * 1024 * 1024
EXCEL_ROW_COUNT = 1_048_576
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


def read_workbook(file_name: str, content: bytes) -> list[TableRow] | None:
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            check_expanded_size(file_name, archive)
            merged_ranges = find_merged_ranges(archive)
        rows = read_record_sheet(file_name, content)
    except WORKBOOK_ERRORS as error:
        raise InvalidFileError(f"{file_name} is not a readable XLSX workbook") from error
    if rows:
        check_merged_ranges(file_name, merged_ranges, rows)
    return rows


def read_record_sheet(file_name: str, content: bytes) -> list[TableRow] | None:
    with open_workbook(content, data_only=True) as workbook:
        tables = {
            sheet.title: rows
            for sheet in workbook.worksheets
            if sheet.sheet_state == "visible"
            and (rows := build_rows(file_name, iterate_cell_texts(sheet))) is not None
        }
        if len(tables) > 1:
            sheet_names = ", ".join(tables)
            raise InvalidFileError(
                f"{file_name} has several sheets of records ({sheet_names}); keep one"
            )
        if not tables:
            return None
        [(sheet_name, rows)] = tables.items()
        with open_workbook(content, data_only=False) as formula_workbook:
            check_formula_results(file_name, formula_workbook[sheet_name], workbook[sheet_name])
    return rows


def open_workbook(content: bytes, *, data_only: bool) -> closing[Workbook]:
    """With `data_only`, a formula cell holds its saved result instead of its formula."""
    return closing(load_workbook(io.BytesIO(content), read_only=True, data_only=data_only))


def check_formula_results(file_name: str, formula_sheet: Any, result_sheet: Any) -> None:
    """A formula that was saved without its result reads as empty, which would clear its field."""
    formula_cells = chain.from_iterable(iterate_sheet_rows(formula_sheet))
    coordinates = {cell.coordinate for cell in formula_cells if cell.data_type == "f"}
    if not coordinates:
        return
    for cell in chain.from_iterable(iterate_sheet_rows(result_sheet)):
        # A saved result of empty text also has no value, but its type is "str".
        has_no_result = cell is not EMPTY_CELL and cell.value is None and cell.data_type != "str"
        if has_no_result and cell.coordinate in coordinates:
            raise InvalidFileError(
                f"{file_name}: the formula in cell {cell.coordinate} has no saved result; "
                "open the workbook in a spreadsheet program and save it again"
            )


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


def iterate_sheet_rows(sheet: Any) -> Iterator[Sequence[Any]]:
    # Some programs declare a smaller range than the sheet has, which would drop rows.
    sheet.reset_dimensions()
    return islice(sheet.iter_rows(), EXCEL_ROW_COUNT)


def iterate_cell_texts(sheet: Any) -> Iterator[list[str]]:
    for cells in iterate_sheet_rows(sheet):
        yield [format_sheet_cell(cell) for cell in cells]


def format_sheet_cell(cell: Any) -> str:
    if type(cell.value) not in (int, float):
        return "" if cell.value is None else str(cell.value)
    # Excel shows 15 significant digits, and stores 65% as 0.65.
    return f"{cell.value * 100:.15g}%" if "0%" in cell.number_format else f"{cell.value:.15g}"
