"""Typed messages over a WebSocket, with a timeout on every operation."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import TypeAdapter, ValidationError

from app.schemas.live import MAX_MESSAGE_LENGTH, ClientMessage, ServerMessage
from app.services.live.pipeline import InvalidMessageError

# RFC 6455, section 5.5.
MAX_CLOSE_REASON_BYTES = 123

_client_message_adapter: TypeAdapter[ClientMessage] = TypeAdapter(ClientMessage)


class LiveSocket:
    """Methods raise WebSocketDisconnect when the client is gone, and TimeoutError if it stalls."""

    def __init__(self, websocket: WebSocket, send_timeout_seconds: float) -> None:
        self._websocket = websocket
        self._send_timeout_seconds = send_timeout_seconds

    async def receive_message(self, timeout_seconds: float) -> ClientMessage:
        async with asyncio.timeout(timeout_seconds):
            event = await self._websocket.receive()
        if event["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(event["code"])
        return parse_message(event.get("text"))

    async def send_message(self, message: ServerMessage) -> None:
        text = message.model_dump_json()
        try:
            async with asyncio.timeout(self._send_timeout_seconds):
                await self._websocket.send_text(text)
        except RuntimeError:
            # Uvicorn closed the socket itself, after a ping timeout or an oversized frame.
            raise WebSocketDisconnect from None

    async def close(self, code: int, reason: str = "") -> None:
        """Send the close frame, unless the client is gone or has stopped reading."""
        reason = reason.encode()[:MAX_CLOSE_REASON_BYTES].decode(errors="ignore")
        with suppress(WebSocketDisconnect, RuntimeError, TimeoutError):
            async with asyncio.timeout(self._send_timeout_seconds):
                await self._websocket.close(code, reason)


def parse_message(text: str | None) -> ClientMessage:
    if text is None:
        raise InvalidMessageError("a message must be a text frame")
    if len(text) > MAX_MESSAGE_LENGTH:
        raise InvalidMessageError(f"a message must be at most {MAX_MESSAGE_LENGTH} characters")
    try:
        return _client_message_adapter.validate_json(text)
    except ValidationError as error:
        first_error = error.errors(include_input=False)[0]
        location = ".".join(map(str, first_error["loc"])) or "message"
        raise InvalidMessageError(f"{location}: {first_error['msg']}") from None
