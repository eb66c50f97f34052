import asyncio
import time
import traceback
from email.utils import formatdate

import pytest
from aiohttp import web

from app.services.processors import ProcessorError, open_processors
from app.services.processors.endpoint import parse_retry_after
from tests.stub_processor import build_processor_settings

PCM = bytes(32_000)
MARKER = "marker-sentence"


async def capture_error(processors):
    with pytest.raises(ProcessorError) as error_info:
        await processors.transcription.transcribe_audio(PCM)
    return error_info.value


async def never_respond(request):
    await asyncio.Event().wait()


async def close_connection(request):
    request.transport.close()
    return web.Response()


@pytest.mark.parametrize("status", [400, 401, 413, 429, 500])
async def test_error_carries_status(stub, stub_processors, status):
    stub.queue_response(status=status)
    assert (await capture_error(stub_processors)).status == status


async def test_error_status_is_not_retried(stub, stub_processors):
    stub.queue_response(status=500)
    await capture_error(stub_processors)
    assert len(stub.requests) == 1


async def test_error_carries_retry_after(stub, stub_processors):
    stub.queue_response(status=429, headers={"Retry-After": "7"})
    assert (await capture_error(stub_processors)).retry_after_seconds == 7


@pytest.mark.parametrize("status", [200, 400])
@pytest.mark.parametrize(
    "body", [MARKER, f'"{MARKER}"', f'["{MARKER}"]', f'{{"error":"{MARKER}"}}']
)
async def test_error_traceback_omits_response_body(stub, stub_processors, status, body):
    stub.queue_response(body, status)
    error = await capture_error(stub_processors)
    assert MARKER not in "".join(traceback.format_exception(error))


async def test_timeout_has_no_status(stub):
    stub.queue_handler(never_respond)
    settings = build_processor_settings(stub.url, transcription_timeout_seconds=0.05)
    async with open_processors(settings) as processors:
        assert (await capture_error(processors)).status is None


async def test_refused_connection_has_no_status(closed_port):
    settings = build_processor_settings(f"http://127.0.0.1:{closed_port}/v1")
    async with open_processors(settings) as processors:
        assert (await capture_error(processors)).status is None


async def test_request_is_resent_after_closed_connection(stub, stub_processors):
    stub.queue_handler(close_connection)
    stub.queue_transcript("Hello")
    assert await stub_processors.transcription.transcribe_audio(PCM) == "Hello"
    assert stub.requests[0] == stub.requests[1]


async def test_redirect_is_not_followed(stub, stub_processors):
    stub.queue_response(status=307, headers={"Location": f"{stub.url}/elsewhere"})
    await capture_error(stub_processors)
    assert len(stub.requests) == 1


async def test_cancellation_aborts_request(stub, stub_processors):
    started, aborted = asyncio.Event(), asyncio.Event()

    async def record_abort(request):
        started.set()
        try:
            await never_respond(request)
        finally:
            aborted.set()

    stub.queue_handler(record_abort)
    task = asyncio.create_task(stub_processors.transcription.transcribe_audio(PCM))
    await started.wait()
    task.cancel()
    assert await asyncio.wait_for(aborted.wait(), 5)


async def test_more_than_100_requests_run_concurrently(stub, stub_processors):
    barrier = asyncio.Barrier(120)

    async def respond_together(request):
        await barrier.wait()
        return web.json_response({"text": "Hello"})

    stub.queue_handler(respond_together)
    requests = [stub_processors.transcription.transcribe_audio(b"") for _ in range(120)]
    assert await asyncio.gather(*requests) == ["Hello"] * 120


async def test_api_key_is_sent_as_bearer_token(stub):
    stub.queue_transcript("")
    settings = build_processor_settings(stub.url, transcription_api_key="key")
    async with open_processors(settings) as processors:
        await processors.transcription.transcribe_audio(PCM)
    assert stub.headers[0]["Authorization"] == "Bearer key"


async def test_empty_api_key_sends_no_authorization(stub, stub_processors):
    stub.queue_transcript("")
    await stub_processors.transcription.transcribe_audio(PCM)
    assert "Authorization" not in stub.headers[0]


def test_retry_after_accepts_http_date():
    assert parse_retry_after(formatdate(time.time() + 600, usegmt=True)) == pytest.approx(
        600, abs=30
    )


@pytest.mark.parametrize("header", ["", "soon", "-1", "nan"])
def test_invalid_retry_after_is_ignored(header):
    assert parse_retry_after(header) is None
