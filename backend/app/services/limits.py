"""Rate and usage limits, shared between processes through Redis.

Each limit counts in a fixed window that starts at its first use. A method raises ApiError with
the limit's code when the limit is exceeded.
"""

import asyncio
import logging
import math
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from limits import RateLimitItem, RateLimitItemPerDay, RateLimitItemPerHour
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import Redis
from redis.exceptions import RedisError

from app.core.config import Settings
from app.core.digests import compute_digest
from app.core.errors import ApiError
from app.schemas.errors import ErrorCode
from app.services.connection_slots import LIVE_REDIS_TIMEOUT_SECONDS, ConnectionSlots
from app.services.sessions import SignedInAccount

MILLISECONDS_PER_HOUR = 3_600_000
REDIS_TIMEOUT_SECONDS = 5.0
# redis-py refuses the 101st concurrent call by default.
MAX_REDIS_CONNECTIONS = 1000

logger = logging.getLogger(__name__)


class Limiter:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        self._settings = settings
        self._slots = ConnectionSlots(redis, settings.concurrent_meetings)
        self._windows = FixedWindowRateLimiter(
            RedisStorage(
                "async+redis://",  # The address comes from connection_pool.
                implementation="redispy",
                connection_pool=redis.connection_pool,  # type: ignore[arg-type]
            )
        )

    async def consume_signup(self, ip_address: str) -> None:
        limit = RateLimitItemPerHour(self._settings.signups_per_ip_per_hour)
        await self._consume(ErrorCode.SIGNUP_LIMIT, limit, ip_address)

    async def consume_login(self, ip_address: str) -> None:
        limit = RateLimitItemPerHour(self._settings.logins_per_ip_per_hour)
        await self._consume(ErrorCode.LOGIN_LIMIT, limit, ip_address)

    async def consume_password_attempt(self, email: str) -> None:
        """Call before checking the password, so that concurrent guesses are all counted."""
        await self._consume(ErrorCode.LOGIN_LIMIT, self._get_password_attempt_limit(), email)

    async def clear_password_attempts(self, email: str) -> None:
        key = self._get_key(ErrorCode.LOGIN_LIMIT, email)
        async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
            await self._windows.clear(self._get_password_attempt_limit(), key)

    async def consume_reset_mail(self, ip_address: str, email: str) -> None:
        ip_limit = RateLimitItemPerHour(self._settings.reset_mails_per_ip_per_hour)
        email_limit = RateLimitItemPerDay(self._settings.reset_mails_per_email_per_day)
        await self._consume(ErrorCode.RESET_LIMIT, ip_limit, ip_address)
        await self._consume(ErrorCode.RESET_LIMIT, email_limit, email)

    async def consume_summary(self, account: SignedInAccount) -> None:
        limit = RateLimitItemPerDay(self._settings.summaries_per_day)
        await self._consume(ErrorCode.SUMMARY_LIMIT, limit, str(account.uid))

    async def consume_translations(self, account: SignedInAccount, item_count: int) -> None:
        limit = RateLimitItemPerDay(self._settings.translations_per_day)
        await self._consume(ErrorCode.TRANSLATE_LIMIT, limit, str(account.uid), item_count)

    async def consume_audio(self, account: SignedInAccount, seconds: float) -> None:
        """A Redis outage leaves the audio uncounted, because it must not interrupt a meeting."""
        cost = round(seconds * 1000)
        account_limit = RateLimitItemPerDay(
            self._settings.audio_hours_per_day * MILLISECONDS_PER_HOUR
        )
        server_limit = RateLimitItemPerDay(
            self._settings.server_audio_hours_per_day * MILLISECONDS_PER_HOUR
        )
        try:
            async with asyncio.timeout(LIVE_REDIS_TIMEOUT_SECONDS):
                # The account comes first, so that its refused audio does not count for the server.
                await self._consume(
                    ErrorCode.ACCOUNT_AUDIO_LIMIT, account_limit, str(account.uid), cost
                )
                await self._consume(ErrorCode.SERVER_AUDIO_LIMIT, server_limit, "server", cost)
        except (RedisError, TimeoutError) as error:
            logger.warning("Audio limits not checked: %r", error)

    @asynccontextmanager
    async def hold_connection(self, account: SignedInAccount) -> AsyncIterator[None]:
        """Hold a live-connection slot (see ConnectionSlots), unless an audio limit is exceeded."""
        await self.consume_audio(account, seconds=0)
        async with self._slots.hold_slot(account):
            yield

    async def _consume(
        self, code: ErrorCode, limit: RateLimitItem, subject: str, cost: int = 1
    ) -> None:
        key = self._get_key(code, subject)
        async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
            if await self._windows.hit(limit, key, cost=cost):
                return
            window = await self._windows.get_window_stats(limit, key)
        retry_after_seconds = max(1, math.ceil(window.reset_time - time.time()))
        raise ApiError(
            code, f"{code} reached; it resets in {retry_after_seconds} s", retry_after_seconds
        )

    def _get_password_attempt_limit(self) -> RateLimitItem:
        return RateLimitItemPerHour(self._settings.failed_logins_per_email_per_hour)

    def _get_key(self, code: ErrorCode, subject: str) -> str:
        """Keeps e-mail and IP addresses out of Redis."""
        return f"{code}:{compute_digest(self._settings.secret_key, 'limit', subject)}"


@asynccontextmanager
async def open_limiter(settings: Settings) -> AsyncIterator[Limiter]:
    """The limiter's Redis client has no `socket_timeout`; each call has its own timeout instead.

    redis-py applies `socket_timeout` with asyncio.wait_for, which in Python 3.11 can swallow a
    cancellation. A closed socket's tasks would then keep running.
    """
    async with Redis.from_url(
        settings.redis_url, socket_timeout=None, max_connections=MAX_REDIS_CONNECTIONS
    ) as redis:
        yield Limiter(settings, redis)
