"""The CSV export, by bearer token and by signed link."""

from typing import Annotated, Any

from fastapi import APIRouter, Query, Response
from sqlalchemy.orm import Session

from tsela.auth.dependencies import CurrentEditor
from tsela.catalogue.enums import RecordKind
from tsela.catalogue.importing.exporter import CsvDelimiter, export_records
from tsela.catalogue.record_types import RECORD_TYPES
from tsela.dependencies import ContextDep, SessionDep
from tsela.editor import export_links
from tsela.editor.schemas import ExportLink

CSV_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"text/csv": {"schema": {"type": "string"}}}}
}

router = APIRouter(prefix="/exports")
signed_link_router = APIRouter(prefix="/exports")


@router.get("/{kind}", response_class=Response, responses=CSV_RESPONSES)
def get_export(
    kind: RecordKind, session: SessionDep, delimiter: CsvDelimiter = CsvDelimiter.COMMA
) -> Response:
    return build_export_response(session, kind, delimiter)


@router.post("/{kind}/link")
def create_export_link(
    kind: RecordKind,
    context: ContextDep,
    editor: CurrentEditor,
    delimiter: CsvDelimiter = CsvDelimiter.COMMA,
) -> ExportLink:
    return export_links.create_export_link(context, kind, delimiter, editor_id=editor.id)


@signed_link_router.get("/{kind}", response_class=Response, responses=CSV_RESPONSES)
def download_export(
    kind: RecordKind,
    delimiter: CsvDelimiter,
    token: Annotated[str, Query(max_length=1_000)],
    session: SessionDep,
    context: ContextDep,
) -> Response:
    export_links.check_export_token(session, context, kind, token)
    return build_export_response(session, kind, delimiter)


def build_export_response(session: Session, kind: RecordKind, delimiter: CsvDelimiter) -> Response:
    record_type = RECORD_TYPES[kind]
    headers = {
        "Cache-Control": "no-store",
        "Content-Disposition": f'attachment; filename="tsela-{record_type.plural_name}.csv"',
    }
    content = export_records(session, record_type, delimiter)
    return Response(content, headers=headers, media_type="text/csv")
