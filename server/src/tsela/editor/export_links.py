"""Signs the links through which a phone's browser, which has no bearer token, gets an export."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy.orm import Session

from tsela.auth.models import User
from tsela.auth.tokens import ALGORITHM
from tsela.catalogue.enums import RecordKind
from tsela.catalogue.importing.exporter import CsvDelimiter
from tsela.context import AppContext
from tsela.digests import compute_digest
from tsela.editor.schemas import ExportLink
from tsela.errors import ApiError, ErrorCode

LINK_LIFETIME = timedelta(minutes=5)


def create_export_link(
    context: AppContext, kind: RecordKind, delimiter: CsvDelimiter, *, editor_id: UUID
) -> ExportLink:
    expires_at = context.adapters.get_current_time() + LINK_LIFETIME
    claims = {"sub": str(editor_id), "aud": kind, "exp": expires_at}
    token = jwt.encode(claims, derive_signing_key(context), ALGORITHM)
    path = f"/exports/{kind}?delimiter={delimiter}&token={token}"
    return ExportLink(path=path, expires_at=expires_at)


def check_export_token(session: Session, context: AppContext, kind: RecordKind, token: str) -> None:
    try:
        claims = jwt.decode(token, derive_signing_key(context), [ALGORITHM], audience=kind)
    except jwt.InvalidTokenError:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "The link is invalid or has expired") from None
    user = session.get(User, UUID(claims["sub"]))
    if user is None or not user.is_editor:
        raise ApiError(403, ErrorCode.FORBIDDEN, "The link's creator is no longer an editor")


def derive_signing_key(context: AppContext) -> jwt.Key:
    """A link stays in browser histories and access logs, so it must not pass as a bearer token."""
    return jwt.Key.load(compute_digest(context.settings.jwt_secret, "export-link"), ALGORITHM)
