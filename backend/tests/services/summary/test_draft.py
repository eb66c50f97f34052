from app.services.summary.draft import Draft, verify_draft
from tests.services.summary.builders import (
    build_action_item,
    build_draft,
    build_request,
    build_topic,
)

SEGMENTS = build_request("价格可以。", "李经理周五之前发报价单。").segments


def verify_topics(*topics):
    return verify_draft(Draft.model_validate(build_draft(topics)), SEGMENTS).topics


def verify_action_item(**fields):
    draft = Draft.model_validate(build_draft(action_items=[build_action_item(**fields)]))
    return verify_draft(draft, SEGMENTS).action_items[0]


def test_only_references_to_existing_segments_are_kept():
    topics = verify_topics(build_topic(segmentIndex=1), build_topic(segmentIndex=2))
    assert [topic.segment_index for topic in topics] == [1, None]


def test_action_item_reference_to_missing_segment_is_dropped():
    assert verify_action_item(segmentIndex=-1).segment_index is None


def test_topic_without_points_is_dropped():
    assert verify_topics(build_topic(points=[]), build_topic(points=[" "])) == []


def test_quoted_owner_and_due_date_are_kept():
    item = verify_action_item(
        owner="Manager Li", ownerQuote="李經理", dueDate="Friday", dueDateQuote="周五之前"
    )
    assert (item.owner, item.due_date) == ("Manager Li", "Friday")


def test_owner_and_due_date_that_were_not_said_are_dropped():
    item = verify_action_item(owner="Kevin", ownerQuote="Kevin", dueDate="2027-01-15")
    assert (item.owner, item.due_date) == (None, None)


def test_schema_meets_strict_mode_rules():
    schema = Draft.model_json_schema()
    for definition in (schema, *schema["$defs"].values()):
        assert definition["additionalProperties"] is False
        assert definition["required"] == list(definition["properties"])
