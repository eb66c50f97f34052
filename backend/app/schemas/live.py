"""Messages of WS /live."""

from base64 import b64decode
from typing import Annotated, Literal, Self

from pydantic import BeforeValidator, Field, WithJsonSchema, model_validator

from app.schemas.base import CamelModel, Lang
from app.schemas.glossary import Glossary

SAMPLE_RATE = 16_000
CHUNK_MS = 100
CHUNK_SAMPLES = SAMPLE_RATE * CHUNK_MS // 1000
CHUNK_BYTES = CHUNK_SAMPLES * 2
# 24 hours of chunks; a meeting lasts at most 3.
MAX_SEQ = 864_000
# Above a start message with a full glossary.
MAX_MESSAGE_LENGTH = 65_536


def decode_chunk(encoded: object) -> bytes:
    if not isinstance(encoded, str):
        raise ValueError("must be a base64 string")
    try:
        pcm = b64decode(encoded, validate=True)
    except ValueError:
        raise ValueError("must be valid base64") from None
    if len(pcm) != CHUNK_BYTES:
        raise ValueError(f"must decode to {CHUNK_BYTES} bytes, got {len(pcm)}")
    return pcm


Pcm = Annotated[bytes, BeforeValidator(decode_chunk), WithJsonSchema({"type": "string"})]


class LanguagePair(CamelModel):
    source_lang: Lang
    target_lang: Lang

    @model_validator(mode="after")
    def reject_equal_languages(self) -> Self:
        if self.source_lang == self.target_lang:
            raise ValueError("sourceLang and targetLang must differ")
        return self


class StartMessage(LanguagePair):
    type: Literal["start"]
    next_segment_index: int = Field(ge=0, le=MAX_SEQ, strict=True)
    glossary: Glossary = Field(default_factory=list)


class AudioMessage(CamelModel):
    type: Literal["audio"]
    seq: int = Field(ge=0, le=MAX_SEQ, strict=True)
    pcm: Pcm = Field(description="Base64 of 1,600 little-endian 16-bit samples at 16 kHz.")


class SwapMessage(LanguagePair):
    type: Literal["swap"]


class PauseMessage(CamelModel):
    type: Literal["pause"]


class EndMessage(CamelModel):
    type: Literal["end"]


class SegmentMessage(CamelModel):
    type: Literal["segment"]
    index: int
    start_ms: int
    end_ms: int
    spoken_lang: Lang | None
    target_lang: Lang
    original_text: str
    translated_text: str
    is_final: bool


class DiscardMessage(CamelModel):
    type: Literal["discard"]
    index: int


class AckMessage(CamelModel):
    type: Literal["ack"]
    seq: int


ClientMessage = Annotated[
    StartMessage | AudioMessage | SwapMessage | PauseMessage | EndMessage,
    Field(discriminator="type"),
]
ServerMessage = Annotated[SegmentMessage | DiscardMessage | AckMessage, Field(discriminator="type")]
