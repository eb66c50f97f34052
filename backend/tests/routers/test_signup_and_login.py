import asyncio
import json
import unicodedata

import pytest

from tests.accounts import EMAIL, PASSWORD, get_account, get_error, log_in, sign_up


async def test_signup_returns_tokens_of_the_new_account(client):
    response = await sign_up(client)

    assert response.status_code == 201
    account = await get_account(client, response.json()["access_token"])
    assert account.json()["email"] == EMAIL


async def test_signup_stores_an_argon2_hash(client, database):
    await sign_up(client)

    (password_hash,) = database.execute("SELECT password_hash FROM account").fetchone()
    assert password_hash.startswith("$argon2id$")


async def test_signup_rejects_taken_email_in_another_case(client):
    await sign_up(client)

    assert get_error(await sign_up(client, EMAIL.upper())) == (409, "email_taken")


async def test_concurrent_signups_create_one_account(client):
    responses = await asyncio.gather(*(sign_up(client) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(
    ("email", "password", "field"),
    [
        ("host@", PASSWORD, "email"),
        ("ho\x00st@example.com", PASSWORD, "email"),
        (EMAIL, "x" * 7, "password"),
        (EMAIL, "x" * 129, "password"),
        (EMAIL, unicodedata.normalize("NFD", "ệ" * 7), "password"),
    ],
)
async def test_signup_names_the_invalid_field(client, email, password, field):
    response = await sign_up(client, email, password)

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["detail"].startswith(f"body.{field}:")


@pytest.mark.parametrize(
    "typed_email",
    [
        EMAIL,
        " Host@Example.COM ",
        "ｈｏｓｔ＠ｅｘａｍｐｌｅ．ｃｏｍ\u3000",
        "host@example。com",
        "\u202ahost@example.com\u200b",
    ],
)
async def test_login_accepts_email_as_typed(client, typed_email):
    await sign_up(client)

    assert (await log_in(client, typed_email)).status_code == 200


@pytest.mark.parametrize("password", ["mật khẩu của tôi", "ệ" * 128], ids=["short", "longest"])
async def test_login_accepts_decomposed_password(client, password):
    await sign_up(client, password=unicodedata.normalize("NFC", password))

    response = await log_in(client, password=unicodedata.normalize("NFD", password))

    assert response.status_code == 200


@pytest.mark.parametrize("field", ["email", "password"])
async def test_signup_rejects_lone_surrogate(client, field):
    body = {"email": EMAIL, "password": PASSWORD}
    body[field] = f"\ud800{body[field]}"

    response = await client.post(
        "/auth/signup", content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "invalid_request")


async def test_password_is_not_truncated_at_nul(client):
    await sign_up(client, password=f"{PASSWORD}\x00suffix")

    assert get_error(await log_in(client)) == (401, "wrong_password")


async def test_login_accepts_optional_oauth2_fields(client):
    await sign_up(client)
    form = {"grant_type": "password", "username": EMAIL, "password": PASSWORD, "scope": ""}

    assert (await client.post("/auth/login", data=form)).status_code == 200


async def test_login_rejects_wrong_password(client):
    await sign_up(client)

    assert get_error(await log_in(client, password="incorrect")) == (401, "wrong_password")


async def test_login_answers_unknown_email_like_wrong_password(client):
    await sign_up(client)

    unknown_email = await log_in(client, "nobody@example.com")
    wrong_password = await log_in(client, password="incorrect")

    assert unknown_email.status_code == wrong_password.status_code
    assert unknown_email.json() == wrong_password.json()
