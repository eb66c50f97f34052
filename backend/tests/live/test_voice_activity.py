import numpy as np
import pytest

from app.services.live.voice_activity import STATE_SHAPE, VoiceActivityDetector
from tests.live.audio import read_chunks
from tests.live.harness import get_model


def test_chunked_scores_equal_those_of_the_whole_recording():
    chunks = read_chunks("en-send-invoice")
    samples = np.pad(np.frombuffer(b"".join(chunks), "<i2") / np.float32(32768), (64, 0))
    frames = np.lib.stride_tricks.sliding_window_view(samples, 576)[::512]
    state = np.zeros(STATE_SHAPE, np.float32)
    [expected] = get_model().run(["speech_probs"], {"input": frames, "h": state, "c": state})

    detector = VoiceActivityDetector(get_model(), first_seq=0)
    scores = [score for chunk in chunks for score in detector.score_chunks([chunk])[0]]

    assert scores == pytest.approx(expected.ravel().tolist(), abs=1e-4)


def test_scores_do_not_depend_on_how_chunks_are_grouped():
    chunks = read_chunks("en-send-invoice")
    detector = VoiceActivityDetector(get_model(), first_seq=0)
    expected = [detector.score_chunks([chunk])[0] for chunk in chunks]

    assert VoiceActivityDetector(get_model(), first_seq=0).score_chunks(chunks) == expected
