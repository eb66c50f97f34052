import pytest
from dotenv import dotenv_values
from pydantic import ValidationError

from app.core.config import BACKEND_DIRECTORY, Settings


def build_settings(settings, without=None, **overrides):
    values = settings.model_dump(exclude={without}) | overrides
    return Settings(_env_file=None, **values)


@pytest.mark.parametrize("secret_key", ["", "0123456789abcdef", "changeme" * 8])
def test_weak_secret_key_is_refused(settings, secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY must be"):
        build_settings(settings, secret_key=secret_key)


@pytest.mark.parametrize(
    "name",
    ["secret_key", "database_url", "redis_url", "transcription_base_url", "chat_base_url"],
)
def test_setting_has_no_default(settings, name):
    with pytest.raises(ValidationError, match=name):
        build_settings(settings, without=name)


def test_validation_error_quotes_no_value(settings):
    with pytest.raises(ValidationError) as raised:
        build_settings(settings, database_url="mysql://tolka:hunter2@localhost/tolka")

    assert "hunter2" not in str(raised.value)


def test_env_example_lists_every_required_setting():
    required = {
        name.upper() for name, field in Settings.model_fields.items() if field.is_required()
    }

    assert required <= dotenv_values(BACKEND_DIRECTORY / ".env.example").keys()
