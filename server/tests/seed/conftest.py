import pytest

from dev.export_catalogue import load_starter_catalogue


@pytest.fixture(scope="session")
def starter_catalogue():
    return load_starter_catalogue()
