import subprocess
import sys

from alembic import command
from fastapi.testclient import TestClient

from dev.databases import create_alembic_config, replace_database_name
from tests.helpers import get_error
from tsela.app import create_app


def test_health_reports_ok(guest_client):
    assert guest_client.get("/health").json() == {"status": "ok"}


def test_health_returns_503_without_the_database(settings, adapters):
    settings.database_url = replace_database_name(settings.database_url, "tsela_absent")

    response = TestClient(create_app(settings, adapters)).get("/health")

    assert get_error(response) == (503, "service_unavailable")


def test_responses_forbid_caching(guest_client):
    assert guest_client.get("/health").headers["Cache-Control"] == "no-store"


def test_unknown_route_returns_an_error_code(guest_client):
    assert guest_client.get("/unknown").json()["code"] == "not_found"


def test_migrations_match_the_models(database_url, capsys):
    config = create_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_production_names_a_missing_setting(tmp_path):
    result = subprocess.run(
        [sys.executable, "-c", "import tsela.main"],
        env={},
        cwd=tmp_path,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 1
    assert "JWT_SECRET: Field required" in result.stderr
