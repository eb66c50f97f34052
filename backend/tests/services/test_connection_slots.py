import asyncio
from uuid import uuid4

import pytest
from redis.exceptions import RedisError

from app.core.errors import ApiError
from app.services import connection_slots
from app.services.connection_slots import ConnectionSlots
from app.services.sessions import SignedInAccount

UID = uuid4()
SLOT_COUNT = 2


def build_phone(uid=UID):
    return SignedInAccount(uid=uid, email="host@example.com", session_id=uuid4())


@pytest.fixture
async def open_socket(redis, monkeypatch):
    """Holds a slot in a task until it is cancelled or evicted, as a separate process would."""
    monkeypatch.setattr(connection_slots, "RENEWAL_INTERVAL_SECONDS", 0.02)
    tasks = []

    async def open_socket(account):
        is_settled = asyncio.Event()

        async def hold_slot():
            async with ConnectionSlots(redis, SLOT_COUNT).hold_slot(account):
                is_settled.set()
                await asyncio.Future()

        task = asyncio.create_task(hold_slot())
        task.add_done_callback(lambda _: is_settled.set())
        tasks.append(task)
        await is_settled.wait()
        return task

    yield open_socket
    for task in tasks:
        task.cancel()
    await asyncio.gather(*tasks, return_exceptions=True)


async def assert_connection_limit(socket):
    with pytest.raises(ApiError, check=lambda error: error.code == "connection_limit"):
        await asyncio.wait_for(socket, 10)


async def test_phone_beyond_the_limit_is_refused(open_socket):
    await open_socket(build_phone())
    await open_socket(build_phone())

    await assert_connection_limit(await open_socket(build_phone()))


async def test_simultaneous_connections_do_not_exceed_the_limit(open_socket):
    sockets = await asyncio.gather(*(open_socket(build_phone()) for _ in range(10)))

    assert sum(not socket.done() for socket in sockets) == SLOT_COUNT


async def test_limit_is_per_account(open_socket):
    await open_socket(build_phone())
    await open_socket(build_phone())

    assert not (await open_socket(build_phone(uid=uuid4()))).done()


async def test_closed_socket_frees_its_slot(open_socket):
    await open_socket(build_phone())
    socket = await open_socket(build_phone())

    socket.cancel()
    await asyncio.wait([socket])

    assert not (await open_socket(build_phone())).done()


async def test_reconnects_evict_only_the_phones_own_dead_sockets(open_socket):
    other_phone_socket = await open_socket(build_phone())
    phone = build_phone()

    *dead_sockets, latest_socket = [await open_socket(phone) for _ in range(10)]

    for socket in dead_sockets:
        await assert_connection_limit(socket)
    assert not latest_socket.done()
    assert not other_phone_socket.done()


async def test_dead_sockets_do_not_lock_out_another_phone(open_socket):
    phone = build_phone()
    dead_socket = await open_socket(phone)
    latest_socket = await open_socket(phone)

    other_phone_socket = await open_socket(build_phone())

    await assert_connection_limit(dead_socket)
    assert not latest_socket.done()
    assert not other_phone_socket.done()


async def test_expired_leases_hold_no_slot(open_socket, redis):
    await redis.zadd(f"connections:{UID}", {f"{index}:{uuid4()}": 1 for index in range(SLOT_COUNT)})

    assert not (await open_socket(build_phone())).done()


async def test_lease_is_restored_after_redis_data_loss(open_socket, redis):
    socket = await open_socket(build_phone())

    await redis.flushdb()

    async with asyncio.timeout(10):
        while not await redis.zcard(f"connections:{UID}"):
            assert not socket.done()


async def test_timeout_in_the_body_is_not_reported_as_a_limit(redis):
    with pytest.raises(TimeoutError):
        async with ConnectionSlots(redis, SLOT_COUNT).hold_slot(build_phone()):
            raise TimeoutError


async def test_eviction_after_a_task_group_failure_is_reported_as_a_limit(redis, open_socket):
    phone = build_phone()
    has_failed = asyncio.Event()

    async def fail_transcription():
        raise ConnectionError

    async def clean_up_after_failure():
        async with ConnectionSlots(redis, SLOT_COUNT).hold_slot(phone):
            try:
                async with asyncio.TaskGroup() as tasks:
                    tasks.create_task(fail_transcription())
            finally:
                has_failed.set()
                await asyncio.Future()

    failed_socket = asyncio.create_task(clean_up_after_failure())
    await has_failed.wait()

    for _ in range(SLOT_COUNT):
        await open_socket(phone)

    await assert_connection_limit(failed_socket)


async def test_renewal_stops_when_a_redis_error_replaces_its_cancellation(redis, monkeypatch):
    monkeypatch.setattr(connection_slots, "RENEWAL_INTERVAL_SECONDS", 0)
    is_renewing = asyncio.Event()

    async def fail_on_cancellation(*args, **kwargs):
        is_renewing.set()
        try:
            await asyncio.Future()
        finally:
            raise RedisError

    async with asyncio.timeout(10), ConnectionSlots(redis, SLOT_COUNT).hold_slot(build_phone()):
        monkeypatch.setattr(redis, "transaction", fail_on_cancellation)
        await is_renewing.wait()

    assert await redis.zcard(f"connections:{UID}") == 0
