"""The production API, with the additions that a browser and end-to-end tests need."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.core.config import Settings
from app.main import create_app
from dev.bearer_subprotocol import BearerSubprotocolMiddleware
from dev.inbox import Inbox, ReceivedMail

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_dev_app(settings: Settings, inbox: Inbox, *, uses_fake_processors: bool) -> FastAPI:
    app = create_app(settings)
    app.add_middleware(BearerSubprotocolMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )

    @app.get("/dev/status")
    async def get_status() -> dict[str, bool]:
        return {"usesFakeProcessors": uses_fake_processors}

    @app.get("/dev/mail")
    async def get_mails(to: str) -> list[ReceivedMail]:
        return inbox.get_mails(to)

    return app
