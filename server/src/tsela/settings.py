"""Configuration, read from the environment or from `.env` in the working directory."""

from typing import Annotated, Literal, TypeVar

from pydantic import Field, HttpUrl, SecretStr, ValidationError, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings that migrations and command-line tools need."""

    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")

    database_url: str


class Settings(DatabaseSettings):
    """The settings that every API process needs, whichever adapters it is given."""

    jwt_secret: Annotated[SecretStr, Field(min_length=32)]

    advisor_base_url: HttpUrl | None = None
    advisor_model: str | None = None
    advisor_api_key: SecretStr | None = None
    advisor_token_limit_field: Literal["max_tokens", "max_completion_tokens"] = "max_tokens"
    # Together these two defaults are sized for a context window of 4,096 tokens.
    advisor_max_prompt_bytes: int = Field(default=9_000, ge=9_000)
    advisor_max_reply_tokens: int = Field(default=700, gt=0)
    advisor_guest_daily_limit_per_ip: int = Field(default=600, ge=0)
    advisor_guest_daily_limit: int = Field(default=20_000, ge=0)

    @field_validator("advisor_model")
    @classmethod
    def require_model_name(cls, model_name: str | None, info: ValidationInfo) -> str | None:
        if info.data.get("advisor_base_url") and not model_name:
            raise ValueError("required when ADVISOR_BASE_URL is set")
        return model_name


class ProductionSettings(Settings):
    """Adds the addresses and credentials of the production adapters."""

    redis_url: str

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str

    s3_bucket: str
    s3_endpoint_url: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr
    s3_region: str | None = None


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class`, or exit naming each invalid variable without printing its value."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("Invalid settings. " + "; ".join(problems)) from None
