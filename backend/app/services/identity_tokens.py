"""Verifies the identity tokens of Sign in with Apple and Google Sign-In."""

import asyncio
import logging
from dataclasses import dataclass
from typing import Any

import jwt

from app.core.config import Settings
from app.core.errors import ApiError
from app.schemas.auth import Provider
from app.schemas.errors import ErrorCode

ISSUERS: dict[Provider, list[str]] = {
    "apple": ["https://appleid.apple.com"],
    "google": ["https://accounts.google.com", "accounts.google.com"],
}
KEY_SET_TIMEOUT_SECONDS = 10
CLOCK_SKEW_SECONDS = 30

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PlatformIdentity:
    provider_subject: str
    email: str | None
    """None unless the provider has verified the address."""


class IdentityTokenVerifier:
    def __init__(self, settings: Settings) -> None:
        self._client_ids = {"apple": settings.apple_client_id, "google": settings.google_client_id}
        self._key_sets = {
            "apple": jwt.PyJWKClient(settings.apple_jwks_url, timeout=KEY_SET_TIMEOUT_SECONDS),
            "google": jwt.PyJWKClient(settings.google_jwks_url, timeout=KEY_SET_TIMEOUT_SECONDS),
        }

    async def verify_token(self, provider: Provider, identity_token: str) -> PlatformIdentity:
        if self._client_ids[provider] is None:
            raise ApiError(
                ErrorCode.INVALID_IDENTITY_TOKEN, f"{provider.upper()}_CLIENT_ID is not set"
            )
        try:
            claims = await asyncio.to_thread(self._decode_token, provider, identity_token)
        except jwt.PyJWKClientConnectionError as error:
            logger.error("Cannot fetch the %s key set: %s", provider, error)
            raise ApiError(
                ErrorCode.SERVICE_UNAVAILABLE, f"the {provider} key set is unreachable"
            ) from error
        except jwt.PyJWTError as error:
            raise ApiError(
                ErrorCode.INVALID_IDENTITY_TOKEN,
                f"identityToken was rejected: {type(error).__name__}",
            ) from error

        # Apple sends email_verified as a boolean or as a string.
        has_verified_email = "email" in claims and claims.get("email_verified") in (True, "true")
        return PlatformIdentity(
            provider_subject=f"{provider}:{claims['sub']}",
            email=claims["email"].lower() if has_verified_email else None,
        )

    def _decode_token(self, provider: Provider, identity_token: str) -> dict[str, Any]:
        """Blocks while PyJWKClient fetches a key set that it has not cached."""
        return jwt.decode(
            identity_token,
            self._key_sets[provider].get_signing_key_from_jwt(identity_token),
            algorithms=["RS256"],
            audience=self._client_ids[provider],
            issuer=ISSUERS[provider],
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["sub", "exp"]},
        )
