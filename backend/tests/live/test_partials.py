"""When partials are requested, reused, pre-empted and discarded."""

from app.services.live.partial_limits import PartialCooldown
from app.services.processors import ProcessorError
from tests.live.audio import PAUSE, build_audio, build_utterances, read_chunks
from tests.live.harness import describe_audio, open_connection, wait_forever, yield_to_event_loop

SHORT_SENTENCE = build_audio(build_utterances("en-yes"))
LONG_SENTENCE = build_audio(build_utterances("zh-ship-by-friday"))
UNFINISHED_SPEECH = build_audio(read_chunks("zh-ship-by-friday")[:30])


async def test_partial_is_translated_before_the_utterance_ends(connection):
    await connection.send_in_real_time(UNFINISHED_SPEECH)

    assert connection.finals == []
    assert connection.partials[-1].translated_text.startswith("Đây là")


async def test_request_made_at_the_pause_is_reused_as_the_final(connection, clients):
    await connection.send_in_real_time(SHORT_SENTENCE)

    assert (len(connection.finals), len(clients.uploads), len(clients.chat_messages)) == (1, 1, 1)


async def test_unchanged_transcript_is_translated_once(connection, clients):
    async def transcribe(_):
        return "It is the same."

    clients.transcribe = transcribe
    await connection.send_in_real_time(LONG_SENTENCE)

    assert len(clients.uploads) > 1
    assert len(clients.chat_messages) == 1


async def test_backlog_gets_no_partials(connection, clients):
    await connection.send_as_backlog(LONG_SENTENCE)
    await connection.end()

    assert (connection.partials, len(clients.uploads)) == ([], 1)


async def test_partials_return_after_a_backlog(connection):
    await connection.send_as_backlog(LONG_SENTENCE)
    chunks = build_utterances("zh-ship-by-friday")
    await connection.send_in_real_time(build_audio(chunks, first_seq=len(LONG_SENTENCE)))

    assert {partial.index for partial in connection.partials} == {1}


async def test_setting_turns_partials_off(clients):
    async with open_connection(clients, live_partials_enabled=False) as connection:
        await connection.send_in_real_time(LONG_SENTENCE)

    assert (connection.partials, len(clients.uploads)) == ([], 1)


async def test_slow_processor_gets_one_partial_request_at_a_time(connection, clients):
    clients.transcribe = wait_forever

    await connection.send_in_real_time(UNFINISHED_SPEECH)

    assert len(clients.uploads) == 1


async def test_final_preempts_a_running_partial_transcription(connection, clients):
    clients.transcribe = wait_forever
    await connection.send_in_real_time(UNFINISHED_SPEECH)

    del clients.transcribe
    await connection.send_in_real_time([PAUSE])

    assert (len(connection.finals), clients.active_upload_count) == (1, 0)


async def test_final_preempts_a_running_partial_translation(connection, clients):
    clients.before_translation = wait_forever
    await connection.send_in_real_time(UNFINISHED_SPEECH)

    del clients.before_translation
    await connection.send_in_real_time([PAUSE])

    assert connection.finals[0].translated_text.startswith("Đây là")


async def test_no_partial_is_requested_while_an_earlier_final_is_pending(connection, clients):
    clients.transcribe = wait_forever
    await connection.send_in_real_time(SHORT_SENTENCE)

    chunks = read_chunks("zh-ship-by-friday")[:30]
    await connection.send_in_real_time(build_audio(chunks, first_seq=len(SHORT_SENTENCE)))

    assert len(clients.uploads) == 1


async def test_partial_that_was_not_speech_is_discarded(connection, clients):
    async def transcribe(pcm):
        return describe_audio(pcm) if len(clients.uploads) == 1 else ""

    clients.transcribe = transcribe
    await connection.send_in_real_time(LONG_SENTENCE)

    assert connection.finals == []
    assert [m.index for m in connection.received if m.type == "discard"] == [0]


async def test_failed_partial_is_requested_again_for_the_final(connection, clients):
    async def transcribe(pcm):
        if len(clients.uploads) == 1:
            raise ProcessorError("timeout")
        return describe_audio(pcm)

    clients.transcribe = transcribe
    await connection.send_in_real_time(SHORT_SENTENCE)

    assert connection.finals[0].original_text == describe_audio(clients.uploads[0])


async def test_status_429_stops_the_partials_of_later_connections(clients):
    async def transcribe(_):
        raise ProcessorError("rate limit", status=429)

    cooldown = PartialCooldown(duration_seconds=300)
    clients.transcribe = transcribe
    async with open_connection(clients, cooldown=cooldown) as connection:
        await connection.send_in_real_time(UNFINISHED_SPEECH)

    del clients.transcribe
    async with open_connection(clients, cooldown=cooldown) as connection:
        await connection.send_in_real_time(LONG_SENTENCE)

    assert (connection.partials, len(connection.finals), len(clients.uploads)) == ([], 1, 2)


async def test_translation_status_429_stops_partials(connection, clients):
    async def refuse_translation(_):
        raise ProcessorError("rate limit", status=429)

    clients.before_translation = refuse_translation
    await connection.send_in_real_time(UNFINISHED_SPEECH)

    assert len(clients.uploads) == 1


async def test_client_that_stops_reading_skips_to_the_latest_partial(connection, clients):
    connection.can_receive.clear()
    await connection.send_in_real_time(UNFINISHED_SPEECH)

    connection.can_receive.set()
    await yield_to_event_loop()

    _blocked_partial, latest_partial = connection.partials
    assert latest_partial.original_text == describe_audio(clients.uploads[-1])
