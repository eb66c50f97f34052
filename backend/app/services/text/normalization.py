"""The canonical form of text: NFC, single spaces and Simplified Chinese."""

import unicodedata
from collections.abc import Sequence

import regex
from opencc import OpenCC

_HAN = regex.compile(r"\p{Han}")
_KANA = regex.compile(r"[\p{Hiragana}\p{Katakana}]")
_NON_ALPHANUMERIC = regex.compile(r"[^\p{L}\p{N}\n]+")
_SENTENCE_END = regex.compile(r"(?<=[。！？])(?![。！？”」])|(?<=[.!?…] )")
_TO_SIMPLIFIED = OpenCC("t2s")


def contains_han(text: str) -> bool:
    return not text.isascii() and bool(_HAN.search(text))


def normalize_text(text: str) -> str:
    text = unicodedata.normalize("NFC", " ".join(text.replace("\0", "").split()))
    # Japanese shares Han characters, and must keep its own forms.
    if not contains_han(text) or _KANA.search(text):
        return text
    return str(_TO_SIMPLIFIED.convert(text))


def fold_text(text: str) -> str:
    """Return a comparison key without case, width, script variant, spaces or punctuation."""
    return fold_texts([text])[0]


def fold_texts(texts: Sequence[str]) -> list[str]:
    """Apply fold_text to each of `texts` in one pass, which is several times faster."""
    lines = "\n".join(text.replace("\n", "") for text in texts)
    lines = _NON_ALPHANUMERIC.sub("", unicodedata.normalize("NFKC", lines).casefold())
    lines = _TO_SIMPLIFIED.convert(lines) if contains_han(lines) else lines
    return lines.split("\n") if texts else []


def split_sentences(text: str) -> list[str]:
    """Split normalized `text` so that joining the result restores it."""
    return [sentence for sentence in _SENTENCE_END.split(text) if sentence]
