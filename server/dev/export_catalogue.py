"""Writes the starter catalogue as `GET /catalogue` sends it, for the app's tests and benchmarks.

Usage: `python -m dev.export_catalogue OUTPUT_PATH`.
"""

from pathlib import Path

import typer
from sqlalchemy.orm import Session

from dev.databases import create_temporary_database, seed_database
from tsela.catalogue.service import read_catalogue
from tsela.database import create_database_engine


def export_catalogue(output_path: Path) -> None:
    with create_temporary_database() as database_url:
        seed_database(database_url)
        engine = create_database_engine(database_url)
        with Session(engine) as session:
            catalogue = read_catalogue(session, since=None)
        engine.dispose()
    output_path.parent.mkdir(parents=True, exist_ok=True)
    output_path.write_text(catalogue.model_dump_json(), "utf-8")


if __name__ == "__main__":
    typer.run(export_catalogue)
