"""One HTTP route of a processor, and the mapping of its failures to ProcessorError."""

import asyncio
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from email.utils import parsedate_to_datetime
from functools import partial
from http import HTTPStatus

import aiohttp
from pydantic import SecretStr, ValidationError
from yarl import URL

from app.services.processors.errors import InvalidOutputError, ProcessorError

Body = aiohttp.FormData | aiohttp.Payload

_CLOSED_CONNECTION_ERRORS = (
    aiohttp.ServerDisconnectedError,
    aiohttp.ClientOSError,
    aiohttp.ClientConnectionResetError,
)
_MAX_RESENDS = 2


class Endpoint:
    def __init__(self, session: aiohttp.ClientSession, url: str, api_key: SecretStr) -> None:
        self._session = session
        self._url = URL(url)
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}

    @asynccontextmanager
    async def post(
        self, body: Body, timeout_seconds: float
    ) -> AsyncIterator[aiohttp.ClientResponse]:
        """Yield a response with status 200; failures while reading or parsing it are mapped too.

        The causes are not chained, because their messages can quote the response.
        """
        path = self._url.path
        try:
            async with asyncio.timeout(timeout_seconds), await self._send_request(body) as response:
                if response.status != HTTPStatus.OK:
                    raise ProcessorError(
                        f"{path} returned status {response.status}",
                        response.status,
                        parse_retry_after(response.headers.get("Retry-After", "")),
                    )
                yield response
        except TimeoutError:
            raise ProcessorError(f"{path} timed out after {timeout_seconds:g} s") from None
        except aiohttp.ClientError as error:
            raise ProcessorError(f"{path} failed with {type(error).__name__}") from None
        except ValidationError:
            raise InvalidOutputError(f"{path} returned a malformed response") from None

    async def _send_request(self, body: Body) -> aiohttp.ClientResponse:
        """Send again if the server closed the pooled connection before it answered.

        llama.cpp closes a connection after each stream without announcing it, and any server can
        close an idle one just as a request is sent.
        """
        send = partial(
            self._session.post,
            self._url,
            data=body,
            headers=self._headers,
            # Meeting content goes to the configured address only.
            allow_redirects=False,
        )
        for _ in range(_MAX_RESENDS):
            with suppress(*_CLOSED_CONNECTION_ERRORS):
                return await send()
        return await send()


def parse_retry_after(header: str) -> float | None:
    """Return the delay in seconds from a Retry-After header: a number or an HTTP date."""
    if header.replace(".", "", 1).isdecimal():
        return float(header)
    try:
        return max(0.0, parsedate_to_datetime(header).timestamp() - time.time())
    except ValueError:
        return None
