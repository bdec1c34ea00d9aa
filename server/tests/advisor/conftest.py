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

    def get_prompt_data(self):
        return json.loads(self.calls[-1][-1]["content"])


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
