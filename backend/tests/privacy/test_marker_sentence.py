"""Sends a marker sentence through the production API and worker, and searches for its traces."""

import json
import re
from base64 import b64encode
from contextlib import AsyncExitStack, asynccontextmanager, suppress
from dataclasses import dataclass, field
from pathlib import Path

import httpx
import pytest
from fastapi import FastAPI
from fastapi.responses import JSONResponse
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from dev.fake_processors import run_fake_processors
from tests.accounts import build_auth_headers, sign_up
from tests.live.audio import END, build_audio, build_start, build_utterances
from tests.privacy.recording_proxy import record_traffic
from tests.processes import build_environment, run_module, wait_until_healthy
from tests.servers import find_free_port, serve_app
from tests.worker import run_worker

MARKER = "Zanzibarquartz"
SENTENCE = f"The price of the {MARKER} order is confidential."
TRANSLATION = f"Giá của đơn hàng {MARKER} được giữ bí mật."
GLOSSARY = [{"term": MARKER}]
MEETING = [build_start(glossary=GLOSSARY), *build_audio(build_utterances("en-hello-team")), END]
SUMMARY_REQUEST = {
    "summaryLang": "en",
    "segments": [{"index": 0, "originalText": SENTENCE}],
    "glossary": GLOSSARY,
}
SUMMARY_TRANSLATION_REQUEST = {
    "summaryLang": "vi",
    "summary": {
        "topics": [{"title": SENTENCE, "points": [SENTENCE], "segmentIndex": 0}],
        "actionItems": [],
    },
}
TRANSLATE_REQUEST = {"items": [{"text": SENTENCE, "targetLang": "vi"}], "glossary": GLOSSARY}

AUDIT_ENVIRONMENT = {
    "PYTHONPATH": str(Path(__file__).with_name("write_audit")),
    "PYTHONDONTWRITEBYTECODE": "1",
}


def contains_marker(recording):
    """Search as text, and at each of the three alignments of base64, which Celery uses."""
    marker = MARKER.encode()
    base64_forms = [b64encode(marker[offset:])[:-4] for offset in range(3)]
    return any(form in recording for form in [marker, marker.lower(), *base64_forms])


def list_written_files(log, ready_message):
    """Start-up is excluded: it has no meeting content, and a library unpacks its model then."""
    start_up_log, later_log = log.split(ready_message, maxsplit=1)
    assert b"write audit: started" in start_up_log
    return re.findall(rb"write audit: opened (.*)", later_log)


@dataclass
class Deployment:
    api_log: Path
    worker_log: Path
    postgresql_streams: list = field(default_factory=list)
    redis_streams: list = field(default_factory=list)
    client: httpx.AsyncClient | None = None

    async def hold_meeting(self, messages):
        """Return the text that the socket received, and its close code."""
        url = str(self.client.base_url.copy_with(scheme="ws", path="/live"))
        headers = {"Authorization": self.client.headers["Authorization"]}
        received = ""
        async with connect(url, additional_headers=headers) as socket:
            with suppress(ConnectionClosed):
                for message in messages:
                    await socket.send(json.dumps(message))
                async for text in socket:
                    received += text
        return received, socket.close_code

    def find_traces(self):
        """Return the names of the recordings that hold the marker, and the files written."""
        logs = {"API log": self.api_log.read_bytes(), "worker log": self.worker_log.read_bytes()}
        recordings = logs | {
            "PostgreSQL traffic": b"\n".join(self.postgresql_streams),
            "Redis traffic": b"\n".join(self.redis_streams),
        }
        # An empty or encrypted recording would prove nothing.
        assert b"FROM account" in recordings["PostgreSQL traffic"]
        assert b"EVALSHA" in recordings["Redis traffic"]

        return [
            *(name for name, recording in recordings.items() if contains_marker(recording)),
            *list_written_files(logs["API log"], ready_message=b"Application startup complete"),
            *list_written_files(logs["worker log"], ready_message=b" ready."),
        ]


@pytest.fixture
def deploy(settings, database, redis, tmp_path):
    @asynccontextmanager
    async def deploy(processor_url):
        deployment = Deployment(tmp_path / "api.log", tmp_path / "worker.log")
        port = find_free_port()
        async with AsyncExitStack() as stack:
            enter = stack.enter_async_context
            settings.transcription_base_url = settings.chat_base_url = processor_url
            settings.database_url = await enter(
                record_traffic(settings.database_url, 5432, deployment.postgresql_streams)
            )
            settings.redis_url = await enter(
                record_traffic(settings.redis_url, 6379, deployment.redis_streams)
            )
            await enter(run_worker(settings, deployment.worker_log, **AUDIT_ENVIRONMENT))
            api = await enter(
                run_module(
                    ["app", f"--port={port}", "--log-level=trace"],
                    build_environment(settings) | AUDIT_ENVIRONMENT | {"PGSSLMODE": "disable"},
                    deployment.api_log,
                )
            )
            client = await enter(httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=60))
            await wait_until_healthy(client, api)
            client.headers = build_auth_headers((await sign_up(client)).json()["access_token"])
            deployment.client = client
            yield deployment

    return deploy


def run_marker_processors():
    return run_fake_processors(
        transcribe=lambda pcm: SENTENCE, translate=lambda text, lang: TRANSLATION
    )


async def test_meeting_and_summary_leave_no_trace(deploy):
    async with run_marker_processors() as url, deploy(url) as deployment:
        received, _ = await deployment.hold_meeting(MEETING)
        translation = await deployment.client.post("/translate", json=TRANSLATE_REQUEST)
        summary = await deployment.client.post("/summary", json=SUMMARY_REQUEST)
        translated_summary = await deployment.client.post(
            "/summary/translation", json=SUMMARY_TRANSLATION_REQUEST
        )

    assert SENTENCE in received
    assert TRANSLATION in translation.text
    assert summary.status_code == 200
    assert TRANSLATION in translated_summary.text
    assert deployment.find_traces() == []


@pytest.mark.parametrize(("status", "close_code"), [(200, 1000), (400, 1000), (500, 1013)])
async def test_processor_failure_that_echoes_the_input_leaves_no_trace(deploy, status, close_code):
    processor = FastAPI()

    @processor.post("/{path:path}")
    async def echo_sentence():
        """With status 200 this is a valid transcription and a malformed chat completion."""
        return JSONResponse({"text": SENTENCE, "choices": SENTENCE, "error": SENTENCE}, status)

    async with serve_app(processor) as url, deploy(url) as deployment:
        _, actual_close_code = await deployment.hold_meeting(MEETING)
        translation = await deployment.client.post("/translate", json=TRANSLATE_REQUEST)
        summary = await deployment.client.post("/summary", json=SUMMARY_REQUEST)

    assert actual_close_code == close_code
    assert translation.json() == {"translations": [""]}
    assert summary.status_code == 502
    assert deployment.find_traces() == []


async def test_invalid_input_leaves_no_trace(deploy):
    # Starlette would spool an upload of this size to disk.
    large_upload = SENTENCE.encode() * 40_000

    async with run_marker_processors() as url, deploy(url) as deployment:
        post = deployment.client.post
        _, close_code = await deployment.hold_meeting([{"type": SENTENCE}])
        responses = [
            await post("/summary", json={"summaryLang": SENTENCE, "segments": [SENTENCE]}),
            await post("/translate", json={"items": SENTENCE}),
            await post("/summary", files={"file": large_upload}),
            await post("/auth/login", files={"file": large_upload}),
        ]
        # A valid job, which ensures that the worker has started.
        responses.append(await post("/summary", json=SUMMARY_REQUEST))

    assert close_code == 1008
    assert [response.status_code for response in responses] == [422, 422, 422, 413, 200]
    assert deployment.find_traces() == []
