import asyncio
import json
import re

import pytest
from aiohttp import web

from app.schemas.glossary import GlossaryEntry
from app.services.processors import InvalidOutputError, ProcessorError, open_processors
from app.services.summary.generation import generate_summary
from app.services.text.prompts import estimate_tokens
from tests.services.summary.builders import build_draft, build_request, build_topic
from tests.stub_processor import build_processor_settings

LONG_MEETING = [f"The price of item {index} is now {index * 3} dollars." for index in range(3000)]
MEDIUM_MEETING = LONG_MEETING[:400]
LONG_DRAFT = build_draft([build_topic(points=["The price of this item is agreed."] * 40)])


def list_sections(stub, tag):
    pattern = re.compile(rf"<{tag}>\n(.*)\n</{tag}>", re.DOTALL)
    return [match[1] for message in stub.list_user_messages() if (match := pattern.search(message))]


def queue_long_meeting_answers(stub, draft=LONG_DRAFT, groups=()):
    # One answer that is valid for every request, since unknown fields are ignored.
    stub.queue_completion(draft | {"groups": groups})


async def test_short_meeting_takes_one_request(stub, stub_processors):
    stub.queue_completion(build_draft())
    summary = await generate_summary(stub_processors, build_request("We agree on the price."))
    assert summary.model_dump() == build_draft(action_items=[]) | {"model": "test-summary"}
    assert len(stub.requests) == 1


async def test_every_segment_reaches_the_model_once(stub, stub_processors):
    queue_long_meeting_answers(stub)
    await generate_summary(stub_processors, build_request(*LONG_MEETING))
    lines = "\n".join(list_sections(stub, "transcript")).splitlines()
    assert sorted(lines) == sorted(f"[{index}] {text}" for index, text in enumerate(LONG_MEETING))


async def test_segment_longer_than_the_budget_reaches_the_model_whole(stub):
    stub.queue_completion(build_draft())
    settings = build_processor_settings(stub.url, summary_input_tokens=2000)
    async with open_processors(settings) as processors:
        await generate_summary(processors, build_request("价" * 2000))
    assert "".join(list_sections(stub, "transcript")).count("价") == 2000


async def test_every_request_fits_the_input_budget(stub, stub_processors):
    queue_long_meeting_answers(stub)
    glossary = [GlossaryEntry(term=f"item {n}", translations={"en": "x" * 60}) for n in range(100)]
    request = build_request(*LONG_MEETING, "价" * 2000, glossary=glossary)
    await generate_summary(stub_processors, request)
    token_counts = [
        sum(estimate_tokens(message["content"]) for message in request["messages"])
        for request in stub.requests
    ]
    assert max(token_counts) <= stub_processors.settings.summary_input_tokens


async def test_notes_are_merged_in_meeting_order(stub, stub_processors):
    async def answer_earlier_chunks_later(request):
        message = (await request.json())["messages"][1]["content"]
        first_index = int(re.search(r"\d+", message)[0])
        await asyncio.sleep(0.05 if first_index == 0 else 0)
        content = json.dumps(build_draft([build_topic(segmentIndex=first_index)]))
        choice = {"message": {"content": content}, "finish_reason": "stop"}
        return web.json_response({"choices": [choice]})

    stub.queue_handler(answer_earlier_chunks_later)
    await generate_summary(stub_processors, build_request(*MEDIUM_MEETING))
    [notes] = list_sections(stub, "notes")
    indexes = [json.loads(line)["segmentIndex"] for line in notes.splitlines()]
    assert len(indexes) == len(list_sections(stub, "transcript"))
    assert indexes == sorted(indexes)


async def test_long_meeting_has_one_answer_for_each_group(stub, stub_processors):
    queue_long_meeting_answers(stub, build_draft(), groups=[[0, 9], [3], [5]])
    summary = await generate_summary(stub_processors, build_request(*LONG_MEETING))
    assert len(summary.topics) == 3


async def test_headings_of_a_very_long_meeting_fit_the_input_budget(stub, stub_processors):
    queue_long_meeting_answers(stub, build_draft([build_topic(title="The price. " * 10)] * 5))
    await generate_summary(stub_processors, build_request(*LONG_MEETING))
    [headings] = list_sections(stub, "headings")
    assert estimate_tokens(headings) < stub_processors.settings.summary_input_tokens


async def test_chunks_are_requested_concurrently_within_the_limit(stub):
    barrier = asyncio.Barrier(3)

    async def fail_together(request):
        await barrier.wait()
        return web.Response(status=500)

    stub.queue_handler(fail_together)
    settings = build_processor_settings(stub.url, summary_concurrency=3, summary_timeout_seconds=5)
    async with open_processors(settings) as processors:
        with pytest.raises(ProcessorError, match="status 500"):
            await generate_summary(processors, build_request(*LONG_MEETING))
    assert len(stub.requests) <= 6


async def test_one_failed_chunk_fails_the_summary(stub, stub_processors):
    stub.queue_completion(build_draft())
    stub.queue_response(status=500)
    stub.queue_completion(build_draft())
    with pytest.raises(ProcessorError):
        await generate_summary(stub_processors, build_request(*LONG_MEETING))


async def test_rate_limited_request_is_retried(stub, stub_processors):
    stub.queue_response(status=429, headers={"Retry-After": "0"})
    stub.queue_completion(build_draft())
    assert (await generate_summary(stub_processors, build_request("Hello."))).topics


async def test_notes_that_never_shrink_fail(stub, stub_processors):
    stub.queue_completion(build_draft([build_topic(points=["We agree."] * 500)]))
    with pytest.raises(InvalidOutputError, match="merging left"):
        await generate_summary(stub_processors, build_request(*LONG_MEETING[:300]))


@pytest.mark.parametrize("answer", ["Here is a summary.", '{"topics": [', {}, build_draft([])])
async def test_invalid_output_fails(stub, stub_processors, answer):
    stub.queue_completion(answer)
    with pytest.raises(InvalidOutputError):
        await generate_summary(stub_processors, build_request("Hello."))


async def test_oversized_point_fails(stub, stub_processors):
    stub.queue_completion(build_draft([build_topic(points=["We agree. " * 500])]))
    with pytest.raises(InvalidOutputError, match="not a valid Draft"):
        await generate_summary(stub_processors, build_request("Hello."))


async def test_truncated_output_fails(stub, stub_processors):
    stub.queue_completion(build_draft(), finish_reason="length")
    with pytest.raises(InvalidOutputError):
        await generate_summary(stub_processors, build_request("Hello."))


async def test_summary_in_wrong_language_fails(stub, stub_processors):
    stub.queue_completion(build_draft())
    with pytest.raises(InvalidOutputError, match="summary_lang=vi"):
        await generate_summary(stub_processors, build_request("Hello.", summary_lang="vi"))
