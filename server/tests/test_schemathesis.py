"""Sends requests generated from `openapi.json` to the application in this process.

For a deeper run: `SCHEMATHESIS_EXAMPLE_COUNT=300 pytest tests/test_schemathesis.py`.
"""

import os

import schemathesis
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.python.asgi import ASGIClient

from dev.databases import create_signed_in_user
from tests.editor.helpers import get_collection_path, get_version
from tests.factories import create_record
from tests.helpers import OPENAPI_DOCUMENT, OPERATIONS
from tsela.catalogue.enums import RecordKind

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", 5))
SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


def create_target_record(session, path):
    kinds = [kind for kind in RecordKind if path.startswith(get_collection_path(kind))]
    return create_record(session, kinds[0]) if kinds else None


def substitute_stored_values(case, record):
    """Random ids and versions would end every write at a 404, 409 or 422, before the database."""
    stored_values = {
        "record_id": str(record.id),
        "institutionId": str(getattr(record, "institution_id", "")),
        "courseIds": [],
        **get_version(record),
    }
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            values.update({name: stored_values[name] for name in values.keys() & stored_values})


def check_operation(client, session, operation, editor_headers):
    record = create_target_record(session, operation.path)

    @hypothesis_settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    @given(st.one_of([operation.as_strategy(mode) for mode in schemathesis.GenerationMode]))
    def send_as_guest_and_editor(case):
        if record:
            session.refresh(record)
            substitute_stored_values(case, record)
        case.headers.pop("Authorization", None)
        for headers in ({}, editor_headers):
            case.call_and_validate(client.base_url, client, headers, checks=[not_a_server_error])

    send_as_guest_and_editor()


def test_generated_requests_cause_no_server_error(app, session, settings, subtests):
    with ASGIClient(app) as client:
        for index, (method, path) in enumerate(OPERATIONS):
            # One editor per operation, because `DELETE /account` removes its caller.
            email = f"editor{index}@example.com"
            headers = create_signed_in_user(session, settings.jwt_secret, email, is_editor=True)
            with subtests.test(method=method, path=path):
                check_operation(client, session, SCHEMA[path][method], headers)
