import asyncio
import base64
import json

import httpx
import pytest

from dev.fake_processors import FakeProcessorConfig, run_fake_processors
from dev.fake_processors.script import SCRIPT
from tests.worker import run_worker

SEGMENTS = [{"index": 2 * n, "originalText": line.spoken_text} for n, line in enumerate(SCRIPT)]
BODY = {"summaryLang": "en", "segments": SEGMENTS}


@pytest.fixture
def fake_config():
    return FakeProcessorConfig()


@pytest.fixture
async def settings(settings, fake_config):
    async with run_fake_processors(fake_config) as url:
        yield settings.model_copy(update={"chat_base_url": url})


@pytest.fixture
async def worker(settings, redis, tmp_path):
    async with run_worker(settings, tmp_path / "worker.log"):
        yield


@pytest.fixture
def post(client, auth_headers):
    return lambda path, body: client.post(path, json=body, headers=auth_headers)


async def wait_for_key_count(redis, pattern, expected_count):
    async with asyncio.timeout(10):
        while len(await redis.keys(pattern)) != expected_count:  # noqa: ASYNC110
            await asyncio.sleep(0.02)


async def test_worker_returns_topics_and_action_items(post, worker):
    summary = (await post("/summary", BODY)).json()
    assert [topic["segmentIndex"] for topic in summary["topics"]] == [0, 4, 10, 16]
    assert summary["actionItems"][1] == {
        "text": "Ship the samples",
        "owner": "Factory",
        "dueDate": "Friday",
        "segmentIndex": 10,
    }


async def test_translated_summary_matches_the_original_structure(post, worker):
    english = (await post("/summary", BODY)).json()
    chinese = (await post("/summary", BODY | {"summaryLang": "zh"})).json()
    response = await post("/summary/translation", {"summaryLang": "zh", "summary": english})
    assert response.json() == chinese


async def test_summary_succeeds_once_the_processor_is_back(post, worker, fake_config):
    fake_config.summary_status = 503
    failure = await post("/summary", BODY)
    fake_config.summary_status = 200
    success = await post("/summary", BODY)
    assert (failure.status_code, failure.json()["code"]) == (502, "processor_unavailable")
    assert success.status_code == 200


class TestWithoutWorker:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"summary_timeout_seconds": 0.1})

    async def test_request_times_out(self, post):
        assert (await post("/summary", BODY)).json()["code"] == "service_unavailable"

    async def test_input_is_deleted_after_timeout(self, post, redis):
        await post("/summary", BODY)
        assert await redis.keys("summary:*") == []

    async def test_queued_message_holds_only_the_job_id(self, post, redis):
        await post("/summary", BODY)
        message = json.loads(await redis.lindex("celery", 0))
        [job_id], keyword_arguments, _ = json.loads(base64.b64decode(message["body"]))
        assert (len(job_id), keyword_arguments) == (32, {})


async def test_disconnect_deletes_the_queued_input(server_url, auth_headers, redis):
    async with httpx.AsyncClient(base_url=server_url, headers=auth_headers) as client:
        request = asyncio.create_task(client.post("/summary", json=BODY))
        await wait_for_key_count(redis, "summary:*", 1)
        request.cancel()
    await wait_for_key_count(redis, "summary:*", 0)


@pytest.mark.parametrize("path", ["/summary", "/summary/translation"])
async def test_token_is_required(client, path):
    assert (await client.post(path, json=BODY)).status_code == 401


@pytest.mark.parametrize(
    "segments",
    [[], [{"index": 0, "originalText": " "}], [{"index": 0, "originalText": "a" * 2001}]],
    ids=["none", "blank", "too long"],
)
async def test_invalid_segments_are_rejected(post, segments):
    assert (await post("/summary", BODY | {"segments": segments})).status_code == 422


@pytest.mark.parametrize("points", [["a"] * 1001, ["a" * 2001]], ids=["too many", "too long"])
async def test_oversized_summary_is_rejected(post, points):
    summary = {"topics": [{"title": "a", "points": points, "segmentIndex": 0}], "actionItems": []}
    response = await post("/summary/translation", {"summaryLang": "zh", "summary": summary})
    assert response.status_code == 422
