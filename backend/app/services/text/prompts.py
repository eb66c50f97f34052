"""Building blocks of the prompts that carry users' text."""

import re

from app.schemas.base import Lang

LANGUAGE_NAMES: dict[Lang, str] = {"zh": "Simplified Chinese", "en": "English", "vi": "Vietnamese"}

_TAG_START = re.compile(r"<(?=\s*/|[A-Za-z|])")


def delimit_sections(texts_by_tag: dict[str, str]) -> str:
    """Wrap each non-empty text in an XML-style tag that nothing in the text can close."""
    return "\n".join(
        f"<{tag}>\n{_TAG_START.sub('＜', text)}\n</{tag}>"
        for tag, text in texts_by_tag.items()
        if text
    )


def format_glossary(hints: dict[str, str]) -> str:
    return "\n".join(f"{spelling} = {translation}" for spelling, translation in hints.items())


def estimate_tokens(text: str) -> int:
    """Estimate on the high side: a token for three ASCII characters or one Han character."""
    return len(text.encode()) // 3 + 1
