"""The `tsela` command."""

import typer

from tsela.auth import commands as auth_commands
from tsela.catalogue import commands as catalogue_commands

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(catalogue_commands.commands)
cli.add_typer(auth_commands.commands)
