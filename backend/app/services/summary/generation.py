"""A summary of a whole meeting by map-reduce, with every request inside the input budget."""

from collections.abc import Sequence

from app.schemas.summary import SummaryRequest, SummaryResponse, SummarySegment
from app.services.processors import InvalidOutputError, Processors
from app.services.summary.chunking import pack_lines, split_text
from app.services.summary.draft import Draft, verify_draft
from app.services.summary.model import SummaryModel, run_concurrently
from app.services.summary.prompts import MERGE_PROMPT, SUMMARIZE_PROMPT
from app.services.text.normalization import normalize_text

# Each round normally divides the number of drafts by three or more.
MAX_MERGE_ROUNDS = 8


async def generate_summary(processors: Processors, request: SummaryRequest) -> SummaryResponse:
    """Raises ProcessorError if any call fails, since the summary would miss part of the meeting."""
    model = SummaryModel(processors, request.summary_lang, request.glossary)
    lines = _format_transcript(request.segments, model.content_tokens)
    drafts = await _request_drafts(model, SUMMARIZE_PROMPT, "transcript", lines)
    summary = verify_draft(await _merge_drafts(model, drafts), request.segments)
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


async def _merge_drafts(model: SummaryModel, drafts: list[Draft]) -> Draft:
    for _ in range(MAX_MERGE_ROUNDS):
        if len(drafts) <= 1:
            break
        notes = [
            note.model_dump_json()
            for draft in drafts
            for note in (*draft.topics, *draft.action_items)
        ]
        drafts = await _request_drafts(model, MERGE_PROMPT, "notes", notes)
    if len(drafts) != 1:
        raise InvalidOutputError(f"merging left {len(drafts)} drafts instead of 1")
    return drafts[0]


async def _request_drafts(
    model: SummaryModel, prompt: str, tag: str, lines: list[str]
) -> list[Draft]:
    return await run_concurrently(
        model.request_answer(prompt, tag, "\n".join(chunk), Draft)
        for chunk in pack_lines(lines, model.content_tokens)
    )
