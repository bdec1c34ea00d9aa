import asyncio
import socket

import pytest
from fastapi.testclient import TestClient

from dev.chat_completions_server import encode_completion, run_chat_completions_server
from dev.main import create_development_app
from tsela.adapters.chat_completions import ChatCompletionsModel, create_advisor_model
from tsela.errors import ApiError
from tsela.settings import Settings, load_settings

MESSAGES = [{"role": "user", "content": "Hi"}]


@pytest.fixture
def upstream():
    with run_chat_completions_server() as server:
        yield server


@pytest.fixture
def build_settings(settings, upstream):
    def build(**values):
        connection = {"advisor_base_url": upstream.base_url, "advisor_model": "small-model"}
        return Settings(_env_file=None, **{**dict(settings), **connection, **values})

    return build


def generate_reply(settings, **options):
    return asyncio.run(ChatCompletionsModel(settings, **options).generate_reply(MESSAGES))


def capture_error(settings, **options):
    with pytest.raises(ApiError) as error_info:
        generate_reply(settings, **options)
    return error_info.value.status_code, error_info.value.body.code


@pytest.mark.parametrize("field", ["max_tokens", "max_completion_tokens"])
def test_request_body_has_one_token_limit_and_forbids_storage(build_settings, upstream, field):
    generate_reply(build_settings(advisor_token_limit_field=field))

    assert upstream.requests[0].body == {
        "model": "small-model",
        "messages": MESSAGES,
        "stream": False,
        "store": False,
        field: 700,
    }


@pytest.mark.parametrize("suffix", ["", "/"])
def test_path_is_appended_to_the_base_url(build_settings, upstream, suffix):
    generate_reply(build_settings(advisor_base_url=upstream.base_url + suffix))

    assert upstream.requests[0].path == "/v1/chat/completions"


@pytest.mark.parametrize(("api_key", "expected"), [("test-key", "Bearer test-key"), (None, None)])
def test_api_key_is_an_optional_bearer_token(build_settings, upstream, api_key, expected):
    generate_reply(build_settings(advisor_api_key=api_key))

    assert upstream.requests[0].authorization == expected


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"content": " Yes.\n"}, "Yes."),
        ({"content": "Yes.", "finish_reason": None}, "Yes."),
        ({"content": "Yes.", "finish_reason": "eos"}, "Yes."),
        ({"content": "Yes, but", "finish_reason": "length"}, "Yes, but…"),
        ({"content": "Yes, but", "finish_reason": "content_filter"}, "Yes, but…"),
        ({"content": "Yes.", "reasoning": "Hmm", "reasoning_content": "Hmm"}, "Yes."),
        ({"content": "<think>\nHmm\n</think>\nYes."}, "Yes."),
        ({"content": "Hmm</think>Yes."}, "Yes."),
        ({"content": "Y\x00es."}, "Yes."),
        ({"content": None, "refusal": "I cannot help with that."}, "I cannot help with that."),
    ],
)
def test_reply_is_the_visible_text(build_settings, upstream, values, expected):
    upstream.body = encode_completion(**values)

    assert generate_reply(build_settings()) == expected


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"<html>Welcome</html>",
        b"\xff\xfe",
        b'{"choices": []}',
        b'{"error": {"code": null, "message": "failed"}}',
        encode_completion(content=" \n"),
        encode_completion(content=7),
        encode_completion("length", content=None, reasoning="Hmm"),
        encode_completion("length", content="<think>Hmm"),
        encode_completion("content_filter", content=None),
        encode_completion("tool_calls", tool_calls=[{"id": "1"}]),
    ],
)
def test_malformed_or_blank_body_is_502(build_settings, upstream, body):
    upstream.body = body

    assert capture_error(build_settings()) == (502, "advisor_invalid_reply")


@pytest.mark.parametrize(
    ("upstream_status", "expected"),
    [
        (302, (502, "advisor_invalid_reply")),
        (400, (502, "advisor_invalid_reply")),
        (401, (502, "advisor_invalid_reply")),
        (404, (502, "advisor_invalid_reply")),
        (500, (502, "advisor_invalid_reply")),
        (429, (503, "advisor_unavailable")),
        (503, (503, "advisor_unavailable")),
        (504, (504, "advisor_timeout")),
    ],
)
def test_upstream_status_is_a_gateway_error(build_settings, upstream, upstream_status, expected):
    upstream.status_code = upstream_status

    assert capture_error(build_settings()) == expected


def test_refused_connection_is_503(build_settings):
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        base_url = f"http://127.0.0.1:{bound_socket.getsockname()[1]}"

        actual = capture_error(build_settings(advisor_base_url=base_url))

    assert actual == (503, "advisor_unavailable")


def test_timeout_covers_a_body_that_keeps_arriving(build_settings, upstream):
    upstream.padding_interval_seconds = 0.01
    upstream.body_released.clear()

    assert capture_error(build_settings(), timeout_seconds=0.2) == (504, "advisor_timeout")


@pytest.mark.parametrize("upstream_status", [200, 400])
def test_upstream_body_is_neither_logged_nor_returned(
    build_settings, upstream, caplog, upstream_status
):
    caplog.set_level("DEBUG")
    upstream.status_code = upstream_status
    upstream.body = b'{"error": {"code": 400, "message": "too long: xylophone"}}'

    with pytest.raises(ApiError) as error_info:
        generate_reply(build_settings())

    assert "model call failed" in caplog.text
    assert "xylophone" not in caplog.text + error_info.value.body.message


def test_no_model_is_created_without_a_base_url(build_settings):
    assert create_advisor_model(build_settings(advisor_base_url=None)) is None


def test_base_url_without_a_model_name_refuses_to_start(monkeypatch, tmp_path, upstream):
    monkeypatch.chdir(tmp_path)
    monkeypatch.setenv("ADVISOR_BASE_URL", upstream.base_url)
    monkeypatch.delenv("ADVISOR_MODEL", raising=False)

    with pytest.raises(SystemExit, match=r"ADVISOR_MODEL: .*required when ADVISOR_BASE_URL"):
        load_settings(Settings)


@pytest.mark.usefixtures("session_factory")
def test_development_uses_a_connected_model(build_settings):
    with TestClient(create_development_app(build_settings())) as client:
        assert client.post("/advisor", json={"message": "Hi"}).json()["reply"] == "Hello"
