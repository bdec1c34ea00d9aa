import asyncio

import httpx
import pytest
from fastapi import Request

from tsela.body_limit import MAX_JSON_BODY_BYTES, MAX_UPLOAD_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}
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

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
    assert str(MAX_JSON_BODY_BYTES) in response.json()["message"]


def test_declared_length_is_refused_before_reading(app):
    headers = {**JSON_HEADERS, "Content-Length": str(3 * MAX_JSON_BODY_BYTES)}

    response, read_bytes = stream_oversized_body(app, headers)

    assert (response.status_code, read_bytes) == (413, 0)


def test_chunked_body_is_refused_at_the_first_excess_chunk(app):
    response, read_bytes = stream_oversized_body(app, JSON_HEADERS)

    assert (response.status_code, read_bytes) == (413, MAX_JSON_BODY_BYTES + CHUNK_BYTES)


@pytest.mark.parametrize(
    ("path", "size_bytes", "expected_status"),
    [
        ("/editor/body-size", MAX_UPLOAD_BODY_BYTES, 200),
        ("/editor/body-size", MAX_UPLOAD_BODY_BYTES + 1, 413),
        ("/body-size", MAX_JSON_BODY_BYTES + 1, 413),
    ],
)
def test_upload_limit_applies_only_to_editor_routes(
    app, guest_client, path, size_bytes, expected_status
):
    @app.patch(path)
    async def get_body_size(request: Request):
        return len(await request.body())

    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    response = guest_client.patch(path, content=bytes(size_bytes), headers=headers)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "body", [b"{", b"\xff", b"[" * 100_000], ids=["truncated", "not UTF-8", "deeply nested"]
)
def test_malformed_json_is_an_invalid_request(learner_client, body):
    response = learner_client.put("/sync", content=body, headers=JSON_HEADERS)

    assert response.json()["code"] == "invalid_request"
