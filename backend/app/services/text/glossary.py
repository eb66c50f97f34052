"""Recognition and translation hints from a glossary, and the removal of their echoes."""

from collections.abc import Sequence

from app.schemas.base import Lang
from app.schemas.glossary import GlossaryEntry
from app.services.text.normalization import fold_text, fold_texts, normalize_text, split_sentences

# Whisper reads at most 224 tokens of a prompt, and some providers reject a longer one.
MAX_RECOGNITION_HINT_BYTES = 600
# The label tells the echo of a one-term glossary from somebody who says that term.
_HINT_LABEL = "Glossary"
_MIN_ECHOED_TERMS = 3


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
    folded_prompt_words = fold_texts([_HINT_LABEL, *terms])
    sentences = split_sentences(text)
    folded_sentences = fold_texts(sentences)
    for index in range(len(sentences)):
        if _is_echo("".join(folded_sentences[index:]), folded_prompt_words):
            return "".join(sentences[:index]).strip()
    for index in reversed(range(1, len(sentences))):
        if _is_echo("".join(folded_sentences[:index]), folded_prompt_words):
            return "".join(sentences[index:])
    return text


def find_translation_hints(
    glossary: Sequence[GlossaryEntry], text: str, target_lang: Lang
) -> dict[str, str]:
    """Map each glossary spelling in `text` to the form that it must have in `target_lang`."""
    if not glossary:
        return {}
    hints = {
        spelling: getattr(entry.translations, target_lang) or entry.term
        for entry in glossary
        for spelling in _list_spellings(entry)
    }
    folded_text = fold_text(text)
    return {
        normalize_text(spelling): normalize_text(hints[spelling])
        for spelling, folded_spelling in zip(hints, fold_texts(list(hints)), strict=True)
        if folded_spelling and folded_spelling in folded_text
    }


def _is_echo(folded_text: str, folded_prompt_words: list[str]) -> bool:
    """Tell whether the text is nothing but consecutive words of the prompt."""
    label, *terms = folded_prompt_words
    if folded_text not in "".join(folded_prompt_words):
        return False
    if folded_text.startswith(label):
        return True
    term_count = sum(term in folded_text for term in terms)
    return term_count >= _MIN_ECHOED_TERMS or term_count == len(terms) > 1


def _list_spellings(entry: GlossaryEntry) -> list[str]:
    translations = entry.translations
    spellings = (entry.term, translations.zh, translations.en, translations.vi)
    return [spelling for spelling in spellings if spelling]
