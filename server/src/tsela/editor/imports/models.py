"""The import job table."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tsela.auth.models import User
from tsela.catalogue.enums import RecordKind
from tsela.database import Base, create_enum_type
from tsela.editor.imports.schemas import ImportStatus


class ImportJob(Base):
    __tablename__ = "import_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    editor_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    kind: Mapped[RecordKind] = mapped_column(create_enum_type(RecordKind))
    file_name: Mapped[str]
    # Emptied when the job ends.
    content: Mapped[bytes] = mapped_column(deferred=True)
    status: Mapped[ImportStatus] = mapped_column(create_enum_type(ImportStatus))
    progress: Mapped[float]
    # The worker's heartbeat while the job is planning or applying.
    updated_at: Mapped[datetime]
    preview: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    # Identifies the record versions that the preview was computed from.
    plan_hash: Mapped[str | None]
    failure: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
