"""Recordings with reference texts, listed in a directory's manifest.tsv."""

import csv
from dataclasses import dataclass
from pathlib import Path

import soundfile

from app.services.processors.transcription_client import SAMPLE_RATE

SAMPLES_DIRECTORY = Path(__file__).parent / "samples"
# ISO 639's code for "no linguistic content".
NO_SPEECH = "zxx"

_COLUMNS = ("file", "language", "reference_text")
# The longest utterance that the live pipeline sends is about this long.
_MAX_NOISE_SAMPLES = 15 * SAMPLE_RATE


class CorpusError(Exception):
    pass


@dataclass(frozen=True)
class Recording:
    language: str
    reference_text: str
    pcm: bytes


def load_corpus(directory: Path) -> list[Recording]:
    """Skip speech that has no reference text. Raises CorpusError."""
    manifest_path = directory / "manifest.tsv"
    try:
        with manifest_path.open(encoding="utf-8-sig", newline="") as manifest:
            reader = csv.DictReader(manifest, delimiter="\t", quoting=csv.QUOTE_NONE, restval="")
            if not set(_COLUMNS) <= set(reader.fieldnames or ()):
                raise CorpusError(f"{manifest_path} must have the columns {', '.join(_COLUMNS)}")
            recordings = [
                _load_recording(directory / row["file"], row["language"], row["reference_text"])
                for row in reader
                if row["reference_text"] or row["language"] == NO_SPEECH
            ]
    except (OSError, UnicodeDecodeError, soundfile.SoundFileError) as error:
        raise CorpusError(f"cannot read the corpus: {error}") from error
    if not recordings:
        raise CorpusError(f"{manifest_path} lists no recording with a reference_text")
    return recordings


def _load_recording(path: Path, language: str, reference_text: str) -> Recording:
    samples, sample_rate = soundfile.read(path, dtype="int16")
    if sample_rate != SAMPLE_RATE or samples.ndim != 1:
        raise CorpusError(f"{path} must be mono at {SAMPLE_RATE} Hz")
    if language == NO_SPEECH:
        samples = samples[:_MAX_NOISE_SAMPLES]
    return Recording(language, reference_text, samples.tobytes())
