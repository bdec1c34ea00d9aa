"""The background tasks that plan and apply a spreadsheet import."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID

from celery import Celery
from sqlalchemy import select
from sqlalchemy.orm import Session

from tsela.catalogue.importing.file_reader import read_table
from tsela.catalogue.importing.importer import apply_import, plan_import
from tsela.catalogue.importing.table import FileTooLargeError, InvalidFileError
from tsela.catalogue.record_types import RECORD_TYPES
from tsela.catalogue.writer import lock_catalogue
from tsela.context import AppContext
from tsela.editor.imports import transitions
from tsela.editor.imports.models import ImportJob
from tsela.editor.imports.preview import build_preview, compute_plan_hash
from tsela.editor.imports.schemas import ImportFailureCode, ImportStatus


def register_tasks(celery: Celery, context: AppContext) -> None:
    """Register each task with `celery` under its function's name."""

    @celery.task(name=plan_import_job.__name__)
    def run_plan_task(job_id: str) -> None:
        plan_import_job(context, job_id)

    @celery.task(name=apply_import_job.__name__)
    def run_apply_task(job_id: str) -> None:
        apply_import_job(context, job_id)


def plan_import_job(context: AppContext, job_id: str) -> None:
    phase = JobPhase(context, UUID(job_id), ImportStatus.PLANNING)
    with phase.record_failures(), context.session_factory() as session:
        if (job := phase.find_job(session)) is None:
            return
        rows = read_table(job.file_name, job.content)
        record_type = RECORD_TYPES[job.kind]
        plan = plan_import(session, record_type, rows, report_progress=phase.report_progress)
        phase.update_job(
            session,
            status=ImportStatus.PREVIEW,
            progress=1,
            preview=build_preview(session, plan).model_dump(mode="json"),
            plan_hash=compute_plan_hash(plan),
        )


def apply_import_job(context: AppContext, job_id: str) -> None:
    """Plan again under the catalogue lock, and write only if the plan is the one previewed."""
    phase = JobPhase(context, UUID(job_id), ImportStatus.APPLYING)
    with phase.record_failures(), context.session_factory() as session:
        if (job := phase.find_job(session)) is None:
            return
        rows = read_table(job.file_name, job.content)
        lock_catalogue(session)
        plan = plan_import(
            session,
            RECORD_TYPES[job.kind],
            rows,
            report_progress=lambda fraction: phase.report_progress(fraction / 2),
        )
        if compute_plan_hash(plan) != job.plan_hash:
            message = f"Records in {job.file_name} changed after the preview"
            phase.fail_job(ImportFailureCode.RECORDS_CHANGED, message)
            return
        apply_import(
            session,
            plan,
            editor_id=job.editor_id,
            report_progress=lambda fraction: phase.report_progress((1 + fraction) / 2),
        )
        # The records commit with the status, so a job that was reported failed writes nothing.
        if phase.update_job(session, status=ImportStatus.DONE, progress=1, content=b""):
            context.adapters.catalogue_events.publish_change()


@dataclass(frozen=True)
class JobPhase:
    """Updates a job for as long as it has `status`."""

    context: AppContext
    job_id: UUID
    status: ImportStatus

    def find_job(self, session: Session) -> ImportJob | None:
        return session.scalar(select(ImportJob).filter_by(id=self.job_id, status=self.status))

    def update_job(self, session: Session, **values: object) -> bool:
        now = self.context.adapters.get_current_time()
        return transitions.update_job(session, self.job_id, self.status, now, **values)

    def report_progress(self, fraction: float) -> None:
        # Its own session, because the import's transaction must stay open.
        with self.context.session_factory() as session:
            self.update_job(session, progress=fraction)

    def fail_job(self, code: ImportFailureCode, message: str) -> None:
        with self.context.session_factory() as session:
            self.update_job(session, **transitions.build_failure_values(code, message))

    @contextmanager
    def record_failures(self) -> Iterator[None]:
        try:
            yield
        except FileTooLargeError as error:
            self.fail_job(ImportFailureCode.FILE_TOO_LARGE, str(error))
        except InvalidFileError as error:
            self.fail_job(ImportFailureCode.INVALID_FILE, str(error))
        except Exception:
            self.fail_job(ImportFailureCode.INTERRUPTED, "The import stopped on a server error")
            raise
