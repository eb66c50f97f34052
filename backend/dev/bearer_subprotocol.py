"""Lets a browser, which cannot set a socket's headers, send its token as a subprotocol."""

from starlette.types import ASGIApp, Message, Receive, Scope, Send

SUBPROTOCOL = "bearer"


class BearerSubprotocolMiddleware:
    """Turns the subprotocols `["bearer", token]` into an Authorization header."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        subprotocols = scope.get("subprotocols", [])
        if len(subprotocols) != 2 or subprotocols[0] != SUBPROTOCOL:
            await self.app(scope, receive, send)
            return

        async def send_with_subprotocol(message: Message) -> None:
            # A browser fails the connection unless the server selects an offered subprotocol.
            if message["type"] == "websocket.accept":
                message = {**message, "subprotocol": SUBPROTOCOL}
            await send(message)

        header = (b"authorization", f"Bearer {subprotocols[1]}".encode())
        scope = {**scope, "headers": [*scope["headers"], header]}
        await self.app(scope, receive, send_with_subprotocol)
