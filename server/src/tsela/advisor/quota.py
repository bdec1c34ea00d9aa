"""The daily message quota, as atomic counters per SAST date."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tsela.advisor.models import QuotaCounter
from tsela.context import AppContext
from tsela.digests import compute_digest
from tsela.errors import ApiError, ErrorCode
from tsela.settings import Settings
from tsela.time_zone import SAST

DAILY_MESSAGE_LIMIT = 30
ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Caller:
    user_id: UUID | None
    installation_id: UUID | None
    ip_address: str


@dataclass(frozen=True)
class Quota:
    key: str
    limit: int
    error_code: ErrorCode


@dataclass(frozen=True)
class Charge:
    quota_date: date
    key_digests: list[str]
    remaining_messages: int


def hash_key(key: str, settings: Settings) -> str:
    return compute_digest(settings.jwt_secret, "advisor", key).hex()


def list_quotas(caller: Caller, settings: Settings) -> list[Quota]:
    """Return the caller's own quota, then the shared ones. Rows are always locked in this order."""
    if caller.user_id:
        return [Quota(f"user:{caller.user_id}", DAILY_MESSAGE_LIMIT, ErrorCode.ADVISOR_DAILY_LIMIT)]
    guest_key = f"guest:{caller.installation_id or caller.ip_address}"
    ip_limit = settings.advisor_guest_daily_limit_per_ip
    return [
        Quota(guest_key, DAILY_MESSAGE_LIMIT, ErrorCode.ADVISOR_DAILY_LIMIT),
        Quota(f"ip:{caller.ip_address}", ip_limit, ErrorCode.ADVISOR_GUEST_LIMIT),
        Quota("all_guests", settings.advisor_guest_daily_limit, ErrorCode.ADVISOR_GUEST_LIMIT),
    ]


def charge_message(context: AppContext, caller: Caller) -> Charge:
    """Count one message against every quota of `caller`, or against none and raise a 429."""
    today = context.adapters.get_current_time().astimezone(SAST).date()
    key_digests = []
    message_counts = []
    with context.session_factory.begin() as session:
        # Yesterday's counters stay, because a request that began before midnight may need them.
        session.execute(delete(QuotaCounter).where(QuotaCounter.quota_date < today - ONE_DAY))
        for quota in list_quotas(caller, context.settings):
            key_digest = hash_key(f"{today}:{quota.key}", context.settings)
            message_count = increment_counter(session, today, key_digest)
            if message_count > quota.limit:
                raise ApiError(
                    429,
                    quota.error_code,
                    f"The limit of {quota.limit} messages per day has been reached",
                    retry_at=datetime.combine(today + ONE_DAY, time.min, SAST),
                )
            key_digests.append(key_digest)
            message_counts.append(message_count)
    return Charge(today, key_digests, DAILY_MESSAGE_LIMIT - message_counts[0])


def increment_counter(session: Session, quota_date: date, key_digest: str) -> int:
    """Return the new count. The row stays locked until the transaction ends."""
    statement = (
        insert(QuotaCounter)
        .values(quota_date=quota_date, key_digest=key_digest, message_count=1)
        .on_conflict_do_update(
            index_elements=[QuotaCounter.quota_date, QuotaCounter.key_digest],
            set_={"message_count": QuotaCounter.message_count + 1},
        )
        .returning(QuotaCounter.message_count)
    )
    return session.scalars(statement).one()


def refund_message(context: AppContext, charge: Charge) -> None:
    with context.session_factory.begin() as session:
        for key_digest in charge.key_digests:
            session.execute(
                update(QuotaCounter)
                .filter_by(quota_date=charge.quota_date, key_digest=key_digest)
                .values(message_count=QuotaCounter.message_count - 1)
            )
