"""Signs users in and manages their accounts."""

import secrets
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tsela.auth import codes
from tsela.auth.models import User
from tsela.auth.schemas import Account, SignInCodeRequest, SignInRequest, SignInResponse
from tsela.auth.tasks import send_code_mail
from tsela.auth.tokens import create_token
from tsela.context import AppContext
from tsela.errors import ApiError
from tsela.sync.row_data import Language


def request_sign_in_code(context: AppContext, session: Session, request: SignInCodeRequest) -> None:
    """Never read the users table, so that known and unknown addresses get the same answer."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    now = context.adapters.get_current_time()
    code_id = codes.store_code(session, request.email, code, context.settings.jwt_secret, now)
    try:
        context.adapters.task_queue.enqueue_task(
            send_code_mail,
            context,
            code_id=str(code_id),
            email=request.email,
            code=code,
            language=request.language or Language.ENGLISH,
        )
    except ApiError:
        # An unsent code must neither count towards the hourly limit nor replace a sent one.
        codes.discard_unsent_code(session, code_id)
        raise


def verify_sign_in_code(
    context: AppContext, session: Session, request: SignInRequest
) -> SignInResponse:
    """Create the account on its first sign-in."""
    secret = context.settings.jwt_secret
    now = context.adapters.get_current_time()
    codes.consume_code(session, request.email, request.code, secret, now)
    # `DO NOTHING` would return no row for an existing user.
    user = session.scalars(
        insert(User)
        .values(email=request.email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": request.email})
        .returning(User)
    ).one()
    session.commit()
    token = create_token(user.id, secret, now)
    return SignInResponse(token=token, user=Account.model_validate(user))


def delete_account(session: Session, user_id: UUID) -> None:
    """The foreign key of `sync_rows` cascades, which deletes the user's synced rows."""
    session.execute(delete(User).filter_by(id=user_id))
    session.commit()


def set_editor_role(session: Session, email: str, *, is_editor: bool) -> None:
    """Create no account, so that a mistyped `email` cannot give a stranger the role."""
    statement = update(User).filter_by(email=email).values(is_editor=is_editor).returning(User.id)
    if session.scalar(statement) is None:
        raise LookupError(f"No account has email {email}; its owner must sign in once first.")
    session.commit()
