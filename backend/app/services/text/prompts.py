"""Building blocks of the prompts that carry users' text."""

import re

from app.schemas.base import Lang

LANGUAGE_NAMES: dict[Lang, str] = {"zh": "Simplified Chinese", "en": "English", "vi": "Vietnamese"}

GLOSSARY_RULE = """\
- <glossary> holds names and terms. "spoken form = translation" is required. Spell a name or code \
without "=" as given, and translate any other term."""

_TAG_START = re.compile(r"<(?=\s*/|[A-Za-z|])")


def delimit_sections(texts_by_tag: dict[str, str]) -> str:
    """Wrap each non-empty text in an XML-style tag that nothing in the text can close."""
    return "\n".join(
        f"<{tag}>\n{_TAG_START.sub('＜', text)}\n</{tag}>"
        for tag, text in texts_by_tag.items()
        if text
    )


def estimate_tokens(text: str) -> int:
    """Estimate on the high side: a token for three ASCII characters or one Han character."""
    return len(text.encode()) // 3 + 1
