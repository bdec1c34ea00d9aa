"""Puts each value that PostgreSQL or Python cannot represent into every input of the API."""

import re
from urllib.parse import quote

import pytest

from tests.editor.helpers import get_collection_path, get_record_path, get_version
from tests.factories import create_record
from tests.helpers import OPERATIONS, send_json, substitute_path_parameters
from tests.sync.helpers import DATA_BY_KIND, build_change, pull_changes
from tsela.catalogue.enums import RecordKind

UNSTORABLE_TEXTS = ["a\0", "a\ud83d"]
EXTREME_TEXTS = [
    *UNSTORABLE_TEXTS,
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "9" * 30,
]
EXTREME_VALUES = [*EXTREME_TEXTS, 10**30, float("nan")]
SYNC_BATCH_SIZE = 25
RECORD_REFERENCE = {"kind": "course", "id": build_change()["id"]}
BODIES_BY_PATH = {
    "/auth/request": {"email": "thandi@example.com", "language": "en"},
    "/auth/verify": {"email": "thandi@example.com", "code": "123456"},
    "/editor/markdown-preview": {"markdown": "Text"},
    "/advisor": {
        "message": "nursing",
        "history": [{"role": "user", "content": "law"}],
        "record": RECORD_REFERENCE,
        "profile": {"role": "learner", "grade": 11, "savedItems": [RECORD_REFERENCE]},
        "reflection": build_change()["data"],
    },
}


def generate_variants(body, replacement):
    """Yield one copy of `body` for each scalar in it, with that scalar replaced."""
    if isinstance(body, dict):
        for name, value in body.items():
            yield from ({**body, name: item} for item in generate_variants(value, replacement))
    elif isinstance(body, list):
        yield from ([item] for item in generate_variants(body[0] if body else None, replacement))
    else:
        yield replacement


def send_variants(client, method, path, body, replacements):
    variants = [item for value in replacements for item in generate_variants(body, value)]
    return {send_json(client, method, path, variant).status_code for variant in variants}


def encode_component(text):
    return quote(text, safe="", errors="surrogatepass")


@pytest.mark.parametrize("path", BODIES_BY_PATH)
def test_unstorable_text_in_a_body_is_refused(editor_client, path):
    actual = send_variants(editor_client, "POST", path, BODIES_BY_PATH[path], UNSTORABLE_TEXTS)

    assert actual == {422}


@pytest.mark.parametrize("name", UNSTORABLE_TEXTS, ids=["NUL", "lone surrogate"])
def test_unstorable_field_name_is_refused(guest_client, name):
    body = {"message": "nursing", name: 1}

    assert send_json(guest_client, "POST", "/advisor", body).status_code == 422


@pytest.mark.parametrize("path", BODIES_BY_PATH)
def test_extreme_value_in_a_body_causes_no_server_error(editor_client, path):
    actual = send_variants(editor_client, "POST", path, BODIES_BY_PATH[path], EXTREME_VALUES)

    assert max(actual) < 500


@pytest.mark.parametrize("kind", RecordKind)
def test_extreme_value_in_a_record_is_stored_or_refused(editor_client, session, kind):
    record = editor_client.get(get_record_path(kind, create_record(session, kind))).json()
    path = get_collection_path(kind)

    actual = send_variants(editor_client, "POST", path, record["fields"], EXTREME_VALUES)

    assert actual == {201, 422}


def test_extreme_record_version_is_refused(editor_client, bursary):
    path = f"{get_record_path('bursary', bursary)}/retire"

    actual = send_variants(editor_client, "POST", path, get_version(bursary), EXTREME_VALUES)

    assert actual == {409, 422}


@pytest.mark.parametrize("kind", DATA_BY_KIND)
def test_extreme_value_in_a_synced_row_is_stored_or_rejected(learner_client, kind):
    values = {"updatedAt": build_change()["updatedAt"], "data": DATA_BY_KIND[kind]}
    variants = [item for value in EXTREME_VALUES for item in generate_variants(values, value)]
    changes = [build_change(index, kind=kind, **item) for index, item in enumerate(variants)]

    rejected_changes = []
    for start in range(0, len(changes), SYNC_BATCH_SIZE):
        body = {"cursor": 0, "changes": changes[start : start + SYNC_BATCH_SIZE]}
        response = send_json(learner_client, "PUT", "/sync", body)
        rejected_changes += response.json()["rejectedChanges"]

    assert len(rejected_changes + pull_changes(learner_client)) == len(changes)


def test_extreme_text_in_a_path_is_refused(editor_client):
    actual = {
        editor_client.request(method, re.sub(r"\{\w+\}", encode_component(text), path)).status_code
        for method, path in OPERATIONS
        if "{" in path
        for text in EXTREME_TEXTS
    }

    assert actual == {422}


def test_extreme_text_in_a_query_causes_no_server_error(editor_client):
    requests = [
        (method, f"{substitute_path_parameters(path)}?{parameter['name']}={encode_component(text)}")
        for (method, path), operation in OPERATIONS.items()
        for parameter in operation.get("parameters", [])
        if parameter["in"] == "query"
        for text in EXTREME_TEXTS
    ]

    assert max(editor_client.request(*request).status_code for request in requests) < 500
