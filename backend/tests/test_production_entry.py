import asyncio
import re

import httpx
import pytest
import uvicorn
from websockets.asyncio.client import connect

from app.core.config import BACKEND_DIRECTORY
from app.core.uvicorn_options import UVICORN_OPTIONS
from tests.processes import START_TIMEOUT_SECONDS, build_environment, run_module, wait_until_healthy
from tests.servers import find_free_port

UVICORN_COMMAND = ["uvicorn", "app.main:create_app", "--factory"]


@pytest.fixture
def command():
    return ["app"]


@pytest.fixture
async def production_server(command, settings, tmp_path):
    """The process of `python -m` with `command`, and the address of its socket."""
    port = find_free_port()
    arguments = [*command, f"--port={port}"]
    async with (
        run_module(arguments, build_environment(settings), tmp_path / "api.log") as process,
        httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}") as client,
    ):
        await wait_until_healthy(client, process)
        yield process, f"ws://127.0.0.1:{port}/live"


async def test_start_fails_with_a_weak_secret_key(settings, tmp_path):
    arguments = [*UVICORN_COMMAND, "--port=0"]
    environment = build_environment(settings) | {"SECRET_KEY": "secret"}

    async with run_module(arguments, environment, tmp_path / "api.log") as process:
        exit_code = await asyncio.wait_for(process.wait(), START_TIMEOUT_SECONDS)

    assert exit_code != 0
    assert "SECRET_KEY must be" in (tmp_path / "api.log").read_text()


async def test_uvicorn_options_apply(production_server, auth_headers):
    _, socket_url = production_server

    async with connect(socket_url, additional_headers=auth_headers) as socket:
        await socket.send("x" * (UVICORN_OPTIONS["ws_max_size"] + 1))
        await socket.wait_closed()

    assert socket.close_code == 1009


@pytest.mark.parametrize("command", [UVICORN_COMMAND])
async def test_oversized_message_is_refused_without_uvicorn_options(
    production_server, auth_headers
):
    _, socket_url = production_server

    async with connect(socket_url, additional_headers=auth_headers) as socket:
        await socket.send("x" * (UVICORN_OPTIONS["ws_max_size"] + 1))
        await socket.wait_closed()

    assert socket.close_code == 1008
    assert "at most" in socket.close_reason


def test_guide_gives_the_uvicorn_options_as_flags():
    guide = (BACKEND_DIRECTORY.parent / "docs/operating.md").read_text(encoding="utf-8")
    (command,) = re.findall(r"^uvicorn (.*?)\n```", guide, re.MULTILINE | re.DOTALL)

    parameters = uvicorn.main.make_context("uvicorn", command.replace("\\", "").split()).params

    assert {name: parameters[name] for name in UVICORN_OPTIONS} == UVICORN_OPTIONS


@pytest.mark.parametrize("command", [["app"], UVICORN_COMMAND])
async def test_sigterm_tells_sockets_to_reconnect(production_server, auth_headers):
    process, socket_url = production_server

    async with connect(socket_url, additional_headers=auth_headers) as socket:
        process.terminate()
        await socket.wait_closed()

    assert socket.close_code == 1012


async def test_dev_routes_are_absent(client):
    assert (await client.get("/dev/status")).status_code == 404


async def test_cors_is_off(client):
    response = await client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_subprotocol_token_is_rejected(server_url, access_token):
    socket_url = f"ws{server_url.removeprefix('http')}/live"

    async with connect(socket_url, subprotocols=["bearer", access_token]) as socket:
        await socket.wait_closed()

    assert socket.close_code == 4401
