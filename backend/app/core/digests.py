"""Keyed digests, which let Redis match a value without holding it."""

import hmac

from pydantic import SecretStr


def compute_digest(secret_key: SecretStr, purpose: str, value: str) -> str:
    message = f"{purpose}:{value}".encode()
    return hmac.digest(secret_key.get_secret_value().encode(), message, "sha256").hex()
