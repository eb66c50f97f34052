import pytest

from app.services.processors import ChatRequest, InvalidOutputError, open_processors
from tests.stub_processor import build_processor_settings, encode_event

REQUEST = ChatRequest("model", "system", "user", max_answer_tokens=100, timeout_seconds=5)


async def stream_text(processors):
    return await processors.chat.stream_text(REQUEST, lambda text: None)


async def test_request_has_only_portable_fields(stub, stub_processors):
    stub.queue_stream("Hello")
    await stream_text(stub_processors)
    assert set(stub.requests[0]) == {
        "model",
        "messages",
        "max_completion_tokens",
        "stream",
        "store",
    }


async def test_request_asks_not_to_store(stub, stub_processors):
    stub.queue_completion({})
    await stub_processors.chat.generate_json(REQUEST, "Empty", {})
    assert stub.requests[0]["store"] is False


async def test_store_field_is_omitted_by_setting(stub):
    stub.queue_stream("Hello")
    settings = build_processor_settings(stub.url, chat_accepts_store_field=False)
    async with open_processors(settings) as processors:
        await stream_text(processors)
    assert "store" not in stub.requests[0]


@pytest.mark.parametrize(
    ("contents", "expected_text"),
    [
        (["<th", "ink>A greeting.</thi", "nk>\n", "Chào cả nhóm"], "Chào cả nhóm"),
        (["<think>The speaker asks"], ""),
        (["The opening tag was in the prompt.</think>", "Chào"], "Chào"),
        (["Dưới ", "<", " 5%"], "Dưới < 5%"),
    ],
)
async def test_stream_omits_reasoning(stub, stub_processors, contents, expected_text):
    stub.queue_stream(*contents)
    assert await stream_text(stub_processors) == expected_text


async def test_progress_omits_reasoning(stub, stub_processors):
    stub.queue_stream("<th", "ink>A greeting.</thi", "nk>\n", "Chào", " cả nhóm")
    progress = []
    await stub_processors.chat.stream_text(REQUEST, progress.append)
    assert all("Chào cả nhóm".startswith(text) for text in progress)


async def test_stream_survives_split_inside_character(stub, stub_processors):
    event = encode_event({"content": "大家好"}, "stop")
    cut_index = event.index("家".encode()) + 1
    stub.queue_raw_stream(event[:cut_index], event[cut_index:])
    assert await stream_text(stub_processors) == "大家好"


async def test_stream_ignores_events_without_content(stub, stub_processors):
    stub.queue_raw_stream(
        b": keep-alive\r\n\r\n",
        encode_event({"role": "assistant", "content": None}),
        encode_event({"reasoning_content": "A greeting."}),
        b'data:{"choices":[{"delta":{"content":"Hello"},"finish_reason":"eos"}]}\r\n\r\n',
        b'data: {"choices":[],"usage":{}}\n\n',
    )
    assert await stream_text(stub_processors) == "Hello"


@pytest.mark.parametrize("finish_reason", ["length", "content_filter", None])
async def test_incomplete_stream_is_rejected(stub, stub_processors, finish_reason):
    stub.queue_stream("Hello", finish_reason=finish_reason)
    with pytest.raises(InvalidOutputError):
        await stream_text(stub_processors)


async def test_error_event_is_rejected(stub, stub_processors):
    stub.queue_raw_stream(encode_event({"content": "Hel"}), b'data: {"error":{"code":500}}\n\n')
    with pytest.raises(InvalidOutputError):
        await stream_text(stub_processors)


async def test_json_is_unwrapped_from_reasoning_and_code_fence(stub, stub_processors):
    stub.queue_completion("<think>Easy.</think>\n```json\n{}\n```")
    assert (await stub_processors.chat.generate_json(REQUEST, "Empty", {})).strip() == "{}"
