"""Calls to the summary model for one request: its budget, concurrency and output checks."""

import asyncio
from collections.abc import Coroutine, Iterable, Sequence
from typing import Any, TypeVar

from pydantic import BaseModel, ValidationError
from tenacity import RetryCallState, retry, retry_if_exception, stop_after_attempt

from app.schemas.base import Lang
from app.schemas.glossary import GlossaryEntry
from app.services.processors import ChatRequest, InvalidOutputError, ProcessorError, Processors
from app.services.summary.chunking import pack_lines
from app.services.text.glossary import find_translation_hints
from app.services.text.language import is_wrong_language
from app.services.text.prompts import LANGUAGE_NAMES, delimit_sections

Answer = TypeVar("Answer", bound=BaseModel)
Result = TypeVar("Result")

# Reserved in every request for the longest system prompt with its tags, and for the glossary.
_PROMPT_TOKENS = 480
_GLOSSARY_TOKENS = 250
_MAX_ANSWER_TOKENS = 4000
# Vietnamese text inside JSON needs about this many.
_TOKENS_PER_WORD = 4
_RATE_LIMIT_ATTEMPTS = 4


def _is_rate_limit(error: BaseException) -> bool:
    return isinstance(error, ProcessorError) and error.status == 429


def _get_retry_delay(state: RetryCallState) -> float:
    error = state.outcome.exception() if state.outcome else None
    if isinstance(error, ProcessorError) and error.retry_after_seconds is not None:
        return error.retry_after_seconds
    return 2.0**state.attempt_number


class SummaryModel:
    def __init__(
        self, processors: Processors, lang: Lang, glossary: Sequence[GlossaryEntry]
    ) -> None:
        self._chat = processors.chat
        self._settings = processors.settings
        self._lang = lang
        self._glossary = glossary
        self._semaphore = asyncio.Semaphore(self._settings.summary_concurrency)
        input_tokens = self._settings.summary_input_tokens
        self.content_tokens = input_tokens - _PROMPT_TOKENS - (_GLOSSARY_TOKENS if glossary else 0)
        # A third of the input, so that a merge request holds several answers.
        self.answer_tokens = min(input_tokens // 3, _MAX_ANSWER_TOKENS)

    async def request_answer(
        self, prompt: str, tag: str, content: str, answer_type: type[Answer], **prompt_values: int
    ) -> Answer:
        """Send `content` inside `tag`, and return the validated answer."""
        request = ChatRequest(
            model=self._settings.summary_model,
            system_prompt=prompt.format(
                language=LANGUAGE_NAMES[self._lang],
                max_words=self.answer_tokens // _TOKENS_PER_WORD,
                **prompt_values,
            ),
            user_message=delimit_sections(
                {"glossary": self._format_glossary(content), tag: content}
            ),
            max_answer_tokens=self.answer_tokens,
            timeout_seconds=self._settings.summary_timeout_seconds,
        )
        schema = answer_type.model_json_schema()
        answer = await self._generate_json(request, answer_type.__name__, schema)
        try:
            return answer_type.model_validate_json(answer)
        except ValidationError:
            # The cause quotes the answer.
            raise InvalidOutputError(f"the answer is not a valid {answer_type.__name__}") from None

    def check_language(self, texts: Iterable[str]) -> None:
        text = "\n".join(texts)
        hints = find_translation_hints(self._glossary, text, self._lang)
        if is_wrong_language(text, self._lang, [hint.term for hint in hints]):
            raise InvalidOutputError(f"the summary is not in summary_lang={self._lang}")

    # The app repeats a failed summary. A rate limit is waited out here instead, because the
    # second attempt would send the same burst of requests.
    @retry(
        retry=retry_if_exception(_is_rate_limit),
        wait=_get_retry_delay,
        stop=stop_after_attempt(_RATE_LIMIT_ATTEMPTS),
        reraise=True,
    )
    async def _generate_json(
        self, request: ChatRequest, schema_name: str, schema: dict[str, Any]
    ) -> str:
        async with self._semaphore:
            return await self._chat.generate_json(request, schema_name, schema)

    def _format_glossary(self, content: str) -> str:
        hints = find_translation_hints(self._glossary, content, self._lang)
        chunks = pack_lines((hint.prompt_line for hint in hints), _GLOSSARY_TOKENS)
        return "\n".join(chunks[0]) if chunks else ""


async def run_concurrently(coroutines: Iterable[Coroutine[Any, Any, Result]]) -> list[Result]:
    """Return the results in order. The first ProcessorError cancels the rest and is raised."""
    try:
        async with asyncio.TaskGroup() as group:
            tasks = [group.create_task(coroutine) for coroutine in coroutines]
    except* ProcessorError as errors:
        raise errors.exceptions[0] from None
    return [task.result() for task in tasks]
