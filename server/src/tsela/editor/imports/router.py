"""The spreadsheet import routes."""

from uuid import UUID

from fastapi import APIRouter

from tsela.auth.dependencies import CurrentEditor
from tsela.catalogue.enums import RecordKind
from tsela.dependencies import ContextDep, SessionDep
from tsela.editor.imports import service
from tsela.editor.imports.schemas import ImportJob
from tsela.editor.uploads import UPLOAD_OPENAPI, UploadDep
from tsela.errors import declare_errors

router = APIRouter(prefix="/imports")


@router.post("", status_code=202, responses=declare_errors(413), openapi_extra=UPLOAD_OPENAPI)
def create_import_job(
    kind: RecordKind,
    upload: UploadDep,
    session: SessionDep,
    context: ContextDep,
    editor: CurrentEditor,
) -> ImportJob:
    job = service.create_job(session, context, kind, upload, editor_id=editor.id)
    return ImportJob.model_validate(job)


@router.get("/{job_id}", responses=declare_errors(404))
def get_import_job(
    job_id: UUID, session: SessionDep, context: ContextDep, editor: CurrentEditor
) -> ImportJob:
    return ImportJob.model_validate(service.get_job(session, context, job_id, editor_id=editor.id))


@router.post("/{job_id}/apply", status_code=202, responses=declare_errors(404, 409))
def apply_import_job(
    job_id: UUID, session: SessionDep, context: ContextDep, editor: CurrentEditor
) -> ImportJob:
    job = service.apply_job(session, context, job_id, editor_id=editor.id)
    return ImportJob.model_validate(job)
