"""Builds the model's messages within a size limit. All variable text is JSON in the user turn."""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from importlib.resources import files
from itertools import accumulate
from typing import TypeVar

from tsela.adapters.protocols import ModelMessage
from tsela.advisor.record_facts import Facts, RetrievedRecord, omit_empty_values, truncate_text
from tsela.advisor.schemas import AdvisorProfile, AdvisorRequest, RecordReference
from tsela.sync.row_data import Language, ReflectionData

SYSTEM_PROMPT = files("tsela.advisor").joinpath("system_prompt.md").read_text(encoding="utf-8")

REFLECTION_TOPICS = ("values", "skills", "whatEnergisesMe", "constraints", "nextMove")
# Each share is of the bytes that are still free when that part is added. Records get the rest.
REFLECTION_SHARE = 0.8
CONVERSATION_SHARE = 0.3
MAX_HISTORY_MESSAGE_LENGTH = 400

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class Prompt:
    messages: list[ModelMessage]
    references: list[RecordReference]


def build_prompt(
    request: AdvisorRequest, records: Sequence[RetrievedRecord], today: date, max_bytes: int
) -> Prompt:
    """Return messages of at most `max_bytes` of UTF-8, and the leading `records` that fit."""
    data: Facts = {
        "today": today.isoformat(),
        "appLanguage": (request.language or Language.ENGLISH).name.lower(),
        "records": [],
        **omit_empty_values({"profile": request.profile and describe_profile(request.profile)}),
        "conversation": [],
        "question": request.message,
    }

    def count_free_bytes() -> int:
        return max_bytes - len(SYSTEM_PROMPT.encode()) - measure_json_bytes(data)

    if request.reflection:
        reflection_bytes = int(count_free_bytes() * REFLECTION_SHARE)
        data["reflection"] = describe_reflection(request.reflection, reflection_bytes)

    newest_messages = [
        {message.role: truncate_text(message.content, MAX_HISTORY_MESSAGE_LENGTH)}
        for message in reversed(request.history)
    ]
    conversation_bytes = int(count_free_bytes() * CONVERSATION_SHARE)
    data["conversation"] = take_fitting_items(newest_messages, conversation_bytes)[::-1]

    record_facts = take_fitting_items([record.facts for record in records], count_free_bytes())
    data["records"] = record_facts
    return Prompt(
        messages=[
            {"role": "system", "content": SYSTEM_PROMPT},
            {"role": "user", "content": encode_json(data)},
        ],
        references=[record.reference for record in records[: len(record_facts)]],
    )


def describe_profile(profile: AdvisorProfile) -> Facts:
    facts: Facts = {"role": profile.role, "grade": profile.grade}
    if profile.aps:
        facts["aps"] = f"{profile.aps.total} of 42 on the standard_aps scale"
        facts["marks"] = {
            subject.subject_code: f"{subject.percent}% (level {subject.level})"
            for subject in profile.aps.subjects
        }
    return omit_empty_values(facts)


def describe_reflection(reflection: ReflectionData, max_bytes: int) -> dict[str, str]:
    """Shorten the longest answers first, so that every answer is represented."""
    answers = dict(zip(REFLECTION_TOPICS, reflection.model_dump().values(), strict=True))
    max_length = max(len(answer) for answer in answers.values())
    while max_length > 1 and measure_json_bytes(answers) > max_bytes:
        max_length = int(max_length * 0.95)
        answers = {topic: truncate_text(answer, max_length) for topic, answer in answers.items()}
    return answers


def take_fitting_items(items: Sequence[ItemT], max_bytes: int) -> list[ItemT]:
    """Return the leading `items` that fit in `max_bytes` as the elements of a JSON array."""
    total_sizes = accumulate(measure_json_bytes(item) + len(",") for item in items)
    return [item for item, size in zip(items, total_sizes, strict=True) if size <= max_bytes]


def encode_json(value: object) -> str:
    return json.dumps(value, ensure_ascii=False, separators=(",", ":"))


def measure_json_bytes(value: object) -> int:
    return len(encode_json(value).encode())
