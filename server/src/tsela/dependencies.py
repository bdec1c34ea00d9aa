"""Route dependencies that expose what `create_app` was given."""

from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from tsela.context import AppContext
from tsela.database import CONNECTION_POOL_SIZE

# A route's session keeps its connection while the response waits for a thread to validate it.
# If sessions could hold the whole pool, threads that wait for a connection would deadlock them.
MAX_OPEN_SESSION_COUNT = CONNECTION_POOL_SIZE - 4


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]


def open_session(context: ContextDep) -> Iterator[Session]:
    """Yield a session that never commits by itself: services commit before they respond."""
    with context.session_factory() as session:
        yield session


SessionDep = Annotated[
    Session, Depends(open_session, scope="function", max_concurrency=MAX_OPEN_SESSION_COUNT)
]
