"""The sync route."""

from fastapi import APIRouter

from tsela.auth.dependencies import TokenUserId
from tsela.dependencies import ContextDep
from tsela.errors import declare_errors
from tsela.sync import service
from tsela.sync.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["sync"])


@router.put("/sync", responses=declare_errors(400, 401, 413))
def sync_changes(body: SyncRequest, context: ContextDep, user_id: TokenUserId) -> SyncResponse:
    with context.session_factory() as session:
        return service.sync_changes(session, user_id, body)
