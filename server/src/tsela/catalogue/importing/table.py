"""Finds the header in a grid of text cells, and names each later cell by its column."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import islice, zip_longest

from pydantic.alias_generators import to_snake

KEY_COLUMN = "key"
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 100
MAX_HEADER_ROW_NUMBER = 20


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
