import os

import pytest

from dev import environment
from dev.environment import apply_dev_defaults

FAKE_URL = "http://127.0.0.1:8001/v1"
REAL_URL = "https://processor.example.com/v1"


@pytest.fixture(autouse=True)
def env_file(tmp_path, monkeypatch):
    monkeypatch.setattr(os, "environ", {})
    monkeypatch.setattr(environment, "SECRET_KEY_FILE", tmp_path / ".secret-key")
    monkeypatch.setattr(environment, "ENV_FILE", tmp_path / ".env")
    return tmp_path / ".env"


def test_processors_without_an_address_are_fakes(env_file):
    env_file.write_text("TRANSCRIPTION_BASE_URL=\n")

    assert apply_dev_defaults(8001).uses_fake_processors
    assert os.environ["TRANSCRIPTION_BASE_URL"] == os.environ["CHAT_BASE_URL"] == FAKE_URL


def test_addresses_in_the_env_file_switch_the_fakes_off(env_file):
    env_file.write_text(f"TRANSCRIPTION_BASE_URL={REAL_URL}\nCHAT_BASE_URL={REAL_URL}\n")

    assert not apply_dev_defaults(8001).uses_fake_processors
    assert FAKE_URL not in os.environ.values()


def test_one_real_processor_is_combined_with_a_fake():
    os.environ["TRANSCRIPTION_BASE_URL"] = REAL_URL

    assert apply_dev_defaults(8001).uses_fake_processors
    assert os.environ["TRANSCRIPTION_BASE_URL"] == REAL_URL
    assert os.environ["CHAT_BASE_URL"] == FAKE_URL


def test_fakes_only_overrides_the_env_file_and_the_environment(env_file):
    env_file.write_text(f"TRANSCRIPTION_BASE_URL={REAL_URL}\nSMTP_HOST=mail.example.com\n")
    os.environ["CHAT_BASE_URL"] = REAL_URL

    assert apply_dev_defaults(8001, fakes_only=True).uses_inbox
    assert os.environ["TRANSCRIPTION_BASE_URL"] == os.environ["CHAT_BASE_URL"] == FAKE_URL


def test_secret_key_survives_a_restart():
    apply_dev_defaults(8001)
    first_key = os.environ.pop("SECRET_KEY")

    apply_dev_defaults(8001)

    assert os.environ["SECRET_KEY"] == first_key
