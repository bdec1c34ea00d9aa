"""Stores a request's changes. The caller holds the user's row lock."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import Connection, any_, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from tsela.sync.models import SyncRow
from tsela.sync.schemas import RejectedChange, RejectionReason, SyncChange

MAX_LIVE_ROW_COUNT = 5_000
MAX_TOMBSTONE_COUNT = 10_000

# These statements are built once, because building one costs more than executing it.
SELECT_ROWS_BY_ID = select(SyncRow).where(
    SyncRow.user_id == bindparam("user_id"), SyncRow.id == any_(bindparam("ids"))
)
COUNT_LIVE_ROWS = select(func.count(SyncRow.data)).where(SyncRow.user_id == bindparam("user_id"))
UPSERT_ROW = insert(SyncRow).on_conflict_do_update(
    index_elements=[SyncRow.user_id, SyncRow.id, SyncRow.kind],
    set_={
        name: insert(SyncRow).excluded[name]
        for name in ("sequence", "updated_at", "data", "size_bytes")
    },
)


@dataclass
class WritePlan:
    accepted_changes: list[SyncChange] = field(default_factory=list)
    rejected_changes: list[RejectedChange] = field(default_factory=list)
    winner_sequences: list[int] = field(default_factory=list)
    """Stored rows that won over a change, and that the phone therefore needs."""
    repeated_sequences: list[int] = field(default_factory=list)
    """Stored rows that equal a change, and that the phone therefore has."""


def plan_writes(connection: Connection, user_id: UUID, changes: Sequence[SyncChange]) -> WritePlan:
    plan = WritePlan()
    if not changes:
        return plan
    parameters = {"user_id": user_id, "ids": [change.id for change in changes]}
    rows = {(row.kind, row.id): row for row in connection.execute(SELECT_ROWS_BY_ID, parameters)}
    additions: list[SyncChange] = []
    deletion_count = 0
    for change in select_latest_changes(changes):
        row = rows.get((change.kind, change.id))
        is_live = row is not None and row.data is not None
        if row is not None and change.updated_at <= row.updated_at:
            if change.updated_at == row.updated_at and serialize_data(change) == row.data:
                plan.repeated_sequences.append(row.sequence)
            else:
                plan.winner_sequences.append(row.sequence)
        elif change.data is not None and not is_live:
            additions.append(change)
        else:
            plan.accepted_changes.append(change)
            if change.data is None and is_live:
                deletion_count += 1

    if additions:
        live_row_count = connection.execute(COUNT_LIVE_ROWS, {"user_id": user_id}).scalar_one()
        free_row_count = max(0, MAX_LIVE_ROW_COUNT - live_row_count + deletion_count)
        plan.accepted_changes += additions[:free_row_count]
        plan.rejected_changes += [
            RejectedChange(kind=item.kind, id=str(item.id), reason=RejectionReason.QUOTA_EXCEEDED)
            for item in additions[free_row_count:]
        ]
    return plan


def select_latest_changes(changes: Iterable[SyncChange]) -> Iterable[SyncChange]:
    """Keep one change per row: the latest by `updated_at`, then by index in `changes`."""
    sorted_changes = sorted(changes, key=lambda change: change.updated_at)
    return {(change.kind, change.id): change for change in sorted_changes}.values()


def serialize_data(change: SyncChange) -> dict[str, Any] | None:
    return None if change.data is None else change.data.model_dump(mode="json")


def write_changes(
    connection: Connection, user_id: UUID, changes: Sequence[SyncChange], first_sequence: int
) -> None:
    if not changes:
        return
    rows = [
        {
            "user_id": user_id,
            "id": change.id,
            "kind": change.kind,
            "sequence": sequence,
            "updated_at": change.updated_at,
            "data": serialize_data(change),
            "size_bytes": len(change.model_dump_json().encode()),
        }
        for sequence, change in enumerate(changes, first_sequence)
    ]
    connection.execute(UPSERT_ROW, rows)
    if any(change.data is None for change in changes):
        purge_oldest_tombstones(connection, user_id)


def purge_oldest_tombstones(connection: Connection, user_id: UUID) -> None:
    """Bound tombstones by count, not age: a phone that was off for a year still needs them."""
    is_tombstone = (SyncRow.user_id == user_id) & SyncRow.data.is_(None)
    newest_excess_sequence = (
        select(SyncRow.sequence)
        .where(is_tombstone)
        .order_by(SyncRow.sequence.desc())
        .offset(MAX_TOMBSTONE_COUNT)
        .limit(1)
        .scalar_subquery()
    )
    connection.execute(
        delete(SyncRow).where(is_tombstone, SyncRow.sequence <= newest_excess_sequence)
    )
