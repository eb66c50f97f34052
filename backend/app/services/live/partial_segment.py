"""Merges an utterance's transcripts and streaming translations into the partial to show."""

from collections.abc import Callable

from app.schemas.base import Lang
from app.schemas.live import SegmentMessage


class PartialSegment:
    """The message never blanks: an older translation stays until a newer one overtakes it."""

    def __init__(self, on_change: Callable[[], None]) -> None:
        self._on_change = on_change
        self._latest_original: SegmentMessage | None = None
        self.message: SegmentMessage | None = None

    def set_original(self, original: SegmentMessage) -> None:
        self._latest_original = original
        shown = self.message
        if shown is None or not shown.translated_text:
            self._publish(original, "")
        elif shown.target_lang == original.target_lang:
            self._publish(original, shown.translated_text)
        # Otherwise the detected language changed, and the original waits for its translation.

    def set_translation(self, text: str, target_lang: Lang, *, is_complete: bool) -> None:
        original, shown = self._latest_original, self.message
        if original is None or shown is None or original.target_lang != target_lang:
            return
        overtakes = shown.target_lang != target_lang or len(text) > len(shown.translated_text)
        if is_complete or overtakes:
            self._publish(original, text)

    def _publish(self, original: SegmentMessage, translated_text: str) -> None:
        message = original.model_copy(update={"translated_text": translated_text})
        if message != self.message:
            self.message = message
            self._on_change()
