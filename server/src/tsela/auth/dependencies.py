"""Route dependencies that identify the caller. The user is read on every request."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tsela.auth.models import User
from tsela.auth.tokens import read_user_id
from tsela.dependencies import ContextDep
from tsela.errors import ApiError, ErrorCode

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def build_invalid_token_error() -> ApiError:
    return ApiError(401, ErrorCode.UNAUTHORIZED, "The bearer token is missing, invalid or expired")


async def get_token_user_id(context: ContextDep, credentials: Credentials) -> UUID:
    """Check only the token. The caller must read the user, who may have been deleted."""
    secret = context.settings.jwt_secret
    user_id = read_user_id(credentials.credentials, secret) if credentials else None
    if user_id is None:
        raise build_invalid_token_error()
    return user_id


TokenUserId = Annotated[UUID, Depends(get_token_user_id)]


def get_optional_user(context: ContextDep, credentials: Credentials) -> User | None:
    """Return None for a guest. The user is detached, so no connection stays checked out."""
    if credentials is None:
        return None
    user_id = read_user_id(credentials.credentials, context.settings.jwt_secret)
    with context.session_factory() as session:
        user = session.get(User, user_id) if user_id else None
    if user is None:
        raise build_invalid_token_error()
    return user


OptionalUser = Annotated[User | None, Depends(get_optional_user)]


async def get_current_user(user: OptionalUser) -> User:
    if user is None:
        raise build_invalid_token_error()
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_editor(user: CurrentUser) -> User:
    if not user.is_editor:
        raise ApiError(403, ErrorCode.FORBIDDEN, "This route requires the editor role")
    return user


CurrentEditor = Annotated[User, Depends(get_current_editor)]
