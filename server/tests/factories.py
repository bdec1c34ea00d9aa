"""Builds valid catalogue records, so that a test states only the values that matter."""

import secrets

from tsela.catalogue.enums import RecordStatus
from tsela.catalogue.importing.cells import parse_cell
from tsela.catalogue.record_types import RECORD_TYPES
from tsela.catalogue.writer import RecordWrite, write_records

REQUIRED_VALUES = {
    "institution": {
        "name": "Karoo University",
        "type": "university",
        "country": "South Africa",
        "guide": "Apply online.",
    },
    "course": {"name": "Bachelor of Science", "qual_type": "degree", "field": "science"},
    "career": {
        "title": "Geologist",
        "field": "science",
        "summary": "Studies rocks.",
        "tasks": "Map rock layers",
        "qualifications": "A BSc in Geology.",
        "salary_min_zar": 20_000,
        "salary_max_zar": 60_000,
        "demand": "medium",
        "interest_codes": ["I", "R", "C"],
        "interest_ratings": [5, 7, 2, 1, 2, 4],
    },
    "bursary": {"title": "Karoo Bursary", "funder": "Karoo Trust", "fields": ["any"]},
    "resource": {
        "title": "Pass types",
        "summary": "What each pass allows.",
        "topic": "matric",
        "audience": ["learner"],
        "body": "There are three.",
    },
}


def build_fields(kind, **values):
    record_type = RECORD_TYPES[kind]
    schema = record_type.fields_schema
    empty_values = {name: parse_cell(record_type, name, "") for name in schema.model_fields}
    return schema.model_validate(
        {**empty_values, "source_note": "Test data", **REQUIRED_VALUES[kind], **values}
    )


def create_record(session, kind, *, key=None, status="published", **values):
    if kind == "course" and "institution_id" not in values:
        values["institution_id"] = create_record(session, "institution").id
    fields = build_fields(kind, **values)
    write = RecordWrite(key or secrets.token_hex(4), fields, RecordStatus(status), None)
    [record] = write_records(session, RECORD_TYPES[kind], [write], editor_id=None)
    session.commit()
    return record


def update_record(session, kind, record, *, status=None, **values):
    record_type = RECORD_TYPES[kind]
    session.refresh(record)
    stored_values = dict(record_type.fields_schema.model_validate(record))
    fields = record_type.fields_schema.model_validate({**stored_values, **values})
    new_status = RecordStatus(status or record.status)
    write = RecordWrite(record.key, fields, new_status, record.updated_at)
    write_records(session, record_type, [write], editor_id=None)
    session.commit()
