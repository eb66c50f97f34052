"""Local defaults for the settings that neither the environment nor backend/.env gives."""

import os
import secrets
from collections.abc import Mapping
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path

from dotenv import dotenv_values

from app.core.config import ENV_FILE

SECRET_KEY_FILE = Path(__file__).with_name(".secret-key")
LOOPBACK_HOST = "127.0.0.1"
OUTSIDE_SERVICE_PREFIXES = ("TRANSCRIPTION_", "CHAT_", "TRANSLATION_", "SUMMARY_", "SMTP_")

LOCAL_DEFAULTS = {
    "DATABASE_URL": "postgresql://localhost:5432/tolka",
    "REDIS_URL": "redis://localhost:6379/0",
    "MAIL_FROM": "tolka@example.com",
    # The dev API replaces the port with that of its inbox.
    "SMTP_HOST": LOOPBACK_HOST,
    # An end-to-end suite makes all of its requests from one IP address.
    "SIGNUPS_PER_IP_PER_HOUR": "100000",
    "LOGINS_PER_IP_PER_HOUR": "100000",
    "RESET_MAILS_PER_IP_PER_HOUR": "100000",
}


def read_configured_values() -> dict[str, str]:
    sources: list[Mapping[str, str | None]] = [dotenv_values(ENV_FILE), os.environ]
    return {name: value for source in sources for name, value in source.items() if value}


def build_fake_processor_values(configured: dict[str, str], port: int) -> dict[str, str]:
    """Point each processor that has no configured address at the fake on `port`."""
    base_url = f"http://{LOOPBACK_HOST}:{port}/v1"
    values: dict[str, str] = {}
    if "TRANSCRIPTION_BASE_URL" not in configured:
        values |= {"TRANSCRIPTION_BASE_URL": base_url, "TRANSCRIPTION_MODEL": "fake"}
    if "CHAT_BASE_URL" not in configured:
        values |= {"CHAT_BASE_URL": base_url, "TRANSLATION_MODEL": "fake", "SUMMARY_MODEL": "fake"}
    return values


def load_secret_key() -> str:
    """The key is random and survives restarts, so that a restart signs nobody out."""
    with suppress(FileExistsError), SECRET_KEY_FILE.open("x") as file:
        SECRET_KEY_FILE.chmod(0o600)
        file.write(secrets.token_hex(32))
    return SECRET_KEY_FILE.read_text()


@dataclass(frozen=True)
class DevEnvironment:
    uses_fake_processors: bool
    uses_inbox: bool


def apply_dev_defaults(processor_port: int, *, fakes_only: bool = False) -> DevEnvironment:
    """Add the defaults to os.environ, where Settings and child processes read them."""
    configured = read_configured_values()
    if fakes_only:
        configured = {
            name: value
            for name, value in configured.items()
            if not name.startswith(OUTSIDE_SERVICE_PREFIXES)
        }
    fake_processor_values = build_fake_processor_values(configured, processor_port)
    defaults = LOCAL_DEFAULTS | fake_processor_values | {"SECRET_KEY": load_secret_key()}
    os.environ.update({name: defaults[name] for name in defaults.keys() - configured.keys()})
    return DevEnvironment(
        uses_fake_processors=bool(fake_processor_values), uses_inbox="SMTP_HOST" not in configured
    )
