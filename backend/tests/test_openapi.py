import asyncio
import json

import pytest

from app.core.openapi import build_openapi
from app.export_openapi import OPENAPI_FILE
from app.main import create_app
from dev.fake_processors import run_fake_processors
from dev.identity_provider import FakeIdentityProvider
from dev.inbox import Inbox
from tests.processes import run_module
from tests.worker import run_worker

SCHEMATHESIS_CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_headers_conformance",
    "response_schema_conformance",
    "ignored_auth",
]
UNLIMITED = 1_000_000


@pytest.fixture
async def settings(settings):
    """Every service is reachable, and no limit answers in place of a route."""
    limits = {name: UNLIMITED for name, _ in settings if name.endswith(("_per_hour", "_per_day"))}
    async with (
        run_fake_processors() as url,
        Inbox().serve(settings) as settings,
        FakeIdentityProvider().serve(settings) as settings,
    ):
        urls = {"transcription_base_url": url, "chat_base_url": url}
        yield settings.model_copy(update=limits | urls)


def test_committed_document_is_current():
    committed_document = json.loads(OPENAPI_FILE.read_text(encoding="utf-8"))

    assert committed_document == build_openapi(create_app()), "run `npm run generate:api`"


def test_document_has_the_socket_messages():
    schemas = build_openapi(create_app())["components"]["schemas"]

    references = schemas["ClientMessage"]["oneOf"] + schemas["ServerMessage"]["oneOf"]
    assert all(reference["$ref"].rpartition("/")[2] in schemas for reference in references)


# DELETE /account runs by itself, because it invalidates the token that the other routes need.
@pytest.mark.parametrize("selection", ["--exclude-method=DELETE", "--include-method=DELETE"])
async def test_schemathesis_finds_no_failure(
    settings, server_url, access_token, tmp_path, selection
):
    arguments = [
        *("schemathesis.cli", "run", str(OPENAPI_FILE), f"--url={server_url}", selection),
        f"--header=Authorization: Bearer {access_token}",
        f"--checks={','.join(SCHEMATHESIS_CHECKS)}",
        "--phases=coverage,fuzzing",
        "--max-examples=25",
        "--seed=1",
        "--generation-database=none",
        "--request-timeout=60",
    ]
    log_path = tmp_path / "schemathesis.log"

    async with (
        run_worker(settings, tmp_path / "worker.log"),
        run_module(arguments, {}, log_path) as process,
    ):
        exit_code = await asyncio.wait_for(process.wait(), 600)

    assert exit_code == 0, log_path.read_text()
