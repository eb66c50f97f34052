import asyncio
import time

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import FastAPI, Response

from tests.accounts import EMAIL, get_account, get_error, log_in, sign_up
from tests.servers import serve_app

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
KEY_ID = "current-key"
CLIENT_IDS = {"apple": "com.example.tolka", "google": "1234.apps.googleusercontent.com"}
ISSUERS = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}
INVALID_IDENTITY_TOKEN = (401, "invalid_identity_token")


@pytest.fixture
def key_server():
    app = FastAPI()
    app.state.is_available = True

    @app.get("/keys")
    async def get_keys():
        if not app.state.is_available:
            return Response(status_code=503)
        key = jwt.algorithms.RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
        return {"keys": [key | {"kid": KEY_ID, "use": "sig", "alg": "RS256"}]}

    return app


@pytest.fixture
def client_ids():
    return CLIENT_IDS


@pytest.fixture
async def settings(settings, key_server, client_ids):
    async with serve_app(key_server) as url:
        settings.apple_jwks_url = settings.google_jwks_url = f"{url}/keys"
        settings.apple_client_id = client_ids.get("apple")
        settings.google_client_id = client_ids.get("google")
        yield settings


def build_token(provider="apple", key=SIGNING_KEY, key_id=KEY_ID, algorithm="RS256", **overrides):
    """A claim that is overridden with None is omitted."""
    claims = {
        "iss": ISSUERS[provider],
        "aud": CLIENT_IDS[provider],
        "sub": "001234",
        "exp": time.time() + 600,
        "email": EMAIL,
        "email_verified": True,
    } | overrides
    claims = {name: value for name, value in claims.items() if value is not None}
    signing_key = jwt.Key.load(key, algorithm) if key else None
    return jwt.encode(claims, signing_key, algorithm, headers={"kid": key_id})


async def sign_in(client, token, provider="apple"):
    return await client.post("/auth/platform", json={"provider": provider, "identityToken": token})


async def get_signed_in_account(client, token, provider="apple"):
    tokens = (await sign_in(client, token, provider)).json()
    return (await get_account(client, tokens["access_token"])).json()


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {}),
        ("apple", {"email_verified": "true"}),
        ("google", {"email": EMAIL.upper()}),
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
        pytest.param({"key": rsa.generate_private_key(65537, 2048)}, id="wrong signature"),
        pytest.param({"key_id": "retired-key"}, id="unknown key id"),
        pytest.param({"key": None, "algorithm": "none"}, id="unsigned"),
        pytest.param({"iss": ISSUERS["google"]}, id="wrong issuer"),
        pytest.param({"aud": "com.example.other"}, id="wrong audience"),
        pytest.param({"exp": 1_600_000_000}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"sub": None}, id="no subject"),
        pytest.param({"email": None}, id="no email"),
        pytest.param({"email_verified": "false"}, id="unverified email"),
    ],
)
async def test_invalid_token_is_rejected(client, overrides):
    assert get_error(await sign_in(client, build_token(**overrides))) == INVALID_IDENTITY_TOKEN


async def test_malformed_token_is_rejected(client):
    assert get_error(await sign_in(client, "not-a-token")) == INVALID_IDENTITY_TOKEN


@pytest.mark.parametrize("client_ids", [{}])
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


async def test_key_set_outage_is_service_unavailable(client, key_server):
    key_server.state.is_available = False

    assert get_error(await sign_in(client, build_token())) == (503, "service_unavailable")
