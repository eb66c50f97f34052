"""Requests and response of POST /summary and POST /summary/translation."""

from typing import Annotated

from pydantic import Field, StrictInt, StringConstraints, field_validator

from app.schemas.base import CamelModel, Lang
from app.schemas.glossary import Glossary
from app.schemas.translation import MAX_SEGMENT_TEXT_LENGTH

MAX_SUMMARY_SEGMENTS = 20_000
MAX_SUMMARY_TEXTS = 1000
MAX_SUMMARY_TEXT_LENGTH = 2000

SummaryText = Annotated[str, StringConstraints(max_length=MAX_SUMMARY_TEXT_LENGTH)]


class SummarySegment(CamelModel):
    index: StrictInt = Field(ge=0)
    original_text: str = Field(max_length=MAX_SEGMENT_TEXT_LENGTH)


class Topic(CamelModel):
    title: SummaryText
    points: list[SummaryText]
    segment_index: StrictInt | None = Field(description="The segment where the topic starts.")


class ActionItem(CamelModel):
    text: SummaryText
    owner: SummaryText | None = Field(description="Null unless it was said.")
    due_date: SummaryText | None = Field(
        description="In the speaker's words; null unless it was said."
    )
    segment_index: StrictInt | None = Field(description="The segment where it was agreed.")


class SummaryContent(CamelModel):
    topics: list[Topic]
    action_items: list[ActionItem]

    def list_texts(self) -> list[str]:
        texts = [text for topic in self.topics for text in (topic.title, *topic.points)]
        for item in self.action_items:
            texts += [text for text in (item.text, item.owner, item.due_date) if text]
        return texts


class SummaryRequest(CamelModel):
    summary_lang: Lang
    segments: list[SummarySegment] = Field(min_length=1, max_length=MAX_SUMMARY_SEGMENTS)
    glossary: Glossary = Field(default_factory=list)

    @field_validator("segments")
    @classmethod
    def reject_empty_transcript(cls, segments: list[SummarySegment]) -> list[SummarySegment]:
        if not any(segment.original_text.strip() for segment in segments):
            raise ValueError("every originalText is empty")
        return segments


class SummaryTranslationRequest(CamelModel):
    """The response keeps the topics, points and action items of `summary`, in order."""

    summary_lang: Lang
    summary: SummaryContent
    glossary: Glossary = Field(default_factory=list)

    @field_validator("summary")
    @classmethod
    def check_summary_size(cls, summary: SummaryContent) -> SummaryContent:
        if len(summary.list_texts()) > MAX_SUMMARY_TEXTS:
            raise ValueError(f"summary has more than {MAX_SUMMARY_TEXTS} texts")
        return summary


class SummaryResponse(SummaryContent):
    model: str
