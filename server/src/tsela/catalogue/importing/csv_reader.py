"""Reads a CSV file into table rows."""

import csv
import io
import re
from itertools import islice

from bs4.dammit import UnicodeDammit

from tsela.catalogue.importing.table import (
    KEY_COLUMN,
    MAX_HEADER_ROW_NUMBER,
    InvalidFileError,
    TableRow,
    build_rows,
)
from tsela.schemas import UNSTORABLE_CHARACTER

ENCODINGS = ["utf-8", "windows-1252"]
BOM_ENCODINGS = ["utf-16le", "utf-16be"]
DELIMITERS = ",;\t|"
HEADER_LINE = re.compile(
    rf'(?:^|[{DELIMITERS}])[ "]*{KEY_COLUMN}[ "]*(?:[{DELIMITERS}]|\s*$)', re.I
)


def read_csv(file_name: str, content: bytes) -> list[TableRow] | None:
    decoded = UnicodeDammit(content, user_encodings=ENCODINGS)
    text = decoded.unicode_markup or ""
    is_known_encoding = decoded.original_encoding in ENCODINGS + BOM_ENCODINGS
    if not is_known_encoding or UNSTORABLE_CHARACTER.search(text):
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
