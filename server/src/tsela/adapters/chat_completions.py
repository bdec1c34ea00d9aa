"""Calls any server that implements the OpenAI chat-completions API."""

import asyncio
import logging
import re
from collections.abc import Sequence

import httpx
from pydantic import BaseModel, Field, ValidationError

from tsela.adapters.protocols import AdvisorModel, ModelMessage
from tsela.errors import ApiError, ErrorCode
from tsela.schemas import UNSTORABLE_CHARACTER
from tsela.settings import Settings

# Below the app's 30 seconds, so that the refund precedes the app's own timeout.
TOTAL_TIMEOUT_SECONDS = 25
# A server without a reasoning parser leaves the model's reasoning in `content`. The opening tag
# is absent when the chat template supplies it, and the closing tag when the tokens run out.
REASONING_BLOCK = re.compile(r"\A.*</think>|<think>.*", re.DOTALL)
ERROR_CODES = {
    502: ErrorCode.ADVISOR_INVALID_REPLY,
    503: ErrorCode.ADVISOR_UNAVAILABLE,
    504: ErrorCode.ADVISOR_TIMEOUT,
}
STATUS_BY_UPSTREAM_STATUS = {408: 504, 429: 503, 503: 503, 504: 504}

logger = logging.getLogger(__name__)


class CompletionMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


class ChatCompletionsModel:
    def __init__(self, settings: Settings, timeout_seconds: float = TOTAL_TIMEOUT_SECONDS) -> None:
        self._settings = settings
        self._timeout_seconds = timeout_seconds
        # Loading the certificates for each call would block the event loop.
        self._ssl_context = httpx.create_ssl_context()

    async def generate_reply(self, messages: Sequence[ModelMessage]) -> str:
        try:
            # httpx's own timeouts apply to each read, so a slow body could outlast them.
            async with asyncio.timeout(self._timeout_seconds):
                response = await self._post_messages(messages)
        except TimeoutError:
            raise report_failure(504, f"no reply in {self._timeout_seconds} seconds") from None
        except httpx.RequestError as error:
            raise report_failure(503, type(error).__name__) from None
        return parse_reply(response)

    async def _post_messages(self, messages: Sequence[ModelMessage]) -> httpx.Response:
        settings = self._settings
        api_key = settings.advisor_api_key
        headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        body = {
            "model": settings.advisor_model,
            "messages": messages,
            "stream": False,
            "store": False,
            settings.advisor_token_limit_field: settings.advisor_max_reply_tokens,
        }
        async with httpx.AsyncClient(
            base_url=str(settings.advisor_base_url), verify=self._ssl_context, timeout=None
        ) as client:
            return await client.post("chat/completions", json=body, headers=headers)


def create_advisor_model(settings: Settings) -> AdvisorModel | None:
    return ChatCompletionsModel(settings) if settings.advisor_base_url else None


def parse_reply(response: httpx.Response) -> str:
    if not response.is_success:
        status_code = STATUS_BY_UPSTREAM_STATUS.get(response.status_code, 502)
        raise report_failure(status_code, f"upstream status {response.status_code}")
    try:
        choice = Completion.model_validate_json(response.content).choices[0]
    except ValidationError:
        raise report_failure(502, "the body is not a chat completion") from None
    content = UNSTORABLE_CHARACTER.sub("", choice.message.content or choice.message.refusal or "")
    reply = REASONING_BLOCK.sub("", content).strip()
    if not reply and choice.finish_reason == "length":
        raise report_failure(502, "ADVISOR_MAX_REPLY_TOKENS ran out before the reply began")
    if not reply:
        raise report_failure(502, "content is blank")
    return f"{reply}…" if choice.finish_reason in ("length", "content_filter") else reply


def report_failure(status_code: int, cause: str) -> ApiError:
    """Log `cause` and return its error. An upstream body is never logged: it can echo the chat."""
    message = f"The advisor model call failed: {cause}"
    logger.warning(message)
    return ApiError(status_code, ERROR_CODES[status_code], message)
