"""Request and response of POST /translate."""

from pydantic import Field

from app.schemas.base import CamelModel, Lang
from app.schemas.glossary import Glossary

MAX_SEGMENT_TEXT_LENGTH = 2000
MAX_TRANSLATION_ITEMS = 20


class TranslationItem(CamelModel):
    text: str = Field(min_length=1, max_length=MAX_SEGMENT_TEXT_LENGTH)
    target_lang: Lang
    context: str = Field(
        default="", max_length=MAX_SEGMENT_TEXT_LENGTH, description="The preceding sentences."
    )


class TranslateRequest(CamelModel):
    items: list[TranslationItem] = Field(min_length=1, max_length=MAX_TRANSLATION_ITEMS)
    glossary: Glossary = Field(default_factory=list)


class TranslateResponse(CamelModel):
    translations: list[str] = Field(description="One per item; empty where that item failed.")
