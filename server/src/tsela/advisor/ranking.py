"""Combines text matches with matches on location and field of study into one varied list."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import replace
from datetime import date
from uuid import UUID

from sqlalchemy import case, func, or_, select
from sqlalchemy.orm import Session

from tsela.advisor.query import SearchQuery
from tsela.advisor.record_facts import POSTGRADUATE_TYPES
from tsela.advisor.text_search import (
    CANDIDATES_PER_KIND,
    Candidate,
    build_location_filter,
    search_text,
)
from tsela.catalogue.enums import InstitutionType, RecordKind, StudyLevel
from tsela.catalogue.models import Bursary, Career, Course, Institution
from tsela.catalogue.service import build_published_filter

MAX_RECORD_COUNT = 6
MIN_SCORE = 0.15
MIN_SHARE_OF_TOP_SCORE = 0.25
MIN_SHARE_OF_TOP_GUIDE_SCORE = 0.55
REQUESTED_KIND_FACTOR = 1.3
# Bursaries are often named after a city or an industry, so they match unrelated questions.
DEFAULT_KIND_FACTORS = dict.fromkeys(RecordKind, 1.0) | {RecordKind.BURSARY: 0.7}
# The factors by which a score falls for each selected record of the same kind or institution.
REPEATED_KIND_FACTOR = 0.75
REPEATED_INSTITUTION_FACTOR = 0.85


def rank_records(
    session: Session, query: SearchQuery, saved_items: Sequence[Candidate], today: date
) -> list[Candidate]:
    text_matches = drop_weak_guides(search_text(session, query))
    # Text scores are scaled to at most 1, so that they are comparable with the other scores.
    top_score = max([1, *(match.score for match in text_matches)])
    candidates = [replace(match, score=match.score / top_score) for match in text_matches]
    candidates += search_institutions(session, query)
    # Most bursaries fund study in South Africa only, so those for abroad must match by text.
    if RecordKind.BURSARY in query.kinds and not query.is_about_abroad():
        candidates += search_bursaries(session, query, text_matches, today)
    return select_varied_candidates(merge_candidates([*candidates, *saved_items]), query)


def drop_weak_guides(matches: Sequence[Candidate]) -> list[Candidate]:
    """Guides are long, so most questions match a word in several unrelated ones."""
    scores = [match.score for match in matches if match.kind is RecordKind.RESOURCE]
    min_score = max(scores, default=0) * MIN_SHARE_OF_TOP_GUIDE_SCORE
    return [
        match
        for match in matches
        if match.kind is not RecordKind.RESOURCE or match.score >= min_score
    ]


def search_institutions(session: Session, query: SearchQuery) -> list[Candidate]:
    """Return the institutions that the query names, or those in its locations."""
    is_named = Institution.id.in_(query.institution_ids)
    has_type = Institution.type.in_(query.institution_types or [InstitutionType.UNIVERSITY])
    score = case((is_named, 0.9), (has_type, 0.45), else_=0.3)
    statement = (
        select(Institution.id, score)
        .where(build_published_filter(Institution), or_(is_named, build_location_filter(query)))
        .order_by(score.desc(), Institution.id)
        .limit(CANDIDATES_PER_KIND)
    )
    return [Candidate(RecordKind.INSTITUTION, *row) for row in session.execute(statement)]


def search_bursaries(
    session: Session, query: SearchQuery, text_matches: Sequence[Candidate], today: date
) -> list[Candidate]:
    """Score bursaries by field of study, because few of them name a course in their text."""
    has_field = Bursary.fields.overlap(infer_study_fields(session, text_matches))
    score = (
        case((has_field, 0.5 + 0.2 / func.sqrt(func.cardinality(Bursary.fields))), else_=0.2)
        + case((Bursary.fields.contains(["any"]), 0.2), else_=0.0)
        + case((Bursary.is_featured, 0.4), else_=0.0)
        + case((Bursary.closes_on >= today, 0.1), else_=0.0)
    )
    if query.qualification_types.isdisjoint(POSTGRADUATE_TYPES):
        levels = [StudyLevel.UNDERGRADUATE, StudyLevel.TVET]
    else:
        levels = [StudyLevel.POSTGRADUATE]
    level_factor = case((Bursary.study_levels.overlap(levels), 1.0), else_=0.4)
    statement = select(Bursary.id, score * level_factor).where(build_published_filter(Bursary))
    return [Candidate(RecordKind.BURSARY, *row) for row in session.execute(statement)]


def infer_study_fields(session: Session, text_matches: Sequence[Candidate]) -> list[str]:
    """Return the commonest field of the five best courses and careers, if there are any."""
    kinds = (RecordKind.COURSE, RecordKind.CAREER)
    matches = [match for match in text_matches if match.kind in kinds and match.score > MIN_SCORE]
    record_ids = [match.id for match in sorted(matches, key=lambda match: -match.score)[:5]]
    statement = select(Course.field).where(Course.id.in_(record_ids))
    fields = session.scalars(
        statement.union_all(select(Career.field).where(Career.id.in_(record_ids)))
    )
    return [field for field, _count in Counter(fields).most_common(1)]


def merge_candidates(candidates: Iterable[Candidate]) -> list[Candidate]:
    """Add up the scores of each record."""
    merged: dict[UUID, Candidate] = {}
    for candidate in candidates:
        first = merged.get(candidate.id)
        merged[candidate.id] = (
            replace(first, score=first.score + candidate.score) if first else candidate
        )
    return list(merged.values())


def select_varied_candidates(
    candidates: Sequence[Candidate], query: SearchQuery
) -> list[Candidate]:
    top_score = max((candidate.score for candidate in candidates), default=0)
    min_score = max(MIN_SCORE, min(top_score, 1) * MIN_SHARE_OF_TOP_SCORE)
    remaining = [candidate for candidate in candidates if candidate.score >= min_score]
    kind_factors = DEFAULT_KIND_FACTORS | dict.fromkeys(query.kinds, REQUESTED_KIND_FACTOR)
    institution_counts: Counter[UUID | None] = Counter()

    def compute_priority(candidate: Candidate) -> float:
        repeat_factor = REPEATED_INSTITUTION_FACTOR ** institution_counts[candidate.institution_id]
        return candidate.score * kind_factors[candidate.kind] * repeat_factor

    selected: list[Candidate] = []
    while remaining and len(selected) < MAX_RECORD_COUNT:
        best = max(remaining, key=compute_priority)
        remaining.remove(best)
        selected.append(best)
        kind_factors[best.kind] *= REPEATED_KIND_FACTOR
        if best.institution_id:
            institution_counts[best.institution_id] += 1
    return selected
