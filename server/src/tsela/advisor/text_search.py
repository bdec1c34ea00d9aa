"""Scores published records against a query's terms with PostgreSQL full-text search."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CTE,
    ColumnElement,
    Double,
    Select,
    Text,
    case,
    cast,
    column,
    func,
    literal,
    literal_column,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import Session

from tsela.advisor.lexicon import HOME_COUNTRY
from tsela.advisor.models import SEARCH_VECTORS
from tsela.advisor.query import SearchQuery, SearchTerm
from tsela.advisor.record_facts import POSTGRADUATE_TYPES
from tsela.advisor.vocabulary import expand_synonyms
from tsela.catalogue.enums import RecordKind
from tsela.catalogue.models import Career, CareerCourse, Course, Institution
from tsela.catalogue.record_types import RECORD_TYPES
from tsela.catalogue.service import build_published_filter

CANDIDATES_PER_KIND = 40
SYNONYM_WEIGHT = 0.9
COMPLETION_WEIGHT = 0.7
LINKED_COURSE_WEIGHT = 0.6
TITLE_STRENGTH = 0.65
TEXT_FACTOR = 1.6
# A guide answers many questions that its title does not name.
GUIDE_TEXT_FACTOR = 4.5


@dataclass(frozen=True)
class Candidate:
    kind: RecordKind
    id: UUID
    score: float
    institution_id: UUID | None = None


def search_text(session: Session, query: SearchQuery) -> list[Candidate]:
    """Return each kind's best records. One term that matches a title scores about 1."""
    statements = list(select_all_matches(query))
    if not statements:
        return []
    matches = union_all(*statements).subquery()
    # A term that few records match says more about each of them.
    rarity = 4 / func.ln(cast(10 + func.count().over(partition_by=matches.c.term), Double))
    term_scores = (
        select(matches.c.kind, matches.c.id, (func.max(matches.c.strength) * rarity).label("score"))
        .group_by(matches.c.term, matches.c.id, matches.c.kind)
        .subquery()
    )
    totals = (
        select(term_scores.c.kind, term_scores.c.id, func.sum(term_scores.c.score).label("score"))
        .group_by(term_scores.c.id, term_scores.c.kind)
        .subquery()
    )
    score = totals.c.score * build_institution_factor(query) * build_qualification_factor(query)
    rank = func.row_number().over(partition_by=totals.c.kind, order_by=[score.desc(), totals.c.id])
    ranked = (
        select(totals.c.kind, totals.c.id, Course.institution_id)
        .add_columns(score.label("score"), rank.label("rank"))
        .outerjoin_from(totals, Course, Course.id == totals.c.id)
        .outerjoin(Institution, Institution.id == func.coalesce(Course.institution_id, totals.c.id))
        .subquery()
    )
    rows = session.execute(select(ranked).where(ranked.c.rank <= CANDIDATES_PER_KIND))
    return [Candidate(RecordKind(row.kind), row.id, row.score, row.institution_id) for row in rows]


def select_all_matches(query: SearchQuery) -> Iterator[Select[Any, Any, Any, Any]]:
    """Yield statements with a row of kind, id, term and strength for each matching phrase."""
    for kind, vector in SEARCH_VECTORS.items():
        rows = [
            (text, phrase, term.weight * weight)
            for text, term in query.terms.items()
            if kind in term.searched_kinds
            for phrase, weight in weigh_alternatives(text, term).items()
        ]
        if not rows:
            continue
        phrases = build_phrase_table(rows)
        model = RECORD_TYPES[kind].model
        strength = build_strength(kind, phrases)
        statement = (
            select(literal(kind.value).label("kind"), model.id, phrases.c.term)
            .join_from(phrases, model, vector.bool_op("@@")(phrases.c.tsquery))
            .where(build_published_filter(model))
        )
        yield statement.add_columns(strength.label("strength"))
        if kind is RecordKind.CAREER:
            # "Pharmacist" is in no course's name, but that career lists the courses for it.
            yield (
                statement.with_only_columns(
                    literal(RecordKind.COURSE.value),
                    Course.id,
                    phrases.c.term,
                    strength * LINKED_COURSE_WEIGHT,
                )
                .join(CareerCourse, CareerCourse.career_id == Career.id)
                .join(Course, Course.id == CareerCourse.course_id)
                .where(build_title_filter(kind, phrases), build_published_filter(Course))
            )


def build_strength(kind: RecordKind, phrases: CTE) -> ColumnElement[float]:
    """Return how well a phrase matches a record: most for a short title, least for long text."""
    title = func.lower(RECORD_TYPES[kind].model.title)
    # Stemming conflates words such as "animal" and "animation", so the exact word adds more.
    exact_bonus = case((title.contains(phrases.c.phrase), 0.15), else_=0)
    brevity_bonus = 0.6 / cast(func.length(build_title_vector(kind)), Double)
    text_factor = GUIDE_TEXT_FACTOR if kind is RecordKind.RESOURCE else TEXT_FACTOR
    text_strength = func.ts_rank(SEARCH_VECTORS[kind], phrases.c.tsquery) * text_factor
    return phrases.c.weight * case(
        (build_title_filter(kind, phrases), TITLE_STRENGTH + exact_bonus + brevity_bonus),
        else_=func.least(text_strength, TITLE_STRENGTH),
    )


def build_title_vector(kind: RecordKind) -> ColumnElement[str]:
    return func.ts_filter(SEARCH_VECTORS[kind], literal_column("'{a}'"))


def build_title_filter(kind: RecordKind, phrases: CTE) -> ColumnElement[bool]:
    return build_title_vector(kind).bool_op("@@")(phrases.c.tsquery)


def weigh_alternatives(text: str, term: SearchTerm) -> dict[str, float]:
    return {
        **dict.fromkeys(term.completions, COMPLETION_WEIGHT),
        **dict.fromkeys(expand_synonyms(text), SYNONYM_WEIGHT),
        text: 1.0,
    }


def build_phrase_table(rows: list[tuple[str, str, float]]) -> CTE:
    """Materialised, so that each phrase is parsed once and not for every record."""
    columns = [column("term", Text), column("phrase", Text), column("weight", Double)]
    # One array per column, because SQLAlchemy cannot cache a statement that has a VALUES list.
    arrays = [
        literal([row[index] for row in rows], ARRAY(item.type))
        for index, item in enumerate(columns)
    ]
    table = func.unnest(*arrays).table_valued(*columns).render_derived()
    tsquery = func.phraseto_tsquery("english", table.c.phrase)
    return select(*table.c, tsquery.label("tsquery")).cte().prefix_with("MATERIALIZED")


def build_location_filter(query: SearchQuery) -> ColumnElement[bool]:
    names = [location.name for location in query.locations]
    return or_(
        Institution.city.in_(names), Institution.province.in_(names), Institution.country.in_(names)
    )


def build_institution_factor(query: SearchQuery) -> ColumnElement[float]:
    provinces = [location.province for location in query.locations if location.province]
    abroad_factor = 1.5 if query.is_about_abroad() else 0.7
    location_factor = case(
        (Institution.id.in_(query.institution_ids), 2.5),
        (build_location_filter(query), 2.0),
        (Institution.province.in_(provinces), 1.6),
        (Institution.country != HOME_COUNTRY, abroad_factor),
        (Institution.id.is_not(None), 0.7 if query.institution_ids or query.locations else 1.0),
        else_=1.0,
    )
    return location_factor * case((Institution.type.in_(query.institution_types), 1.3), else_=1.0)


def build_qualification_factor(query: SearchQuery) -> ColumnElement[float]:
    return case(
        (Course.qual_type.in_(query.qualification_types), 1.3),
        (Course.qual_type.in_(POSTGRADUATE_TYPES), 0.35),
        else_=1.0,
    )
