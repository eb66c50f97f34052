"""Division of lines into chunks that fit a token budget."""

from collections.abc import Iterable

from app.services.text.prompts import estimate_tokens


def pack_lines(lines: Iterable[str], token_budget: int) -> list[list[str]]:
    """Group `lines` in order. A line that exceeds `token_budget` alone gets its own chunk."""
    chunks: list[list[str]] = []
    token_count = 0
    for line in lines:
        line_tokens = estimate_tokens(line)
        if not chunks or token_count + line_tokens > token_budget:
            chunks.append([])
            token_count = 0
        chunks[-1].append(line)
        token_count += line_tokens
    return chunks


def split_text(text: str, token_budget: int) -> list[str]:
    """Halve `text` until every part fits `token_budget`, at a space where one is near."""
    if estimate_tokens(text) <= token_budget:
        return [text]
    middle = len(text) // 2
    space_index = text.rfind(" ", middle // 2, middle)
    cut_index = space_index + 1 if space_index >= 0 else middle
    return split_text(text[:cut_index], token_budget) + split_text(text[cut_index:], token_budget)
