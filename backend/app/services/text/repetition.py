"""Removal of the loops in which a recogniser repeats one phrase."""

from collections import Counter

import regex

from app.services.text.vocabulary import DIGIT_NAMES

_TOKEN = regex.compile(r"\p{Han}|[[\p{L}\p{M}\p{N}]--\p{Han}]+", regex.V1)
_MAX_PHRASE_TOKENS = 60
# People repeat short phrases ("对对对", "no, no, no"), so those need more repetitions.
_MIN_REPETITIONS = 4
_MIN_REPETITIONS_BY_PHRASE_LENGTH = {1: 12, 2: 6}
# Collapsing an account number or a list of sizes would change its meaning.
_MIN_NUMBER_REPETITIONS = 20


def collapse_repetition_loops(text: str) -> str:
    """Keep the first occurrence of each looping phrase, and the text around the loop."""
    matches = list(_TOKEN.finditer(text))
    tokens = [match.group().casefold() for match in matches]
    if max(Counter(tokens).values(), default=0) < _MIN_REPETITIONS:
        return text

    kept_text, offset, index = "", 0, 0
    while index < len(tokens):
        loop = _find_loop(tokens, index)
        if loop is None:
            index += 1
            continue
        phrase_end, loop_end = loop
        kept_text += text[offset : matches[phrase_end - 1].end()]
        offset = matches[loop_end - 1].end()
        index = loop_end
    return kept_text + text[offset:]


def _find_loop(tokens: list[str], start: int) -> tuple[int, int] | None:
    """Return the end indexes of the first phrase and of the whole loop that begin at `start`."""
    max_length = min(_MAX_PHRASE_TOKENS, (len(tokens) - start) // _MIN_REPETITIONS)
    for length in range(1, max_length + 1):
        end = start + length
        while end < len(tokens) and tokens[end] == tokens[end - length]:
            end += 1
        repetitions = (end - start) // length
        if repetitions < _MIN_REPETITIONS:
            continue
        # Any longer phrase that repeats here is a multiple of this one.
        if repetitions < _get_min_repetitions(tokens[start : start + length]):
            return None
        # The recogniser's token limit can cut the last repetition short.
        return start + length, end if end == len(tokens) else start + repetitions * length
    return None


def _get_min_repetitions(phrase: list[str]) -> int:
    number_count = sum(token.isnumeric() or token in DIGIT_NAMES for token in phrase)
    if 2 * number_count >= len(phrase):
        return _MIN_NUMBER_REPETITIONS
    return _MIN_REPETITIONS_BY_PHRASE_LENGTH.get(len(phrase), _MIN_REPETITIONS)
