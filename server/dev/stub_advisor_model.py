"""The advisor model of development and tests, which generates no advice."""

import json
from collections.abc import Sequence

from tsela.adapters.protocols import ModelMessage

NOTICE = "No model is connected, so I cannot write an answer."


class StubAdvisorModel:
    async def generate_reply(self, messages: Sequence[ModelMessage]) -> str:
        records = json.loads(messages[-1]["content"])["records"]
        if not records:
            return f"{NOTICE} No record matches your question."
        lines = [format_list_item(record) for record in records]
        return f"{NOTICE} These records match your question:\n\n" + "\n".join(lines)


def format_list_item(record: dict[str, object]) -> str:
    item = f"- **{record['title']}**"
    return f"{item}, {record['institution']}" if "institution" in record else item
