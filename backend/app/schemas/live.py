"""Messages of WS /live."""

from typing import Annotated, Literal

from pydantic import Field

from app.schemas.base import CamelModel, Lang
from app.schemas.glossary import Glossary


class LanguagePair(CamelModel):
    source_lang: Lang
    target_lang: Lang


class StartMessage(LanguagePair):
    type: Literal["start"]
    next_segment_index: int = Field(ge=0)
    glossary: Glossary = Field(default_factory=list)


class AudioMessage(CamelModel):
    type: Literal["audio"]
    seq: int = Field(ge=0)
    pcm: str = Field(description="Base64 of 1,600 little-endian 16-bit samples at 16 kHz.")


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
