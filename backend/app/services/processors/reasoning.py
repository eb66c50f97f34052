"""Removal of the <think> blocks that reasoning models put in their answers."""

import re

_OPENING_TAG = "<think>"
_CLOSING_TAG = "</think>"
_INCOMPLETE_TAG = re.compile(r"</?[a-z]*$")


def strip_reasoning(content: str) -> str:
    """Return the answer in `content`, which may be the start of a stream.

    A chat template can put the opening tag in the prompt, so a closing tag alone ends reasoning.
    """
    if "<" in content:
        content = content.rpartition(_CLOSING_TAG)[2].partition(_OPENING_TAG)[0]
        content = _INCOMPLETE_TAG.sub("", content)
    return content.strip()
