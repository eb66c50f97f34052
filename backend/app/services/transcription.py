"""Speech to cleaned text."""

from collections.abc import Sequence

from app.schemas.glossary import GlossaryEntry
from app.schemas.translation import MAX_SEGMENT_TEXT_LENGTH
from app.services.processors import Processors
from app.services.text.glossary import (
    build_recognition_prompt,
    list_recognition_terms,
    remove_prompt_echo,
)
from app.services.text.hallucinations import remove_hallucinations
from app.services.text.normalization import normalize_text
from app.services.text.repetition import collapse_repetition_loops


async def transcribe_speech(
    processors: Processors, pcm: bytes, glossary: Sequence[GlossaryEntry] = ()
) -> str:
    """Return what was said in `pcm`, or "" if nothing was. Raises ProcessorError; never retries."""
    terms = list_recognition_terms(glossary)
    text = await processors.transcription.transcribe_audio(pcm, build_recognition_prompt(terms))
    return clean_transcript(text, terms)


def clean_transcript(text: str, recognition_terms: Sequence[str] = ()) -> str:
    text = collapse_repetition_loops(normalize_text(text))
    text = remove_prompt_echo(remove_hallucinations(text), recognition_terms)
    if not any(character.isalnum() for character in text):
        return ""
    # POST /summary and POST /translate must accept every segment.
    return text[:MAX_SEGMENT_TEXT_LENGTH]
