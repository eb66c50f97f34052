import asyncio

import httpx
import pytest

from app.services.processors import ProcessorError, open_processors
from app.services.transcription import transcribe_speech
from dev.fake_processors import FakeProcessorConfig, run_fake_processors
from tests.stub_processor import build_processor_settings


@pytest.fixture
async def processors():
    async with (
        run_fake_processors() as url,
        open_processors(build_processor_settings(url)) as processors,
    ):
        yield processors


async def post_control(processors, body):
    url = processors.settings.chat_base_url.removesuffix("/v1") + "/control"
    async with httpx.AsyncClient(trust_env=False) as client:
        return await client.post(url, json=body)


async def test_control_sets_a_failure(processors):
    await post_control(processors, {"transcriptionStatus": 429, "retryAfterSeconds": 3})
    with pytest.raises(ProcessorError) as error_info:
        await transcribe_speech(processors, b"\1\1")
    assert (error_info.value.status, error_info.value.retry_after_seconds) == (429, 3)


async def test_control_restarts_the_script(processors):
    await transcribe_speech(processors, b"\1\1")
    await post_control(processors, {"restartScript": True})
    assert await transcribe_speech(processors, b"\2\2") == "Hello team."


async def test_control_rejects_unknown_field(processors):
    assert (await post_control(processors, {"summaryStatsu": 503})).status_code == 422


async def test_serial_route_serves_one_request_at_a_time():
    config = FakeProcessorConfig(is_serial=True, transcription_delay_seconds=60)
    started = asyncio.Queue()

    async with (
        run_fake_processors(config, transcribe=started.put) as url,
        open_processors(build_processor_settings(url)) as processors,
    ):
        tasks = [asyncio.create_task(transcribe_speech(processors, b"")) for _ in range(2)]
        await started.get()
        await asyncio.sleep(0.1)
        for task in tasks:
            task.cancel()
    assert started.empty()
