"""Sends plain-text account mail over SMTP."""

import logging
from pathlib import Path
from typing import Literal

import aiofiles
from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from app.core.config import Settings
from app.core.errors import ApiError
from app.schemas.base import Lang
from app.schemas.errors import ErrorCode

TEMPLATE_DIRECTORY = Path(__file__).parents[1] / "mail_templates"
# Below the app's 15 s request timeout.
SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


TemplateName = Literal["reset_code", "platform_account"]


async def read_template(name: TemplateName, lang: Lang) -> tuple[str, str]:
    """Return the subject and the body, which a blank line separates in the file."""
    async with aiofiles.open(TEMPLATE_DIRECTORY / f"{name}.{lang}.txt", encoding="utf-8") as file:
        subject, _, body = (await file.read()).partition("\n\n")
    return subject, body


class Mailer:
    def __init__(self, settings: Settings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Tolka",
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    async def send_mail(
        self, email: str, template_name: TemplateName, lang: Lang, **values: str | int
    ) -> None:
        subject, body = await read_template(template_name, lang)
        message = MessageSchema(
            recipients=[NameEmail("", email)],
            subject=subject,
            body=body.format(**values),
            subtype=MessageType.plain,
        )
        try:
            await self._client.send_message(message)
        except (ConnectionErrors, SMTPException) as error:
            # ConnectionErrors describes the SMTP server; an SMTPException can quote the recipient.
            cause = error if isinstance(error, ConnectionErrors) else type(error).__name__
            logger.error("Cannot send account mail: %s", cause)
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the mail could not be sent") from error
