"""Client of the OpenAI-compatible route POST /chat/completions."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

import aiohttp
from pydantic import BaseModel, Field
from pydantic_core import to_json

from app.core.processor_settings import ProcessorSettings
from app.services.processors.endpoint import Endpoint
from app.services.processors.errors import InvalidOutputError
from app.services.processors.reasoning import strip_reasoning

# Servers name a complete answer differently (stop, eos, end_turn), but agree on these.
_INCOMPLETE_FINISH_REASONS = {None, "length", "content_filter", "error", "abort", "tool_calls"}


@dataclass(frozen=True)
class ChatRequest:
    model: str
    system_prompt: str
    user_message: str
    max_answer_tokens: int
    timeout_seconds: float


class _Message(BaseModel):
    content: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class _ChunkChoice(BaseModel):
    delta: _Message | None = None
    finish_reason: str | None = None


class _Chunk(BaseModel):
    # Absent or empty in usage and error chunks.
    choices: list[_ChunkChoice] | None = None


class ChatClient:
    """Both methods return a complete answer without reasoning, or raise ProcessorError."""

    def __init__(self, session: aiohttp.ClientSession, settings: ProcessorSettings) -> None:
        self._settings = settings
        self._endpoint = Endpoint(
            session, f"{settings.chat_base_url}/chat/completions", settings.chat_api_key
        )

    async def stream_text(self, request: ChatRequest, on_progress: Callable[[str], None]) -> str:
        """Stream the answer, passing all of it so far to `on_progress` whenever more arrives."""
        body = self._build_body(request, stream=True)
        content, finish_reason, incomplete_line = "", None, b""
        async with self._endpoint.post(body, request.timeout_seconds) as response:
            async for data in response.content.iter_any():
                *lines, incomplete_line = (incomplete_line + data).split(b"\n")
                previous_length = len(content)
                for choice in _parse_event_lines(lines):
                    if choice.delta and choice.delta.content:
                        content += choice.delta.content
                    finish_reason = choice.finish_reason or finish_reason
                if len(content) > previous_length and not finish_reason:
                    on_progress(strip_reasoning(content))
        _check_finish_reason(finish_reason)
        return strip_reasoning(content)

    async def generate_json(
        self, request: ChatRequest, schema_name: str, schema: dict[str, Any]
    ) -> str:
        """Return JSON text that the caller must validate: not every server enforces `schema`."""
        json_schema = {"name": schema_name, "strict": True, "schema": schema}
        body = self._build_body(
            request, response_format={"type": "json_schema", "json_schema": json_schema}
        )
        async with self._endpoint.post(body, request.timeout_seconds) as response:
            choice = _Completion.model_validate_json(await response.read()).choices[0]
        _check_finish_reason(choice.finish_reason)
        answer = strip_reasoning(choice.message.content or "")
        return answer.removeprefix("```json").strip("`")

    def _build_body(self, request: ChatRequest, **options: object) -> aiohttp.Payload:
        # No `temperature` field: reasoning models reject it.
        body = {
            "model": request.model,
            "messages": [
                {"role": "system", "content": request.system_prompt},
                {"role": "user", "content": request.user_message},
            ],
            "max_completion_tokens": (
                request.max_answer_tokens + self._settings.chat_reasoning_tokens
            ),
            **options,
        }
        if self._settings.chat_accepts_store_field:
            body["store"] = False
        return aiohttp.BytesPayload(to_json(body), content_type="application/json")


def _parse_event_lines(lines: list[bytes]) -> list[_ChunkChoice]:
    """Return the choices in the `data` lines of a server-sent event stream."""
    choices: list[_ChunkChoice] = []
    for line in lines:
        if line.startswith(b"data:") and (data := line[5:].strip()) not in (b"", b"[DONE]"):
            choices += _Chunk.model_validate_json(data).choices or []
    return choices


def _check_finish_reason(finish_reason: str | None) -> None:
    if finish_reason in _INCOMPLETE_FINISH_REASONS:
        raise InvalidOutputError(f"the answer is incomplete: finish_reason is {finish_reason}")
