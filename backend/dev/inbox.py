"""An SMTP server that keeps the mail it receives in memory."""

import asyncio
import email
import email.policy
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP, Envelope, Session
from pydantic import BaseModel

from app.core.config import Settings


class ReceivedMail(BaseModel):
    to: str
    subject: str
    body: str


class Inbox:
    def __init__(self) -> None:
        self._mails: list[ReceivedMail] = []

    def get_mails(self, recipient: str) -> list[ReceivedMail]:
        """Return the mails from oldest to newest."""
        return [mail for mail in self._mails if mail.to == recipient.lower()]

    @asynccontextmanager
    async def serve(self, settings: Settings) -> AsyncIterator[Settings]:
        """Listen on a free loopback port, and yield a copy of `settings` that sends mail there."""
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", 0
        )
        async with server:
            host, port = server.sockets[0].getsockname()
            yield settings.model_copy(
                update={
                    "smtp_host": host,
                    "smtp_port": port,
                    "smtp_security": "none",
                    "smtp_username": "",
                }
            )

    async def handle_DATA(  # noqa: N802 (aiosmtpd's name for this hook)
        self, server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        text_part = message.get_body(["plain"])
        mail = ReceivedMail(
            to=envelope.rcpt_tos[0],
            subject=message["Subject"],
            body=text_part.get_content() if text_part else "",
        )
        self._mails.append(mail)
        print(f"Mail to {mail.to}: {mail.subject}\n\n{mail.body}", flush=True)
        return "250 OK"
