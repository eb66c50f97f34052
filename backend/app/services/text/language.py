"""Language detection for short sentences that mix in foreign names and terms.

Each word adds evidence for a language: much for a function word, little for a word that could be
borrowed, and almost none for a name.
"""

from collections import defaultdict
from collections.abc import Iterable
from typing import Literal

import regex

from app.schemas.base import Lang
from app.services.text import vocabulary

Candidate = Lang | Literal["other"]
Scores = dict[Candidate, float]

MARKER_WEIGHT = 2.0
LIKELY_WEIGHT = 1.0
HAN_WEIGHT = 0.6
BORROWABLE_WEIGHT = 0.5
NAME_WEIGHT = 0.01

_TOKEN = regex.compile(
    r"(?P<han>\p{Han})"
    r"|(?P<latin>\p{Latin}+(?:'\p{Latin}+)?)"
    r"|(?P<kana>[\p{Hiragana}\p{Katakana}])"
    r"|(?P<other>[[\p{L}]--[\p{Han}\p{Latin}\p{Common}]]{2})"
)


def detect_language(text: str, source_lang: Lang, target_lang: Lang) -> Lang | None:
    """Return the language of normalized `text`, or None for a fourth language.

    The meeting's pair decides where the text cannot, as for "OK" or a number.
    """
    scores = _score_languages(text)
    candidates: tuple[Candidate, ...] = (source_lang, target_lang, "en", "vi", "zh", "other")
    best = max(candidates, key=lambda candidate: scores.get(candidate, 0))
    return None if best == "other" else best


def choose_target_lang(spoken_lang: Lang | None, source_lang: Lang, target_lang: Lang) -> Lang:
    """Speech in the target language goes into the source language, any other into the target."""
    return source_lang if spoken_lang == target_lang else target_lang


def is_wrong_language(text: str, expected_lang: Lang, terms: Iterable[str] = ()) -> bool:
    """Tell whether `text` is in another language. Names, numbers and `terms` suit any language."""
    for term in terms:
        text = text.replace(term, " ")
    scores = _score_languages(text)
    best_score = max(scores.values(), default=0)
    return best_score >= HAN_WEIGHT and best_score > scores.get(expected_lang, 0)


def is_clearly_language(text: str, expected_lang: Lang) -> bool:
    """Tell whether `text`, the start of a sentence, already shows that it is in `expected_lang`."""
    scores = _score_languages(text)
    return scores.pop(expected_lang, 0) >= max(scores.values(), default=0) + MARKER_WEIGHT


def _score_languages(text: str) -> Scores:
    scores: Scores = defaultdict(float)
    for token in _TOKEN.finditer(text.replace("’", "'")):
        word = token.group()
        if token.lastgroup == "han":
            scores["zh"] += MARKER_WEIGHT if word in vocabulary.CHINESE_MARKERS else HAN_WEIGHT
        elif token.lastgroup == "latin":
            for language, weight in _score_latin_word(word).items():
                scores[language] += weight
        else:
            scores["other"] += MARKER_WEIGHT if token.lastgroup == "kana" else HAN_WEIGHT
    return scores


def _score_latin_word(word: str) -> Scores:
    lower_word = word.lower()
    if lower_word in vocabulary.ENGLISH_MARKERS:
        return {"en": MARKER_WEIGHT}
    if lower_word in vocabulary.VIETNAMESE_MARKERS:
        return {"vi": MARKER_WEIGHT}
    if lower_word in vocabulary.AMBIGUOUS_ENGLISH_WORDS:
        return {"en": LIKELY_WEIGHT, "vi": BORROWABLE_WEIGHT}
    if lower_word in vocabulary.NEUTRAL_WORDS:
        return {"en": NAME_WEIGHT, "vi": NAME_WEIGHT}
    if not vocabulary.is_vietnamese_syllable(lower_word):
        scores: Scores = {"en": BORROWABLE_WEIGHT}
    elif vocabulary.has_vietnamese_only_spelling(lower_word):
        scores = {"vi": MARKER_WEIGHT}
    elif word.isascii():
        scores = {"en": BORROWABLE_WEIGHT, "vi": BORROWABLE_WEIGHT}
    else:
        scores = {"vi": LIKELY_WEIGHT}
    return scores if word.islower() else dict.fromkeys(scores, NAME_WEIGHT)
