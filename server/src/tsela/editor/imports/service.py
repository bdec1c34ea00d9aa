"""Starts, reads and approves import jobs. `tasks.py` does their work."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from tsela.catalogue.enums import RecordKind
from tsela.context import AppContext
from tsela.editor.imports import tasks
from tsela.editor.imports.models import ImportJob
from tsela.editor.imports.schemas import ImportFailureCode, ImportPreview, ImportStatus
from tsela.editor.imports.transitions import build_failure_values, update_job
from tsela.editor.uploads import Upload
from tsela.errors import ApiError, ErrorCode

HEARTBEAT_TIMEOUT = timedelta(minutes=3)
JOB_RETENTION = timedelta(days=1)


def create_job(
    session: Session, context: AppContext, kind: RecordKind, upload: Upload, *, editor_id: UUID
) -> ImportJob:
    now = context.adapters.get_current_time()
    session.execute(delete(ImportJob).where(ImportJob.updated_at < now - JOB_RETENTION))
    job = ImportJob(
        editor_id=editor_id,
        kind=kind,
        file_name=upload.file_name,
        content=upload.content,
        status=ImportStatus.PLANNING,
        progress=0,
        updated_at=now,
    )
    session.add(job)
    session.commit()
    context.adapters.task_queue.enqueue_task(tasks.plan_import_job, context, job_id=str(job.id))
    session.refresh(job)
    return job


def get_job(session: Session, context: AppContext, job_id: UUID, *, editor_id: UUID) -> ImportJob:
    """Return the editor's job, first marking it failed if its worker has stopped reporting."""
    job = session.get(ImportJob, job_id)
    if job is None or job.editor_id != editor_id:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"This editor has no import job {job_id}")
    now = context.adapters.get_current_time()
    is_running = job.status in (ImportStatus.PLANNING, ImportStatus.APPLYING)
    if is_running and now - job.updated_at > HEARTBEAT_TIMEOUT:
        message = f"No worker reported progress for {HEARTBEAT_TIMEOUT.seconds} seconds"
        values = build_failure_values(ImportFailureCode.INTERRUPTED, message)
        update_job(session, job_id, job.status, now, **values)
        session.refresh(job)
    return job


def apply_job(session: Session, context: AppContext, job_id: UUID, *, editor_id: UUID) -> ImportJob:
    """Start applying a previewed job. A repeated request returns the job as it is."""
    job = get_job(session, context, job_id, editor_id=editor_id)
    if job.preview is None:
        message = f"Import job {job_id} has no preview; its status is {job.status}"
        raise ApiError(409, ErrorCode.INVALID_STATUS_CHANGE, message)
    if row_count := ImportPreview.model_validate(job.preview).invalid_row_count:
        raise ApiError(422, ErrorCode.INVALID_FILE, f"{job.file_name} has {row_count} invalid rows")

    now = context.adapters.get_current_time()
    task_queue = context.adapters.task_queue
    if update_job(
        session, job_id, ImportStatus.PREVIEW, now, status=ImportStatus.APPLYING, progress=0
    ):
        try:
            task_queue.enqueue_task(tasks.apply_import_job, context, job_id=str(job_id))
        except ApiError:
            update_job(session, job_id, ImportStatus.APPLYING, now, status=ImportStatus.PREVIEW)
            raise
    session.refresh(job)
    return job
