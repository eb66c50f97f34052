"""Runs the server's entry points as real processes."""

import asyncio
import os
import sys
from contextlib import asynccontextmanager, suppress

import httpx
import psutil
from pydantic import SecretStr

from app.core.config import BACKEND_DIRECTORY

START_TIMEOUT_SECONDS = 60


def build_environment(settings):
    return {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }


@asynccontextmanager
async def run_module(arguments, environment, log_path):
    """Run `python -m` with `arguments`. The log at `log_path` is complete after the block."""
    with log_path.open("wb") as log:
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", *arguments),
            cwd=BACKEND_DIRECTORY,
            env=os.environ | {"PYTHONUNBUFFERED": "1"} | environment,
            stdout=log,
            stderr=log,
        )
        try:
            yield process
        finally:
            with suppress(psutil.NoSuchProcess, ProcessLookupError):
                for child in psutil.Process(process.pid).children(recursive=True):
                    child.kill()
                process.kill()
            await process.wait()


async def wait_until_healthy(client, process):
    async with asyncio.timeout(START_TIMEOUT_SECONDS):
        while process.returncode is None:
            with suppress(httpx.TransportError):
                (await client.get("/health")).raise_for_status()
                return
            await asyncio.sleep(0.1)
    raise AssertionError(f"the process exited with code {process.returncode}")
