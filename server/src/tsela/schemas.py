"""The base class of every request and response model."""

import re

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

# PostgreSQL text cannot hold NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        extra="forbid",
    )

    @field_validator("*")
    @classmethod
    def reject_unstorable_characters(cls, value: object) -> object:
        for item in value if isinstance(value, list) else [value]:
            if isinstance(item, str) and UNSTORABLE_CHARACTER.search(item):
                raise ValueError("text must not contain NUL characters or lone surrogates")
        return value
