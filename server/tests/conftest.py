import secrets
from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from slowapi import Limiter
from slowapi.util import get_remote_address

from dev.adapters import (
    ConsoleMailer,
    DirectoryFileStorage,
    InProcessCatalogueEvents,
    InProcessTaskQueue,
)
from dev.databases import create_temporary_database
from tsela.adapters.protocols import Adapters
from tsela.app import create_app
from tsela.auth.models import User
from tsela.auth.tokens import create_token
from tsela.catalogue.models import CatalogueState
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
    return Adapters(
        mailer=ConsoleMailer(),
        task_queue=InProcessTaskQueue(),
        limiter=Limiter(get_remote_address),
        catalogue_events=InProcessCatalogueEvents(),
        file_storage=DirectoryFileStorage(tmp_path / "files"),
        advisor_model=None,
        get_current_time=clock.get_current_time,
    )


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
        user = User(email=email, is_editor=is_editor)
        session.add(user)
        session.commit()
        token = create_token(user.id, settings.jwt_secret, datetime.now(UTC))
        return TestClient(app, headers={"Authorization": f"Bearer {token}"})

    return create_client


@pytest.fixture
def learner_client(create_signed_in_client):
    return create_signed_in_client("learner@example.com")


@pytest.fixture
def editor_client(create_signed_in_client):
    return create_signed_in_client("editor@example.com", is_editor=True)
