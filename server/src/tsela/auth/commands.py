"""The account subcommands of `tsela`."""

import typer

commands = typer.Typer()
