"""Reads dates, numbers and choices as South African spreadsheets write them."""

import re
from datetime import date, datetime
from enum import StrEnum
from functools import cache, lru_cache

from dateutil import parser as date_parser

# A date that parses differently against these two defaults lacks its day, month or year.
DATE_DEFAULTS = (datetime(2000, 1, 1), datetime(2004, 3, 2))  # noqa: DTZ001
NUMERIC_DATE = re.compile(r"(?P<day>\d{1,2})[-/. ]+(?P<month>\d{1,2})[-/. ]+(?P<year>\d+)")
NUMBER_DECORATION = re.compile(r"^(?:ZAR|R)|%$|\s", re.IGNORECASE)
INTEGER = re.compile(r"(?P<digits>[-+]?(?:\d{1,3}(?:,\d{3})+|\d+))(?:[.,]0{1,2})?")
DECIMAL = re.compile(r"[-+]?\d*[.,]?\d+(?:[eE][-+]?\d+)?")


@lru_cache(maxsize=1024)
def parse_date(text: str) -> date:
    """Read year-month-day if `text` starts with a four-digit year, otherwise day-month-year."""
    if text.isdigit():
        raise ValueError("value is a number; format the cell as a date, or write 2027-09-30")
    if match := NUMERIC_DATE.match(text):
        if len(match["year"]) != 4:
            raise ValueError("date is ambiguous without a four-digit year; write it as 2027-09-30")
        if int(match["month"]) > 12:
            raise ValueError("date must have the day before the month; write it as 2027-09-30")
    message = "value must be a date with a day, month and year, such as 2027-09-30"
    is_day_first = not text[:4].isdigit()
    try:
        first, second = (
            date_parser.parse(text, default=default, dayfirst=is_day_first, ignoretz=True).date()
            for default in DATE_DEFAULTS
        )
    except (ValueError, ArithmeticError):
        raise ValueError(message) from None
    if first != second:
        raise ValueError(message)
    return first


def parse_integer(text: str) -> int:
    match = INTEGER.fullmatch(NUMBER_DECORATION.sub("", text))
    if match is None:
        raise ValueError("value must be a whole number without decimals, such as 20000 or 20 000")
    return int(match["digits"].replace(",", ""))


def parse_decimal(text: str) -> float:
    """No decimal field reaches 1,000, so a comma is always the decimal separator."""
    number = NUMBER_DECORATION.sub("", text)
    if not DECIMAL.fullmatch(number):
        raise ValueError("value must be a number, such as 3.5 or 3,5")
    return float(number.replace(",", "."))


def parse_choice(enum_class: type[StrEnum], text: str) -> str:
    """Ignore case and punctuation. The field's schema refuses an unknown value."""
    return index_choices(enum_class).get(normalize_choice(text), text.lower())


@cache
def index_choices(enum_class: type[StrEnum]) -> dict[str, str]:
    return {normalize_choice(member): member for member in enum_class}


def normalize_choice(text: str) -> str:
    return re.sub(r"[\W_]", "", text).lower()
