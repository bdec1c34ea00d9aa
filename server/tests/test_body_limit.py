import asyncio

import httpx
import pytest

from tests.helpers import JSON_HEADERS, OPERATIONS, get_error, substitute_path_parameters
from tsela.body_limit import MAX_JSON_BODY_BYTES

CHUNK_BYTES = 64 * 1024


def stream_oversized_body(app, headers):
    """Return the response and the bytes read. `TestClient` would join the chunks beforehand."""
    read_bytes = 0

    async def generate_chunks():
        nonlocal read_bytes
        while read_bytes < 3 * MAX_JSON_BODY_BYTES:
            read_bytes += CHUNK_BYTES
            yield b" " * CHUNK_BYTES

    client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://testserver")
    response = asyncio.run(client.post("/auth/request", content=generate_chunks(), headers=headers))
    return response, read_bytes


def send_padded_sync_request(client, size_bytes):
    body = b'{"cursor": 0, "changes": []}'.ljust(size_bytes)
    return client.put("/sync", content=body, headers=JSON_HEADERS)


def test_body_at_the_limit_is_accepted(learner_client):
    assert send_padded_sync_request(learner_client, MAX_JSON_BODY_BYTES).status_code == 200


def test_body_over_the_limit_is_refused_naming_the_limit(learner_client):
    response = send_padded_sync_request(learner_client, MAX_JSON_BODY_BYTES + 1)

    assert get_error(response) == (413, "payload_too_large")
    assert str(MAX_JSON_BODY_BYTES) in response.json()["message"]


def test_declared_length_is_refused_before_reading(app):
    headers = {**JSON_HEADERS, "Content-Length": str(3 * MAX_JSON_BODY_BYTES)}

    response, read_bytes = stream_oversized_body(app, headers)

    assert (response.status_code, read_bytes) == (413, 0)


def test_chunked_body_is_refused_at_the_first_excess_chunk(app):
    response, read_bytes = stream_oversized_body(app, JSON_HEADERS)

    assert (response.status_code, read_bytes) == (413, MAX_JSON_BODY_BYTES + CHUNK_BYTES)


def test_only_upload_routes_accept_more_than_the_json_limit(editor_client):
    media_types = {
        key: operation["requestBody"]["content"]
        for key, operation in OPERATIONS.items()
        if "requestBody" in operation
    }

    def is_refused(method, path):
        files = {"file": ("large.bin", bytes(MAX_JSON_BODY_BYTES))}
        response = editor_client.request(method, substitute_path_parameters(path), files=files)
        return response.status_code == 413

    actual = {key for key in media_types if not is_refused(*key)}

    assert actual == {key for key in media_types if "multipart/form-data" in media_types[key]}


@pytest.mark.parametrize(
    "body", [b"{", b"\xff", b"[" * 100_000], ids=["truncated", "not UTF-8", "deeply nested"]
)
def test_malformed_json_is_an_invalid_request(learner_client, body):
    response = learner_client.put("/sync", content=body, headers=JSON_HEADERS)

    assert response.json()["code"] == "invalid_request"
