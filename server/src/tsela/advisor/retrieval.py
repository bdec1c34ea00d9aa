"""Selects and loads the published records that ground a reply."""

import re
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.orm import Session

from tsela.advisor.lexicon import load_lexicon
from tsela.advisor.query import SearchQuery, build_query
from tsela.advisor.ranking import MAX_RECORD_COUNT, rank_records
from tsela.advisor.record_facts import (
    RetrievedRecord,
    describe_record,
    omit_empty_values,
    truncate_text,
)
from tsela.advisor.schemas import AdvisorRequest, RecordReference
from tsela.advisor.text_search import Candidate
from tsela.advisor.vocabulary import expand_synonyms
from tsela.catalogue.models import CatalogueRecord, Institution, Resource
from tsela.catalogue.record_types import RECORD_TYPES
from tsela.catalogue.service import build_published_filter

SAVED_ITEM_SCORE = 0.2
MENTIONED_SAVED_ITEM_SCORE = 2
MAX_EXCERPT_LENGTH = 700
SECTION_BOUNDARY = re.compile(r"\n+(?=#+ )")
KIND_BY_MODEL = {record_type.model: kind for kind, record_type in RECORD_TYPES.items()}


def retrieve_records(
    session: Session, request: AdvisorRequest, today: date
) -> list[RetrievedRecord]:
    """Return the record that the user is asking about, then the best matches."""
    asked_records = load_published_records(session, [request.record] if request.record else [])
    saved_records = load_published_records(
        session, request.profile.saved_items if request.profile else []
    )
    query = build_query(
        request,
        load_lexicon(session),
        record_title=asked_records[0].title if asked_records else "",
        saved_titles=[record.title for record in saved_records],
    )
    saved_score = MENTIONED_SAVED_ITEM_SCORE if query.mentions_saved_items else SAVED_ITEM_SCORE
    saved_items = [
        Candidate(KIND_BY_MODEL[type(record)], record.id, saved_score) for record in saved_records
    ]
    matches = load_published_records(session, rank_records(session, query, saved_items, today))

    retrieved_records = []
    for record in list(dict.fromkeys(asked_records + matches))[:MAX_RECORD_COUNT]:
        reference = RecordReference(kind=KIND_BY_MODEL[type(record)], id=record.id)
        facts = {
            "kind": reference.kind,
            **describe_record(record, today),
            "excerpt": select_excerpt(session, record, query),
            "isAskedAbout": record in asked_records,
            "isSavedByUser": record in saved_records,
        }
        retrieved_records.append(RetrievedRecord(reference, omit_empty_values(facts)))
    return retrieved_records


def load_published_records(
    session: Session, references: Sequence[RecordReference | Candidate]
) -> list[CatalogueRecord]:
    """Keep the order of `references`, and skip any that is unknown, a draft or retired."""
    records: dict[UUID, CatalogueRecord] = {}
    for kind in {reference.kind for reference in references}:
        model = RECORD_TYPES[kind].model
        record_ids = [reference.id for reference in references if reference.kind is kind]
        statement = select(model).where(model.id.in_(record_ids), build_published_filter(model))
        records |= {record.id: record for record in session.scalars(statement)}
    return [records[reference.id] for reference in references if reference.id in records]


def select_excerpt(session: Session, record: CatalogueRecord, query: SearchQuery) -> str | None:
    """Return the section of a guide that best matches `query`, or else its first section."""
    if not isinstance(record, Resource | Institution):
        return None
    markdown = record.body if isinstance(record, Resource) else record.guide
    sections = (
        func.unnest(literal(SECTION_BOUNDARY.split(markdown), ARRAY(Text)))
        .table_valued("text", with_ordinality="position")
        .render_derived()
    )
    phrases = [f'"{phrase}"' for term in query.terms for phrase in expand_synonyms(term)]
    rank = func.ts_rank(
        func.to_tsvector("english", sections.c.text),
        func.websearch_to_tsquery("english", " or ".join(phrases)),
    )
    statement = select(sections.c.text).order_by(rank.desc(), sections.c.position).limit(1)
    return truncate_text(session.scalars(statement).one(), MAX_EXCERPT_LENGTH)
