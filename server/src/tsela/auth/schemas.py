"""The requests and responses of the sign-in and account routes."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from tsela.schemas import ApiModel
from tsela.sync.row_data import Language


def normalize_email(email: str) -> str:
    return email.strip().lower()


def reject_encoded_words(email: str) -> str:
    """Mail software decodes RFC 2047 words, so they would bypass the limits per address."""
    if "=?" in email:
        raise ValueError('email must not contain "=?"')
    return email


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


EmailAddress = Annotated[
    EmailStr, AfterValidator(normalize_email), AfterValidator(reject_encoded_words)
]


class SignInCodeRequest(ApiModel):
    email: EmailAddress
    language: Language | None = Field(None, description="The mail's language; English if absent.")


class SignInRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_whitespace)]


class Account(ApiModel):
    id: UUID
    email: str
    is_editor: bool


class SignInResponse(ApiModel):
    token: str
    user: Account
