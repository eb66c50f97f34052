"""Fixtures for the whole suite. It uses real PostgreSQL and Redis, on databases of its own."""

import os

import httpx
import psycopg
import pytest
from redis.asyncio import Redis

from app.core.config import Settings
from app.main import create_app
from dev.prerequisites import PrerequisiteError, check_redis, prepare_database
from tests.accounts import build_auth_headers, sign_up
from tests.servers import find_free_port, serve_app

# Every test empties these databases, so neither defaults to the development one.
TEST_DATABASE_URL = os.environ.get("TEST_DATABASE_URL", "postgresql://localhost:5432/tolka_test")
TEST_REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://localhost:6379/1")


@pytest.fixture(scope="session")
def database_url():
    try:
        prepare_database(TEST_DATABASE_URL, "TEST_DATABASE_URL")
    except PrerequisiteError as error:
        pytest.exit(str(error), returncode=1)
    return TEST_DATABASE_URL


@pytest.fixture(scope="session")
def redis_url():
    try:
        check_redis(TEST_REDIS_URL, "TEST_REDIS_URL")
    except PrerequisiteError as error:
        pytest.exit(str(error), returncode=1)
    return TEST_REDIS_URL


@pytest.fixture(scope="session")
def closed_port():
    return find_free_port()


@pytest.fixture
def settings(database_url, redis_url, closed_port, monkeypatch):
    """Ignores the environment and backend/.env. No processor or mail server is reachable."""
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    return Settings(
        _env_file=None,
        database_url=database_url,
        redis_url=redis_url,
        secret_key="6f1d0c9b8a7e45d3b2c1f0e9d8c7b6a5-tests-only",
        smtp_host="127.0.0.1",
        smtp_port=closed_port,
        mail_from="tolka@example.com",
        transcription_base_url=f"http://127.0.0.1:{closed_port}/v1",
        transcription_model="test-transcription",
        chat_base_url=f"http://127.0.0.1:{closed_port}/v1",
        translation_model="test-translation",
        summary_model="test-summary",
    )


@pytest.fixture
def database(database_url):
    """A connection to the emptied test database."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute("DELETE FROM account; DELETE FROM revoked_session")
        yield connection


@pytest.fixture
async def redis(redis_url):
    """A client of the emptied test database."""
    async with Redis.from_url(redis_url) as client:
        await client.flushdb()
        yield client


@pytest.fixture
async def app(settings, database, redis):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


@pytest.fixture
async def tokens(client):
    """The token response of a new account with tests.accounts.EMAIL and PASSWORD."""
    return (await sign_up(client)).json()


@pytest.fixture
def access_token(tokens):
    return tokens["access_token"]


@pytest.fixture
def auth_headers(access_token):
    return build_auth_headers(access_token)


@pytest.fixture
async def server_url(settings, database, redis):
    """The http:// address of a second instance of the app, on a real Uvicorn server."""
    async with serve_app(create_app(settings)) as url:
        yield url
