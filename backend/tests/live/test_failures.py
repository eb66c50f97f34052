"""What a failing processor does to finals, acks and the connection."""

import logging

import pytest

from app.services.live import failures
from app.services.live.failures import ProcessorUnavailableError
from app.services.live.utterance import PROBE_PCM
from app.services.processors import ProcessorError
from tests.live.audio import build_audio, build_utterances
from tests.live.harness import build_start, describe_audio, open_connection


@pytest.fixture(autouse=True)
def remove_retry_delay(monkeypatch):
    monkeypatch.setattr(failures, "RETRY_DELAY_SECONDS", 0)


def fail_requests(clients, *statuses):
    """Answer the uploads with these statuses in turn, and any later one with 200."""
    remaining_statuses = iter(statuses)

    async def transcribe(pcm):
        status = next(remaining_statuses, 200)
        if status != 200:
            raise ProcessorError("failed", status)
        return describe_audio(pcm)

    clients.transcribe = transcribe


async def hold_meeting(connection, utterance_count=1):
    await connection.send_as_backlog(build_audio(build_utterances(*["en-yes"] * utterance_count)))
    await connection.end()


@pytest.fixture
async def connection(clients):
    """Without partials, so that each utterance makes one request."""
    async with open_connection(clients, live_partials_enabled=False) as connection:
        yield connection


@pytest.fixture
async def resumed_connection(clients):
    start = build_start(next_segment_index=2)
    async with open_connection(clients, start, live_partials_enabled=False) as connection:
        yield connection


@pytest.mark.parametrize("status", [400, 413, 415, 422])
async def test_rejected_utterance_becomes_a_final_with_empty_texts(connection, clients, status):
    fail_requests(clients, status)

    await hold_meeting(connection)

    assert [(f.original_text, f.translated_text) for f in connection.finals] == [("", "")]


@pytest.mark.parametrize("status", [None, 401, 403, 404, 429])
async def test_other_failure_leaves_the_audio_unacknowledged(connection, clients, status):
    fail_requests(clients, status)

    with pytest.RaisesGroup(ProcessorUnavailableError):
        await hold_meeting(connection)

    assert (connection.finals, set(connection.acks)) == ([], {-1})


async def test_finals_before_a_failure_are_still_sent(connection, clients):
    fail_requests(clients, 200, 401, 200)

    with pytest.RaisesGroup(ProcessorUnavailableError):
        await hold_meeting(connection, utterance_count=3)

    assert [final.index for final in connection.finals] == [0]


async def test_third_rejection_in_a_row_is_not_acknowledged(connection, clients):
    fail_requests(clients, 400, 400, 400)

    with pytest.RaisesGroup(ProcessorUnavailableError):
        await hold_meeting(connection, utterance_count=3)

    assert len(connection.finals) == 2
    assert (max(connection.acks) + 1) * 100 <= connection.finals[-1].end_ms


async def test_resumed_connection_loses_nothing_when_every_request_is_rejected(
    resumed_connection, clients
):
    fail_requests(clients, 400, 400)

    with pytest.RaisesGroup(ProcessorUnavailableError):
        await hold_meeting(resumed_connection)

    assert (resumed_connection.finals, set(resumed_connection.acks)) == ([], {-1})


async def test_resumed_connection_rejects_an_utterance_when_the_probe_succeeds(
    resumed_connection, clients
):
    fail_requests(clients, 400)

    await hold_meeting(resumed_connection)

    assert [final.original_text for final in resumed_connection.finals] == [""]


async def test_success_resets_the_rejection_count(connection, clients):
    fail_requests(clients, 400, 400, 200, 400, 400)

    await hold_meeting(connection, utterance_count=5)

    assert len(connection.finals) == 5


async def test_single_5xx_is_retried(connection, clients):
    fail_requests(clients, 503)

    await hold_meeting(connection)

    assert connection.finals[0].original_text == describe_audio(clients.uploads[0])


async def test_repeated_5xx_rejects_the_utterance_when_the_probe_succeeds(connection, clients):
    fail_requests(clients, 500, 500, 200, 500)

    await hold_meeting(connection)

    assert clients.uploads[2] == PROBE_PCM
    assert [final.original_text for final in connection.finals] == [""]


async def test_outage_that_ends_before_the_probe_loses_nothing(connection, clients):
    fail_requests(clients, 503, 503)

    await hold_meeting(connection)

    assert connection.finals[0].original_text == describe_audio(clients.uploads[0])


async def test_outage_after_a_success_rejects_nothing(connection, clients):
    fail_requests(clients, 200, 503, 503, 503)

    with pytest.RaisesGroup(ProcessorUnavailableError):
        await hold_meeting(connection, utterance_count=2)

    assert [final.index for final in connection.finals] == [0]


async def refuse_translation(_):
    raise ProcessorError("failed", status=500)


async def test_failed_translation_keeps_the_original(connection, clients):
    clients.before_translation = refuse_translation

    await hold_meeting(connection)

    final = connection.finals[0]
    assert (final.original_text, final.translated_text) == (describe_audio(clients.uploads[0]), "")


async def test_failure_is_logged_without_the_transcript(connection, clients, caplog):
    clients.before_translation = refuse_translation

    with caplog.at_level(logging.DEBUG):
        await hold_meeting(connection)

    assert "A final has no translation" in caplog.text
    assert connection.finals[0].original_text not in caplog.text
