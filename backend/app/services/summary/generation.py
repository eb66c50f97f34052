"""A summary of a whole meeting by map-reduce, with every request inside the input budget."""

import math
from collections.abc import Sequence

from app.schemas.summary import SummaryRequest, SummaryResponse, SummarySegment
from app.services.processors import InvalidOutputError, Processors
from app.services.summary.chunking import pack_lines, split_text
from app.services.summary.draft import Draft, Note, join_drafts, list_notes, verify_draft
from app.services.summary.grouping import format_headings, group_notes
from app.services.summary.model import SummaryModel, run_concurrently
from app.services.summary.prompts import MERGE_PROMPT, SUMMARIZE_PROMPT
from app.services.text.normalization import normalize_text
from app.services.text.prompts import estimate_tokens

# Each round normally divides the number of drafts by three or more.
MAX_MERGE_ROUNDS = 8
# The summary has one answer of the model for each group. By default a chunk is about 10 minutes.
CHUNKS_PER_GROUP = 4
MAX_GROUP_COUNT = 6


async def generate_summary(processors: Processors, request: SummaryRequest) -> SummaryResponse:
    """Raises ProcessorError if any call fails, since the summary would miss part of the meeting."""
    model = SummaryModel(processors, request.summary_lang, request.glossary)
    lines = _format_transcript(request.segments, model.content_tokens)
    drafts = await _request_drafts(model, SUMMARIZE_PROMPT, "transcript", lines)
    summary = verify_draft(await _reduce_drafts(model, drafts), request.segments)
    if not summary.topics:
        raise InvalidOutputError("the summary has no topic")
    model.check_language(summary.list_texts())
    return SummaryResponse(
        topics=summary.topics,
        action_items=summary.action_items,
        model=processors.settings.summary_model,
    )


def _format_transcript(segments: Sequence[SummarySegment], token_budget: int) -> list[str]:
    return [
        f"[{segment.index}] {part}"
        for segment in sorted(segments, key=lambda segment: segment.index)
        # Half the budget leaves room for the index, and lets long segments share a chunk.
        for part in split_text(normalize_text(segment.original_text), token_budget // 2)
        if part
    ]


async def _reduce_drafts(model: SummaryModel, drafts: list[Draft]) -> Draft:
    if len(drafts) == 1:
        return drafts[0]
    notes = list_notes(drafts)
    group_count = min(math.ceil(len(drafts) / CHUNKS_PER_GROUP), MAX_GROUP_COUNT)
    if group_count == 1:
        return await _merge_notes(model, notes)
    groups = await group_notes(model, await _shorten_notes(model, notes), group_count)
    return join_drafts(await run_concurrently(_merge_notes(model, group) for group in groups))


async def _shorten_notes(model: SummaryModel, notes: list[Note]) -> list[Note]:
    """Merge neighbouring notes until all their headings fit one request."""
    for _ in range(MAX_MERGE_ROUNDS):
        if estimate_tokens(format_headings(notes)) <= model.content_tokens:
            return notes
        notes = list_notes(await _run_merge_round(model, notes))
    raise InvalidOutputError(f"merging left {len(notes)} notes, too many to group")


async def _merge_notes(model: SummaryModel, notes: list[Note]) -> Draft:
    for _ in range(MAX_MERGE_ROUNDS):
        drafts = await _run_merge_round(model, notes)
        if len(drafts) == 1:
            return drafts[0]
        notes = list_notes(drafts)
    raise InvalidOutputError(f"merging left {len(drafts)} drafts instead of 1")


async def _run_merge_round(model: SummaryModel, notes: list[Note]) -> list[Draft]:
    lines = [note.model_dump_json() for note in notes]
    return await _request_drafts(model, MERGE_PROMPT, "notes", lines)


async def _request_drafts(
    model: SummaryModel, prompt: str, tag: str, lines: list[str]
) -> list[Draft]:
    return await run_concurrently(
        model.request_answer(prompt, tag, "\n".join(chunk), Draft)
        for chunk in pack_lines(lines, model.content_tokens)
    )
