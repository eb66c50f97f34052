"""The canonical form of text: NFC, single spaces and Simplified Chinese."""

import unicodedata

import regex
from opencc import OpenCC

_HAN = regex.compile(r"\p{Han}")
_KANA = regex.compile(r"[\p{Hiragana}\p{Katakana}]")
_NON_ALPHANUMERIC = regex.compile(r"[^\p{L}\p{N}]+")
_SENTENCE_END = regex.compile(r"(?<=[。！？])(?![。！？”」])|(?<=[.!?…] )")
_TO_SIMPLIFIED = OpenCC("t2s")


def normalize_text(text: str) -> str:
    text = unicodedata.normalize("NFC", " ".join(text.replace("\0", "").split()))
    # Japanese shares Han characters, and must keep its own forms.
    if not text.isascii() and _HAN.search(text) and not _KANA.search(text):
        return str(_TO_SIMPLIFIED.convert(text))
    return text


def fold_text(text: str) -> str:
    """Return a comparison key without case, width, script variant, spaces or punctuation."""
    return _NON_ALPHANUMERIC.sub("", normalize_text(unicodedata.normalize("NFKC", text)).casefold())


def split_sentences(text: str) -> list[str]:
    """Split normalized `text` so that joining the result restores it."""
    return [sentence for sentence in _SENTENCE_END.split(text) if sentence]
