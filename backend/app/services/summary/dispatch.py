"""The API's side of a summary job: queue it and wait for the worker's result."""

import asyncio
import time
from collections.abc import Awaitable, Callable
from functools import cache
from uuid import uuid4

from redis.asyncio import Redis

from app.core.config import Settings
from app.core.errors import ApiError
from app.schemas.errors import ErrorCode
from app.schemas.summary import SummaryResponse
from app.services.summary.job_store import SummaryJob, SummaryJobStore
from app.services.summary.task import TASK_NAME, create_celery_app

_DISCONNECT_CHECK_INTERVAL_SECONDS = 1

# One broker connection pool for the process.
_get_celery_app = cache(create_celery_app)


async def run_summary_job(
    settings: Settings,
    redis: Redis,
    job: SummaryJob,
    is_disconnected: Callable[[], Awaitable[bool]],
) -> SummaryResponse:
    """Raises ApiError. A job that is still queued when its client leaves is never processed."""
    store = SummaryJobStore(redis, settings.secret_key)
    job_id = uuid4().hex
    deadline = time.monotonic() + settings.summary_timeout_seconds
    await store.put_job(job_id, job)
    try:
        await asyncio.to_thread(_get_celery_app(settings.redis_url).send_task, TASK_NAME, [job_id])
        while time.monotonic() < deadline and not await is_disconnected():
            result = await store.take_result(job_id, _DISCONNECT_CHECK_INTERVAL_SECONDS)
            if result is None:
                continue
            if result.summary is None:
                raise ApiError(ErrorCode.PROCESSOR_UNAVAILABLE, result.error)
            return result.summary
    finally:
        await store.delete_job(job_id)
    raise ApiError(
        ErrorCode.SERVICE_UNAVAILABLE,
        f"no worker finished the job within {settings.summary_timeout_seconds:g} s",
    )
