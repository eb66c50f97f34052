"""The two conditions under which partials stop by themselves: a backlog and a rate limit."""

import logging
import time
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus

from app.schemas.live import CHUNK_MS
from app.services.processors import ProcessorError

ARRIVAL_WINDOW_CHUNKS = 20
# Above the bursts that a phone's capture buffers and network jitter cause.
MAX_LEAD_SECONDS = 0.6

logger = logging.getLogger(__name__)


class BacklogDetector:
    """Detects audio that arrives faster than real time."""

    def __init__(self) -> None:
        self._arrival_times: deque[float] = deque(maxlen=ARRIVAL_WINDOW_CHUNKS)

    def record_chunk(self, arrival_time: float) -> None:
        self._arrival_times.append(arrival_time)

    @property
    def is_backlog(self) -> bool:
        audio_seconds = (len(self._arrival_times) - 1) * CHUNK_MS / 1000
        elapsed_seconds = self._arrival_times[-1] - self._arrival_times[0]
        return audio_seconds - elapsed_seconds > MAX_LEAD_SECONDS


class PartialCooldown:
    """Suspends partials after a 429. A process has one, because its meetings share an API key."""

    def __init__(self, duration_seconds: float) -> None:
        self._duration_seconds = duration_seconds
        self._end_time = 0.0

    @property
    def is_active(self) -> bool:
        return time.monotonic() < self._end_time

    @contextmanager
    def watch_request(self) -> Iterator[None]:
        """Start the cooldown if the body raises a 429, which propagates."""
        try:
            yield
        except ProcessorError as error:
            if error.status == HTTPStatus.TOO_MANY_REQUESTS:
                seconds = max(self._duration_seconds, error.retry_after_seconds or 0)
                logger.warning("A processor answered 429; partials stop for %.0f s", seconds)
                self._end_time = max(self._end_time, time.monotonic() + seconds)
            raise
