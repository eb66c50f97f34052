"""Clips from given speech probabilities. Each chunk here has three frames of 32 ms."""

from hypothesis import given, settings
from hypothesis import strategies as st

from app.core.live_settings import LiveSettings
from app.schemas.live import CHUNK_BYTES
from app.services.live.segmenter import MAX_UTTERANCE_CHUNKS, PRE_ROLL_CHUNKS, Segmenter
from tests.live.harness import LIVE_DEFAULTS

SPEECH = [[0.9] * 3]
SILENCE = [[0.0] * 3]
FAINT = [[0.15] * 3]


def segment_chunks(chunk_probabilities):
    segmenter = Segmenter(LiveSettings(**LIVE_DEFAULTS), first_seq=0)
    clips = [segmenter.push(bytes(CHUNK_BYTES), frames) for frames in chunk_probabilities]
    return [clip for clip in [*clips, segmenter.flush()] if clip]


def get_final_ranges(chunk_probabilities):
    clips = segment_chunks(chunk_probabilities)
    return [(clip.start_ms, clip.end_ms) for clip in clips if clip.is_final]


def test_final_runs_from_the_pre_roll_to_the_pause():
    ranges = get_final_ranges(SILENCE * 50 + SPEECH * 5 + SILENCE * 10)

    assert ranges == [(5000 - PRE_ROLL_CHUNKS * 100, 5600)]


def test_final_equals_the_clip_taken_at_the_pause():
    pause_clip, final_clip = segment_chunks(SPEECH * 5 + SILENCE * 10)

    assert (pause_clip.is_final, final_clip.is_final) == (False, True)
    assert pause_clip == final_clip


def test_pause_shorter_than_the_end_silence_keeps_one_utterance():
    assert get_final_ranges(SPEECH * 10 + SILENCE * 5 + SPEECH * 10) == [(0, 2500)]


def test_pre_roll_starts_where_the_previous_final_ends():
    ranges = get_final_ranges(SPEECH * 10 + SILENCE * 8 + SPEECH * 10)

    assert ranges == [(0, 1100), (1100, 2800)]


def test_click_gives_no_clip():
    assert segment_chunks([[0.6, 0.3, 0.0], *SILENCE * 10]) == []


def test_two_clear_frames_are_an_utterance():
    assert get_final_ranges([[0.9, 0.9, 0.0], *SILENCE * 10]) == [(0, 200)]


def test_faint_sound_starts_no_utterance():
    assert segment_chunks(FAINT * 50) == []


def test_faint_last_syllable_stays_in_the_final():
    assert get_final_ranges(SPEECH * 5 + FAINT * 3 + SILENCE * 10) == [(0, 900)]


def test_speech_without_a_pause_gives_a_partial_clip_each_interval():
    clips = segment_chunks(SPEECH * 40)

    assert [clip.end_ms for clip in clips if not clip.is_final] == [1200, 2400, 3600]


def test_long_utterance_closes_at_a_shorter_pause():
    assert get_final_ranges(SPEECH * 80 + SILENCE * 4 + SPEECH * 5) == [(0, 8100), (8100, 8900)]


def test_monologue_is_cut_at_its_quietest_chunk():
    ranges = get_final_ranges(SPEECH * 130 + [[0.4] * 3] + SPEECH * 40)

    assert ranges == [(0, 13_000), (13_000, 17_100)]


frame_runs = st.tuples(
    st.lists(st.sampled_from([0.0, 0.15, 0.25, 0.9]), min_size=3, max_size=4), st.integers(1, 120)
)
probability_sequences = st.lists(frame_runs, max_size=12).map(
    lambda runs: [frames for frames, chunk_count in runs for _ in range(chunk_count)]
)


@settings(derandomize=True, deadline=None)
@given(probability_sequences)
def test_clip_length_is_bounded(chunk_probabilities):
    for clip in segment_chunks(chunk_probabilities):
        assert 0 < len(clip.pcm) <= MAX_UTTERANCE_CHUNKS * CHUNK_BYTES


@settings(derandomize=True, deadline=None)
@given(probability_sequences)
def test_every_partial_clip_is_followed_by_a_final(chunk_probabilities):
    clips = segment_chunks(chunk_probabilities)

    assert not clips or clips[-1].is_final


@settings(derandomize=True, deadline=None)
@given(probability_sequences)
def test_clear_speech_is_always_within_a_final(chunk_probabilities):
    ranges = get_final_ranges(chunk_probabilities)

    for seq, frames in enumerate(chunk_probabilities):
        if min(frames) == 0.9:
            assert any(start_ms <= seq * 100 < end_ms for start_ms, end_ms in ranges)
