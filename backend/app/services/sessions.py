"""Sign-in sessions. A session is one sign-in on one phone, and all tokens refreshed from it."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, exists, select

from app.core.errors import ApiError
from app.db.engine import Database
from app.models import Account, RevokedSession
from app.schemas.auth import TokenResponse
from app.schemas.errors import ErrorCode
from app.services.tokens import TOKEN_LIFETIMES, TokenClaims, TokenKind, decode_token, encode_token


@dataclass(frozen=True)
class SignedInAccount:
    uid: UUID
    email: str
    session_id: UUID


class SessionService:
    def __init__(self, database: Database, secret_key: SecretStr) -> None:
        self._database = database
        self._secret_key = secret_key

    def start_session(self, account: Account) -> TokenResponse:
        return self._issue_tokens(TokenClaims(account.uid, account.token_version, uuid4()))

    async def verify_access_token(self, access_token: str) -> SignedInAccount:
        claims = decode_token(access_token, TokenKind.ACCESS, self._secret_key)
        account = await self._get_account(claims)
        return SignedInAccount(account.uid, account.email, claims.session_id)

    async def refresh_session(self, refresh_token: str) -> TokenResponse:
        """`refresh_token` stays valid, so a response lost on the network signs nobody out."""
        claims = decode_token(refresh_token, TokenKind.REFRESH, self._secret_key)
        await self._get_account(claims)
        return self._issue_tokens(claims)

    async def end_session(self, refresh_token: str) -> None:
        """Revoke every token of the session. An invalid token is no error (RFC 7009)."""
        with suppress(ApiError):
            claims = decode_token(refresh_token, TokenKind.REFRESH, self._secret_key)
            await self._revoke_session(claims.session_id)

    async def _revoke_session(self, session_id: UUID) -> None:
        now = datetime.now(UTC)
        expires_at = now + TOKEN_LIFETIMES[TokenKind.REFRESH]
        async with self._database.begin() as transaction:
            await transaction.exec(
                delete(RevokedSession).where(col(RevokedSession.expires_at) < now)
            )
            await transaction.exec(
                insert(RevokedSession)
                .values(session_id=session_id, expires_at=expires_at)
                .on_conflict_do_nothing()
            )

    async def _get_account(self, claims: TokenClaims) -> Account:
        query = select(Account).where(
            Account.uid == claims.uid,
            Account.token_version == claims.token_version,
            ~exists().where(col(RevokedSession.session_id) == claims.session_id),
        )
        async with self._database.begin() as transaction:
            account = (await transaction.exec(query)).first()
        if account is None:
            raise ApiError(ErrorCode.INVALID_TOKEN, "token has been revoked")
        return account

    def _issue_tokens(self, claims: TokenClaims) -> TokenResponse:
        return TokenResponse(
            access_token=encode_token(claims, TokenKind.ACCESS, self._secret_key),
            refresh_token=encode_token(claims, TokenKind.REFRESH, self._secret_key),
            token_type="bearer",
        )
