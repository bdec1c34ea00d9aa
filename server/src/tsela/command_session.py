"""The database session of a command-line command."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tsela.database import open_database_session
from tsela.settings import DatabaseSettings, load_settings


@contextmanager
def exit_on_connection_error() -> Iterator[None]:
    try:
        yield
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot connect to PostgreSQL; check DATABASE_URL ({cause})") from None


@contextmanager
def open_command_session() -> Iterator[Session]:
    database_url = load_settings(DatabaseSettings).database_url
    with exit_on_connection_error(), open_database_session(database_url) as session:
        yield session
