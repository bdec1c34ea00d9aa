"""Stores and checks sign-in codes.

The limits per address are counted in PostgreSQL, so they hold across processes and Redis outages.
"""

import hmac
from collections.abc import Sequence
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import BigInteger, cast, delete, func, select
from sqlalchemy.orm import Session

from tsela.auth.models import SignInCode
from tsela.digests import compute_digest
from tsela.errors import ApiError, ErrorCode

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODES_PER_HOUR = 5
MAX_WRONG_ATTEMPTS_PER_CODE = 5
MAX_WRONG_ATTEMPTS_PER_DAY = 20
# Attempts are dated by their code's creation, and the last one can follow it by `CODE_LIFETIME`.
RETENTION_PERIOD = timedelta(days=1) + CODE_LIFETIME


def store_code(session: Session, email: str, code: str, secret: SecretStr, now: datetime) -> int:
    """Make `code` the only valid code of `email` and return its id, or raise a 429 `ApiError`."""
    email_digest = compute_digest(secret, "sign-in", email)
    lock_address(session, email_digest)
    recent_codes = list_recent_codes(session, email_digest, now)
    check_daily_attempt_limit(recent_codes)
    check_hourly_code_limit(recent_codes, now)
    stored_code = SignInCode(
        email_digest=email_digest,
        code_digest=compute_digest(secret, "sign-in", email, code),
        created_at=now,
    )
    session.add(stored_code)
    session.commit()
    return stored_code.id


def consume_code(session: Session, email: str, code: str, secret: SecretStr, now: datetime) -> None:
    """Mark `code` as used without committing, or commit the wrong attempt and raise `ApiError`."""
    email_digest = compute_digest(secret, "sign-in", email)
    lock_address(session, email_digest)
    recent_codes = list_recent_codes(session, email_digest, now)
    check_daily_attempt_limit(recent_codes)
    if not recent_codes or is_expired(recent_codes[0], now):
        raise ApiError(400, ErrorCode.EXPIRED_CODE, "code has expired or has been used")
    latest_code = recent_codes[0]
    check_code_attempt_limit(latest_code)

    code_digest = compute_digest(secret, "sign-in", email, code)
    if not hmac.compare_digest(latest_code.code_digest, code_digest):
        latest_code.wrong_attempt_count += 1
        session.commit()
        # The attempt that reaches a limit reports it, so that the user does not retype in vain.
        check_daily_attempt_limit(recent_codes)
        check_code_attempt_limit(latest_code)
        raise ApiError(400, ErrorCode.WRONG_CODE, "code is not the latest code sent to email")
    latest_code.is_used = True


def find_valid_code_id(
    session: Session, email: str, secret: SecretStr, now: datetime
) -> int | None:
    recent_codes = list_recent_codes(session, compute_digest(secret, "sign-in", email), now)
    return recent_codes[0].id if recent_codes and not is_expired(recent_codes[0], now) else None


def discard_unsent_code(session: Session, code_id: int) -> None:
    """Keep a code that has wrong attempts, because deleting it would refund them."""
    session.execute(delete(SignInCode).filter_by(id=code_id, wrong_attempt_count=0))
    session.commit()


def delete_codes_past_retention(session: Session, now: datetime) -> None:
    session.execute(delete(SignInCode).where(SignInCode.created_at <= now - RETENTION_PERIOD))
    session.commit()


def lock_address(session: Session, email_digest: bytes) -> None:
    """Take an advisory lock until the transaction ends; a new address has no row to lock."""
    lock_key = int.from_bytes(email_digest[:8], signed=True)
    session.execute(select(func.pg_advisory_xact_lock(cast(lock_key, BigInteger))))


def list_recent_codes(session: Session, email_digest: bytes, now: datetime) -> Sequence[SignInCode]:
    """Return the codes created within `RETENTION_PERIOD`, newest first."""
    return session.scalars(
        select(SignInCode)
        .filter_by(email_digest=email_digest)
        .where(SignInCode.created_at > now - RETENTION_PERIOD)
        .order_by(SignInCode.id.desc())
    ).all()


def is_expired(code: SignInCode, now: datetime) -> bool:
    return code.is_used or now >= code.created_at + CODE_LIFETIME


def check_hourly_code_limit(recent_codes: Sequence[SignInCode], now: datetime) -> None:
    if len(recent_codes) < MAX_CODES_PER_HOUR:
        return
    retry_at = recent_codes[MAX_CODES_PER_HOUR - 1].created_at + timedelta(hours=1)
    if now < retry_at:
        message = f"email has reached the limit of {MAX_CODES_PER_HOUR} codes per hour"
        raise ApiError(429, ErrorCode.RATE_LIMITED, message, retry_at=retry_at)


def check_code_attempt_limit(code: SignInCode) -> None:
    if code.wrong_attempt_count >= MAX_WRONG_ATTEMPTS_PER_CODE:
        message = f"code has reached the limit of {MAX_WRONG_ATTEMPTS_PER_CODE} wrong attempts"
        raise ApiError(429, ErrorCode.TOO_MANY_ATTEMPTS, message)


def check_daily_attempt_limit(recent_codes: Sequence[SignInCode]) -> None:
    wrong_attempt_count = 0
    for code in recent_codes:
        wrong_attempt_count += code.wrong_attempt_count
        if wrong_attempt_count >= MAX_WRONG_ATTEMPTS_PER_DAY:
            message = f"email is limited to {MAX_WRONG_ATTEMPTS_PER_DAY} wrong attempts per day"
            retry_at = code.created_at + RETENTION_PERIOD
            raise ApiError(429, ErrorCode.TOO_MANY_ATTEMPTS, message, retry_at=retry_at)
