"""A processor that records its requests and gives the responses that a test queues."""

import asyncio
import json
from contextlib import asynccontextmanager

from aiohttp import web
from aiohttp.test_utils import RawTestServer

from app.core.processor_settings import ProcessorSettings


class StubProcessor:
    def __init__(self):
        self.url = ""
        self.requests = []
        self.headers = []
        self._handlers = []

    def queue_handler(self, handler):
        """Answer one request with `await handler(request)`. The last handler answers the rest."""
        self._handlers.append(handler)

    def queue_response(self, body="", status=200, headers=None):
        async def respond(request):
            return web.Response(text=body, status=status, headers=headers)

        self.queue_handler(respond)

    def queue_transcript(self, text):
        self.queue_response(json.dumps({"text": text}))

    def queue_completion(self, answer, finish_reason="stop"):
        content = answer if isinstance(answer, str) else json.dumps(answer)
        choice = {"message": {"content": content}, "finish_reason": finish_reason}
        self.queue_response(json.dumps({"choices": [choice]}))

    def queue_stream(self, *contents, finish_reason="stop"):
        events = [encode_event({"content": content}) for content in contents]
        self.queue_raw_stream(*events, encode_event({}, finish_reason) + b"data: [DONE]\n\n")

    def queue_raw_stream(self, *writes):
        async def respond(request):
            response = web.StreamResponse(headers={"Content-Type": "text/event-stream"})
            await response.prepare(request)
            for data in writes:
                await response.write(data)
                # Lets the client read each write separately.
                await asyncio.sleep(0.005)
            return response

        self.queue_handler(respond)

    def list_user_messages(self):
        return [request["messages"][1]["content"] for request in self.requests]

    async def handle_request(self, request):
        self.headers.append(request.headers)
        if request.content_type == "application/json":
            self.requests.append(await request.json())
        else:
            parts = await request.multipart()
            self.requests.append({part.name: bytes(await part.read()) async for part in parts})
        handler = self._handlers.pop(0) if len(self._handlers) > 1 else self._handlers[0]
        return await handler(request)


@asynccontextmanager
async def run_stub_processor():
    stub = StubProcessor()
    async with RawTestServer(stub.handle_request) as server:
        stub.url = str(server.make_url("/v1"))
        yield stub


def build_processor_settings(url, **overrides):
    """Every field is given, so that the environment has no effect."""
    fields = {name: field.default for name, field in ProcessorSettings.model_fields.items()}
    fields |= {
        "transcription_base_url": url,
        "transcription_model": "test-transcription",
        "chat_base_url": url,
        "translation_model": "test-translation",
        "summary_model": "test-summary",
    }
    return ProcessorSettings(**fields | overrides)


def encode_event(delta, finish_reason=None):
    chunk = {"choices": [{"delta": delta, "finish_reason": finish_reason}]}
    return f"data: {json.dumps(chunk, ensure_ascii=False)}\n\n".encode()
