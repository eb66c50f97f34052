"""WS /live on a real server: the happy path, bad input, limits and timeouts."""

import asyncio
import json
from base64 import b64encode
from unittest.mock import ANY

import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from app.schemas.glossary import MAX_GLOSSARY_ENTRIES, MAX_TERM_LENGTH
from app.schemas.live import MAX_MESSAGE_LENGTH
from app.services.live.audio_meter import BATCH_CHUNKS
from dev.fake_processors import FakeProcessorConfig, run_fake_processors
from tests.accounts import build_auth_headers
from tests.live.audio import END, build_audio, build_silence, build_start, build_utterances

HELLO = [build_start(), *build_audio(build_utterances("en-hello-team")), END]
SILENT_CHUNK = build_audio(build_silence(1))[0]


@pytest.fixture
def processor_config():
    return FakeProcessorConfig()


@pytest.fixture
def overrides():
    return {}


@pytest.fixture
async def settings(settings, processor_config, overrides):
    async with run_fake_processors(processor_config) as url:
        urls = {"transcription_base_url": url, "chat_base_url": url}
        yield settings.model_copy(update=urls | overrides)


@pytest.fixture
def open_socket(server_url, auth_headers):
    def open_socket(headers=auth_headers):
        return connect(f"ws{server_url.removeprefix('http')}/live", additional_headers=headers)

    return open_socket


async def exchange_messages(socket, messages):
    """Send the messages, and return those received until the server closes the socket."""
    received = []
    try:
        for message in messages:
            await socket.send(json.dumps(message) if isinstance(message, dict) else message)
    except ConnectionClosed:
        pass
    try:
        while True:
            received.append(json.loads(await socket.recv()))
    except ConnectionClosed:
        return received


@pytest.fixture
def get_close(open_socket):
    async def get_close(messages, **options):
        async with open_socket(**options) as socket:
            await exchange_messages(socket, messages)
            return socket.close_code, socket.close_reason

    return get_close


async def test_acceptance_2_english_speech_arrives_with_vietnamese_translation(open_socket):
    async with open_socket() as socket:
        received = await exchange_messages(socket, HELLO)

    assert [message for message in received if message.get("isFinal")] == [
        {
            "type": "segment",
            "index": 0,
            "startMs": 0,
            "endMs": ANY,
            "spokenLang": "en",
            "targetLang": "vi",
            "originalText": "Hello team.",
            "translatedText": "Chào cả nhóm.",
            "isFinal": True,
        }
    ]


async def test_end_closes_with_1000(get_close):
    assert await get_close(HELLO) == (1000, "")


@pytest.mark.parametrize("headers", [{}, build_auth_headers("not-a-token")])
async def test_bad_token_closes_with_4401(get_close, headers):
    assert await get_close(HELLO, headers=headers) == (4401, "invalid_token")


async def test_refresh_token_closes_with_4401(get_close, tokens):
    headers = build_auth_headers(tokens["refresh_token"])

    assert await get_close(HELLO, headers=headers) == (4401, "invalid_token")


@pytest.mark.parametrize(
    ("messages", "expected_reason"),
    [
        (["{"], "Invalid JSON"),
        (["[]"], "should be an object"),
        ([b"\0\1"], "must be a text frame"),
        ([{"type": "rewind"}], "does not match any of the expected tags"),
        ([SILENT_CHUNK], "the first message must be start"),
        ([build_start("zh", "zh")], "sourceLang and targetLang must differ"),
        ([build_start("fr", "en")], "start.sourceLang"),
        ([build_start(next_segment_index=-1)], "start.nextSegmentIndex"),
        ([build_start(), build_start()], "start must be sent only once"),
        ([build_start(), {"type": "swap", "sourceLang": "vi", "targetLang": "vi"}], "must differ"),
        ([build_start(), SILENT_CHUNK | {"pcm": "not base64!"}], "must be valid base64"),
        ([build_start(), SILENT_CHUNK | {"pcm": "数据"}], "must be valid base64"),
        ([build_start(), SILENT_CHUNK | {"pcm": 7}], "must be a base64 string"),
        (
            [build_start(), SILENT_CHUNK | {"pcm": b64encode(bytes(3198)).decode()}],
            "must decode to 3200 bytes, got 3198",
        ),
        ([build_start(), SILENT_CHUNK | {"seq": -1}], "audio.seq"),
        ([build_start(), SILENT_CHUNK | {"seq": 10**30}], "audio.seq"),
        ([build_start(), SILENT_CHUNK, SILENT_CHUNK], "seq must be above 0, got 0"),
        ([" " * (MAX_MESSAGE_LENGTH + 1)], f"at most {MAX_MESSAGE_LENGTH} characters"),
    ],
)
async def test_invalid_message_closes_with_1008(get_close, messages, expected_reason):
    code, reason = await get_close(messages)

    assert code == 1008
    assert expected_reason in reason


async def test_close_reason_is_cut_between_characters(get_close):
    code, reason = await get_close([{"type": "长" * 100}])

    assert code == 1008
    assert reason.endswith("长")


async def test_frame_above_the_server_limit_closes_with_1009(get_close):
    code, _ = await get_close([build_start(), " " * 140_000])

    assert code == 1009


async def test_full_glossary_is_within_the_message_limits(get_close):
    term = "𠮷" * MAX_TERM_LENGTH
    entry = {"term": term, "translations": {"zh": term, "en": term, "vi": term}}
    start = json.dumps(build_start(glossary=[entry] * MAX_GLOSSARY_ENTRIES), ensure_ascii=False)

    assert await get_close([start, END]) == (1000, "")


async def test_invalid_message_leaves_another_meeting_running(open_socket, get_close):
    async with open_socket() as socket:
        for message in HELLO[:5]:
            await socket.send(json.dumps(message))
        await get_close([build_start(), "{"])
        received = await exchange_messages(socket, HELLO[5:])

    assert [m["originalText"] for m in received if m.get("isFinal")] == ["Hello team."]


async def test_processor_failure_closes_with_1013(get_close, processor_config):
    processor_config.transcription_status = 401

    assert await get_close(HELLO) == (1013, "processor_unavailable")


@pytest.fixture
async def one_second_of_audio_left(app, access_token, settings):
    services = app.state.services
    account = await services.sessions.verify_access_token(access_token)
    await services.limiter.consume_audio(account, seconds=settings.audio_hours_per_day * 3600 - 1)


@pytest.mark.usefixtures("one_second_of_audio_left")
async def test_audio_limit_closes_a_running_meeting_with_4429(get_close):
    close = await get_close([build_start(), *build_audio(build_silence(BATCH_CHUNKS)), END])

    assert close == (4429, "account_audio_limit")


@pytest.mark.usefixtures("one_second_of_audio_left")
async def test_audio_of_a_short_connection_is_counted(get_close):
    await get_close(HELLO)

    assert await get_close([build_start(), END]) == (4429, "account_audio_limit")


@pytest.mark.usefixtures("one_second_of_audio_left")
async def test_audio_sent_during_a_processor_outage_is_not_counted(get_close, processor_config):
    processor_config.transcription_status = 503
    await get_close(HELLO)

    assert await get_close([build_start(), END]) == (1000, "")


@pytest.mark.parametrize("overrides", [{"live_start_timeout_seconds": 0.05}])
async def test_missing_start_closes_with_1001(get_close):
    assert await get_close([]) == (1001, "timeout")


@pytest.mark.parametrize("overrides", [{"live_idle_timeout_seconds": 0.05}])
async def test_idle_connection_closes_with_1001(get_close):
    assert await get_close([build_start()]) == (1001, "timeout")


async def test_disconnect_during_the_handshake_logs_no_error(app, caplog):
    async def receive():
        return {"type": "websocket.connect"}

    async def send(_):
        raise ConnectionResetError

    scope = {"type": "websocket", "path": "/live", "headers": [], "query_string": b""}
    await app(scope, receive, send)

    assert [record for record in caplog.records if record.levelname == "ERROR"] == []


async def test_dropped_connection_frees_its_slot_without_an_error(open_socket, redis, caplog):
    async with open_socket() as socket:
        for message in HELLO[:-1]:
            await socket.send(json.dumps(message))
        await socket.recv()
        [slot_key] = await redis.keys("connections:*")
        socket.transport.abort()

    async with asyncio.timeout(10):
        while await redis.exists(slot_key):  # noqa: ASYNC110 (Redis has no event to wait on)
            await asyncio.sleep(0.01)
    assert [record for record in caplog.records if record.levelname == "ERROR"] == []
