"""A fake of Apple's and Google's sign-in: it signs identity tokens and serves their key set."""

import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import get_args

import jwt
from aiohttp import web
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from app.core.config import Settings
from app.schemas.auth import Provider
from app.services.identity_tokens import ISSUERS

CLIENT_ID = "com.example.tolka"
KEY_ID = "fake-key"
TOKEN_LIFETIME_SECONDS = 600


class FakeIdentityProvider:
    def __init__(self) -> None:
        self._private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    def issue_token(self, provider: Provider, email: str, /, **overrides: object) -> str:
        """`overrides` replace claims; a claim that is overridden with None is omitted."""
        claims = {
            "iss": ISSUERS[provider][0],
            "aud": CLIENT_ID,
            "sub": f"subject-of-{email.lower()}",
            "exp": time.time() + TOKEN_LIFETIME_SECONDS,
            "email": email,
            "email_verified": True,
        } | overrides
        return jwt.encode(
            {name: value for name, value in claims.items() if value is not None},
            jwt.Key.load(self._private_key, "RS256"),
            "RS256",
            headers={"kid": KEY_ID},
        )

    @asynccontextmanager
    async def serve(self, settings: Settings) -> AsyncIterator[Settings]:
        """Yield a copy of `settings` that trusts this key for each provider with no client id."""
        application = web.Application()
        application.router.add_get("/keys", self._get_key_set)
        runner = web.AppRunner(application, access_log=None)
        await runner.setup()
        try:
            await web.TCPSite(runner, "127.0.0.1", 0).start()
            jwks_url = f"http://127.0.0.1:{runner.addresses[0][1]}/keys"
            update = {}
            for provider in get_args(Provider):
                if getattr(settings, f"{provider}_client_id") is None:
                    update[f"{provider}_client_id"] = CLIENT_ID
                    update[f"{provider}_jwks_url"] = jwks_url
            yield settings.model_copy(update=update)
        finally:
            await runner.cleanup()

    async def _get_key_set(self, request: web.Request) -> web.Response:
        key = RSAAlgorithm.to_jwk(self._private_key.public_key(), as_dict=True)
        return web.json_response({"keys": [{**key, "kid": KEY_ID, "use": "sig", "alg": "RS256"}]})
