import pytest
from sqlalchemy.orm import Session

from dev.databases import create_temporary_database, seed_database
from tsela.catalogue.service import read_catalogue
from tsela.database import create_database_engine


@pytest.fixture(scope="session")
def starter_catalogue():
    """Uses its own database, because the shared one is emptied after each test."""
    with create_temporary_database() as database_url:
        seed_database(database_url)
        engine = create_database_engine(database_url)
        with Session(engine) as session:
            catalogue = read_catalogue(session, since=None)
        engine.dispose()
    return catalogue
