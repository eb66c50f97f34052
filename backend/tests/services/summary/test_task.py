import asyncio

import pytest

from app.services.summary import task
from app.services.summary.job_store import SummaryJob, SummaryJobStore
from tests.services.summary.builders import build_request

MARKER = "marker-sentence"


@pytest.fixture
def settings(settings, stub):
    return settings.model_copy(update={"chat_base_url": stub.url})


async def process_marker_job(settings, redis):
    store = SummaryJobStore(redis, settings.secret_key)
    await store.put_job("id", SummaryJob(request=build_request(MARKER)))
    await task.process_job(settings, "id")
    return await store.take_result("id", 1)


async def test_expired_job_is_skipped(settings, redis, stub):
    await task.process_job(settings, "id")
    assert (stub.requests, await redis.keys()) == ([], [])


async def test_slow_processor_fails_the_job(settings, redis, stub):
    stub.queue_handler(lambda request: asyncio.Event().wait())
    settings = settings.model_copy(update={"summary_timeout_seconds": 0.05})
    assert (await process_marker_job(settings, redis)).summary is None


async def test_unexpected_error_is_logged_without_content(settings, redis, monkeypatch, caplog):
    async def raise_with_content(processors, request):
        raise ValueError(request.segments[0].original_text)

    monkeypatch.setattr(task, "generate_summary", raise_with_content)
    result = await process_marker_job(settings, redis)
    assert "ValueError" in caplog.text
    assert MARKER not in caplog.text + result.error
