"""Updates an import job by compare-and-set, since workers and requests race for it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from tsela.editor.imports.models import ImportJob
from tsela.editor.imports.schemas import ImportFailure, ImportFailureCode, ImportStatus

MAX_FAILURE_MESSAGE_LENGTH = 1_000


def update_job(
    session: Session, job_id: UUID, expected_status: ImportStatus, now: datetime, **values: object
) -> bool:
    """Commit the transaction with `values` if the job has `expected_status`, else roll it back."""
    statement = update(ImportJob).filter_by(id=job_id, status=expected_status)
    if session.scalar(statement.values(updated_at=now, **values).returning(ImportJob.id)) is None:
        session.rollback()
        return False
    session.commit()
    return True


def build_failure_values(code: ImportFailureCode, message: str) -> dict[str, object]:
    failure = ImportFailure(code=code, message=message[:MAX_FAILURE_MESSAGE_LENGTH])
    return {"status": ImportStatus.FAILED, "failure": failure.model_dump(), "content": b""}
