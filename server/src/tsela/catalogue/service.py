"""Reads the published catalogue."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, not_, select, union
from sqlalchemy.orm import Session

from tsela.catalogue.enums import RecordStatus
from tsela.catalogue.models import (
    Attachment,
    Bursary,
    CatalogueRecord,
    CatalogueState,
    Course,
    Institution,
)
from tsela.catalogue.record_types import RECORD_TYPES
from tsela.catalogue.schemas import CatalogueResponse, RetiredRecord
from tsela.catalogue.writer import lock_catalogue
from tsela.errors import ApiError, ErrorCode


class CatalogueVersion(NamedTuple):
    dataset_id: UUID
    changed_at: datetime


def get_catalogue_version(session: Session) -> CatalogueVersion:
    row = session.execute(select(CatalogueState.dataset_id, CatalogueState.changed_at)).one()
    return CatalogueVersion(*row)


def list_update_times(session: Session) -> list[datetime]:
    """Return the distinct `updated_at` values of all records, in ascending order."""
    selects = [select(record_type.model.updated_at) for record_type in RECORD_TYPES.values()]
    return sorted(session.scalars(union(*selects)))


def build_status_filter(
    model: type[CatalogueRecord], statuses: Sequence[RecordStatus]
) -> ColumnElement[bool]:
    """Match records in one of `statuses`. For a course, its institution must match too."""
    if model is Course:
        has_institution = Course.institution.has(Institution.status.in_(statuses))
        return and_(Course.status.in_(statuses), has_institution)
    return model.status.in_(statuses)


def build_published_filter(model: type[CatalogueRecord]) -> ColumnElement[bool]:
    return build_status_filter(model, [RecordStatus.PUBLISHED])


def build_retired_filter(model: type[CatalogueRecord]) -> ColumnElement[bool]:
    is_not_draft = build_status_filter(model, [RecordStatus.PUBLISHED, RecordStatus.RETIRED])
    return and_(is_not_draft, not_(build_published_filter(model)))


def read_catalogue(session: Session, since: datetime | None) -> CatalogueResponse:
    """Return the records changed after `since`, or all of them, from one snapshot.

    `session` must have no open transaction.
    """
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    version = get_catalogue_version(session)
    published_records = {}
    retired_records = []
    for record_type in RECORD_TYPES.values():
        model = record_type.model
        # Key order puts similar records together, which makes the compressed body smaller.
        statement = select(model).order_by(model.key)
        if since is not None:
            statement = statement.where(model.updated_at > since)
        published_statement = statement.where(build_published_filter(model))
        published_records[record_type.plural_name] = session.scalars(published_statement).all()
        retired_records += [
            RetiredRecord(kind=record_type.kind, id=record.id, title=record.title)
            for record in session.scalars(statement.where(build_retired_filter(model)))
        ]
    return CatalogueResponse.model_validate(
        {
            **published_records,
            "retired_records": retired_records,
            "next_cursor": version.changed_at,
            "dataset_id": version.dataset_id,
        }
    )


def get_published_attachment(session: Session, attachment_id: UUID) -> Attachment:
    for model in (Institution, Bursary):
        statement = select(Attachment).join(model).where(Attachment.id == attachment_id)
        if attachment := session.scalar(statement.where(build_published_filter(model))):
            return attachment
    message = f"No published record has an attachment with the id {attachment_id}"
    raise ApiError(404, ErrorCode.NOT_FOUND, message)


def rotate_dataset_id(session: Session) -> UUID:
    """Invalidate every cursor that phones hold, as is needed after a restore from backup."""
    state = lock_catalogue(session)
    state.dataset_id = uuid4()
    session.commit()
    return state.dataset_id
