"""Encodes and decodes the server's own JSON Web Tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from uuid import UUID

import jwt
from pydantic import SecretStr

from app.core.errors import ApiError
from app.schemas.errors import ErrorCode

ALGORITHM = "HS256"


class TokenKind(StrEnum):
    """The token's audience, which keeps one kind from being accepted as the other."""

    ACCESS = "access"
    REFRESH = "refresh"


TOKEN_LIFETIMES = {TokenKind.ACCESS: timedelta(minutes=15), TokenKind.REFRESH: timedelta(days=90)}


@dataclass(frozen=True)
class TokenClaims:
    uid: UUID
    token_version: int
    session_id: UUID


def load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_token(claims: TokenClaims, kind: TokenKind, secret_key: SecretStr) -> str:
    payload = {
        "sub": str(claims.uid),
        "ver": claims.token_version,
        "sid": str(claims.session_id),
        "aud": kind.value,
        "exp": datetime.now(UTC) + TOKEN_LIFETIMES[kind],
    }
    return jwt.encode(payload, load_key(secret_key), ALGORITHM)


def decode_token(token: str, kind: TokenKind, secret_key: SecretStr) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            load_key(secret_key),
            algorithms=[ALGORITHM],
            audience=kind.value,
            options={"require": ["sub", "ver", "sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.INVALID_TOKEN, f"{kind} token is invalid or expired") from error
    return TokenClaims(UUID(payload["sub"]), payload["ver"], UUID(payload["sid"]))
