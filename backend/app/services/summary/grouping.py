"""Division of a long meeting's notes by subject.

Each subject is then merged separately, so the summary can be longer than one answer of the model,
and a later figure still meets the earlier one that it supersedes.
"""

from collections import defaultdict

from app.services.summary.draft import DraftModel, DraftTopic, Note
from app.services.summary.model import SummaryModel
from app.services.summary.prompts import GROUP_PROMPT


class Grouping(DraftModel):
    groups: list[list[int]]


def format_headings(notes: list[Note]) -> str:
    return "\n".join(
        f"[{number}] {note.title if isinstance(note, DraftTopic) else note.text}"
        for number, note in enumerate(notes)
    )


async def group_notes(model: SummaryModel, notes: list[Note], group_count: int) -> list[list[Note]]:
    """Return every note once, in meeting order within its group."""
    grouping = await model.request_answer(
        GROUP_PROMPT, "headings", format_headings(notes), Grouping, group_count=group_count
    )
    group_indexes = {
        number: index for index, numbers in enumerate(grouping.groups) for number in numbers
    }
    groups: dict[int, list[Note]] = defaultdict(list)
    group_index = 0
    for number, note in enumerate(notes):
        # A note that the model omitted joins the preceding one.
        group_index = group_indexes.get(number, group_index)
        groups[group_index].append(note)
    return list(groups.values())
