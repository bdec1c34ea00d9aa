"""The editor routes. Everything under `/editor` requires an editor's bearer token."""

from typing import Annotated

from fastapi import APIRouter, Depends, Query

from tsela.auth.dependencies import get_current_editor
from tsela.catalogue.enums import RecordKind
from tsela.catalogue.markdown import render_markdown
from tsela.dependencies import ContextDep, SessionDep
from tsela.editor import change_log, export_routes, listing, schemas
from tsela.editor.imports import router as imports_router
from tsela.editor.record_routes import create_record_router
from tsela.errors import declare_errors

authenticated_router = APIRouter(prefix="/editor", dependencies=[Depends(get_current_editor)])


@authenticated_router.get("/needs-review")
def get_needs_review_counts(session: SessionDep, context: ContextDep) -> schemas.NeedsReviewCounts:
    return listing.count_records_needing_review(session, context.adapters.get_current_time())


@authenticated_router.get("/change-log")
def list_changes(
    query: Annotated[schemas.ChangeLogQuery, Query()], session: SessionDep
) -> schemas.ChangeLogPage:
    return change_log.list_changes(session, query)


@authenticated_router.post("/markdown-preview")
def preview_markdown(body: schemas.MarkdownPreviewRequest) -> schemas.MarkdownPreview:
    return schemas.MarkdownPreview(html=render_markdown(body.markdown))


for child_router in (
    create_record_router(RecordKind.CAREER, schemas.EditorCareer, schemas.CareerUpdate),
    create_record_router(
        RecordKind.INSTITUTION, schemas.EditorInstitution, schemas.InstitutionUpdate
    ),
    create_record_router(
        RecordKind.COURSE, schemas.EditorCourse, schemas.CourseUpdate, schemas.CourseQuery
    ),
    create_record_router(RecordKind.BURSARY, schemas.EditorBursary, schemas.BursaryUpdate),
    create_record_router(RecordKind.RESOURCE, schemas.EditorResource, schemas.ResourceUpdate),
    imports_router.router,
    export_routes.router,
):
    authenticated_router.include_router(child_router)

router = APIRouter(tags=["editor"], responses=declare_errors(401, 403))
router.include_router(authenticated_router)
router.include_router(export_routes.signed_link_router)
