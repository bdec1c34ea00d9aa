"""Exchanges changes with one phone in one transaction."""

from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select, update
from sqlalchemy.orm import Session

from tsela.auth.dependencies import build_invalid_token_error
from tsela.auth.models import User
from tsela.catalogue.models import CatalogueState
from tsela.sync.models import SyncRow
from tsela.sync.reader import Page, read_page
from tsela.sync.schemas import RejectedChange, SyncRequest, SyncResponse
from tsela.sync.writer import plan_writes, write_changes

# The update locks the user's row until the commit, so rows become visible in sequence order.
RESERVE_SEQUENCES = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(sync_sequence=User.sync_sequence + bindparam("change_count"))
    .returning(User.sync_sequence, select(CatalogueState.dataset_id).scalar_subquery())
)


def sync_changes(session: Session, user_id: UUID, request: SyncRequest) -> SyncResponse:
    invalid_changes = [item for item in request.changes if isinstance(item, RejectedChange)]
    changes = [item for item in request.changes if not isinstance(item, RejectedChange)]

    connection = session.connection()
    parameters = {"user_id": user_id, "change_count": len(changes)}
    reservation = connection.execute(RESERVE_SEQUENCES, parameters).one_or_none()
    if reservation is None:
        raise build_invalid_token_error()
    last_sequence, dataset_id = reservation
    previous_sequence = last_sequence - len(changes)

    plan = plan_writes(connection, user_id, changes)
    write_changes(connection, user_id, plan.accepted_changes, previous_sequence + 1)

    # A cursor ahead of the sequence predates a restore from backup, so it proves nothing.
    cursor = request.cursor if request.cursor <= previous_sequence else 0
    page = Page([], next_cursor=None)
    if cursor < previous_sequence or plan.winner_sequences:
        is_missing_on_phone = and_(
            SyncRow.user_id == user_id,
            or_(SyncRow.sequence > cursor, SyncRow.sequence.in_(plan.winner_sequences)),
            SyncRow.sequence <= previous_sequence,
            SyncRow.sequence.not_in(plan.repeated_sequences),
        )
        page = read_page(connection, is_missing_on_phone)
    session.commit()

    return SyncResponse(
        cursor=last_sequence if page.next_cursor is None else page.next_cursor,
        changes=page.changes,
        rejected_changes=invalid_changes + plan.rejected_changes,
        has_more=page.next_cursor is not None,
        dataset_id=dataset_id,
    )
