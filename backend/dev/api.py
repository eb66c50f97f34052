"""The production API, with the additions that a browser and end-to-end tests need."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.core.config import Settings
from app.main import create_app
from app.schemas.auth import Email, Provider
from app.schemas.base import CamelModel
from dev.bearer_subprotocol import BearerSubprotocolMiddleware
from dev.environment import DevEnvironment
from dev.identity_provider import FakeIdentityProvider
from dev.inbox import Inbox, ReceivedMail

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


class IdentityTokenRequest(CamelModel):
    provider: Provider
    email: Email


@asynccontextmanager
async def open_dev_app(settings: Settings, environment: DevEnvironment) -> AsyncIterator[FastAPI]:
    """Start the inbox and the fake identity provider, and yield an app that uses them."""
    inbox = Inbox()
    identity_provider = FakeIdentityProvider()
    async with AsyncExitStack() as stack:
        settings = await stack.enter_async_context(identity_provider.serve(settings))
        if environment.uses_inbox:
            settings = await stack.enter_async_context(inbox.serve(settings))

        app = create_app(settings)
        app.include_router(create_dev_router(environment, inbox, identity_provider))
        app.add_middleware(BearerSubprotocolMiddleware)
        app.add_middleware(
            CORSMiddleware,
            allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Retry-After"],
        )
        yield app


def create_dev_router(
    environment: DevEnvironment, inbox: Inbox, identity_provider: FakeIdentityProvider
) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/status")
    async def get_status() -> dict[str, bool]:
        return {"usesFakeProcessors": environment.uses_fake_processors}

    @router.get("/mail")
    async def get_mails(to: str) -> list[ReceivedMail]:
        return inbox.get_mails(to)

    @router.post("/identity-token")
    async def issue_identity_token(request: IdentityTokenRequest) -> dict[str, str]:
        return {"identityToken": identity_provider.issue_token(request.provider, request.email)}

    return router
