"""Serves the development app on a seeded database that is dropped on exit.

Usage: `python -m dev.temporary_server PORT`.
"""

import signal
import sys

import typer
import uvicorn

from dev.databases import create_temporary_database, seed_database
from dev.main import create_development_app
from dev.processes import LOOPBACK_ADDRESS
from dev.settings import DevelopmentSettings


def run_temporary_server(port: int) -> None:
    # uvicorn raises SIGTERM again after its shutdown; the default action would skip the drop.
    signal.signal(signal.SIGTERM, lambda _signal_number, _frame: sys.exit())
    with create_temporary_database() as database_url:
        seed_database(database_url)
        # Tests get the stub model even when the developer has connected a real one.
        settings = DevelopmentSettings(database_url=database_url, advisor_base_url=None)
        app = create_development_app(settings)
        uvicorn.run(app, host=LOOPBACK_ADDRESS, port=port, log_level="warning")


if __name__ == "__main__":
    typer.run(run_temporary_server)
