"""The catalogue subcommands of `tsela`."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.orm import Session

from tsela.adapters.redis_events import RedisCatalogueEvents
from tsela.catalogue import service
from tsela.catalogue.enums import RecordKind
from tsela.catalogue.importing import seed
from tsela.catalogue.importing.file_reader import read_table
from tsela.catalogue.importing.importer import ImportPlan, apply_import, plan_import
from tsela.catalogue.importing.rows import InvalidRowsError
from tsela.catalogue.importing.table import InvalidFileError
from tsela.catalogue.record_types import RECORD_TYPES
from tsela.catalogue.writer import diff_record, load_records_by_key, lock_catalogue
from tsela.command_session import open_command_session
from tsela.settings import DatabaseSettings, load_settings

commands = typer.Typer()


class AnnouncementSettings(DatabaseSettings):
    # Development has no Redis; its apps see a command's change at their next refresh.
    redis_url: str | None = None


@commands.command()
def seed_catalogue(
    directory: Annotated[Path, typer.Option(exists=True, file_okay=False)] = seed.SEED_DIRECTORY,
) -> None:
    """Publish the starter records that the database lacks."""
    with exit_on_invalid_file(), open_command_session() as session:
        created_count = seed.seed_catalogue(session, directory)
    announce_change()
    typer.echo(f"Created {created_count} records.")


@commands.command()
def import_catalogue(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="CSV or XLSX.")],
    kind: Annotated[RecordKind | None, typer.Option(help="Default: from the file name.")] = None,
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Only list the changes.")] = False,
) -> None:
    """Create drafts and update records from a spreadsheet, all or nothing."""
    record_type = RECORD_TYPES[kind or infer_kind(file)]
    with exit_on_invalid_file(), open_command_session() as session:
        rows = read_table(file.name, file.read_bytes())
        if not dry_run:
            lock_catalogue(session)
        plan = plan_import(session, record_type, rows)
        if plan.errors:
            raise InvalidRowsError(plan.errors)
        if dry_run:
            print_changes(session, plan)
        else:
            apply_import(session, plan, editor_id=None)
            session.commit()
            announce_change()
    counts = (
        f"{len(plan.creates)} new, {len(plan.updates)} changed, {plan.unchanged_count} unchanged"
    )
    typer.echo(f"{counts}. Nothing was written." if dry_run else f"Imported: {counts}.")


@commands.command()
def rotate_dataset_id() -> None:
    """Make every phone fetch and upload everything again. Run it after restoring a backup."""
    with open_command_session() as session:
        typer.echo(f"The dataset id is now {service.rotate_dataset_id(session)}.")
    announce_change()


def infer_kind(file: Path) -> RecordKind:
    kinds = [kind for kind, item in RECORD_TYPES.items() if item.plural_name in file.name.lower()]
    if len(kinds) != 1:
        raise SystemExit(f"The file name {file.name!r} does not name one kind; pass --kind.")
    return kinds[0]


def print_changes(session: Session, plan: ImportPlan) -> None:
    records = load_records_by_key(session, plan.record_type, [write.key for write in plan.updates])
    for write in plan.creates + plan.updates:
        old_values, new_values = diff_record(plan.record_type, records.get(write.key), write)
        typer.echo(f"{'Change' if write.key in records else 'Create'} {write.key}")
        for name, value in new_values.items():
            old_text = f"{format_value(old_values[name])} -> " if name in old_values else ""
            typer.echo(f"  {name}: {old_text}{format_value(value)}")


def format_value(value: object) -> str:
    return json.dumps(value, ensure_ascii=False)


@contextmanager
def exit_on_invalid_file() -> Iterator[None]:
    try:
        yield
    except (InvalidFileError, InvalidRowsError) as error:
        raise SystemExit(f"{error}\nNothing was written.") from None


def announce_change() -> None:
    if redis_url := load_settings(AnnouncementSettings).redis_url:
        RedisCatalogueEvents(redis_url).publish_change()
