"""Password reset by a code sent to the account's address."""

from app.core.errors import ApiError
from app.models import Account
from app.schemas.base import Lang
from app.schemas.errors import ErrorCode
from app.services.accounts import AccountService
from app.services.mail import Mailer
from app.services.reset_codes import RESET_CODE_LIFETIME_MINUTES, ResetCodeStore


class PasswordResetService:
    def __init__(self, accounts: AccountService, codes: ResetCodeStore, mailer: Mailer) -> None:
        self._accounts = accounts
        self._codes = codes
        self._mailer = mailer

    async def send_code(self, email: str, lang: Lang) -> None:
        """An unknown address gets no mail, and a platform account is told how it signs in."""
        account = await self._accounts.find_by_email(email)
        if account is None:
            return
        if account.provider_subject is not None:
            provider = account.provider_subject.partition(":")[0].capitalize()
            await self._mailer.send_mail(email, "platform_account", lang, provider=provider)
            return
        code = await self._codes.issue_code(account.uid)
        await self._mailer.send_mail(
            email, "reset_code", lang, code=code, minutes=RESET_CODE_LIFETIME_MINUTES
        )

    async def reset_password(self, email: str, code: str, password: str) -> Account:
        account = await self._accounts.find_by_email(email)
        if account is None or not await self._codes.redeem_code(account.uid, code):
            raise ApiError(ErrorCode.INVALID_RESET_CODE, "code is wrong, used or expired")
        return await self._accounts.reset_password(account.uid, password)
