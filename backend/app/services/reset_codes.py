"""Single-use password reset codes, kept in Redis as keyed digests."""

import hmac
import secrets
from uuid import UUID

from pydantic import SecretStr
from redis.asyncio import Redis

from app.core.digests import compute_digest
from app.schemas.auth import RESET_CODE_LENGTH

RESET_CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPTS = 5


class ResetCodeStore:
    def __init__(self, redis: Redis, secret_key: SecretStr) -> None:
        self._redis = redis
        self._secret_key = secret_key

    async def issue_code(self, uid: UUID) -> str:
        """Return a new code, which replaces the account's earlier one."""
        code = f"{secrets.randbelow(10**RESET_CODE_LENGTH):0{RESET_CODE_LENGTH}}"
        key = self._get_key(uid)
        async with self._redis.pipeline() as pipeline:
            pipeline.hset(key, mapping={"digest": self._hash_code(uid, code), "attempts": 0})
            pipeline.expire(key, RESET_CODE_LIFETIME_MINUTES * 60)
            await pipeline.execute()
        return code

    async def redeem_code(self, uid: UUID, code: str) -> bool:
        """Count an attempt, and delete the code if it matches."""
        key = self._get_key(uid)
        async with self._redis.pipeline() as pipeline:
            pipeline.hincrby(key, "attempts")
            pipeline.hget(key, "digest")
            # HINCRBY creates a missing key; NX leaves an existing key's expiry unchanged.
            pipeline.expire(key, RESET_CODE_LIFETIME_MINUTES * 60, nx=True)
            attempt_count, digest, _ = await pipeline.execute()

        if digest is None or attempt_count > MAX_ATTEMPTS:
            return False
        if not hmac.compare_digest(digest.decode(), self._hash_code(uid, code)):
            return False
        # Of concurrent requests with the right code, only one deletes the key.
        return bool(await self._redis.delete(key))

    def _get_key(self, uid: UUID) -> str:
        return f"reset-code:{uid}"

    def _hash_code(self, uid: UUID, code: str) -> str:
        return compute_digest(self._secret_key, "reset-code", f"{uid}:{code}")
