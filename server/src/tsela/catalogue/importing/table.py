"""Reads a file into rows of text cells."""

import csv
import io
from dataclasses import dataclass


@dataclass(frozen=True)
class TableRow:
    file_name: str
    # As a spreadsheet numbers it: the first row of the file is 1.
    number: int
    cells: dict[str, str]


def read_table(file_name: str, content: bytes) -> list[TableRow]:
    reader = csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline=""), restval="")
    return [TableRow(file_name, number, cells) for number, cells in enumerate(reader, start=2)]
