"""The input and result of summary jobs: encrypted Redis keys that are deleted when read."""

import base64

from cryptography.fernet import Fernet
from pydantic import BaseModel, SecretStr
from redis.asyncio import Redis

from app.core.digests import compute_digest
from app.schemas.summary import SummaryRequest, SummaryResponse, SummaryTranslationRequest

JOB_TTL_SECONDS = 300


class SummaryJob(BaseModel):
    request: SummaryRequest | SummaryTranslationRequest


class SummaryJobResult(BaseModel):
    summary: SummaryResponse | None = None
    # Why there is no summary. It holds no meeting content.
    error: str = ""


class SummaryJobStore:
    def __init__(self, redis: Redis, secret_key: SecretStr) -> None:
        self._redis = redis
        key = bytes.fromhex(compute_digest(secret_key, "encryption-key", "summary-jobs"))
        self._fernet = Fernet(base64.urlsafe_b64encode(key))

    async def put_job(self, job_id: str, job: SummaryJob) -> None:
        await self._redis.set(_get_input_key(job_id), self._encrypt(job), ex=JOB_TTL_SECONDS)

    async def take_job(self, job_id: str) -> SummaryJob | None:
        """Return None if the job was taken, cancelled or has expired."""
        token = await self._redis.getdel(_get_input_key(job_id))
        return SummaryJob.model_validate_json(self._fernet.decrypt(token)) if token else None

    async def put_result(self, job_id: str, result: SummaryJobResult) -> None:
        # A list, so that the API can block on it.
        key = _get_result_key(job_id)
        async with self._redis.pipeline() as transaction:
            transaction.rpush(key, self._encrypt(result))
            transaction.expire(key, JOB_TTL_SECONDS)
            await transaction.execute()

    async def take_result(self, job_id: str, timeout_seconds: int) -> SummaryJobResult | None:
        """Return None if no result arrives within `timeout_seconds`."""
        item = await self._redis.blpop([_get_result_key(job_id)], timeout_seconds)
        return SummaryJobResult.model_validate_json(self._fernet.decrypt(item[1])) if item else None

    async def delete_job(self, job_id: str) -> None:
        await self._redis.delete(_get_input_key(job_id), _get_result_key(job_id))

    def _encrypt(self, value: BaseModel) -> bytes:
        return self._fernet.encrypt(value.model_dump_json().encode())


def _get_input_key(job_id: str) -> str:
    return f"summary:{job_id}:input"


def _get_result_key(job_id: str) -> str:
    return f"summary:{job_id}:result"
