"""Puts concurrently produced results in protocol order, and derives the acks."""

import asyncio
from collections import deque
from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import dataclass

from app.schemas.live import AckMessage, DiscardMessage, SegmentMessage, ServerMessage
from app.services.live.failures import ProcessorUnavailableError
from app.services.live.segmenter import Clip
from app.services.live.utterance import Utterance

HEARTBEAT_SECONDS = 0.5
# Silence in a backlog is acknowledged in steps of this size, without waiting for a heartbeat.
ACK_STEP_CHUNKS = 50
MAX_CONSECUTIVE_REJECTIONS = 3
# Bounds the audio held for a client that ignores flow control.
MAX_PENDING_FINALS = 32

Send = Callable[[ServerMessage], Awaitable[None]]


@dataclass(frozen=True)
class PendingFinal:
    utterance: Utterance
    start_seq: int
    task: asyncio.Task[SegmentMessage | None]


class Sequencer:
    """Sends from current state and queues no messages, so a slow client only skips partials."""

    def __init__(self, send: Send) -> None:
        self._send = send
        self._pending_finals: deque[PendingFinal] = deque()
        self._state_changed = asyncio.Event()
        self._final_sent = asyncio.Event()
        self._released_seq = -1
        self._acked_seq = -1
        self._is_ack_requested = False
        self._next_heartbeat_time = 0.0
        self._is_input_finished = False
        self._sent_partial: SegmentMessage | None = None
        self._rejection_count = 0
        self.open_utterance: Utterance | None = None

    @property
    def has_pending_finals(self) -> bool:
        return bool(self._pending_finals)

    def notify_change(self) -> None:
        self._state_changed.set()

    def close_utterance(self, utterance: Utterance, clip: Clip) -> None:
        task = asyncio.create_task(utterance.produce_final(clip))
        task.add_done_callback(lambda _: self.notify_change())
        self._pending_finals.append(PendingFinal(utterance, clip.start_seq, task))
        self.open_utterance = None

    def release_audio(self, seq: int) -> None:
        """Record that no utterance closed from now on includes audio up to seq."""
        self._released_seq = seq
        if self._get_ack_seq() - self._acked_seq >= ACK_STEP_CHUNKS:
            self.request_ack()

    def request_ack(self) -> None:
        self._is_ack_requested = True
        self.notify_change()

    def finish_input(self) -> None:
        self._is_input_finished = True
        self.request_ack()

    async def wait_for_capacity(self) -> None:
        while len(self._pending_finals) >= MAX_PENDING_FINALS:
            self._final_sent.clear()
            await self._final_sent.wait()

    async def send_messages(self) -> None:
        """Return after the last ack of a finished input, or raise ProcessorUnavailableError."""
        loop = asyncio.get_running_loop()
        while True:
            self._state_changed.clear()
            while self._pending_finals and self._pending_finals[0].task.done():
                await self._send_next_final()
            await self._send_partial()
            is_finished = self._is_input_finished and not self._pending_finals
            if is_finished or self._is_ack_requested or loop.time() >= self._next_heartbeat_time:
                await self._send_ack()
            if is_finished:
                return
            with suppress(TimeoutError):
                async with asyncio.timeout_at(self._next_heartbeat_time):
                    await self._state_changed.wait()

    def cancel(self) -> None:
        for pending in self._pending_finals:
            pending.task.cancel()
            pending.utterance.cancel()
        if self.open_utterance is not None:
            self.open_utterance.cancel()

    async def _send_next_final(self) -> None:
        pending = self._pending_finals[0]
        final = pending.task.result()
        is_rejected = final is not None and not final.original_text
        self._rejection_count = self._rejection_count + 1 if is_rejected else 0
        if self._rejection_count >= MAX_CONSECUTIVE_REJECTIONS:
            raise ProcessorUnavailableError(f"{self._rejection_count} utterances were rejected")
        if final is not None:
            await self._send(final)
        elif self._sent_partial is not None:
            await self._send(DiscardMessage(type="discard", index=pending.utterance.index))
        self._sent_partial = None
        self._pending_finals.popleft()
        self._is_ack_requested = True
        self._final_sent.set()

    async def _send_partial(self) -> None:
        """Only the earliest unfinished utterance shows a partial."""
        pending = self._pending_finals
        utterance = pending[0].utterance if pending else self.open_utterance
        message = utterance.partial.message if utterance else None
        if message is not None and message is not self._sent_partial:
            self._sent_partial = message
            await self._send(message)

    async def _send_ack(self) -> None:
        self._is_ack_requested = False
        self._next_heartbeat_time = asyncio.get_running_loop().time() + HEARTBEAT_SECONDS
        self._acked_seq = self._get_ack_seq()
        await self._send(AckMessage(type="ack", seq=self._acked_seq))

    def _get_ack_seq(self) -> int:
        if self._pending_finals:
            return self._pending_finals[0].start_seq - 1
        return self._released_seq
