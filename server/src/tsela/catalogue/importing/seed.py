"""Loads the starter catalogue."""

import tomllib
from dataclasses import replace
from pathlib import Path

from sqlalchemy.orm import Session

from tsela.catalogue.enums import RecordKind, RecordStatus
from tsela.catalogue.importing.file_reader import read_table
from tsela.catalogue.importing.importer import apply_import, plan_import
from tsela.catalogue.importing.table import TableRow
from tsela.catalogue.record_types import RECORD_TYPES, RecordType
from tsela.catalogue.writer import lock_catalogue

SEED_DIRECTORY = Path(__file__).parents[4] / "seed"
FRONT_MATTER_DELIMITER = "+++\n"


def seed_catalogue(session: Session, seed_directory: Path = SEED_DIRECTORY) -> int:
    """Publish the seed records that the database lacks, in one transaction; return their count.

    An existing record is left alone, so that seeding never undoes an editor's work.
    """
    lock_catalogue(session)
    created_count = 0
    for record_type in RECORD_TYPES.values():
        plan = plan_import(session, record_type, read_seed_rows(seed_directory, record_type))
        creates = [replace(write, status=RecordStatus.PUBLISHED) for write in plan.creates]
        apply_import(session, replace(plan, creates=creates, updates=[]), editor_id=None)
        created_count += len(creates)
    session.commit()
    return created_count


def read_seed_rows(seed_directory: Path, record_type: RecordType) -> list[TableRow]:
    if record_type.kind is RecordKind.RESOURCE:
        return [read_guide(path) for path in sorted(seed_directory.glob("guides/*.md"))]
    paths = sorted(seed_directory.glob(f"{record_type.plural_name}*.csv"))
    return [row for path in paths for row in read_table(path.name, path.read_bytes())]


def read_guide(path: Path) -> TableRow:
    """Read a Markdown file whose TOML front matter holds the other columns as strings."""
    _, front_matter, body = path.read_text("utf-8").split(FRONT_MATTER_DELIMITER, maxsplit=2)
    return TableRow(path.name, 1, {**tomllib.loads(front_matter), "key": path.stem, "body": body})
