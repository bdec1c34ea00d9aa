"""Builds the routes of one record kind, each with that kind's schemas and operation id.

The schemas are variables here. FastAPI reads such annotations, but mypy needs them ignored.
"""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from tsela.auth.dependencies import CurrentEditor
from tsela.catalogue.enums import RecordKind, RecordStatus
from tsela.catalogue.models import AttachmentOwner, CatalogueRecord
from tsela.catalogue.record_types import RECORD_TYPES
from tsela.dependencies import ContextDep, SessionDep
from tsela.editor import listing
from tsela.editor.schemas import EditorRecord, RecordPage, RecordQuery, RecordVersion
from tsela.editor.service import RecordService
from tsela.editor.uploads import UPLOAD_OPENAPI, UploadDep
from tsela.errors import declare_errors

VersionQuery = Annotated[RecordVersion, Query()]


def create_record_router(
    kind: RecordKind,
    record_schema: type[EditorRecord],
    update_schema: type[RecordVersion],
    query_schema: type[RecordQuery] = RecordQuery,
) -> APIRouter:
    record_type = RECORD_TYPES[kind]
    fields_schema = record_type.fields_schema
    router = APIRouter(prefix=f"/{record_type.plural_name}", responses=declare_errors(404, 409))

    async def create_service(
        session: SessionDep, context: ContextDep, editor: CurrentEditor
    ) -> RecordService:
        return RecordService(record_type, session, context.adapters, editor.id)

    ServiceDep = Annotated[RecordService, Depends(create_service)]  # noqa: N806

    def serialize_record(record: CatalogueRecord) -> EditorRecord:
        values = {
            name: fields_schema.model_validate(record)
            if name == "fields"
            else getattr(record, name)
            for name in record_schema.model_fields
        }
        return record_schema.model_validate(values)

    @router.get("", name=f"list_{record_type.plural_name}")
    def list_records(
        query: Annotated[query_schema, Query()],  # type: ignore[valid-type]
        session: SessionDep,
        context: ContextDep,
    ) -> RecordPage:
        now = context.adapters.get_current_time()
        return listing.list_records(session, record_type, query, now)

    @router.post("", name=f"create_{kind}", response_model=record_schema, status_code=201)
    def create_record(
        fields: fields_schema,  # type: ignore[valid-type]
        service: ServiceDep,
    ) -> EditorRecord:
        return serialize_record(service.create_draft(fields))

    @router.get("/{record_id}", name=f"get_{kind}", response_model=record_schema)
    def get_record(record_id: UUID, service: ServiceDep) -> EditorRecord:
        return serialize_record(service.get_record(record_id))

    @router.put("/{record_id}", name=f"update_{kind}", response_model=record_schema)
    def update_record(
        record_id: UUID,
        update: update_schema,  # type: ignore[valid-type]
        service: ServiceDep,
    ) -> EditorRecord:
        values = vars(update).copy()
        updated_at = values.pop("updated_at")
        fields = fields_schema.model_validate(values)
        return serialize_record(service.update_fields(record_id, updated_at, fields))

    @router.post("/{record_id}/publish", name=f"publish_{kind}", response_model=record_schema)
    def publish_record(record_id: UUID, body: RecordVersion, service: ServiceDep) -> EditorRecord:
        record = service.change_status(record_id, body.updated_at, RecordStatus.PUBLISHED)
        return serialize_record(record)

    @router.post("/{record_id}/retire", name=f"retire_{kind}", response_model=record_schema)
    def retire_record(record_id: UUID, body: RecordVersion, service: ServiceDep) -> EditorRecord:
        record = service.change_status(record_id, body.updated_at, RecordStatus.RETIRED)
        return serialize_record(record)

    if not issubclass(record_type.model, AttachmentOwner):
        return router

    @router.put(
        "/{record_id}/attachment",
        name=f"upload_{kind}_attachment",
        response_model=record_schema,
        responses=declare_errors(413),
        openapi_extra=UPLOAD_OPENAPI,
    )
    def upload_attachment(
        record_id: UUID, query: VersionQuery, upload: UploadDep, service: ServiceDep
    ) -> EditorRecord:
        return serialize_record(service.attach_file(record_id, query.updated_at, upload))

    @router.delete(
        "/{record_id}/attachment", name=f"remove_{kind}_attachment", response_model=record_schema
    )
    def remove_attachment(
        record_id: UUID, query: VersionQuery, service: ServiceDep
    ) -> EditorRecord:
        return serialize_record(service.replace_attachment(record_id, query.updated_at, None))

    return router
