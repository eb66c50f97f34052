"""Client messages built from the audio fixtures."""

import wave
from base64 import b64encode
from functools import cache
from pathlib import Path

from app.schemas.live import CHUNK_BYTES

FIXTURE_DIRECTORY = Path(__file__).parents[1] / "fixtures"

PAUSE = {"type": "pause"}
END = {"type": "end"}


@cache
def read_chunks(name):
    with wave.open(str(FIXTURE_DIRECTORY / f"{name}.wav")) as wav:
        pcm = wav.readframes(wav.getnframes())
    offsets = range(0, len(pcm), CHUNK_BYTES)
    return tuple(pcm[offset : offset + CHUNK_BYTES].ljust(CHUNK_BYTES, b"\0") for offset in offsets)


def build_silence(chunk_count):
    return (bytes(CHUNK_BYTES),) * chunk_count


def build_utterances(*names):
    """Return the chunks of the fixtures, each followed by a second of silence."""
    return tuple(chunk for name in names for chunk in read_chunks(name) + build_silence(10))


def build_start(source_lang="en", target_lang="vi", next_segment_index=0, **fields):
    return {
        "type": "start",
        "sourceLang": source_lang,
        "targetLang": target_lang,
        "nextSegmentIndex": next_segment_index,
        **fields,
    }


def build_swap(source_lang, target_lang):
    return {"type": "swap", "sourceLang": source_lang, "targetLang": target_lang}


def build_audio(chunks, first_seq=0):
    return [
        {"type": "audio", "seq": seq, "pcm": b64encode(chunk).decode()}
        for seq, chunk in enumerate(chunks, first_seq)
    ]
