"""Issues and reads bearer tokens. A token names a user and carries no role."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=90)


def create_token(user_id: UUID, secret: SecretStr, now: datetime) -> str:
    claims = {"sub": str(user_id), "exp": now + TOKEN_LIFETIME}
    return jwt.encode(claims, secret.get_secret_value(), ALGORITHM)


def read_user_id(token: str, secret: SecretStr) -> UUID | None:
    """Return None when `token` is malformed, expired or not signed with `secret`."""
    try:
        claims = jwt.decode(
            token, secret.get_secret_value(), [ALGORITHM], options={"require": ["sub", "exp"]}
        )
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["sub"])
