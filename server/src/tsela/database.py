"""The declarative base and the engine factory."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from enum import StrEnum

from sqlalchemy import DateTime, Engine, Enum, MetaData, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

CONNECTION_POOL_SIZE = 20
CONNECTION_PARAMETERS = {
    "options": "-c timezone=UTC",
    "connect_timeout": 5,
    # Without these, a query to a host that has vanished, as in a failover, waits for many minutes.
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "tcp_user_timeout": 30_000,
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {str: Text, datetime: DateTime(timezone=True)}  # noqa: RUF012


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a column type that stores the values of `enum_class` under a CHECK constraint."""
    return Enum(
        enum_class,
        native_enum=False,
        create_constraint=True,
        length=40,
        values_callable=lambda members: [member.value for member in members],
    )


def create_database_engine(database_url: str) -> Engine:
    """Return an engine for an ordinary `postgresql://` address."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_pre_ping=True,
        pool_size=CONNECTION_POOL_SIZE,
        # Overflow connections are closed on return, so a busy process would keep reconnecting.
        max_overflow=0,
        # Bound parameters hold users' text, which must stay out of logged exceptions.
        hide_parameters=True,
        connect_args=CONNECTION_PARAMETERS,
    )


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    return sessionmaker(engine, expire_on_commit=False)


@contextmanager
def open_database_session(database_url: str) -> Iterator[Session]:
    """Yield a session on an engine of its own, for code that runs outside the API and worker."""
    engine = create_database_engine(database_url)
    try:
        with create_session_factory(engine)() as session:
            yield session
    finally:
        engine.dispose()
