"""Decides whether a failed transcription is the fault of one utterance or of the processor."""

import asyncio
from collections.abc import Awaitable, Callable

from app.services.processors import ProcessorError

REJECTION_STATUSES = frozenset({400, 413, 415, 422})
RETRY_DELAY_SECONDS = 0.25


class UtteranceRejectedError(Exception):
    """The processor works, but not for this audio."""


class ProcessorUnavailableError(Exception):
    """The audio must stay unacknowledged, so that the app sends it again later."""


async def transcribe_with_retries(
    transcribe: Callable[[], Awaitable[str]],
    probe: Callable[[], Awaitable[object]],
    *,
    is_resumed: bool,
) -> str:
    """Return the transcript, or raise UtteranceRejectedError or ProcessorUnavailableError.

    A resumed connection cannot know how many rejections preceded it, so there a rejection also
    needs a successful probe. Otherwise each reconnect to a processor that rejects every request
    would lose further utterances.
    """
    try:
        return await _retry_server_errors(transcribe, probe)
    except UtteranceRejectedError:
        if is_resumed:
            await _check_processor(probe)
        raise


async def _retry_server_errors(
    transcribe: Callable[[], Awaitable[str]], probe: Callable[[], Awaitable[object]]
) -> str:
    """A 5xx rejects the utterance only if it occurs both before and after a successful probe.

    An earlier utterance's success would not do: it says nothing about an outage that began since.
    """
    if (text := await _attempt(transcribe)) is not None:
        return text
    await asyncio.sleep(RETRY_DELAY_SECONDS)
    if (text := await _attempt(transcribe)) is not None:
        return text
    await _check_processor(probe)
    if (text := await _attempt(transcribe)) is not None:
        return text
    raise UtteranceRejectedError("transcription failed repeatedly with a 5xx status")


async def _check_processor(probe: Callable[[], Awaitable[object]]) -> None:
    try:
        await probe()
    except ProcessorError as error:
        raise ProcessorUnavailableError(_describe_error(error)) from None


async def _attempt(transcribe: Callable[[], Awaitable[str]]) -> str | None:
    """Return None after a 5xx."""
    try:
        return await transcribe()
    except ProcessorError as error:
        if error.status in REJECTION_STATUSES:
            raise UtteranceRejectedError(_describe_error(error)) from None
        if error.status is None or error.status < 500:
            raise ProcessorUnavailableError(_describe_error(error)) from None
        return None


def _describe_error(error: ProcessorError) -> str:
    if error.status is None:
        return "transcription got no usable response"
    return f"transcription failed with status {error.status}"
