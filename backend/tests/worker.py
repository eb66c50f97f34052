"""Runs the real Celery worker for a test."""

import asyncio
import os
import sys
from contextlib import asynccontextmanager

from pydantic import SecretStr

from app.core.config import BACKEND_DIRECTORY


@asynccontextmanager
async def run_worker(settings, log_path, **extra_environment):
    """Run `celery -A app.worker worker` with `settings`, writing its debug log to `log_path`.

    Jobs wait in the queue while the worker starts. The log is complete after the block.
    """
    environment = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }
    with log_path.open("wb") as log:
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "celery", "-A", "app.worker", "worker", "--loglevel=DEBUG"),
            cwd=BACKEND_DIRECTORY,
            env=os.environ | environment | {"PYTHONUNBUFFERED": "1"} | extra_environment,
            stdout=log,
            stderr=log,
        )
        try:
            yield
        finally:
            process.kill()
            await process.wait()
