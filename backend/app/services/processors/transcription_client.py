"""Client of the OpenAI-compatible route POST /audio/transcriptions."""

import io
import wave

import aiohttp
from pydantic import BaseModel

from app.core.processor_settings import ProcessorSettings
from app.services.processors.endpoint import Endpoint

SAMPLE_RATE = 16_000
BYTES_PER_SAMPLE = 2
# 200 ms. Some processors reject audio of 100 ms or less.
MIN_PCM_BYTES = SAMPLE_RATE * BYTES_PER_SAMPLE // 5


class _Transcription(BaseModel):
    text: str


class TranscriptionClient:
    def __init__(self, session: aiohttp.ClientSession, settings: ProcessorSettings) -> None:
        self._settings = settings
        self._endpoint = Endpoint(
            session,
            f"{settings.transcription_base_url}/audio/transcriptions",
            settings.transcription_api_key,
        )

    async def transcribe_audio(self, pcm: bytes, prompt: str = "") -> str:
        """Return the processor's raw text for 16 kHz mono 16-bit `pcm`."""
        # No `language` field: Whisper would translate any other language into it.
        # `prompt` is sent even when empty: after an aborted request, whisper.cpp would otherwise
        # keep that request's prompt, which is another account's glossary.
        model = self._settings.transcription_model
        form = aiohttp.FormData({"model": model, "response_format": "json", "prompt": prompt})
        form.add_field("file", _encode_wav(pcm), filename="audio.wav", content_type="audio/wav")
        timeout_seconds = self._settings.transcription_timeout_seconds
        async with self._endpoint.post(form, timeout_seconds) as response:
            return _Transcription.model_validate_json(await response.read()).text


def _encode_wav(pcm: bytes) -> bytes:
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as wav:
        wav.setnchannels(1)
        wav.setsampwidth(BYTES_PER_SAMPLE)
        wav.setframerate(SAMPLE_RATE)
        wav.writeframes(pcm.ljust(MIN_PCM_BYTES, b"\0"))
    return buffer.getvalue()
