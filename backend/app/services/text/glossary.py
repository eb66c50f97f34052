"""Recognition and translation hints from a glossary, and the removal of their echoes."""

from collections.abc import Sequence

from app.schemas.base import Lang
from app.schemas.glossary import GlossaryEntry
from app.services.text.normalization import fold_text, split_sentences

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
    return f"{_HINT_LABEL}: {', '.join(terms)}." if terms else ""


def remove_prompt_echo(text: str, terms: Sequence[str]) -> str:
    """Remove an echo of the recognition prompt from the start or the end of `text`."""
    if not terms:
        return text
    sentences = split_sentences(text)
    for index in range(len(sentences)):
        head, tail = "".join(sentences[:index]), "".join(sentences[index:])
        if _is_prompt_echo(tail, terms):
            return head.strip()
    for index in reversed(range(1, len(sentences))):
        if _is_prompt_echo("".join(sentences[:index]), terms):
            return "".join(sentences[index:])
    return text


def find_translation_hints(
    glossary: Sequence[GlossaryEntry], text: str, target_lang: Lang
) -> dict[str, str]:
    """Map each glossary spelling in `text` to the form that it must have in `target_lang`."""
    if not glossary:
        return {}
    folded_text = fold_text(text)
    return {
        spelling: getattr(entry.translations, target_lang) or entry.term
        for entry in glossary
        for spelling in _list_spellings(entry)
        if fold_text(spelling) and fold_text(spelling) in folded_text
    }


def _is_prompt_echo(text: str, terms: Sequence[str]) -> bool:
    """Tell whether `text` is nothing but consecutive words of the prompt."""
    folded_text, folded_label = fold_text(text), fold_text(_HINT_LABEL)
    folded_terms = [fold_text(term) for term in terms]
    if folded_text not in folded_label + "".join(folded_terms):
        return False
    if folded_text.startswith(folded_label):
        return True
    term_count = sum(term in folded_text for term in folded_terms)
    return term_count >= _MIN_ECHOED_TERMS or term_count == len(terms) > 1


def _list_spellings(entry: GlossaryEntry) -> list[str]:
    translations = entry.translations
    spellings = (entry.term, translations.zh, translations.en, translations.vi)
    return [spelling for spelling in spellings if spelling]
