"""Reads one bounded page of a user's rows."""

from bisect import bisect_right
from itertools import accumulate
from typing import NamedTuple

from sqlalchemy import ColumnElement, Connection, select

from tsela.sync.models import SyncRow
from tsela.sync.schemas import CHANGE_ADAPTER, SyncChange

MAX_PAGE_ROW_COUNT = 500
# Must exceed the largest valid change (about 150 KB), so that every page holds a row.
MAX_PAGE_BYTES = 512 * 1024


class Page(NamedTuple):
    changes: list[SyncChange]
    next_cursor: int | None
    """None on the last page."""


def read_page(connection: Connection, row_filter: ColumnElement[bool]) -> Page:
    """Return the first rows that match `row_filter`, which must select one user's rows."""
    statement = select(SyncRow).where(row_filter).order_by(SyncRow.sequence)
    size_statement = statement.with_only_columns(SyncRow.size_bytes).limit(MAX_PAGE_ROW_COUNT + 1)
    cumulative_sizes = list(accumulate(connection.scalars(size_statement)))
    row_count = min(bisect_right(cumulative_sizes, MAX_PAGE_BYTES), MAX_PAGE_ROW_COUNT)
    rows = connection.execute(statement.limit(row_count)).all()
    changes = [
        CHANGE_ADAPTER.validate_python(
            {"kind": row.kind, "id": row.id, "updatedAt": row.updated_at, "data": row.data}
        )
        for row in rows
    ]
    return Page(changes, rows[-1].sequence if row_count < len(cumulative_sizes) else None)
