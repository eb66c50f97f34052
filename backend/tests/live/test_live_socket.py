"""The timeouts that keep a client that stops reading from blocking the server."""

import pytest

from app.schemas.live import AckMessage
from app.websockets.live_socket import LiveSocket
from tests.live.harness import wait_forever


class StalledWebSocket:
    def __init__(self):
        self.close_codes = []

    async def send_text(self, text):
        await wait_forever(text)

    async def close(self, code, reason):
        self.close_codes.append(code)
        await wait_forever(reason)


async def test_send_to_a_stalled_client_times_out():
    socket = LiveSocket(StalledWebSocket(), send_timeout_seconds=0.01)

    with pytest.raises(TimeoutError):
        await socket.send_message(AckMessage(type="ack", seq=0))


async def test_close_returns_although_the_client_is_stalled():
    websocket = StalledWebSocket()

    await LiveSocket(websocket, send_timeout_seconds=0.01).close(1001)

    assert websocket.close_codes == [1001]
