"""Writes the starter catalogue as `GET /catalogue` sends it, for the app's tests and benchmarks.

Usage: `python -m dev.export_catalogue OUTPUT_PATH`.
"""

from pathlib import Path

import typer

from dev.databases import create_temporary_database, seed_database
from tsela.catalogue.schemas import CatalogueResponse
from tsela.catalogue.service import read_catalogue
from tsela.database import open_database_session


def load_starter_catalogue() -> CatalogueResponse:
    with create_temporary_database() as database_url:
        seed_database(database_url)
        with open_database_session(database_url) as session:
            return read_catalogue(session, since=None)


def export_catalogue(output_path: Path) -> None:
    output_path.parent.mkdir(parents=True, exist_ok=True)
    output_path.write_text(load_starter_catalogue().model_dump_json(), "utf-8")


if __name__ == "__main__":
    typer.run(export_catalogue)
