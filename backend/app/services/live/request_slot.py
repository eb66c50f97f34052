"""Schedules one utterance's requests to one processor route."""

import asyncio
from collections.abc import Callable, Coroutine
from typing import Generic, TypeVar

Input = TypeVar("Input")


class RequestSlot(Generic[Input]):
    """Runs one request at a time, so a final queues behind at most one partial's request."""

    def __init__(self, send_request: Callable[[Input], Coroutine[None, None, str]]) -> None:
        self._send_request = send_request
        self._input: Input | None = None
        self._task: asyncio.Task[str] | None = None
        self._waiting_input: Input | None = None

    def submit(self, value: Input) -> None:
        """Request value once the slot is free, unless a later call replaces it first."""
        self._waiting_input = value
        self._start_waiting()

    async def resolve(self, value: Input) -> str:
        """Return the result for value: reuse its request, or cancel the current one and send it."""
        self.drop_waiting()
        return await (self._find_reusable_task(value) or self._start(value))

    def drop_waiting(self) -> None:
        self._waiting_input = None

    def cancel(self) -> None:
        """Also releases the inputs: audio must not wait for the cyclic garbage collector."""
        if self._task is not None:
            self._task.cancel()
        self._task = self._input = self._waiting_input = None

    def _find_reusable_task(self, value: Input) -> asyncio.Task[str] | None:
        task = self._task
        if task is None or value != self._input:
            return None
        has_failed = task.done() and (task.cancelled() or task.exception() is not None)
        return None if has_failed else task

    def _start_waiting(self) -> None:
        if self._waiting_input is None or (self._task is not None and not self._task.done()):
            return
        value, self._waiting_input = self._waiting_input, None
        if self._find_reusable_task(value) is None:
            self._start(value)

    def _start(self, value: Input) -> asyncio.Task[str]:
        self.cancel()
        self._input = value
        self._task = asyncio.create_task(self._send_request(value))
        self._task.add_done_callback(self._handle_done)
        return self._task

    def _handle_done(self, task: asyncio.Task[str]) -> None:
        # Marks the exception as retrieved: only resolve() reports a failure.
        if not task.cancelled():
            task.exception()
        self._start_waiting()
