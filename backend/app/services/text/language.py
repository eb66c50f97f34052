"""Language detection for short sentences that mix in foreign names and terms.

Each word adds evidence for a language: much for a function word, little for a word that could be
borrowed, and almost none for a name.
"""

import re
from collections import defaultdict
from collections.abc import Iterable
from typing import Literal

import regex

from app.schemas.base import Lang
from app.services.text import vocabulary
from app.services.text.fourth_language import is_fourth_language

Candidate = Lang | Literal["other"]
Scores = dict[Candidate, float]

_MARKER_WEIGHT = 2.0
_LIKELY_WEIGHT = 1.0
_HAN_WEIGHT = 0.6
_BORROWABLE_WEIGHT = 0.5
# The first word is capitalised whether or not it is a name.
_FIRST_WORD_WEIGHT = 0.25
_NAME_WEIGHT = 0.001

_FREQUENT_WORDS = vocabulary.VIETNAMESE_MARKERS | vocabulary.AMBIGUOUS_ENGLISH_WORDS
_MARKERS = vocabulary.CHINESE_MARKERS | vocabulary.ENGLISH_MARKERS | vocabulary.VIETNAMESE_MARKERS
_LATIN_WORD = regex.compile(r"\p{Latin}+(?:'\p{Latin}+)?")
_WORD_OR_HAN = regex.compile(rf"{_LATIN_WORD.pattern}|\p{{Han}}")
# "A-100", "US$500", and e-mail and web addresses.
_CODE = re.compile(r"\b(?:[A-Z]+[-$]?\d[\w-]*|[\w.+-]+@[\w.-]+|(?:www\.|https?:)[!-~]+)", re.ASCII)
_HAN = regex.compile(r"\p{Han}")
_KANA = regex.compile(r"[\p{Hiragana}\p{Katakana}]")
# μ and Ω appear in units.
_OTHER_LETTER = regex.compile(r"[^\P{L}\p{Han}\p{Latin}\p{Common}μΩ]")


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
    for term in sorted(terms, key=len, reverse=True):
        text = re.sub(re.escape(term), " ", text, flags=re.IGNORECASE)
    scores = _score_languages(text)
    best_score = max(scores.values(), default=0)
    return best_score >= _HAN_WEIGHT and best_score > scores.get(expected_lang, 0)


def is_language_apart_from_copied_words(text: str, expected_lang: Lang, source_text: str) -> bool:
    """Tell whether `text` is in `expected_lang` without the names and terms of `source_text`.

    They can outnumber the other words of a correct translation, as in "USB-C to Lightning 线".
    """
    copied_words = set(_WORD_OR_HAN.findall(source_text.lower())) - _MARKERS
    remainder = _WORD_OR_HAN.sub(
        lambda word: "" if word[0].lower() in copied_words else word[0], text
    )
    scores = _score_languages(remainder)
    return scores.pop(expected_lang, 0) > max(scores.values(), default=0)


def is_clearly_language(text: str, expected_lang: Lang) -> bool:
    """Tell whether `text`, the start of a sentence, already shows that it is in `expected_lang`."""
    scores = _score_languages(text)
    return scores.pop(expected_lang, 0) >= max(scores.values(), default=0) + _MARKER_WEIGHT


def _score_languages(text: str) -> Scores:
    scores = _score_latin_words(_LATIN_WORD.findall(_CODE.sub(" ", text).replace("’", "'")))
    if not text.isascii():
        for character in _HAN.findall(text):
            is_marker = character in vocabulary.CHINESE_MARKERS
            scores["zh"] += _MARKER_WEIGHT if is_marker else _HAN_WEIGHT
        # Japanese also uses Han characters, so kana must outweigh them.
        scores["other"] += len(_KANA.findall(text)) * 2 * _MARKER_WEIGHT
        scores["other"] += len(_OTHER_LETTER.findall(text)) * _BORROWABLE_WEIGHT
    return scores


def _score_latin_words(words: list[str]) -> Scores:
    scores: Scores = defaultdict(float)
    common_words = []
    for index, word in enumerate(words):
        lower_word = word.lower()
        weights = _weigh_word(lower_word)
        if word.islower() or lower_word in vocabulary.ENGLISH_MARKERS:
            max_weight = _MARKER_WEIGHT
        elif index > 0:
            max_weight = _NAME_WEIGHT
        else:
            max_weight = _MARKER_WEIGHT if lower_word in _FREQUENT_WORDS else _FIRST_WORD_WEIGHT
        for language, weight in weights.items():
            scores[language] += min(weight, max_weight)
        if max_weight > _NAME_WEIGHT and lower_word not in vocabulary.NEUTRAL_WORDS:
            common_words.append(lower_word)

    if _may_be_fourth_language(common_words) and is_fourth_language(" ".join(common_words)):
        return defaultdict(float, {"other": sum(scores.values())})
    return scores


def _weigh_word(lower_word: str) -> Scores:
    if lower_word in vocabulary.ENGLISH_MARKERS:
        return {"en": _MARKER_WEIGHT}
    if lower_word in vocabulary.VIETNAMESE_MARKERS:
        return {"vi": _MARKER_WEIGHT}
    if lower_word in vocabulary.AMBIGUOUS_ENGLISH_WORDS:
        return {"en": _LIKELY_WEIGHT, "vi": _BORROWABLE_WEIGHT}
    if lower_word in vocabulary.NEUTRAL_WORDS:
        return {"en": _NAME_WEIGHT, "vi": _NAME_WEIGHT}
    if lower_word in vocabulary.VIETNAMESE_LOANWORDS:
        return {"en": _BORROWABLE_WEIGHT, "vi": _BORROWABLE_WEIGHT}
    if not vocabulary.is_vietnamese_syllable(lower_word):
        return {"en": _BORROWABLE_WEIGHT}
    if vocabulary.has_vietnamese_only_spelling(lower_word):
        return {"vi": _MARKER_WEIGHT}
    if lower_word.isascii():
        return {"en": _BORROWABLE_WEIGHT, "vi": _BORROWABLE_WEIGHT}
    return {"vi": _LIKELY_WEIGHT}


def _may_be_fourth_language(lower_words: list[str]) -> bool:
    """Tell whether there are enough words to judge, and too few English or Vietnamese ones."""
    word_count = len(lower_words)
    marker_count = sum(word in _MARKERS for word in lower_words)
    ambiguous_count = sum(word in vocabulary.AMBIGUOUS_ENGLISH_WORDS for word in lower_words)
    return (
        word_count > 1
        and not vocabulary.VIETNAMESE_LOANWORDS.issuperset(lower_words)
        and marker_count < word_count / 3
        and marker_count + ambiguous_count < word_count / 2
        and sum(map(vocabulary.is_vietnamese_syllable, lower_words)) <= word_count * 2 / 3
    )
