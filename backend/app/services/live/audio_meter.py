"""Counts a connection's audio against the daily limits."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from app.core.errors import ApiError
from app.schemas.live import CHUNK_MS
from app.services.limits import Limiter
from app.services.live.failures import ProcessorUnavailableError
from app.services.sessions import SignedInAccount

# Above the 600 chunks that the app resends on each attempt during a processor outage.
BATCH_CHUNKS = 700


class AudioMeter:
    def __init__(self, limiter: Limiter, account: SignedInAccount) -> None:
        self._limiter = limiter
        self._account = account
        self._chunk_count = 0

    async def count_chunk(self) -> None:
        """Raise ApiError if the batch that this chunk completes exceeds a limit."""
        self._chunk_count += 1
        if self._chunk_count >= BATCH_CHUNKS:
            await self.consume_batch()

    async def consume_batch(self) -> None:
        seconds = self._chunk_count * CHUNK_MS / 1000
        self.discard_batch()
        await self._limiter.consume_audio(self._account, seconds)

    def discard_batch(self) -> None:
        self._chunk_count = 0


@asynccontextmanager
async def open_audio_meter(limiter: Limiter, account: SignedInAccount) -> AsyncIterator[AudioMeter]:
    """Count the last batch on exit, unless the processor failed: an outage uses no allowance."""
    meter = AudioMeter(limiter, account)
    try:
        yield meter
    except* ProcessorUnavailableError:
        meter.discard_batch()
        raise
    finally:
        # If this exceeds a limit, the next connection is refused.
        with suppress(ApiError):
            await meter.consume_batch()
