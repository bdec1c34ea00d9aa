"""Issues and reads bearer tokens. A token names a user and carries no role."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=90)


def load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def create_token(user_id: UUID, secret: SecretStr, now: datetime) -> str:
    claims = {"sub": str(user_id), "exp": now + TOKEN_LIFETIME}
    return jwt.encode(claims, load_key(secret), ALGORITHM)


def read_user_id(token: str, secret: SecretStr) -> UUID | None:
    """Return None when `token` is malformed, expired or not signed with `secret`."""
    try:
        claims = jwt.decode(
            token, load_key(secret), [ALGORITHM], options={"require": ["sub", "exp"]}
        )
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["sub"])
