import random

import pytest

from app.services.text.language import detect_language, is_wrong_language
from app.services.transcription import clean_transcript
from dev.fake_processors.script import SCRIPT
from dev.fake_processors.scripted_speech import (
    ScriptedTranscriber,
    split_tokens,
    translate_scripted_text,
)

PAUSE = bytes(3200)


def generate_speech(seed, seconds):
    return random.Random(seed).randbytes(32_000 * 5)[: 32_000 * seconds]


def list_prefixes(line):
    tokens = split_tokens(line.spoken_text, line.spoken_lang)
    return ["".join(tokens[:length]) for length in range(min(3, len(tokens)), len(tokens) + 1)]


def test_each_utterance_gets_the_next_line():
    transcriber = ScriptedTranscriber()
    texts = [transcriber.transcribe_audio(PAUSE + generate_speech(n, 1) + PAUSE) for n in range(3)]
    assert texts == [line.spoken_text for line in SCRIPT[:3]]


def test_growing_utterance_reveals_its_line():
    transcriber = ScriptedTranscriber()
    transcriber.transcribe_audio(generate_speech(0, 1))
    requests = [generate_speech(1, 1), generate_speech(1, 2), generate_speech(1, 2) + PAUSE]
    assert [transcriber.transcribe_audio(pcm) for pcm in requests] == [
        "We would like",
        "We would like to order 5,000",
        SCRIPT[1].spoken_text,
    ]


@pytest.mark.parametrize("line", SCRIPT)
def test_line_survives_cleaning_and_detection(line):
    assert clean_transcript(line.spoken_text) == line.spoken_text
    assert {detect_language(text, "en", "vi") for text in list_prefixes(line)} == {line.spoken_lang}


@pytest.mark.parametrize("lang", ["zh", "en", "vi"])
def test_every_translation_passes_the_language_check(lang):
    texts = ["A corrected line.", *(text for line in SCRIPT for text in list_prefixes(line))]
    assert not any(is_wrong_language(translate_scripted_text(text, lang), lang) for text in texts)


def test_longer_pre_roll_is_the_same_utterance():
    transcriber = ScriptedTranscriber()
    transcriber.transcribe_audio(generate_speech(0, 1))
    pre_roll = generate_speech(1, 1)
    assert transcriber.transcribe_audio(pre_roll + generate_speech(0, 1)) == "Hello team."


def test_digital_silence_uses_no_line():
    transcriber = ScriptedTranscriber()
    texts = [transcriber.transcribe_audio(pcm) for pcm in (PAUSE, generate_speech(0, 1))]
    assert texts == ["", "Hello team."]
