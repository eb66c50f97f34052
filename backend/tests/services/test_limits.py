import socket
from uuid import uuid4

import pytest
from redis.asyncio import Redis

from app.core.errors import ApiError
from app.services import connection_slots, limits
from app.services.limits import Limiter, open_limiter
from app.services.sessions import SignedInAccount

HOUR_SECONDS = 3600


def build_account():
    return SignedInAccount(uid=uuid4(), email="host@example.com", session_id=uuid4())


def raises_limit(code):
    return pytest.raises(ApiError, check=lambda error: error.code == code)


@pytest.fixture
def account():
    return build_account()


@pytest.fixture
def limiter(settings, redis):
    settings.summaries_per_day = 1
    settings.translations_per_day = 20
    settings.audio_hours_per_day = 1
    settings.server_audio_hours_per_day = 2
    return Limiter(settings, redis)


async def test_summaries_are_limited(limiter, account):
    await limiter.consume_summary(account)

    with raises_limit("summary_limit"):
        await limiter.consume_summary(account)


async def test_translations_are_counted_by_item(limiter, account):
    await limiter.consume_translations(account, item_count=20)

    with raises_limit("translate_limit"):
        await limiter.consume_translations(account, item_count=1)


async def test_audio_is_limited_per_account(limiter, account):
    await limiter.consume_audio(account, HOUR_SECONDS)

    with raises_limit("account_audio_limit"):
        await limiter.consume_audio(account, 0.1)


async def test_audio_is_limited_for_the_server(limiter):
    await limiter.consume_audio(build_account(), HOUR_SECONDS)
    await limiter.consume_audio(build_account(), HOUR_SECONDS)

    with raises_limit("server_audio_limit"):
        await limiter.consume_audio(build_account(), 0.1)


async def test_refused_audio_does_not_count_for_the_server(limiter, account):
    with raises_limit("account_audio_limit"):
        await limiter.consume_audio(account, 3 * HOUR_SECONDS)

    await limiter.consume_audio(build_account(), HOUR_SECONDS)


async def test_connection_is_refused_after_the_audio_limit(limiter, account):
    with raises_limit("account_audio_limit"):
        await limiter.consume_audio(account, HOUR_SECONDS + 1)

    with raises_limit("account_audio_limit"):
        async with limiter.hold_connection(account):
            pass


async def test_every_key_expires(limiter, account, redis):
    async with limiter.hold_connection(account):
        await limiter.consume_audio(account, 5)

        ttls = [await redis.ttl(key) for key in await redis.keys()]

    assert min(ttls) > 0


async def test_redis_url_needs_no_port(settings, redis, account):
    settings.redis_url = "redis://localhost/1"

    await Limiter(settings, redis).consume_summary(account)

    assert await redis.dbsize() == 1


async def test_request_limit_times_out_when_redis_stalls(settings, account, monkeypatch):
    monkeypatch.setattr(limits, "REDIS_TIMEOUT_SECONDS", 0.01)

    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        settings.redis_url = f"redis://127.0.0.1:{silent_server.getsockname()[1]}"
        async with open_limiter(settings) as limiter:
            with pytest.raises(TimeoutError):
                await limiter.consume_summary(account)


async def test_meeting_continues_uncounted_without_redis(settings, account, closed_port, caplog):
    async with Redis(host="127.0.0.1", port=closed_port, retry=None) as redis:
        limiter = Limiter(settings, redis)
        async with limiter.hold_connection(account):
            await limiter.consume_audio(account, 5)

    assert "Audio limits not checked" in caplog.text


async def test_meeting_continues_uncounted_when_redis_stalls(
    settings, account, caplog, monkeypatch
):
    for module in (limits, connection_slots):
        monkeypatch.setattr(module, "LIVE_REDIS_TIMEOUT_SECONDS", 0.01)

    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        host, port = silent_server.getsockname()
        async with (
            Redis(host=host, port=port, socket_timeout=None) as redis,
            Limiter(settings, redis).hold_connection(account),
        ):
            assert "Audio limits not checked" in caplog.text
            assert "Connection limit not checked" in caplog.text
