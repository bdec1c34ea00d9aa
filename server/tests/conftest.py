import secrets
from dataclasses import replace
from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from typer.testing import CliRunner

from dev.adapters import ConsoleMailer, create_local_adapters
from dev.databases import create_signed_in_user, create_temporary_database
from tests.factories import create_record
from tsela.app import create_app
from tsela.catalogue.models import CatalogueState
from tsela.cli import cli
from tsela.database import Base, create_database_engine, create_session_factory
from tsela.settings import Settings

hypothesis_settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
hypothesis_settings.load_profile("seeded")


class FakeClock:
    def __init__(self):
        self.now = datetime.now(UTC)

    def get_current_time(self):
        return self.now


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    """Tests commit for real, so that locks and snapshots behave as in production."""
    yield create_session_factory(engine)
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            if table is not CatalogueState.__table__:
                connection.execute(table.delete())


@pytest.fixture
def session(session_factory):
    with session_factory() as session:
        yield session


@pytest.fixture
def settings(database_url):
    return Settings(_env_file=None, database_url=database_url, jwt_secret=secrets.token_hex(32))


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def adapters(tmp_path, clock):
    adapters = create_local_adapters(ConsoleMailer(), tmp_path / "files")
    return replace(adapters, get_current_time=clock.get_current_time)


@pytest.fixture
def app(settings, adapters, session_factory):
    app = create_app(settings, adapters)
    yield app
    app.state.context.engine.dispose()


@pytest.fixture
def guest_client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def create_signed_in_client(app, settings, session):
    def create_client(email, *, is_editor=False):
        headers = create_signed_in_user(session, settings.jwt_secret, email, is_editor=is_editor)
        return TestClient(app, headers=headers)

    return create_client


@pytest.fixture
def learner_client(create_signed_in_client):
    return create_signed_in_client("learner@example.com")


@pytest.fixture
def editor_client(create_signed_in_client):
    return create_signed_in_client("editor@example.com", is_editor=True)


@pytest.fixture
def run_command(database_url, tmp_path, monkeypatch):
    # Outside `server/`, a developer's `.env` cannot supply a REDIS_URL.
    monkeypatch.chdir(tmp_path)
    runner = CliRunner(env={"DATABASE_URL": database_url, "REDIS_URL": None})
    return lambda *arguments: runner.invoke(cli, arguments)


@pytest.fixture
def bursary(session):
    return create_record(session, "bursary", key="karoo", closes_on="2027-09-30", value_text="Fees")
