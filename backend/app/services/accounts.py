"""Creates, finds, changes and deletes accounts. `email` and `password` are already normalised."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, update

from app.core.errors import ApiError
from app.db.engine import Database
from app.models import Account
from app.schemas.errors import ErrorCode
from app.services.identity_tokens import PlatformIdentity
from app.services.passwords import hash_password, verify_password


class AccountService:
    def __init__(self, database: Database) -> None:
        self._database = database

    async def find_by_email(self, email: str) -> Account | None:
        return await self._find_account(col(Account.email) == email)

    async def find_by_uid(self, uid: UUID) -> Account | None:
        return await self._find_account(col(Account.uid) == uid)

    async def create_password_account(self, email: str, password: str) -> Account:
        account = Account(email=email, password_hash=await hash_password(password))
        if not await self._insert_if_unique(account):
            raise ApiError(ErrorCode.EMAIL_TAKEN, "email already has an account")
        return account

    async def verify_credentials(self, email: str, password: str) -> Account:
        account = await self.find_by_email(email)
        is_correct = await verify_password(password, account.password_hash if account else None)
        if account is None or not is_correct:
            raise ApiError(ErrorCode.WRONG_PASSWORD, "Wrong password")
        return account

    async def find_or_create_platform_account(self, identity: PlatformIdentity) -> Account:
        """Match on the provider's subject only: an equal address never links two accounts."""
        if identity.email is not None:
            await self._insert_if_unique(
                Account(email=identity.email, provider_subject=identity.provider_subject)
            )
        account = await self._find_account(
            col(Account.provider_subject) == identity.provider_subject
        )
        if account is not None:
            return account

        if identity.email is None:
            raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, "identityToken has no verified email")
        other_account = await self.find_by_email(identity.email)
        if other_account is not None and other_account.password_hash is not None:
            raise ApiError(ErrorCode.PASSWORD_ACCOUNT_EXISTS, "email has a password account")
        raise ApiError(ErrorCode.EMAIL_TAKEN, "email has an account with another platform sign-in")

    async def reset_password(self, uid: UUID, password: str) -> Account:
        """Set the password and invalidate every earlier token of the account."""
        password_hash = await hash_password(password)
        statement = (
            update(Account)
            .where(col(Account.uid) == uid)
            .values(password_hash=password_hash, token_version=Account.token_version + 1)
            .returning(Account)
        )
        async with self._database.begin() as transaction:
            account = await transaction.scalar(statement)
        if account is None:
            raise ApiError(ErrorCode.INVALID_RESET_CODE, "the code's account has been deleted")
        return account

    async def delete_account(self, uid: UUID) -> None:
        async with self._database.begin() as transaction:
            await transaction.exec(delete(Account).where(col(Account.uid) == uid))

    async def _find_account(self, condition: ColumnElement[bool]) -> Account | None:
        async with self._database.begin() as transaction:
            return (await transaction.exec(select(Account).where(condition))).first()

    async def _insert_if_unique(self, account: Account) -> bool:
        """Return False if the account's email or provider_subject is taken."""
        statement = (
            insert(Account)
            .values(account.model_dump())
            .on_conflict_do_nothing()
            .returning(col(Account.uid))
        )
        async with self._database.begin() as transaction:
            return await transaction.scalar(statement) is not None
