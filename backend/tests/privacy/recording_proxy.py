"""A TCP proxy that records the traffic to and from a database server."""

import asyncio
from contextlib import asynccontextmanager, suppress

from sqlalchemy import make_url


@asynccontextmanager
async def record_traffic(url, default_port, streams):
    """Yield `url` with the proxy's address. Each direction of a connection adds to `streams`."""
    target = make_url(url)

    async def forward_stream(reader, writer):
        streams.append(recording := bytearray())
        with suppress(ConnectionError):
            while data := await reader.read(65536):
                recording += data
                writer.write(data)
        writer.close()

    async def handle_connection(client_reader, client_writer):
        reader, writer = await asyncio.open_connection(target.host, target.port or default_port)
        await asyncio.gather(
            forward_stream(client_reader, writer), forward_stream(reader, client_writer)
        )

    async with await asyncio.start_server(handle_connection, "127.0.0.1", 0) as server:
        host, port = server.sockets[0].getsockname()
        yield target.set(host=host, port=port).render_as_string(hide_password=False)
