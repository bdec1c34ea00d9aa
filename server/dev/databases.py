"""Creates, migrates and drops databases for development, tests and benchmarks."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime

from alembic import command
from alembic.config import Config
from pydantic import SecretStr
from sqlalchemy import Connection, make_url, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dev.paths import SERVER_DIRECTORY
from dev.settings import DevelopmentSettings
from tsela.auth.models import User
from tsela.auth.tokens import create_token
from tsela.catalogue.importing.seed import seed_catalogue
from tsela.database import create_database_engine, open_database_session

TEST_LOGINS = [
    {"email": "learner@example.com", "is_editor": False},
    {"email": "editor@example.com", "is_editor": True},
]
TERMINATE_OWN_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = :name AND usename = current_user"
)


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def connect_to_maintenance_database(database_url: str) -> Iterator[Connection]:
    engine = create_database_engine(replace_database_name(database_url, "postgres"))
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        yield connection
    engine.dispose()


def create_database_if_absent(database_url: str) -> None:
    name = str(make_url(database_url).database)
    query = text("SELECT 1 FROM pg_database WHERE datname = :name")
    with connect_to_maintenance_database(database_url) as connection:
        if connection.scalar(query, {"name": name}) is None:
            identifier = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {identifier} TEMPLATE template0 ENCODING 'UTF8'")
            )


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def seed_database(database_url: str) -> None:
    """Add whichever test logins and starter records are absent."""
    with open_database_session(database_url) as session:
        session.execute(insert(User).on_conflict_do_nothing(), TEST_LOGINS)
        seed_catalogue(session)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the address of a new, migrated database on the `DATABASE_URL` server, then drop it."""
    name = f"tsela_test_{secrets.token_hex(6)}"
    database_url = replace_database_name(DevelopmentSettings().database_url, name)
    create_database_if_absent(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            # `WITH (FORCE)` fails for a non-superuser while autovacuum is working in the database.
            connection.execute(TERMINATE_OWN_CONNECTIONS, {"name": name})
            connection.execute(text(f"DROP DATABASE {name}"))


def create_signed_in_user(
    session: Session, jwt_secret: SecretStr, email: str, *, is_editor: bool = False
) -> dict[str, str]:
    """Add an account, and return the request headers that carry its bearer token."""
    user = User(email=email, is_editor=is_editor)
    session.add(user)
    session.commit()
    return {"Authorization": f"Bearer {create_token(user.id, jwt_secret, datetime.now(UTC))}"}
