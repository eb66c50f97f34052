import pytest

from app.services.summary.draft import Draft, DraftTopic, join_drafts
from app.services.summary.grouping import group_notes
from app.services.summary.model import SummaryModel
from tests.services.summary.builders import build_draft, build_topic

NOTES = [DraftTopic.model_validate(build_topic(segmentIndex=index)) for index in range(4)]


@pytest.mark.parametrize(
    ("groups", "expected_indexes"),
    [
        pytest.param([[3, 0], [2, 1]], [[0, 3], [1, 2]], id="unordered"),
        pytest.param([[0], [2]], [[0, 1], [2, 3]], id="omitted"),
        pytest.param([[0, 1, 2], [2, 3]], [[0, 1], [2, 3]], id="repeated"),
        pytest.param([[0, 1, 2, 3], [-1, 4], []], [[0, 1, 2, 3]], id="unknown"),
    ],
)
async def test_every_note_is_grouped_once_in_order(stub, stub_processors, groups, expected_indexes):
    stub.queue_completion({"groups": groups})
    note_groups = await group_notes(SummaryModel(stub_processors, "en", []), NOTES, 2)
    assert [[note.segment_index for note in group] for group in note_groups] == expected_indexes


def test_joined_topics_are_in_meeting_order():
    drafts = [
        Draft.model_validate(build_draft([build_topic(segmentIndex=index) for index in indexes]))
        for indexes in ([None, 0, 9], [4])
    ]
    assert [topic.segment_index for topic in join_drafts(drafts).topics] == [0, 4, 9, None]
