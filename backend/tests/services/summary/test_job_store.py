import pytest

from app.services.summary.job_store import SummaryJob, SummaryJobResult, SummaryJobStore
from tests.services.summary.builders import build_request

JOB = SummaryJob(request=build_request("marker-sentence"))
RESULT = SummaryJobResult(error="marker-sentence")


@pytest.fixture
def store(redis, settings):
    return SummaryJobStore(redis, settings.secret_key)


async def test_job_is_deleted_when_read(store):
    await store.put_job("id", JOB)
    assert [await store.take_job("id"), await store.take_job("id")] == [JOB, None]


async def test_result_is_deleted_when_read(store, redis):
    await store.put_result("id", RESULT)
    assert await store.take_result("id", 1) == RESULT
    assert await redis.keys() == []


async def test_job_and_result_are_encrypted(store, redis):
    await store.put_job("id", JOB)
    await store.put_result("id", RESULT)
    values = [await redis.get("summary:id:input"), await redis.lindex("summary:id:result", 0)]
    assert not any(b"marker" in value for value in values)


async def test_job_and_result_expire_within_five_minutes(store, redis):
    await store.put_job("id", JOB)
    await store.put_result("id", RESULT)
    assert [0 < await redis.ttl(key) <= 300 for key in await redis.keys()] == [True, True]
