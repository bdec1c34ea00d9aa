"""Reads the change log, newest entry first."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from tsela.auth.models import User
from tsela.catalogue.models import ChangeLogEntry
from tsela.editor.schemas import (
    ChangeAction,
    ChangeLogItem,
    ChangeLogPage,
    ChangeLogQuery,
    FieldChange,
)


def list_changes(session: Session, query: ChangeLogQuery) -> ChangeLogPage:
    statement = select(ChangeLogEntry, User.email).outerjoin(User)
    if query.record_id is not None:
        statement = statement.where(ChangeLogEntry.record_id == query.record_id)
    if query.cursor is not None:
        statement = statement.where(ChangeLogEntry.id < query.cursor)
    statement = statement.order_by(ChangeLogEntry.id.desc()).limit(query.limit + 1)
    rows = session.execute(statement).all()
    items = [build_item(entry, editor_email) for entry, editor_email in rows[: query.limit]]
    return ChangeLogPage(items=items, next_cursor=items[-1].id if len(rows) > query.limit else None)


def build_item(entry: ChangeLogEntry, editor_email: str | None) -> ChangeLogItem:
    return ChangeLogItem(
        id=entry.id,
        record_kind=entry.record_kind,
        record_id=entry.record_id,
        record_title=entry.record_title,
        action=get_action(entry),
        editor_email=editor_email,
        changed_at=entry.changed_at,
        changes=build_field_changes(entry.old_values, entry.new_values),
    )


def get_action(entry: ChangeLogEntry) -> ChangeAction:
    if not entry.old_values:
        return ChangeAction.CREATED
    return ChangeAction(entry.new_values.get("status", ChangeAction.UPDATED))


def build_field_changes(
    old_values: Mapping[str, Any], new_values: Mapping[str, Any]
) -> list[FieldChange]:
    """Pair the values by field, leaving out the empty fields of a new record."""
    return [
        FieldChange(field=name, old_value=old_values.get(name), new_value=value)
        for name, value in new_values.items()
        if name in old_values or value not in (None, [])
    ]
