"""The table of synced rows."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tsela.database import Base


class SyncRow(Base):
    __tablename__ = "sync_rows"
    __table_args__ = (UniqueConstraint("user_id", "sequence"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[str] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    # NULL marks a tombstone.
    data: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # The length of the serialised change, so that a page is sized without reading `data`.
    size_bytes: Mapped[int]
