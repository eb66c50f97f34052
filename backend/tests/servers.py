"""Runs servers on ephemeral loopback ports."""

import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

from app.core.uvicorn_options import UVICORN_OPTIONS


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_until(condition, timeout_seconds=30):
    async with asyncio.timeout(timeout_seconds):
        while not condition():  # noqa: ASYNC110 (the conditions have no event to wait on)
            await asyncio.sleep(0.01)


@asynccontextmanager
async def serve_app(app):
    """Serve `app` in the running event loop with the production options, and yield its address."""
    options = UVICORN_OPTIONS | {"timeout_graceful_shutdown": 2}
    server = uvicorn.Server(uvicorn.Config(app, port=0, log_config=None, **options))
    serving = asyncio.create_task(server.serve())
    try:
        await wait_until(lambda: server.started or serving.done())
        yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await serving
