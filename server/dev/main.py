"""The development entry point. It needs only PostgreSQL and must listen on loopback."""

from fastapi import FastAPI
from slowapi import Limiter
from slowapi.util import get_remote_address

from dev.adapters import (
    ConsoleMailer,
    DirectoryFileStorage,
    InProcessCatalogueEvents,
    InProcessTaskQueue,
    Mail,
)
from dev.paths import DATA_DIRECTORY
from dev.settings import DevelopmentSettings
from dev.stub_advisor_model import StubAdvisorModel
from tsela.adapters.chat_completions import create_advisor_model
from tsela.adapters.protocols import Adapters
from tsela.app import create_app
from tsela.settings import load_settings


def create_development_app(settings: DevelopmentSettings | None = None) -> FastAPI:
    settings = settings or load_settings(DevelopmentSettings)
    mailer = ConsoleMailer()
    adapters = Adapters(
        mailer=mailer,
        task_queue=InProcessTaskQueue(),
        limiter=Limiter(get_remote_address),
        catalogue_events=InProcessCatalogueEvents(),
        file_storage=DirectoryFileStorage(DATA_DIRECTORY / "files"),
        advisor_model=create_advisor_model(settings) or StubAdvisorModel(),
    )
    app = create_app(settings, adapters)

    @app.get("/dev/mail", include_in_schema=False)
    def list_mails(email: str) -> list[Mail]:
        """Return the mails sent to `email`, newest first."""
        return [mail for mail in reversed(mailer.sent_mails) if mail.recipient == email]

    return app
