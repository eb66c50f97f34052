"""Finals, languages, acks and backlogs, from messages in to messages out."""

import asyncio

import pytest

from app.services.live import sequencer
from app.services.live.segmenter import PRE_ROLL_CHUNKS
from tests.live.audio import (
    PAUSE,
    build_audio,
    build_silence,
    build_start,
    build_swap,
    build_utterances,
    read_chunks,
)
from tests.live.harness import describe_audio, open_connection, wait_forever, yield_to_event_loop
from tests.servers import wait_until

HELLO = build_audio(build_utterances("en-hello-team"))
THREE_UTTERANCES = build_audio(build_utterances("en-hello-team", "en-yes", "vi-yes"))
UNFINISHED_SPEECH = build_audio(read_chunks("en-send-invoice")[:15])


def build_transcriber(text):
    async def transcribe(_):
        return text

    return transcribe


@pytest.mark.parametrize("name", ["en-yes", "zh-yes", "vi-yes"])
async def test_one_syllable_answer_becomes_a_final(connection, name):
    await connection.send_in_real_time(build_audio(build_silence(30) + build_utterances(name)))

    assert len(connection.finals) == 1


async def test_indexes_start_at_next_segment_index(clients):
    async with open_connection(clients, build_start(next_segment_index=7)) as connection:
        await connection.send_in_real_time(THREE_UTTERANCES)

    assert [final.index for final in connection.finals] == [7, 8, 9]


async def test_times_count_from_the_start_of_the_meeting(connection):
    await connection.send_in_real_time(build_audio(build_utterances("en-yes"), first_seq=500))

    assert connection.finals[0].start_ms == 50_000


@pytest.mark.parametrize(
    ("text", "expected_langs"),
    [
        ("Please send the invoice.", ("en", "vi")),
        ("Giá này chưa gồm thuế.", ("vi", "en")),
        ("我们下周再谈。", ("zh", "vi")),
        ("来週また話しましょう。", (None, "vi")),
    ],
)
async def test_translation_follows_the_spoken_language(connection, clients, text, expected_langs):
    clients.transcribe = build_transcriber(text)

    await connection.send_in_real_time(HELLO)

    assert (connection.finals[0].spoken_lang, connection.finals[0].target_lang) == expected_langs


async def test_acceptance_4_swap_applies_only_to_later_speech(connection):
    await connection.send_as_backlog([*UNFINISHED_SPEECH, build_swap("en", "zh")])
    await connection.send_as_backlog(build_audio(build_utterances("en-yes"), first_seq=15))
    await connection.end()

    assert [final.target_lang for final in connection.finals] == ["vi", "zh"]


@pytest.mark.parametrize(
    "message",
    [PAUSE, build_swap("vi", "en"), build_audio(build_silence(1), first_seq=16)[0]],
    ids=["pause", "swap", "seq jump"],
)
async def test_message_closes_the_open_utterance(connection, message):
    await connection.send_in_real_time([*UNFINISHED_SPEECH, message])

    assert [(final.start_ms, final.end_ms) for final in connection.finals] == [(0, 1500)]


async def test_end_sends_the_remaining_final_and_then_the_last_ack(connection):
    await connection.send_as_backlog(UNFINISHED_SPEECH)
    await connection.end()

    final, ack = connection.received[-2:]
    assert (final.end_ms, ack.seq) == (1500, 14)


async def test_ack_reaches_the_last_chunk_after_pause(connection):
    await connection.send_in_real_time([*HELLO, PAUSE])

    assert connection.acks[-1] == HELLO[-1]["seq"]


async def test_audio_resumes_after_pause(connection):
    await connection.send_in_real_time([*HELLO, PAUSE])
    await connection.send_in_real_time(build_audio(build_utterances("en-yes"), len(HELLO)))

    assert [final.index for final in connection.finals] == [0, 1]


async def test_heartbeat_repeats_minus_one_before_any_audio(connection):
    await wait_until(lambda: len(connection.acks) >= 2)

    assert connection.acks[:2] == [-1, -1]


async def test_ack_advances_through_silence_up_to_the_pre_roll(connection):
    await connection.send_as_backlog(build_audio(build_silence(100)))
    ack_count = len(connection.acks)
    await wait_until(lambda: len(connection.acks) > ack_count)

    assert connection.acks[-1] == 99 - PRE_ROLL_CHUNKS


async def test_ack_stays_before_an_unfinished_final(connection, clients):
    clients.transcribe = wait_forever

    await connection.send_as_backlog([*HELLO, PAUSE])

    assert set(connection.acks) == {-1}


async def test_silence_makes_no_request(connection, clients):
    await connection.send_in_real_time(build_audio(build_silence(50)))
    await connection.end()

    assert clients.uploads == []


async def test_empty_transcript_gives_no_segment(connection, clients):
    clients.transcribe = build_transcriber("[BLANK_AUDIO]")

    await connection.send_in_real_time(HELLO)

    assert {message.type for message in connection.received} == {"ack"}


async def test_finals_keep_their_order_when_the_first_finishes_last(connection, clients):
    first_may_finish = asyncio.Event()

    async def transcribe(pcm):
        if pcm is clients.uploads[0]:
            await first_may_finish.wait()
        return describe_audio(pcm)

    clients.transcribe = transcribe
    await connection.send_as_backlog(THREE_UTTERANCES)
    assert (len(clients.uploads), connection.finals) == (3, [])
    first_may_finish.set()
    await connection.end()

    assert [final.index for final in connection.finals] == [0, 1, 2]


async def test_translation_gets_the_preceding_transcripts_as_context(connection, clients):
    await connection.send_as_backlog(THREE_UTTERANCES)
    await connection.end()

    first, second, _ = (final.original_text for final in connection.finals)
    assert f"<context>\n{first}\n{second}\n</context>" in clients.chat_messages[-1]


async def test_glossary_reaches_both_processors(clients):
    clients.transcribe = build_transcriber("We need the widget.")
    start = build_start(glossary=[{"term": "widget", "translations": {"vi": "linh kiện"}}])
    async with open_connection(clients, start) as connection:
        await connection.send_in_real_time(HELLO)

    assert "widget" in clients.prompts[-1]
    assert "linh kiện" in clients.chat_messages[-1]


async def test_backlog_is_processed_concurrently_within_the_bound(clients):
    clients.transcribe = wait_forever
    async with open_connection(clients, live_max_concurrent_utterances=2) as connection:
        await connection.send_as_backlog(THREE_UTTERANCES)

        assert clients.active_upload_count == 2


async def test_reading_stops_while_too_many_finals_are_pending(connection, clients, monkeypatch):
    monkeypatch.setattr(sequencer, "MAX_PENDING_FINALS", 2)
    clients.transcribe = wait_forever

    await connection.send_as_backlog(THREE_UTTERANCES)

    assert connection.unread_count >= len(build_utterances("vi-yes"))


async def test_backlog_yields_to_other_tasks_between_chunks(connection):
    sending = asyncio.create_task(connection.send_as_backlog(build_audio(build_silence(200))))
    await yield_to_event_loop(10)

    assert connection.unread_count >= 190
    await sending


async def test_cancellation_aborts_every_request(connection, clients):
    clients.transcribe = wait_forever
    await connection.send_as_backlog(THREE_UTTERANCES)

    connection.task.cancel()
    await yield_to_event_loop()

    assert (len(clients.uploads), clients.active_upload_count) == (3, 0)
