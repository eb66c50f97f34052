"""Runs Python modules as child processes for the length of a `with` block."""

import asyncio
import sys
from asyncio.subprocess import Process
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from app.core.config import BACKEND_DIRECTORY

STOP_TIMEOUT_SECONDS = 5


@asynccontextmanager
async def run_module(*arguments: str) -> AsyncIterator[Process]:
    """The child stays in this process group, so a signal to the group leaves no orphan."""
    process = await asyncio.create_subprocess_exec(
        sys.executable, "-m", *arguments, cwd=BACKEND_DIRECTORY
    )
    try:
        yield process
    finally:
        await stop_process(process)


async def stop_process(process: Process) -> None:
    with suppress(ProcessLookupError):
        process.terminate()
    try:
        await asyncio.wait_for(process.wait(), STOP_TIMEOUT_SECONDS)
    except TimeoutError:
        process.kill()
        await process.wait()
