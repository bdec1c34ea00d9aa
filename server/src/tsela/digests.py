"""Keyed digests, for values that must be recognised later but never stored."""

import hmac
from typing import Literal

from pydantic import SecretStr

DigestPurpose = Literal["sign-in", "advisor", "export-link"]


def compute_digest(secret: SecretStr, purpose: DigestPurpose, *parts: str) -> bytes:
    """`purpose` separates digests from each other and from tokens, which share `secret`."""
    message = "\n".join([purpose, *parts])
    return hmac.digest(secret.get_secret_value().encode(), message.encode(), "sha256")
