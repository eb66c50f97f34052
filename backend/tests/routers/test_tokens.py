import asyncio
import time
from datetime import timedelta

import jwt
import pytest

from app.services.tokens import TOKEN_LIFETIMES, TokenKind
from tests.accounts import get_account, get_error, log_in, log_out, refresh_tokens, sign_up

INVALID_TOKEN = (401, "invalid_token")


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


async def test_access_token_lasts_15_minutes(access_token):
    assert read_claims(access_token)["exp"] == pytest.approx(time.time() + 15 * 60, abs=60)


async def test_missing_token_is_rejected(client):
    assert get_error(await client.get("/account")) == INVALID_TOKEN


async def test_malformed_token_is_rejected(client):
    assert get_error(await get_account(client, "not-a-token")) == INVALID_TOKEN


async def test_token_signed_with_another_key_is_rejected(client, access_token):
    other_key = jwt.Key.load("the-secret-key-of-another-server-0", "HS256")
    token = jwt.encode(read_claims(access_token), other_key)

    assert get_error(await get_account(client, token)) == INVALID_TOKEN


async def test_expired_access_token_is_rejected(client, monkeypatch):
    monkeypatch.setitem(TOKEN_LIFETIMES, TokenKind.ACCESS, timedelta(seconds=-1))
    tokens = (await sign_up(client)).json()

    assert get_error(await get_account(client, tokens["access_token"])) == INVALID_TOKEN


async def test_refresh_rejects_expired_token(client, monkeypatch):
    monkeypatch.setitem(TOKEN_LIFETIMES, TokenKind.REFRESH, timedelta(seconds=-1))
    tokens = (await sign_up(client)).json()

    assert get_error(await refresh_tokens(client, tokens["refresh_token"])) == INVALID_TOKEN


async def test_refresh_token_is_not_an_access_token(client, tokens):
    assert get_error(await get_account(client, tokens["refresh_token"])) == INVALID_TOKEN


async def test_access_token_is_not_a_refresh_token(client, tokens):
    assert get_error(await refresh_tokens(client, tokens["access_token"])) == INVALID_TOKEN


async def test_refresh_returns_a_valid_access_token(client, tokens):
    refreshed = (await refresh_tokens(client, tokens["refresh_token"])).json()

    assert (await get_account(client, refreshed["access_token"])).status_code == 200


async def test_refresh_can_be_repeated_after_a_lost_response(client, tokens):
    await refresh_tokens(client, tokens["refresh_token"])

    assert (await refresh_tokens(client, tokens["refresh_token"])).status_code == 200


async def test_session_survives_redis_data_loss(client, tokens, redis):
    await redis.flushdb()

    assert (await refresh_tokens(client, tokens["refresh_token"])).status_code == 200


async def test_logout_revokes_the_refresh_token(client, tokens):
    assert (await log_out(client, tokens["refresh_token"])).status_code == 204

    assert get_error(await refresh_tokens(client, tokens["refresh_token"])) == INVALID_TOKEN


async def test_logout_revokes_the_access_token(client, tokens):
    await log_out(client, tokens["refresh_token"])

    assert get_error(await get_account(client, tokens["access_token"])) == INVALID_TOKEN


async def test_logout_revokes_earlier_tokens_of_the_session(client, tokens, monkeypatch):
    monkeypatch.setitem(TOKEN_LIFETIMES, TokenKind.REFRESH, timedelta(days=91))
    refreshed = (await refresh_tokens(client, tokens["refresh_token"])).json()
    assert refreshed["refresh_token"] != tokens["refresh_token"]

    await log_out(client, refreshed["refresh_token"])

    assert get_error(await refresh_tokens(client, tokens["refresh_token"])) == INVALID_TOKEN


async def test_logout_survives_redis_data_loss(client, tokens, redis):
    await log_out(client, tokens["refresh_token"])

    await redis.flushdb()

    assert get_error(await refresh_tokens(client, tokens["refresh_token"])) == INVALID_TOKEN


async def test_logout_keeps_other_sessions(client, tokens):
    other_tokens = (await log_in(client)).json()

    await log_out(client, tokens["refresh_token"])

    assert (await refresh_tokens(client, other_tokens["refresh_token"])).status_code == 200


async def test_logout_is_idempotent(client, tokens):
    responses = await asyncio.gather(*(log_out(client, tokens["refresh_token"]) for _ in range(2)))

    assert [response.status_code for response in responses] == [204, 204]


async def test_logout_accepts_invalid_token(client):
    assert (await log_out(client, "not-a-token")).status_code == 204


async def test_logout_deletes_expired_revocations(client, tokens, database):
    database.execute("INSERT INTO revoked_session VALUES (gen_random_uuid(), '2020-01-01')")

    await log_out(client, tokens["refresh_token"])

    rows = database.execute("SELECT session_id::text FROM revoked_session").fetchall()
    assert rows == [(read_claims(tokens["refresh_token"])["sid"],)]
