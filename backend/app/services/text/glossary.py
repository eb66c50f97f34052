"""Recognition and translation hints from a glossary, and the removal of their echoes."""

import unicodedata
from collections.abc import Sequence
from typing import NamedTuple

import regex

from app.schemas.base import Lang
from app.schemas.glossary import GlossaryEntry
from app.services.text.normalization import (
    contains_han,
    fold_text,
    fold_texts,
    normalize_text,
    split_sentences,
)

# Whisper reads at most 224 tokens of a prompt, and some providers reject a longer one.
MAX_RECOGNITION_HINT_BYTES = 600
# The label tells the echo of a one-term glossary from somebody who says that term.
_HINT_LABEL = "Glossary"
_MIN_ECHOED_TERMS = 3
# More repetitions are a loop, which has already been collapsed.
_MAX_ECHO_REPETITIONS = 4


class TranslationHint(NamedTuple):
    prompt_line: str
    # The form that the translation can contain, whatever its language.
    term: str


def list_recognition_terms(glossary: Sequence[GlossaryEntry]) -> list[str]:
    """Return the terms, then their fixed translations, as far as they fit in a prompt."""
    spellings = [entry.term for entry in glossary]
    spellings += [spelling for entry in glossary for spelling in _list_spellings(entry)]
    terms, byte_count = [], 0
    for term in dict.fromkeys(spellings):
        byte_count += len(f"{term}, ".encode())
        if byte_count > MAX_RECOGNITION_HINT_BYTES:
            break
        terms.append(term)
    return terms


def build_recognition_prompt(terms: Sequence[str]) -> str:
    return normalize_text(f"{_HINT_LABEL}: {', '.join(terms)}.") if terms else ""


def remove_prompt_echo(text: str, terms: Sequence[str]) -> str:
    """Remove an echo of the recognition prompt from the start or the end of `text`."""
    if not terms:
        return text
    folded_terms = [term for term in dict.fromkeys(fold_texts(terms)) if term]
    sentences = split_sentences(text)
    # The prompt has no question mark, so keeping one makes a question differ from it.
    folded_sentences = [
        folded + "?" if sentence.rstrip().endswith(("?", "？")) else folded
        for sentence, folded in zip(sentences, fold_texts(sentences), strict=True)
    ]
    for index in range(len(sentences)):
        if _is_echo("".join(folded_sentences[index:]), folded_terms):
            return "".join(sentences[:index]).strip()
    for index in reversed(range(1, len(sentences))):
        if _is_echo("".join(folded_sentences[:index]), folded_terms):
            return "".join(sentences[index:])
    return text


def find_translation_hints(
    glossary: Sequence[GlossaryEntry], text: str, target_lang: Lang
) -> list[TranslationHint]:
    """Return a hint for each entry that `text` mentions, in any of the entry's languages."""
    if not glossary:
        return []
    entries = {spelling: entry for entry in glossary for spelling in _list_spellings(entry)}
    folded_text = fold_text(text)
    hints = (
        _build_hint(entries[spelling], spelling, target_lang)
        for spelling, folded_spelling in zip(entries, fold_texts(list(entries)), strict=True)
        if folded_spelling and folded_spelling in folded_text and _has_word(text, folded_spelling)
    )
    return list(dict.fromkeys(hints))


def _build_hint(entry: GlossaryEntry, spelling: str, target_lang: Lang) -> TranslationHint:
    if translation := getattr(entry.translations, target_lang):
        translation = normalize_text(translation)
        return TranslationHint(f"{normalize_text(spelling)} = {translation}", translation)
    term = normalize_text(entry.term)
    return TranslationHint(term, term)


def _has_word(text: str, folded_word: str) -> bool:
    """Tell "PO" and "POs" from "import". Chinese has no word boundaries, so it always matches."""
    if contains_han(folded_word):
        return True
    letters = r"[\W_]*".join(folded_word)
    pattern = rf"(?<!\p{{Latin}}){letters}(?:e?s)?(?!\p{{Latin}})"
    return bool(regex.search(pattern, unicodedata.normalize("NFKC", text).casefold()))


def _is_echo(folded_text: str, folded_terms: list[str]) -> bool:
    """Tell whether the text is nothing but consecutive words of the prompt, perhaps repeated."""
    term_list = "".join(folded_terms)
    label = _HINT_LABEL.lower()
    if folded_text.startswith(label):
        return all(part in term_list for part in folded_text.split(label))
    if len(folded_terms) < 2 or folded_text not in term_list * _MAX_ECHO_REPETITIONS:
        return False
    term_count = min(_MIN_ECHOED_TERMS, len(folded_terms))
    return any(
        "".join(folded_terms[start : start + term_count]) in folded_text
        for start in range(len(folded_terms) - term_count + 1)
    )


def _list_spellings(entry: GlossaryEntry) -> list[str]:
    translations = entry.translations
    spellings = (entry.term, translations.zh, translations.en, translations.vi)
    return [spelling for spelling in spellings if spelling]
