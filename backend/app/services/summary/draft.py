"""The summary as the model writes it, and its check against the transcript."""

import math
from collections.abc import Sequence
from typing import Annotated

from pydantic import AfterValidator, ConfigDict

from app.schemas.base import CamelModel
from app.schemas.summary import (
    MAX_SUMMARY_TEXT_LENGTH,
    ActionItem,
    SummaryContent,
    SummarySegment,
    Topic,
)
from app.services.text.normalization import fold_text, normalize_text


def _normalize_summary_text(text: str) -> str:
    text = normalize_text(text)
    # Not a max_length constraint, which some providers reject in a strict schema.
    if len(text) > MAX_SUMMARY_TEXT_LENGTH:
        raise ValueError(f"text is longer than {MAX_SUMMARY_TEXT_LENGTH} characters")
    return text


NormalizedText = Annotated[str, AfterValidator(_normalize_summary_text)]


class DraftModel(CamelModel):
    # A strict JSON schema must forbid other fields, but validation can ignore them.
    model_config = ConfigDict(json_schema_extra={"additionalProperties": False})


class DraftTopic(DraftModel):
    title: NormalizedText
    points: list[NormalizedText]
    segment_index: int | None


class DraftActionItem(DraftModel):
    text: NormalizedText
    owner_quote: str | None
    owner: NormalizedText | None
    due_date_quote: str | None
    due_date: NormalizedText | None
    segment_index: int | None


class Draft(DraftModel):
    topics: list[DraftTopic]
    action_items: list[DraftActionItem]


Note = DraftTopic | DraftActionItem


def list_notes(drafts: Sequence[Draft]) -> list[Note]:
    notes: list[Note] = []
    for draft in drafts:
        notes += [*draft.topics, *draft.action_items]
    return notes


def join_drafts(drafts: Sequence[Draft]) -> Draft:
    """Combine drafts about different subjects, in meeting order."""
    if len(drafts) == 1:
        return drafts[0]
    notes = sorted(
        list_notes(drafts),
        key=lambda note: math.inf if note.segment_index is None else note.segment_index,
    )
    return Draft(
        topics=[note for note in notes if isinstance(note, DraftTopic)],
        action_items=[note for note in notes if isinstance(note, DraftActionItem)],
    )


def verify_draft(draft: Draft, segments: Sequence[SummarySegment]) -> SummaryContent:
    """Drop empty entries, references to missing segments, and owners and dates never said."""
    indexes = {segment.index for segment in segments}
    folded_transcript = "".join(fold_text(segment.original_text) for segment in segments)

    def verify_index(index: int | None) -> int | None:
        return index if index in indexes else None

    def verify_value(value: str | None, quote: str | None) -> str | None:
        folded_quote = fold_text(quote or value or "")
        return value if value and folded_quote and folded_quote in folded_transcript else None

    topics = [
        Topic(
            title=topic.title,
            points=[point for point in topic.points if point],
            segment_index=verify_index(topic.segment_index),
        )
        for topic in draft.topics
        if topic.title and any(topic.points)
    ]
    action_items = [
        ActionItem(
            text=item.text,
            owner=verify_value(item.owner, item.owner_quote),
            due_date=verify_value(item.due_date, item.due_date_quote),
            segment_index=verify_index(item.segment_index),
        )
        for item in draft.action_items
        if item.text
    ]
    return SummaryContent(topics=topics, action_items=action_items)
