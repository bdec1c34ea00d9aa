"""The quota table, and the full-text search column of each catalogue table."""

from datetime import date

from sqlalchemy import Column, Computed, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from tsela.catalogue.enums import RecordKind
from tsela.catalogue.record_types import RECORD_TYPES
from tsela.database import Base


class QuotaCounter(Base):
    __tablename__ = "advisor_quota_counters"

    quota_date: Mapped[date] = mapped_column(primary_key=True)
    # An HMAC, so that the table names no user, installation or IP address.
    key_digest: Mapped[str] = mapped_column(primary_key=True)
    message_count: Mapped[int]


# Weight A is a record's name, B what it is about, and D its long text.
SEARCH_WEIGHTS = {
    RecordKind.INSTITUTION: {"title": "A", "city": "B", "country": "B", "guide": "D"},
    RecordKind.COURSE: {"title": "A", "field": "B"},
    RecordKind.CAREER: {"title": "A", "summary": "B", "qualifications": "B", "tasks": "D"},
    RecordKind.BURSARY: {"title": "A", "funder": "A", "eligibility": "D", "value_text": "D"},
    RecordKind.RESOURCE: {"title": "A", "summary": "B", "body": "D"},
}


def add_search_vector(kind: RecordKind) -> Column[str]:
    """Add a generated, indexed column. It is unmapped, so loading a record does not read it."""
    expression = " || ".join(
        f"setweight(to_tsvector('english', coalesce({column_name}, '')), '{weight}')"
        for column_name, weight in SEARCH_WEIGHTS[kind].items()
    )
    column = Column("search_vector", TSVECTOR, Computed(expression, persisted=True))
    Base.metadata.tables[RECORD_TYPES[kind].model.__tablename__].append_column(column)
    Index(None, column, postgresql_using="gin")
    return column


SEARCH_VECTORS = {kind: add_search_vector(kind) for kind in SEARCH_WEIGHTS}
