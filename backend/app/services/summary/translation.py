"""Translation of a summary that keeps its topics, points and action items one to one.

The model sees only the texts, each under a key, so it cannot reorder or drop an entry.
"""

import json
from typing import Any

from pydantic import create_model

from app.schemas.summary import ActionItem, SummaryResponse, SummaryTranslationRequest, Topic
from app.services.processors import InvalidOutputError, Processors
from app.services.summary.chunking import pack_lines
from app.services.summary.draft import DraftModel, NormalizedText
from app.services.summary.model import SummaryModel, run_concurrently
from app.services.summary.prompts import TRANSLATE_PROMPT

# Keeps the JSON schema, which has a property for each text, within providers' limits.
_MAX_TEXTS_PER_REQUEST = 50


async def translate_summary(
    processors: Processors, request: SummaryTranslationRequest
) -> SummaryResponse:
    model = SummaryModel(processors, request.summary_lang, request.glossary)
    texts = [text for text in dict.fromkeys(request.summary.list_texts()) if text.strip()]
    # A translation can need twice the tokens of its original.
    batches = [
        chunk[start : start + _MAX_TEXTS_PER_REQUEST]
        for chunk in pack_lines(texts, model.answer_tokens // 2)
        for start in range(0, len(chunk), _MAX_TEXTS_PER_REQUEST)
    ]
    results = await run_concurrently(_translate_batch(model, batch) for batch in batches)
    translations = dict(zip(texts, (text for result in results for text in result), strict=True))

    # Owners are names, which suit any language, and the last batch can hold nothing else.
    owners = {item.owner for item in request.summary.action_items}
    for batch in batches:
        model.check_language(translations[text] for text in batch if text not in owners)

    def get_translation(text: str) -> str:
        return translations.get(text, text)

    return SummaryResponse(
        topics=[
            Topic(
                title=get_translation(topic.title),
                points=[get_translation(point) for point in topic.points],
                segment_index=topic.segment_index,
            )
            for topic in request.summary.topics
        ],
        action_items=[
            ActionItem(
                text=get_translation(item.text),
                owner=item.owner and get_translation(item.owner),
                due_date=item.due_date and get_translation(item.due_date),
                segment_index=item.segment_index,
            )
            for item in request.summary.action_items
        ],
        model=processors.settings.summary_model,
    )


async def _translate_batch(model: SummaryModel, texts: list[str]) -> list[str]:
    texts_by_key = {f"t{index}": text for index, text in enumerate(texts)}
    fields: dict[str, Any] = dict.fromkeys(texts_by_key, NormalizedText)
    answer_type = create_model("Translations", __base__=DraftModel, **fields)
    content = json.dumps(texts_by_key, ensure_ascii=False)
    answer = await model.request_answer(TRANSLATE_PROMPT, "texts", content, answer_type)
    translations = [getattr(answer, key) for key in texts_by_key]
    if not all(translations):
        raise InvalidOutputError("a translation in the summary is empty")
    return translations
