"""Counts a connection's audio against the daily limits."""

from contextlib import suppress

from app.core.errors import ApiError
from app.schemas.live import CHUNK_MS
from app.services.limits import Limiter
from app.services.sessions import SignedInAccount

# Batches keep Redis round trips off the path of most chunks.
BATCH_CHUNKS = 100


class AudioMeter:
    def __init__(self, limiter: Limiter, account: SignedInAccount) -> None:
        self._limiter = limiter
        self._account = account
        self._chunk_count = 0

    async def count_chunk(self) -> None:
        """Raise ApiError if the batch that this chunk completes exceeds a limit."""
        self._chunk_count += 1
        if self._chunk_count >= BATCH_CHUNKS:
            await self._consume_batch()

    async def aclose(self) -> None:
        """Count the last batch. If that exceeds a limit, the next connection is refused."""
        with suppress(ApiError):
            await self._consume_batch()

    async def _consume_batch(self) -> None:
        seconds = self._chunk_count * CHUNK_MS / 1000
        self._chunk_count = 0
        await self._limiter.consume_audio(self._account, seconds)
