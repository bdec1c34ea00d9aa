"""The import format: how the text of a cell becomes the value of a field."""

import re
from typing import get_origin

from tsela.catalogue.record_types import RecordType

LIST_SEPARATOR = ";"
OPTION_SEPARATOR = "|"
SUBJECT_OPTION_PATTERN = re.compile(
    r"(?P<subject_code>\w+):(?P<min_level>\d+)(?:\((?P<min_percent>\d+)%\))?"
)


def get_field_names_by_column(record_type: RecordType) -> dict[str, str]:
    """A column is named after its field, except that a reference is written as a key."""
    reference = record_type.reference
    return {
        reference.key_column if reference and name == reference.field_name else name: name
        for name in record_type.fields_schema.model_fields
    }


def parse_cell(record_type: RecordType, field_name: str, text: str) -> object:
    """Split `text` into the shape of its field. The field's schema then converts the types."""
    field = record_type.fields_schema.model_fields[field_name]
    if field_name == "required_subjects":
        return [parse_subject_group(group) for group in split_list(text)]
    if get_origin(field.annotation) is list:
        return split_list(text)
    if text.strip():
        return text.strip()
    return None if field.is_required() else field.default


def split_list(text: str) -> list[str]:
    return [item.strip() for item in text.split(LIST_SEPARATOR) if item.strip()]


def parse_subject_group(text: str) -> dict[str, object]:
    options = []
    for option in text.split(OPTION_SEPARATOR):
        match = SUBJECT_OPTION_PATTERN.fullmatch(option.replace(" ", ""))
        if match is None:
            raise ValueError(f"subject option {option!r} must look like MATH:5 or MATH:5(65%)")
        options.append(match.groupdict())
    return {"any_of": options}
