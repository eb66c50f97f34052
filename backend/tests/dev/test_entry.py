import asyncio
import signal
import socket
from contextlib import asynccontextmanager

import httpx
import psutil
import pytest

from dev.seed import DEMO_EMAIL, DEMO_PASSWORD
from tests.accounts import build_auth_headers, log_in
from tests.processes import START_TIMEOUT_SECONDS, build_environment, run_module, wait_until_healthy
from tests.servers import find_free_port


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "dev.log"


@pytest.fixture
def run_dev_entry(settings, database, redis, log_path):
    @asynccontextmanager
    async def run_dev_entry(port=None, **overrides):
        port = port or find_free_port()
        arguments = [
            "dev",
            "--fakes-only",
            f"--port={port}",
            f"--processor-port={find_free_port()}",
        ]
        async with (
            run_module(arguments, build_environment(settings) | overrides, log_path) as process,
            httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=60) as client,
        ):
            yield process, client

    return run_dev_entry


async def wait_for_exit(process):
    return await asyncio.wait_for(process.wait(), START_TIMEOUT_SECONDS)


async def test_demo_login_gets_a_summary_from_the_worker_and_the_fakes(run_dev_entry):
    request = {"summaryLang": "en", "segments": [{"index": 0, "originalText": "Hello team."}]}

    async with run_dev_entry() as (process, client):
        await wait_until_healthy(client, process)

        tokens = (await log_in(client, DEMO_EMAIL, DEMO_PASSWORD)).json()
        headers = build_auth_headers(tokens["access_token"])
        response = await client.post("/summary", json=request, headers=headers)

    assert response.json()["topics"]


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
async def test_signal_stops_every_child(run_dev_entry, stop_signal):
    async with run_dev_entry() as (process, client):
        await wait_until_healthy(client, process)
        children = psutil.Process(process.pid).children(recursive=True)

        process.send_signal(stop_signal)
        exit_code = await wait_for_exit(process)

    assert exit_code == 0
    assert children
    assert not any(child.is_running() for child in children)


async def test_repeated_sigint_still_shuts_down_gracefully(run_dev_entry, log_path):
    async with run_dev_entry() as (process, client):
        await wait_until_healthy(client, process)

        process.send_signal(signal.SIGINT)
        # Signals that are pending together are delivered as one.
        await asyncio.sleep(0.02)
        process.send_signal(signal.SIGINT)
        await wait_for_exit(process)

    assert "Application shutdown complete" in log_path.read_text()


async def test_exit_of_a_child_fails_the_entry(run_dev_entry):
    async with run_dev_entry() as (process, client):
        await wait_until_healthy(client, process)

        psutil.Process(process.pid).children()[0].kill()

        assert await wait_for_exit(process) == 1


@pytest.mark.parametrize(
    ("setting_name", "scheme", "server_name"),
    [("DATABASE_URL", "postgresql", "PostgreSQL"), ("REDIS_URL", "redis", "Redis")],
)
async def test_missing_server_is_named_in_one_line(
    run_dev_entry, log_path, closed_port, setting_name, scheme, server_name
):
    overrides = {setting_name: f"{scheme}://127.0.0.1:{closed_port}/0"}

    async with run_dev_entry(**overrides) as (process, _):
        assert await wait_for_exit(process) == 1

    (line,) = log_path.read_text().splitlines()
    assert line.startswith(f"{server_name} is not available")


async def test_occupied_port_is_named_in_one_line(run_dev_entry, log_path):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        async with run_dev_entry(port) as (process, _):
            await wait_for_exit(process)

    (line,) = log_path.read_text().splitlines()
    assert line.startswith(f"Port {port} is not available")
