"""Counts each account's live sockets across processes, as leases in a Redis sorted set."""

import asyncio
import logging
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import NamedTuple, cast

from redis.asyncio import Redis
from redis.asyncio.client import Pipeline
from redis.exceptions import RedisError

from app.core.errors import ApiError
from app.schemas.errors import ErrorCode
from app.services.sessions import SignedInAccount

RENEWAL_INTERVAL_SECONDS = 10.0
# The slots of a crashed process are free after this time.
LEASE_SECONDS = 30
# A new socket makes two Redis calls, and the app reconnects after 5 s without a message.
LIVE_REDIS_TIMEOUT_SECONDS = 2.0

logger = logging.getLogger(__name__)


class Slot(NamedTuple):
    """Slots sort from the oldest socket to the newest."""

    opened_at_ns: int
    session_id: str

    def encode(self) -> str:
        return f"{self.opened_at_ns}:{self.session_id}"

    @classmethod
    def decode(cls, member: bytes) -> "Slot":
        opened_at_ns, session_id = member.decode().split(":")
        return cls(int(opened_at_ns), session_id)


def choose_slot_to_drop(holders: list[Slot], candidate: Slot) -> Slot:
    """Choose the oldest socket whose session has a later one, or else `candidate` itself.

    A phone holds one meeting at a time, so such a socket is one that the phone has abandoned.
    """
    slots = [*sorted(holders), candidate]
    latest_by_session = {slot.session_id: slot for slot in slots}
    return next((slot for slot in slots if slot != latest_by_session[slot.session_id]), candidate)


class ConnectionSlots:
    def __init__(self, redis: Redis, slots_per_account: int) -> None:
        self._redis = redis
        self._slots_per_account = slots_per_account

    @asynccontextmanager
    async def hold_slot(self, account: SignedInAccount) -> AsyncIterator[None]:
        """Raise ApiError if no slot is free; cancel the body and raise it if the slot is lost."""
        key = f"connections:{account.uid}"
        slot = Slot(time.time_ns(), str(account.session_id))
        if not await self._write_lease(key, slot, can_evict=True):
            raise self._build_limit_error()

        holder = asyncio.current_task()
        assert holder is not None
        is_closed = is_evicted = False

        async def renew_lease() -> None:
            nonlocal is_evicted
            # Cancellation alone is not enough: a Redis error during clean-up can replace it.
            while not is_closed and not is_evicted:
                await asyncio.sleep(RENEWAL_INTERVAL_SECONDS)
                is_evicted = not await self._write_lease(key, slot, can_evict=False)
            if not is_closed:
                holder.cancel()

        renewal = asyncio.create_task(renew_lease())
        try:
            yield
        except asyncio.CancelledError:
            # asyncio.timeout cannot do this: after a TaskGroup fails, Python 3.11 miscounts the
            # task's cancellations, and the timeout lets its own CancelledError escape.
            if not is_evicted:
                raise
            holder.uncancel()
            raise self._build_limit_error() from None
        finally:
            is_closed = True
            renewal.cancel()
            await asyncio.wait([renewal])
            await self._release_lease(key, slot)

    async def _write_lease(self, key: str, slot: Slot, *, can_evict: bool) -> bool:
        """Take or renew `slot`; return False if it is refused. A Redis outage refuses nothing."""

        async def update_leases(pipeline: Pipeline) -> bool:
            now = time.time()
            members = cast(list[bytes], await pipeline.zrangebyscore(key, now, "+inf"))
            holders = [Slot.decode(member) for member in members]
            pipeline.multi()  # type: ignore[no-untyped-call]
            if slot not in holders and len(holders) >= self._slots_per_account:
                dropped_slot = choose_slot_to_drop(holders, slot) if can_evict else slot
                if dropped_slot == slot:
                    return False
                pipeline.zrem(key, dropped_slot.encode())
            pipeline.zremrangebyscore(key, "-inf", now)
            pipeline.zadd(key, {slot.encode(): now + LEASE_SECONDS})
            pipeline.expire(key, LEASE_SECONDS)
            return True

        try:
            async with asyncio.timeout(LIVE_REDIS_TIMEOUT_SECONDS):
                return bool(
                    await self._redis.transaction(update_leases, key, value_from_callable=True)
                )
        except (RedisError, TimeoutError) as error:
            logger.warning("Connection limit not checked: %r", error)
            return True

    async def _release_lease(self, key: str, slot: Slot) -> None:
        with suppress(RedisError, TimeoutError):  # The lease then expires by itself.
            async with asyncio.timeout(LIVE_REDIS_TIMEOUT_SECONDS):
                await self._redis.zrem(key, slot.encode())

    def _build_limit_error(self) -> ApiError:
        return ApiError(
            ErrorCode.CONNECTION_LIMIT,
            f"the account already has {self._slots_per_account} live connections",
        )
