"""Requests and response of POST /summary and POST /summary/translation."""

from pydantic import Field

from app.schemas.base import CamelModel, Lang
from app.schemas.glossary import Glossary
from app.schemas.translation import MAX_SEGMENT_TEXT_LENGTH

MAX_SUMMARY_SEGMENTS = 20_000


class SummarySegment(CamelModel):
    index: int = Field(ge=0)
    original_text: str = Field(max_length=MAX_SEGMENT_TEXT_LENGTH)


class Topic(CamelModel):
    title: str
    points: list[str]
    segment_index: int | None = Field(description="The segment where the topic starts.")


class ActionItem(CamelModel):
    text: str
    owner: str | None = Field(description="Null unless it was said.")
    due_date: str | None = Field(description="In the speaker's words; null unless it was said.")
    segment_index: int | None = Field(description="The segment where it was agreed.")


class SummaryContent(CamelModel):
    topics: list[Topic]
    action_items: list[ActionItem]


class SummaryRequest(CamelModel):
    summary_lang: Lang
    segments: list[SummarySegment] = Field(min_length=1, max_length=MAX_SUMMARY_SEGMENTS)
    glossary: Glossary = Field(default_factory=list)


class SummaryTranslationRequest(CamelModel):
    """The response keeps the topics, points and action items of `summary`, in order."""

    summary_lang: Lang
    summary: SummaryContent
    glossary: Glossary = Field(default_factory=list)


class SummaryResponse(SummaryContent):
    model: str
