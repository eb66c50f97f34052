"""Protocol rules that hold for any meeting, at any arrival speed and processor latency."""

import asyncio
from base64 import b64decode
from itertools import cycle, pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.live.audio import (
    PAUSE,
    build_audio,
    build_silence,
    build_start,
    build_swap,
    build_utterances,
    read_chunks,
)
from tests.live.harness import FakeClients, describe_audio, open_connection, yield_to_event_loop

FIXTURES = ["en-hello-team", "en-send-invoice", "zh-yes", "vi-price-excludes-tax"]
BOUNDARY_TOLERANCE_MS = 200

seeded = settings(derandomize=True, deadline=None, max_examples=20)

interruptions = st.sampled_from([PAUSE, build_swap("en", "zh"), build_swap("en", "vi"), "jump"])
steps = st.one_of(
    st.tuples(st.sampled_from(FIXTURES).map(build_utterances), st.none() | interruptions),
    st.tuples(st.sampled_from(FIXTURES).map(lambda name: read_chunks(name)[:6]), interruptions),
    st.tuples(st.integers(1, 70).map(build_silence), st.none() | interruptions),
)
# Event loop iterations that each request takes; a real-time chunk takes about 20.
latencies = st.lists(st.integers(0, 400), min_size=1, max_size=5)


@st.composite
def meetings(draw):
    messages, seq = [], 0
    for chunks, interruption in draw(st.lists(steps, min_size=2, max_size=6)):
        messages += build_audio(chunks, seq)
        seq += len(chunks)
        if interruption == "jump":
            seq += draw(st.integers(1, 900))
        elif interruption:
            messages.append(interruption)
    return messages


def hold_meeting(messages, request_latencies=(0,), *, start=None, is_backlog=False):
    clients = FakeClients()
    iteration_counts = cycle(request_latencies)

    async def transcribe(pcm):
        await yield_to_event_loop(next(iteration_counts))
        return describe_audio(pcm)

    clients.transcribe = transcribe
    clients.before_translation = lambda _: yield_to_event_loop(next(iteration_counts))

    async def run_connection():
        async with open_connection(clients, start) as connection:
            send = connection.send_as_backlog if is_backlog else connection.send_in_real_time
            await send(messages)
            await connection.end()
            return connection

    return asyncio.run(run_connection())


def get_chunks_by_seq(messages):
    return {m["seq"]: b64decode(m["pcm"]) for m in messages if m["type"] == "audio"}


@seeded
@given(meetings(), latencies)
def test_finals_arrive_in_index_order_without_overlap(messages, request_latencies):
    for earlier, later in pairwise(hold_meeting(messages, request_latencies).finals):
        assert earlier.index < later.index
        assert earlier.end_ms <= later.start_ms


@seeded
@given(meetings(), latencies)
def test_final_times_give_exactly_the_transcribed_audio(messages, request_latencies):
    chunks = get_chunks_by_seq(messages)

    for final in hold_meeting(messages, request_latencies).finals:
        pcm = b"".join(
            chunks[time_ms / 100] for time_ms in range(final.start_ms, final.end_ms, 100)
        )
        assert final.original_text == describe_audio(pcm)


@seeded
@given(meetings(), latencies)
def test_no_final_includes_acknowledged_audio(messages, request_latencies):
    acked_seq = -1
    for message in hold_meeting(messages, request_latencies).received:
        if message.type == "ack":
            acked_seq = message.seq
        elif message.is_final:
            assert message.start_ms > acked_seq * 100


@seeded
@given(meetings(), latencies)
def test_acks_rise_to_the_last_chunk(messages, request_latencies):
    acks = hold_meeting(messages, request_latencies).acks

    assert acks == sorted(acks)
    assert acks[-1] == max(get_chunks_by_seq(messages))


@seeded
@given(meetings(), latencies)
def test_every_partial_precedes_the_one_final_of_its_index(messages, request_latencies):
    segments = hold_meeting(messages, request_latencies).segments

    for segment, following in pairwise([*segments, None]):
        assert segment.is_final != (following is not None and following.index == segment.index)


@seeded
@given(meetings(), latencies)
def test_partial_never_blanks_or_goes_back(messages, request_latencies):
    for earlier, later in pairwise(hold_meeting(messages, request_latencies).partials):
        if earlier.index == later.index:
            assert later.end_ms >= earlier.end_ms
            assert later.translated_text or not earlier.translated_text


@seeded
@given(meetings(), latencies)
def test_finals_do_not_depend_on_arrival_speed(messages, request_latencies):
    backlog = hold_meeting(messages, is_backlog=True)

    assert hold_meeting(messages, request_latencies).finals == backlog.finals


@seeded
@given(meetings())
def test_resuming_after_any_message_gives_each_final_once(messages):
    uninterrupted = hold_meeting(messages, is_backlog=True)
    expected = uninterrupted.finals

    for received_count in range(len(uninterrupted.received)):
        received = uninterrupted.received[:received_count]
        saved = [final for final in expected if final in received]
        start, remaining_messages = build_resumption(messages, received)
        finals = saved + hold_meeting(remaining_messages, start=start, is_backlog=True).finals

        assert [(f.index, f.target_lang) for f in finals] == [
            (f.index, f.target_lang) for f in expected
        ]
        assert list_times(finals) == pytest.approx(list_times(expected), abs=BOUNDARY_TOLERANCE_MS)


def build_resumption(messages, received):
    """Return the `start` and the messages that the app sends after receiving `received`."""
    finals = [message for message in received if message.type == "segment" and message.is_final]
    acks = [message.seq for message in received if message.type == "ack"]
    first_seq = max([0, *(seq + 1 for seq in acks), *(final.end_ms // 100 for final in finals)])
    position = next(
        (i for i, message in enumerate(messages) if message.get("seq", -1) >= first_seq),
        len(messages),
    )
    swaps = [message for message in messages[:position] if message["type"] == "swap"]
    start = build_start(
        target_lang=swaps[-1]["targetLang"] if swaps else "vi",
        next_segment_index=finals[-1].index + 1 if finals else 0,
    )
    return start, messages[position:]


def list_times(finals):
    return [time_ms for final in finals for time_ms in (final.start_ms, final.end_ms)]
