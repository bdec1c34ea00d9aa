"""The development entry point. It needs only PostgreSQL and must listen on loopback."""

from dataclasses import replace

from fastapi import FastAPI

from dev.adapters import ConsoleMailer, Mail, create_local_adapters
from dev.paths import DATA_DIRECTORY
from dev.settings import DevelopmentSettings
from tsela.adapters.chat_completions import create_advisor_model
from tsela.app import create_app
from tsela.settings import load_settings


def create_development_app(settings: DevelopmentSettings | None = None) -> FastAPI:
    settings = settings or load_settings(DevelopmentSettings)
    mailer = ConsoleMailer()
    adapters = create_local_adapters(mailer, DATA_DIRECTORY / "files")
    if advisor_model := create_advisor_model(settings):
        adapters = replace(adapters, advisor_model=advisor_model)
    app = create_app(settings, adapters)

    @app.get("/dev/mail", include_in_schema=False)
    def list_mails(email: str) -> list[Mail]:
        """Return the mails sent to `email`, newest first."""
        return [mail for mail in reversed(mailer.sent_mails) if mail.recipient == email]

    return app
