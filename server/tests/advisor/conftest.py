import json
from dataclasses import replace
from datetime import UTC, datetime

import pytest

from dev.stub_advisor_model import StubAdvisorModel


class SpyAdvisorModel(StubAdvisorModel):
    def __init__(self):
        self.calls = []
        self.side_effect = lambda: None

    async def generate_reply(self, messages):
        self.calls.append(messages)
        return self.side_effect() or await super().generate_reply(messages)


@pytest.fixture
def advisor_model():
    return SpyAdvisorModel()


@pytest.fixture
def adapters(adapters, advisor_model):
    return replace(adapters, advisor_model=advisor_model)


@pytest.fixture
def clock(clock):
    clock.now = datetime(2027, 3, 10, 12, tzinfo=UTC)
    return clock


@pytest.fixture
def fetch_prompt_data(guest_client, advisor_model):
    """Send a request, and return the JSON data that the model received."""

    def fetch(message, **values):
        guest_client.post("/advisor", json={"message": message, **values}).raise_for_status()
        return json.loads(advisor_model.calls[-1][-1]["content"])

    return fetch
