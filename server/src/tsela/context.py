"""What routes and background tasks share within one process."""

from dataclasses import dataclass

from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from tsela.adapters.protocols import Adapters
from tsela.database import create_database_engine, create_session_factory
from tsela.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    adapters: Adapters
    engine: Engine
    session_factory: sessionmaker[Session]


def create_context(settings: Settings, adapters: Adapters) -> AppContext:
    engine = create_database_engine(settings.database_url)
    return AppContext(settings, adapters, engine, create_session_factory(engine))
