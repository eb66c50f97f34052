"""The API's application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from app.core.config import Settings
from app.core.error_handling import add_error_handling
from app.core.errors import declare_errors
from app.core.logging import suppress_message_logging
from app.core.openapi import get_operation_id
from app.dependencies import open_services
from app.routers import account, auth, health, limits, summary, translate
from app.schemas.errors import ErrorCode
from app.websockets import live

KIB = 1024
MAX_AUTH_BODY_SIZE = 16 * KIB
MAX_TRANSLATE_BODY_SIZE = 1024 * KIB
MAX_SUMMARY_BODY_SIZE = 4096 * KIB


def create_app(settings: Settings | None = None) -> FastAPI:
    """Without `settings`, start-up reads them from the environment and fails if one is invalid."""

    @asynccontextmanager
    async def manage_services(app: FastAPI) -> AsyncIterator[None]:
        async with open_services(settings or Settings()) as app.state.services:
            yield

    app = FastAPI(
        title="Tolka",
        description="Accounts, and the relay to speech and language processors.",
        lifespan=manage_services,
        responses=declare_errors(
            ErrorCode.INVALID_REQUEST, ErrorCode.REQUEST_TOO_LARGE, ErrorCode.SERVICE_UNAVAILABLE
        ),
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        # The document is the committed openapi.json.
        openapi_url=None,
        # Starlette spools an uploaded file to disk, and no route takes one.
        form_limits={"max_files": 0},
        # These OpenTelemetry records include rejected input and exception messages.
        telemetry={"logs": False},
    )
    add_error_handling(app)
    suppress_message_logging()

    app.include_router(auth.router, max_body_size=MAX_AUTH_BODY_SIZE)
    app.include_router(account.router, max_body_size=MAX_AUTH_BODY_SIZE)
    app.include_router(limits.router)
    app.include_router(health.router)
    app.include_router(summary.router, max_body_size=MAX_SUMMARY_BODY_SIZE)
    app.include_router(translate.router, max_body_size=MAX_TRANSLATE_BODY_SIZE)
    app.include_router(live.router)
    return app
