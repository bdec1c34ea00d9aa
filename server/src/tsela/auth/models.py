"""The account tables."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Identity, func
from sqlalchemy.orm import Mapped, mapped_column

from tsela.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    is_editor: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The highest sequence number reserved for the user's synced rows.
    sync_sequence: Mapped[int] = mapped_column(BigInteger, server_default="0")


class SignInCode(Base):
    """Outlives the code's expiry, because the limits per address are counted from these rows."""

    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # An HMAC, so that neither a mistyped address nor a deleted account's address is kept.
    email_digest: Mapped[bytes] = mapped_column(index=True)
    code_digest: Mapped[bytes]
    created_at: Mapped[datetime]
    wrong_attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
