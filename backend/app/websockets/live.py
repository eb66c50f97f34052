"""WS /live: authentication, limits and close codes. docs/live-protocol.md has the protocol."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, WebSocket, WebSocketDisconnect, status

from app.core.errors import ApiError
from app.dependencies import LimiterDep, OptionalAccount
from app.schemas.errors import ErrorCode
from app.schemas.live import AudioMessage, ClientMessage, StartMessage
from app.services.live.audio_meter import AudioMeter, open_audio_meter
from app.services.live.failures import ProcessorUnavailableError
from app.services.live.partial_limits import PartialCooldown
from app.services.live.pipeline import InvalidMessageError, LiveServices, Pipeline
from app.services.live.voice_activity import load_voice_activity_model
from app.websockets.live_socket import LiveSocket

WS_4401_TOKEN_REJECTED = 4401
WS_4429_LIMIT_REACHED = 4429

logger = logging.getLogger(__name__)


@asynccontextmanager
async def manage_live_services(app: FastAPI) -> AsyncIterator[None]:
    """Runs inside the application's own lifespan, which provides app.state.services."""
    settings = app.state.services.settings
    app.state.live_services = LiveServices(
        settings=settings,
        processors=app.state.services.processors,
        voice_activity_model=load_voice_activity_model(),
        cooldown=PartialCooldown(settings.live_partial_cooldown_seconds),
    )
    yield


async def get_live_services(websocket: WebSocket) -> LiveServices:
    services: LiveServices = websocket.app.state.live_services
    return services


LiveServicesDep = Annotated[LiveServices, Depends(get_live_services)]

router = APIRouter(lifespan=manage_live_services)


@router.websocket("/live")
async def hold_live_connection(
    websocket: WebSocket, account: OptionalAccount, limiter: LimiterDep, services: LiveServicesDep
) -> None:
    # A client sees a close code only on an accepted socket.
    try:
        await websocket.accept()
    except OSError:
        return  # The client left during the handshake.
    socket = LiveSocket(websocket, services.settings.live_send_timeout_seconds)
    if account is None:
        await socket.close(WS_4401_TOKEN_REJECTED, ErrorCode.INVALID_TOKEN)
        return

    code, reason = status.WS_1000_NORMAL_CLOSURE, ""
    try:
        async with limiter.hold_connection(account), open_audio_meter(limiter, account) as meter:
            await relay_meeting(socket, services, meter)
    except* (WebSocketDisconnect, TimeoutError):
        code, reason = status.WS_1001_GOING_AWAY, "timeout"
    except* InvalidMessageError as errors:
        code, reason = status.WS_1008_POLICY_VIOLATION, str(errors.exceptions[0])
    except* ProcessorUnavailableError as errors:
        logger.warning("Closing a live connection: %s", errors.exceptions[0])
        code, reason = status.WS_1013_TRY_AGAIN_LATER, ErrorCode.PROCESSOR_UNAVAILABLE
    except* ApiError as errors:
        error = errors.exceptions[0]
        assert isinstance(error, ApiError)
        code, reason = WS_4429_LIMIT_REACHED, error.code
    await socket.close(code, reason)


async def relay_meeting(socket: LiveSocket, services: LiveServices, meter: AudioMeter) -> None:
    async def receive_messages() -> AsyncIterator[ClientMessage]:
        while True:
            message = await socket.receive_message(services.settings.live_idle_timeout_seconds)
            if isinstance(message, AudioMessage):
                await meter.count_chunk()
            yield message

    start = await socket.receive_message(services.settings.live_start_timeout_seconds)
    if not isinstance(start, StartMessage):
        raise InvalidMessageError(f"the first message must be start, got {start.type}")
    await Pipeline(services, start, socket.send_message).process_messages(receive_messages())
