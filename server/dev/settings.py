"""Settings with the defaults of a developer's machine."""

import secrets

from pydantic import Field, SecretStr

from dev.paths import DATA_DIRECTORY
from tsela.settings import Settings


def load_or_create_jwt_secret() -> SecretStr:
    """Keep one random secret on disk, so that a server reload signs nobody out."""
    secret_path = DATA_DIRECTORY / "jwt-secret"
    if not secret_path.exists():
        DATA_DIRECTORY.mkdir(exist_ok=True)
        secret_path.write_text(secrets.token_hex(32))
    return SecretStr(secret_path.read_text())


class DevelopmentSettings(Settings):
    database_url: str = "postgresql:///tsela_development"
    jwt_secret: SecretStr = Field(default_factory=load_or_create_jwt_secret)
