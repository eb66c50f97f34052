import asyncio
import re

import pytest

from app.services.reset_codes import MAX_ATTEMPTS
from dev.inbox import Inbox
from tests.accounts import (
    EMAIL,
    get_account,
    get_error,
    log_in,
    refresh_tokens,
    request_reset_code,
    sign_up,
)

NEW_PASSWORD = "another long password"
INVALID_CODE = (401, "invalid_reset_code")


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
async def settings(settings, inbox):
    async with inbox.serve(settings) as settings_with_inbox:
        yield settings_with_inbox


@pytest.fixture
async def code(client, tokens, inbox):
    await request_reset_code(client)
    return read_latest_code(inbox)


def read_latest_code(inbox):
    return re.search(r"\d{6}", inbox.get_mails(EMAIL)[-1].body).group()


def get_other_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def reset_password(client, code, email=EMAIL, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return await client.post("/auth/reset-password", json=body)


async def test_reset_replaces_the_password(client, code):
    await reset_password(client, code)

    assert (await log_in(client, password=NEW_PASSWORD)).status_code == 200
    assert (await log_in(client)).status_code == 401


async def test_reset_returns_valid_tokens(client, code):
    new_tokens = (await reset_password(client, code)).json()

    assert (await get_account(client, new_tokens["access_token"])).status_code == 200


async def test_reset_invalidates_earlier_tokens(client, code, tokens):
    await reset_password(client, code)

    assert (await get_account(client, tokens["access_token"])).status_code == 401
    assert (await refresh_tokens(client, tokens["refresh_token"])).status_code == 401


async def test_reset_clears_the_failed_login_limit(client, code, settings):
    settings.failed_logins_per_email_per_hour = 1
    await log_in(client, password="forgotten")

    await reset_password(client, code)

    assert (await log_in(client, password=NEW_PASSWORD)).status_code == 200


async def test_code_is_accepted_with_spaces_and_full_width_digits(client, code):
    full_width_code = code.translate(str.maketrans("0123456789", "０１２３４５６７８９"))

    response = await reset_password(client, f" {full_width_code[:3]} {full_width_code[3:]}\n")

    assert response.status_code == 200


async def test_code_is_accepted_with_a_hyphen_and_format_characters(client, code):
    response = await reset_password(client, f"\u200e{code[:3]}-{code[3:]}")

    assert response.status_code == 200


async def test_code_is_single_use_under_concurrency(client, code):
    responses = await asyncio.gather(*(reset_password(client, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_code_is_accepted_on_the_last_attempt(client, code):
    for _ in range(MAX_ATTEMPTS - 1):
        assert get_error(await reset_password(client, get_other_code(code))) == INVALID_CODE

    assert (await reset_password(client, code)).status_code == 200


async def test_code_is_rejected_after_max_attempts(client, code):
    for _ in range(MAX_ATTEMPTS):
        await reset_password(client, get_other_code(code))

    assert get_error(await reset_password(client, code)) == INVALID_CODE


async def test_code_survives_a_too_short_password(client, code):
    assert (await reset_password(client, code, password="short")).status_code == 422

    assert (await reset_password(client, code)).status_code == 200


async def test_new_code_replaces_the_earlier_one(client, code, inbox):
    await request_reset_code(client)

    assert get_error(await reset_password(client, code)) == INVALID_CODE
    assert (await reset_password(client, read_latest_code(inbox))).status_code == 200


async def test_code_is_rejected_for_another_account(client, code):
    await sign_up(client, "other@example.com")

    assert get_error(await reset_password(client, code, "other@example.com")) == INVALID_CODE


async def test_code_is_rejected_for_unknown_email(client, code):
    assert get_error(await reset_password(client, code, "nobody@example.com")) == INVALID_CODE


async def test_code_expires_within_15_minutes(code, redis):
    (key,) = await redis.keys("reset-code:*")

    assert 0 < await redis.ttl(key) <= 15 * 60


async def test_code_is_stored_as_a_digest(code, redis):
    (key,) = await redis.keys("reset-code:*")

    assert code.encode() not in await redis.hvals(key)


@pytest.mark.parametrize(
    ("lang", "subject", "lifetime"),
    [
        ("en", "Your Tolka password reset code", "15 minutes"),
        ("zh", "您的 Tolka 密码重置验证码", "15 分钟"),
        ("vi", "Mã đặt lại mật khẩu Tolka của bạn", "15 phút"),
    ],
)
async def test_mail_is_in_the_requested_language(client, tokens, inbox, lang, subject, lifetime):
    await request_reset_code(client, lang=lang)

    (mail,) = inbox.get_mails(EMAIL)
    assert mail.subject == subject
    assert lifetime in mail.body


@pytest.mark.parametrize("email", ["o'brien+tolka@example.com", "用户@例子.公司", "an@việt.vn"])
async def test_mail_reaches_unusual_address(client, inbox, email):
    await sign_up(client, email)

    assert (await request_reset_code(client, email)).status_code == 204
    assert len(inbox.get_mails(email)) == 1


async def test_unknown_email_gets_204_and_no_mail(client, inbox):
    assert (await request_reset_code(client)).status_code == 204
    assert inbox.get_mails(EMAIL) == []


@pytest.mark.parametrize("lang", ["en", "zh", "vi"])
async def test_platform_account_is_told_its_provider(client, inbox, database, lang):
    database.execute(
        "INSERT INTO account VALUES (gen_random_uuid(), %s, NULL, 'apple:1', 0)", [EMAIL]
    )

    await request_reset_code(client, lang=lang)

    (mail,) = inbox.get_mails(EMAIL)
    assert "Apple" in mail.body
