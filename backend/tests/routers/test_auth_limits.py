import httpx

from tests.accounts import EMAIL, get_error, log_in, request_reset_code, sign_up


async def test_signups_are_limited(client, settings):
    settings.signups_per_ip_per_hour = 1
    await sign_up(client)

    assert get_error(await sign_up(client, "second@example.com")) == (429, "signup_limit")


async def test_limit_response_has_retry_after(client, settings):
    settings.signups_per_ip_per_hour = 1
    await sign_up(client)

    response = await sign_up(client)

    assert 3000 < int(response.headers["Retry-After"]) <= 3601


async def test_limit_is_shared_between_app_instances(client, server_url, settings):
    settings.signups_per_ip_per_hour = 1
    await sign_up(client)

    async with httpx.AsyncClient(base_url=server_url) as second_client:
        assert (await sign_up(second_client, "second@example.com")).status_code == 429


async def test_signup_limit_is_per_ip_address(app, client, settings):
    settings.signups_per_ip_per_hour = 1
    await sign_up(client)

    transport = httpx.ASGITransport(app, client=("192.0.2.1", 1234))
    async with httpx.AsyncClient(transport=transport, base_url=client.base_url) as second_client:
        assert (await sign_up(second_client, "second@example.com")).status_code == 201


async def test_logins_are_limited_per_ip_address(client, settings):
    settings.logins_per_ip_per_hour = 1
    await log_in(client, "first@example.com")

    assert get_error(await log_in(client, "second@example.com")) == (429, "login_limit")


async def test_failed_logins_are_limited_per_email(client, tokens, settings):
    settings.failed_logins_per_email_per_hour = 1
    await log_in(client, EMAIL.upper(), "incorrect")

    assert get_error(await log_in(client)) == (429, "login_limit")


async def test_successful_logins_do_not_count_as_failed(client, tokens, settings):
    settings.failed_logins_per_email_per_hour = 1
    await log_in(client)

    assert (await log_in(client)).status_code == 200


async def test_reset_mail_is_limited_per_email(client, settings):
    settings.reset_mails_per_email_per_day = 1
    await request_reset_code(client)

    assert get_error(await request_reset_code(client)) == (429, "reset_limit")


async def test_reset_mail_is_limited_per_ip_address(client, settings):
    settings.reset_mails_per_ip_per_hour = 1
    await request_reset_code(client)

    assert get_error(await request_reset_code(client, "other@example.com")) == (429, "reset_limit")


async def test_limit_keys_hold_no_email_or_ip_address(client, redis):
    await log_in(client)

    keys = [key.decode() for key in await redis.keys()]

    assert keys
    assert not [key for key in keys if EMAIL in key or "127.0.0.1" in key]


async def test_limits_route_reports_the_settings_without_a_token(client, settings):
    settings.audio_hours_per_day = 5
    settings.concurrent_meetings = 2
    settings.summaries_per_day = 7
    settings.translations_per_day = 900

    assert (await client.get("/limits")).json() == {
        "audioHoursPerDay": 5,
        "concurrentMeetings": 2,
        "summariesPerDay": 7,
        "translationsPerDay": 900,
    }
