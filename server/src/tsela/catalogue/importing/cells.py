"""The import format: how the text of a cell becomes the value of a field, and the reverse."""

import re
from collections.abc import Callable
from datetime import date
from enum import StrEnum
from functools import cache, partial
from typing import get_args, get_origin

from tsela.catalogue.fields import RecordFields, SubjectGroup, SubjectOption
from tsela.catalogue.importing import scalars
from tsela.catalogue.importing.escaping import escape_text, unescape_text
from tsela.catalogue.record_types import RecordType

CellParser = Callable[[str], object]

LIST_SEPARATOR = ";"
# Within a list item, a backslash escapes the separator and itself.
LIST_ITEM_PATTERN = re.compile(r"(?:\\[\\;]|[^;])+")
OPTION_SEPARATOR = "|"
SUBJECT_OPTION_PATTERN = re.compile(
    r"(?P<subject_code>\w+):(?P<min_level>\d+)(?:\((?P<min_percent>\d+)%\))?"
)
FORMULA_ERRORS = {"#N/A", "#NAME?", "#REF!", "#VALUE!", "#DIV/0!", "#NUM!", "#NULL!", "#SPILL!"}
SCALAR_PARSERS: dict[type, CellParser] = {
    date: scalars.parse_date,
    int: scalars.parse_integer,
    float: scalars.parse_decimal,
}


def get_field_names_by_column(record_type: RecordType) -> dict[str, str]:
    """A column is named after its field, except that a reference is written as a key."""
    reference = record_type.reference
    return {
        reference.key_column if reference and name == reference.field_name else name: name
        for name in record_type.fields_schema.model_fields
    }


def parse_cell(record_type: RecordType, field_name: str, text: str) -> object:
    """Convert `text` to the type of its field. The field's schema then validates the value."""
    text = text.strip()
    if text in FORMULA_ERRORS:
        raise ValueError("the cell's formula has an error")
    return build_cell_parser(record_type.fields_schema, field_name)(unescape_text(text))


@cache
def build_cell_parser(schema: type[RecordFields], field_name: str) -> CellParser:
    field = schema.model_fields[field_name]
    parse_item = select_item_parser(field.annotation)
    if get_origin(field.annotation) is list:
        return lambda text: [parse_item(item) for item in split_list(text)]
    empty_value = None if field.is_required() else field.default
    return lambda text: parse_item(text) if text else empty_value


def select_item_parser(annotation: object) -> CellParser:
    # `list[T]`, `T | None` and `Annotated[T, ...]` all have `T` as their first argument.
    while arguments := get_args(annotation):
        annotation = arguments[0]
    if not isinstance(annotation, type):
        raise TypeError(f"annotation ({annotation}) must name a class")
    if annotation is SubjectGroup:
        return parse_subject_group
    if issubclass(annotation, StrEnum):
        return partial(scalars.parse_choice, annotation)
    return SCALAR_PARSERS.get(annotation, str)


def split_list(text: str) -> list[str]:
    items = (item.strip() for item in LIST_ITEM_PATTERN.findall(text))
    return [re.sub(r"\\([\\;])", r"\1", item) for item in items if item]


def parse_subject_group(text: str) -> dict[str, object]:
    options = []
    for option in text.split(OPTION_SEPARATOR):
        match = SUBJECT_OPTION_PATTERN.fullmatch("".join(option.split()).upper())
        if match is None:
            raise ValueError(f"subject option {option!r} must look like MATH:5 or MATH:5(65%)")
        options.append(match.groupdict())
    return {"any_of": options}


def format_cell(value: object, decimal_separator: str) -> str:
    """Return the text that `parse_cell` reads as `value`, also after a spreadsheet saves it."""
    match value:
        case None:
            return ""
        case bool():
            return str(value).lower()
        case float():
            return str(value).removesuffix(".0").replace(".", decimal_separator)
        case str():
            return escape_text(value)
        case list():
            return escape_text(f"{LIST_SEPARATOR} ".join(map(format_list_item, value)))
        case _:
            return str(value)


def format_list_item(item: object) -> str:
    if isinstance(item, SubjectGroup):
        return OPTION_SEPARATOR.join(map(format_subject_option, item.any_of))
    return re.sub(r"([\\;])", r"\\\1", str(item))


def format_subject_option(option: SubjectOption) -> str:
    percent = "" if option.min_percent is None else f"({option.min_percent}%)"
    return f"{option.subject_code}:{option.min_level}{percent}"
