"""The server's settings, read from the environment or backend/.env."""

from pathlib import Path
from typing import Literal

from pydantic import EmailStr, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from app.core.limit_settings import LimitSettings
from app.core.live_settings import LiveSettings
from app.core.processor_settings import ProcessorSettings

BACKEND_DIRECTORY = Path(__file__).resolve().parents[2]
ENV_FILE = BACKEND_DIRECTORY / ".env"

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10

SETTINGS_CONFIG = SettingsConfigDict(
    env_file=ENV_FILE, env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
)


class DatabaseSettings(BaseSettings):
    """The only setting that migrations need."""

    model_config = SETTINGS_CONFIG

    database_url: str = Field(pattern=r"^postgresql(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings, LimitSettings, ProcessorSettings, LiveSettings):
    model_config = SETTINGS_CONFIG

    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    secret_key: SecretStr

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr

    # A provider's sign-in is off, and its key set is never fetched, until its client id is set.
    apple_client_id: str | None = None
    apple_jwks_url: str = "https://appleid.apple.com/auth/keys"
    google_client_id: str | None = None
    google_jwks_url: str = "https://www.googleapis.com/oauth2/v3/certs"

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key
