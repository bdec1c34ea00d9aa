"""The account subcommands of `tsela`."""

import typer

from tsela.auth import service
from tsela.auth.schemas import normalize_email
from tsela.command_session import open_command_session

commands = typer.Typer()


@commands.command()
def grant_editor(email: str) -> None:
    """Let the account with this address edit the catalogue."""
    set_editor_role_or_exit(email, is_editor=True)
    typer.echo(f"{email} is an editor.")


@commands.command()
def revoke_editor(email: str) -> None:
    """Remove the editor role from the account with this address, with immediate effect."""
    set_editor_role_or_exit(email, is_editor=False)
    typer.echo(f"{email} is not an editor.")


def set_editor_role_or_exit(email: str, *, is_editor: bool) -> None:
    with open_command_session() as session:
        try:
            service.set_editor_role(session, normalize_email(email), is_editor=is_editor)
        except LookupError as error:
            raise SystemExit(str(error)) from None
