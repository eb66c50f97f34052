import pytest

from app.schemas.live import SegmentMessage
from app.services.live.partial_segment import PartialSegment


def build_original(text, target_lang="vi"):
    return SegmentMessage(
        type="segment",
        index=0,
        start_ms=0,
        end_ms=1000,
        spoken_lang="en" if target_lang == "vi" else "vi",
        target_lang=target_lang,
        original_text=text,
        translated_text="",
        is_final=False,
    )


def get_texts(partial):
    return partial.message.original_text, partial.message.translated_text


@pytest.fixture
def partial():
    partial = PartialSegment(on_change=lambda: None)
    partial.set_original(build_original("Hello"))
    partial.set_translation("Xin chào", "vi", is_complete=True)
    return partial


def test_newer_original_keeps_the_older_translation(partial):
    partial.set_original(build_original("Hello team"))

    assert get_texts(partial) == ("Hello team", "Xin chào")


def test_shorter_stream_does_not_replace_the_translation(partial):
    partial.set_translation("Xin", "vi", is_complete=False)

    assert get_texts(partial) == ("Hello", "Xin chào")


def test_longer_stream_replaces_the_translation(partial):
    partial.set_translation("Xin chào cả", "vi", is_complete=False)

    assert get_texts(partial) == ("Hello", "Xin chào cả")


def test_complete_translation_replaces_a_longer_one(partial):
    partial.set_translation("Chào", "vi", is_complete=True)

    assert get_texts(partial) == ("Hello", "Chào")


def test_original_in_another_language_waits_for_its_translation(partial):
    partial.set_original(build_original("A lô, chào anh", target_lang="en"))

    assert get_texts(partial) == ("Hello", "Xin chào")


def test_translation_into_the_new_language_shows_the_waiting_original(partial):
    partial.set_original(build_original("A lô, chào anh", target_lang="en"))
    partial.set_translation("Hi", "en", is_complete=False)

    assert get_texts(partial) == ("A lô, chào anh", "Hi")


def test_late_translation_into_the_previous_language_is_ignored(partial):
    partial.set_original(build_original("A lô, chào anh", target_lang="en"))
    partial.set_translation("Xin chào các bạn", "vi", is_complete=True)

    assert get_texts(partial) == ("Hello", "Xin chào")
