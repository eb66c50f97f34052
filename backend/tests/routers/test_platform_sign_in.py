import asyncio

import jwt
import pytest

from app.core.errors import ApiError
from app.services.identity_tokens import IdentityTokenVerifier
from dev.identity_provider import KEY_ID, FakeIdentityProvider
from tests.accounts import EMAIL, get_account, get_error, log_in, sign_up

IDENTITY_PROVIDER = FakeIdentityProvider()
INVALID_IDENTITY_TOKEN = (401, "invalid_identity_token")


@pytest.fixture
def setting_overrides():
    return {}


@pytest.fixture
async def settings(settings, setting_overrides):
    async with IDENTITY_PROVIDER.serve(settings) as settings_with_key_set:
        yield settings_with_key_set.model_copy(update=setting_overrides)


def build_token(provider="apple", **claims):
    return IDENTITY_PROVIDER.issue_token(provider, EMAIL, **claims)


async def sign_in(client, token, provider="apple"):
    return await client.post("/auth/platform", json={"provider": provider, "identityToken": token})


async def get_signed_in_account(client, token, provider="apple"):
    tokens = (await sign_in(client, token, provider)).json()
    return (await get_account(client, tokens["access_token"])).json()


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"iss": "https://appleid.apple.com"}),
        ("apple", {"email_verified": "true"}),
        ("google", {"email": EMAIL.upper()}),
        ("google", {"iss": "https://accounts.google.com"}),
        ("google", {"iss": "accounts.google.com"}),
    ],
)
async def test_first_sign_in_creates_the_account(client, provider, claims):
    account = await get_signed_in_account(client, build_token(provider, **claims), provider)

    assert account["email"] == EMAIL


@pytest.mark.parametrize("later_email", [EMAIL, "changed@example.com", None])
async def test_later_sign_in_finds_the_account_by_subject(client, later_email):
    account = await get_signed_in_account(client, build_token())

    assert await get_signed_in_account(client, build_token(email=later_email)) == account


async def test_concurrent_first_sign_ins_share_one_account(client):
    first, second = await asyncio.gather(
        get_signed_in_account(client, build_token()), get_signed_in_account(client, build_token())
    )

    assert first["uid"] == second["uid"]


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"iss": "https://accounts.google.com"}, id="wrong issuer"),
        pytest.param({"aud": "com.example.other"}, id="wrong audience"),
        pytest.param({"exp": 1_600_000_000}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"sub": None}, id="no subject"),
        pytest.param({"email": None}, id="no email"),
        pytest.param({"email_verified": "false"}, id="unverified email"),
    ],
)
async def test_invalid_claim_is_rejected(client, overrides):
    assert get_error(await sign_in(client, build_token(**overrides))) == INVALID_IDENTITY_TOKEN


async def test_malformed_token_is_rejected(client):
    assert get_error(await sign_in(client, "not-a-token")) == INVALID_IDENTITY_TOKEN


async def test_token_signed_with_another_key_is_rejected(client):
    token = FakeIdentityProvider().issue_token("apple", EMAIL)

    assert get_error(await sign_in(client, token)) == INVALID_IDENTITY_TOKEN


@pytest.mark.parametrize("key_id", [KEY_ID, "retired-key"])
async def test_unsigned_token_is_rejected(client, key_id):
    claims = jwt.decode(build_token(), options={"verify_signature": False})
    token = jwt.encode(claims, None, "none", headers={"kid": key_id})

    assert get_error(await sign_in(client, token)) == INVALID_IDENTITY_TOKEN


@pytest.mark.parametrize("setting_overrides", [{"apple_client_id": None}])
async def test_provider_without_client_id_is_rejected(client):
    assert get_error(await sign_in(client, build_token(aud=None))) == INVALID_IDENTITY_TOKEN


async def test_password_account_is_not_linked(client):
    await sign_up(client)

    assert get_error(await sign_in(client, build_token())) == (409, "password_account_exists")


async def test_account_of_the_other_provider_is_not_linked(client):
    await sign_in(client, build_token("apple"), "apple")

    assert get_error(await sign_in(client, build_token("google"), "google")) == (409, "email_taken")


async def test_platform_account_has_no_password_login(client):
    await sign_in(client, build_token())

    assert get_error(await log_in(client)) == (401, "wrong_password")


async def test_key_set_outage_is_service_unavailable(settings, closed_port):
    settings.apple_jwks_url = f"http://127.0.0.1:{closed_port}/keys"

    with pytest.raises(ApiError, check=lambda error: error.code == "service_unavailable"):
        await IdentityTokenVerifier(settings).verify_token("apple", build_token())
