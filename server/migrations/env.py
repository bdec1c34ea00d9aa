"""Runs migrations on `DATABASE_URL`, or on the `database_url` attribute of a caller's config."""

from alembic import context

import tsela.app  # noqa: F401  (imports every model, which fills Base.metadata)
from tsela.database import Base, create_database_engine
from tsela.settings import DatabaseSettings, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
