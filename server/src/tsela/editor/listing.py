"""Searches and counts records of every status."""

from datetime import datetime
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    false,
    func,
    null,
    or_,
    select,
)
from sqlalchemy.orm import Session

from tsela.catalogue.enums import RecordKind
from tsela.catalogue.models import (
    ApplicationWindowRecord,
    Bursary,
    Career,
    CatalogueRecord,
    Course,
    Institution,
    Resource,
)
from tsela.catalogue.record_types import RecordType
from tsela.catalogue.service import build_published_filter
from tsela.editor.schemas import CourseQuery, NeedsReviewCounts, RecordPage, RecordQuery
from tsela.time_zone import SAST

SUBTITLES: dict[RecordKind, SQLColumnExpression[str]] = {
    RecordKind.CAREER: Career.summary,
    RecordKind.INSTITUTION: func.concat_ws(", ", Institution.city, Institution.country),
    RecordKind.COURSE: Institution.title,
    RecordKind.BURSARY: Bursary.funder,
    RecordKind.RESOURCE: Resource.summary,
}
# Searched together with the title and the key.
SEARCH_COLUMNS: dict[RecordKind, list[SQLColumnExpression[Any]]] = {
    RecordKind.CAREER: [],
    RecordKind.INSTITUTION: [Institution.short_name, Institution.city, Institution.country],
    RecordKind.COURSE: [Institution.title, Institution.short_name, Course.qualification_code],
    RecordKind.BURSARY: [Bursary.funder],
    RecordKind.RESOURCE: [],
}


def list_records(
    session: Session, record_type: RecordType, query: RecordQuery, now: datetime
) -> RecordPage:
    model = record_type.model
    closes_on = model.closes_on if issubclass(model, ApplicationWindowRecord) else null()
    statement: Select[*tuple[Any, ...]] = select(
        model.id,
        model.title,
        SUBTITLES[record_type.kind].label("subtitle"),
        model.status,
        model.updated_at,
        closes_on.label("closes_on"),
    ).where(*build_filters(record_type, query, now))
    if record_type.kind is RecordKind.COURSE:
        statement = statement.join(Course.institution)
    total = session.scalar(select(func.count()).select_from(statement.subquery()))
    page = statement.order_by(model.title, model.key).offset(query.offset).limit(query.limit)
    return RecordPage.model_validate({"items": session.execute(page).all(), "total": total})


def build_filters(
    record_type: RecordType, query: RecordQuery, now: datetime
) -> list[ColumnElement[bool]]:
    model = record_type.model
    searched_text = func.concat_ws(" ", model.title, model.key, *SEARCH_COLUMNS[record_type.kind])
    filters = [searched_text.icontains(word, autoescape=True) for word in query.search.split()]
    if query.status is not None:
        filters.append(model.status == query.status)
    if query.needs_review:
        filters.append(build_needs_review_filter(model, now))
    if query.ids:
        filters.append(model.id.in_(query.ids))
    if isinstance(query, CourseQuery):
        if query.institution_id is not None:
            filters.append(Course.institution_id == query.institution_id)
        if query.has_own_dates is not None:
            has_own_dates = or_(Course.opens_on.is_not(None), Course.closes_on.is_not(None))
            filters.append(has_own_dates if query.has_own_dates else ~has_own_dates)
    return filters


def build_needs_review_filter(model: type[CatalogueRecord], now: datetime) -> ColumnElement[bool]:
    if not issubclass(model, ApplicationWindowRecord):
        return false()
    return and_(build_published_filter(model), model.closes_on < now.astimezone(SAST).date())


def count_records_needing_review(session: Session, now: datetime) -> NeedsReviewCounts:
    def count_records(model: type[CatalogueRecord]) -> int:
        statement = select(func.count(model.id)).where(build_needs_review_filter(model, now))
        return session.scalars(statement).one()

    return NeedsReviewCounts(
        institution=count_records(Institution),
        course=count_records(Course),
        bursary=count_records(Bursary),
    )
