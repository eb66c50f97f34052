from app.schemas.summary import SummaryRequest, SummarySegment


def build_request(*texts, summary_lang="en", **fields):
    segments = [SummarySegment(index=index, original_text=text) for index, text in enumerate(texts)]
    return SummaryRequest(summary_lang=summary_lang, segments=segments, **fields)


def build_topic(**fields):
    return {"title": "Price", "points": ["The price is agreed."], "segmentIndex": 0} | fields


def build_action_item(**fields):
    empty_fields = dict.fromkeys(["owner", "ownerQuote", "dueDate", "dueDateQuote"])
    return {"text": "Send the quote", "segmentIndex": 0} | empty_fields | fields


def build_draft(topics=None, action_items=()):
    return {"topics": [build_topic()] if topics is None else topics, "actionItems": action_items}
