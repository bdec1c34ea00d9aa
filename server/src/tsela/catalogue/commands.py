"""The catalogue subcommands of `tsela`."""

from pathlib import Path
from typing import Annotated

import typer

from tsela.catalogue import service
from tsela.catalogue.importing import seed
from tsela.catalogue.importing.importer import InvalidRowsError
from tsela.command_session import open_command_session

commands = typer.Typer()


@commands.command()
def seed_catalogue(
    directory: Annotated[Path, typer.Option(exists=True, file_okay=False)] = seed.SEED_DIRECTORY,
) -> None:
    """Publish the starter records that the database lacks."""
    with open_command_session() as session:
        try:
            created_count = seed.seed_catalogue(session, directory)
        except InvalidRowsError as error:
            raise SystemExit(f"{error}\nNothing was written.") from None
    typer.echo(f"Created {created_count} records.")


@commands.command()
def rotate_dataset_id() -> None:
    """Make every phone fetch and upload everything again. Run it after restoring a backup."""
    with open_command_session() as session:
        typer.echo(f"The dataset id is now {service.rotate_dataset_id(session)}.")
