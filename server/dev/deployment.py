"""Runs the production entry points against private services on loopback."""

import sys
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass, field

from pydantic import SecretStr

from dev.chat_completions_server import ChatCompletionsServer, run_chat_completions_server
from dev.paths import SERVER_DIRECTORY
from dev.processes import LOOPBACK_ADDRESS, Process, find_free_port, run_process, run_server_process
from dev.s3_server import S3Server, run_s3_server
from dev.services import RedisService
from dev.smtp_server import SmtpServer, run_smtp_server

# Settings are also read from `.env` in the working directory, and this one has none.
WORKING_DIRECTORY = SERVER_DIRECTORY / "src"


@dataclass(frozen=True)
class LocalDeployment:
    database_url: str
    jwt_secret: SecretStr
    redis: RedisService
    smtp_server: SmtpServer
    s3_server: S3Server
    model_server: ChatCompletionsServer
    api_port: int = field(default_factory=find_free_port)

    @property
    def api_url(self) -> str:
        return f"http://{LOOPBACK_ADDRESS}:{self.api_port}"

    @property
    def events_url(self) -> str:
        return f"ws://{LOOPBACK_ADDRESS}:{self.api_port}/catalogue/events"

    def build_environment(self) -> dict[str, str]:
        """Inherit nothing, so that no address or credential of a developer's is used."""
        return {
            "NO_PROXY": LOOPBACK_ADDRESS,
            "AWS_EC2_METADATA_DISABLED": "true",
            "DATABASE_URL": self.database_url,
            "JWT_SECRET": self.jwt_secret.get_secret_value(),
            "REDIS_URL": self.redis.url,
            "SMTP_HOST": LOOPBACK_ADDRESS,
            "SMTP_PORT": str(self.smtp_server.port),
            "SMTP_SECURITY": "none",
            "MAIL_FROM": "Tsela <sign-in@example.com>",
            "S3_ENDPOINT_URL": self.s3_server.url,
            "S3_BUCKET": "tsela",
            "S3_ACCESS_KEY_ID": "test",
            "S3_SECRET_ACCESS_KEY": "test",
            "ADVISOR_BASE_URL": self.model_server.base_url,
            "ADVISOR_MODEL": "test",
        }

    def run_api(self, *options: str) -> AbstractContextManager[Process]:
        arguments = [sys.executable, "-m", "uvicorn", "tsela.main:app", "--log-level=warning"]
        arguments += [f"--host={LOOPBACK_ADDRESS}", f"--port={self.api_port}", *options]
        environment = self.build_environment()
        return run_server_process(arguments, self.api_port, env=environment, cwd=WORKING_DIRECTORY)

    def run_worker(self, *options: str) -> AbstractContextManager[Process]:
        arguments = [sys.executable, "-m", "celery", "--app=tsela.worker", "--quiet", "worker"]
        arguments += ["--without-mingle", "--without-gossip", *options]
        return run_process(arguments, env=self.build_environment(), cwd=WORKING_DIRECTORY)


@contextmanager
def create_local_deployment(database_url: str, jwt_secret: SecretStr) -> Iterator[LocalDeployment]:
    """Start the services. The caller starts the API and the worker if it needs them."""
    with (
        RedisService() as redis,
        run_smtp_server() as smtp_server,
        run_s3_server() as s3_server,
        run_chat_completions_server() as model_server,
    ):
        yield LocalDeployment(database_url, jwt_secret, redis, smtp_server, s3_server, model_server)
