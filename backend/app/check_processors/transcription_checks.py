"""Error rates and latency of the transcription processor."""

import time
from collections.abc import AsyncIterator

import jiwer

from app.check_processors.corpus import NO_SPEECH, Recording
from app.check_processors.results import CheckResult, format_latencies, report_failure
from app.services.processors import ProcessorError, Processors
from app.services.text.normalization import fold_text, fold_texts
from app.services.transcription import transcribe_speech

MAX_USABLE_ERROR_RATE = 0.3


async def check_transcription(
    processors: Processors, recordings: list[Recording]
) -> AsyncIterator[CheckResult]:
    for language in sorted({recording.language for recording in recordings}):
        group = [recording for recording in recordings if recording.language == language]
        name = "transcription of noise" if language == NO_SPEECH else f"transcription {language}"
        try:
            yield await _check_group(processors, name, group)
        except ProcessorError as error:
            yield report_failure(name, error)


async def _check_group(processors: Processors, name: str, group: list[Recording]) -> CheckResult:
    texts, latencies = [], []
    # One at a time, so that a processor's queue does not count as latency.
    for recording in group:
        start_time = time.perf_counter()
        texts.append(await transcribe_speech(processors, recording.pcm))
        latencies.append(time.perf_counter() - start_time)

    language = group[0].language
    if language == NO_SPEECH:
        text_count = sum(map(bool, texts))
        is_expected, finding = text_count == 0, f"text for {text_count}"
    else:
        error_rate = jiwer.wer(
            [_format_units(recording.reference_text, language) for recording in group],
            [_format_units(text, language) for text in texts],
        )
        unit = "character" if language == "zh" else "word"
        is_expected = error_rate <= MAX_USABLE_ERROR_RATE
        finding = f"{unit} error rate {error_rate:.1%}"
    detail = f"recordings: {len(group)}; {finding}; {format_latencies(latencies)}"
    return CheckResult(name, "OK" if is_expected else "WARN", detail)


def _format_units(text: str, language: str) -> str:
    """Separate Chinese characters or other words by spaces, without case or punctuation."""
    if language == "zh":
        return " ".join(fold_text(text))
    return " ".join(fold_texts(text.replace("-", " ").split()))
