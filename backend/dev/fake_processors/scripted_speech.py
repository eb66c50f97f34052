"""Transcripts and translations from the script, whatever the audio holds."""

import math
from dataclasses import dataclass
from itertools import cycle, islice

import numpy as np

from app.schemas.base import Lang
from app.services.live.segmenter import PRE_ROLL_CHUNKS
from app.services.processors.transcription_client import BYTES_PER_SAMPLE, SAMPLE_RATE
from dev.fake_processors.script import (
    SCRIPT,
    UNSCRIPTED_POINT,
    UNSCRIPTED_TOPIC,
    UNSCRIPTED_TRANSLATION,
    ScriptLine,
    Text,
)

_CHUNK_BYTES = SAMPLE_RATE * BYTES_PER_SAMPLE // 10
# Requests for one utterance differ in their pre-roll, but overlap within this many chunks.
_IDENTIFYING_CHUNKS = PRE_ROLL_CHUNKS + 1
_LINE_DURATION_SECONDS = 4
_MIN_PREFIX_TOKENS = 3
_FRAME_SAMPLES = SAMPLE_RATE // 20
# The last frame is a pause when its level is below this share of the loudest frame's.
_PAUSE_LEVEL_RATIO = 0.15


@dataclass
class _Utterance:
    line: ScriptLine
    revealed_ratio: float = 0


class ScriptedTranscriber:
    """Gives each new utterance the next line, and reveals it as the utterance's audio grows."""

    def __init__(self) -> None:
        self._lines = cycle(SCRIPT)
        self._utterances_by_chunk_hash: dict[int, _Utterance] = {}

    def restart_script(self) -> None:
        self._lines = cycle(SCRIPT)
        self._utterances_by_chunk_hash.clear()

    def transcribe_audio(self, pcm: bytes) -> str:
        chunk_hashes = _hash_first_chunks(pcm)
        if not chunk_hashes:
            return ""
        known_utterances = filter(None, map(self._utterances_by_chunk_hash.get, chunk_hashes))
        utterance = next(known_utterances, None) or _Utterance(next(self._lines))
        self._utterances_by_chunk_hash.update(dict.fromkeys(chunk_hashes, utterance))

        duration_seconds = len(pcm) / BYTES_PER_SAMPLE / SAMPLE_RATE
        ratio = 1 if _ends_in_pause(pcm) else duration_seconds / _LINE_DURATION_SECONDS
        utterance.revealed_ratio = max(utterance.revealed_ratio, ratio)
        line = utterance.line
        return _take_prefix(line.spoken_text, line.spoken_lang, utterance.revealed_ratio)


def translate_scripted_text(text: str, target_lang: Lang) -> str:
    """Translate a text of the script; the start of a line gives the start of its translation."""
    if text in _TEXTS_BY_VERSION:
        return _TEXTS_BY_VERSION[text].get_version(target_lang)
    line = find_script_line(text)
    if line is None:
        return UNSCRIPTED_TRANSLATION.get_version(target_lang)
    ratio = len(text) / len(line.spoken_text)
    return _take_prefix(line.text.get_version(target_lang), target_lang, ratio)


def find_script_line(prefix: str) -> ScriptLine | None:
    return next((line for line in SCRIPT if line.spoken_text.startswith(prefix)), None)


def split_tokens(text: str, lang: Lang) -> list[str]:
    """Split into characters for Chinese, otherwise into words; joining them restores `text`."""
    if lang == "zh":
        return list(text)
    first_word, *other_words = text.split(" ")
    return [first_word, *(f" {word}" for word in other_words)]


def _take_prefix(text: str, lang: Lang, ratio: float) -> str:
    tokens = split_tokens(text, lang)
    return "".join(tokens[: max(_MIN_PREFIX_TOKENS, math.ceil(len(tokens) * ratio))])


def _hash_first_chunks(pcm: bytes) -> list[int]:
    """Skip digital silence, which all utterances can share."""
    chunks = (pcm[start : start + _CHUNK_BYTES] for start in range(0, len(pcm), _CHUNK_BYTES))
    return [hash(chunk) for chunk in islice(filter(any, chunks), _IDENTIFYING_CHUNKS)]


def _ends_in_pause(pcm: bytes) -> bool:
    samples = np.frombuffer(pcm, dtype="<i2")
    frames = samples[len(samples) % _FRAME_SAMPLES :].reshape(-1, _FRAME_SAMPLES)
    levels = frames.std(axis=1)
    return bool(levels[-1] <= levels.max() * _PAUSE_LEVEL_RATIO)


def _list_texts() -> list[Text]:
    texts: list[Text | None] = [UNSCRIPTED_TOPIC, UNSCRIPTED_POINT]
    for line in SCRIPT:
        texts += [line.text, line.topic, line.point]
        if item := line.action_item:
            texts += [item.text, item.owner, item.due_date]
    return [text for text in texts if text]


_TEXTS_BY_VERSION = {
    version: text for text in _list_texts() for version in (text.en, text.zh, text.vi)
}
