import pytest

from app.schemas.glossary import GlossaryEntry
from app.services.text.glossary import (
    MAX_RECOGNITION_HINT_BYTES,
    find_translation_hints,
    list_recognition_terms,
    remove_prompt_echo,
)

TERMS = ["Acme Co.", "MOQ", "不良率", "đặt cọc"]
GLOSSARY = [
    GlossaryEntry(term="deposit", translations={"zh": "定金", "vi": "tiền cọc"}),
    GlossaryEntry(term="KX-20"),
]


def test_recognition_terms_precede_their_translations():
    assert list_recognition_terms(GLOSSARY) == ["deposit", "KX-20", "定金", "tiền cọc"]


def test_recognition_terms_fit_the_prompt_limit():
    terms = list_recognition_terms([GlossaryEntry(term=f"不良率{n}") for n in range(100)])
    assert (
        MAX_RECOGNITION_HINT_BYTES - 20
        < len(", ".join(terms).encode())
        <= MAX_RECOGNITION_HINT_BYTES
    )


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Glossary: Acme Co., MOQ, 不良率, đặt cọc.", ""),
        ("acme co moq 不良率 Đặt cọc", ""),
        ("MOQ、不良率、đặt cọc。", ""),
        ("Glossary: Acme", ""),
        ("Glossary: MOQ. Glossary: MOQ.", ""),
        ("Acme Co., MOQ, 不良率, đặt cọc, " * 2, ""),
        ("We agree. Glossary: Acme Co., MOQ.", "We agree."),
        ("Glossary: Acme Co., MOQ, 不良率, đặt cọc. We agree.", "We agree."),
    ],
)
def test_echo_is_removed(text, expected_text):
    assert remove_prompt_echo(text, TERMS) == expected_text


@pytest.mark.parametrize(
    "text",
    ["MOQ?", "Acme Co. MOQ", "Acme Co. asked about MOQ and 不良率.", "MOQ, 不良率, đặt cọc?"],
)
def test_speech_with_terms_is_kept(text):
    assert remove_prompt_echo(text, TERMS) == text


@pytest.mark.parametrize(
    ("text", "terms"),
    [
        ("Acme.", ["Acme"]),
        ("Acme Pro.", ["Acme", "Acme Pro"]),
        ("KX-20 Pro.", ["KX", "KX-20", "KX-20 Pro", "MOQ"]),
        ("MOQ.", ["MOQ", "moq"]),
        ("MOQ.", ["MOQ", "+", "#"]),
    ],
)
def test_term_can_be_spoken_alone(text, terms):
    assert remove_prompt_echo(text, terms) == text


def list_hint_lines(glossary, text, target_lang):
    return [hint.prompt_line for hint in find_translation_hints(glossary, text, target_lang)]


@pytest.mark.parametrize(
    ("text", "target_lang", "expected_lines"),
    [
        ("The Deposit is 30%.", "zh", ["deposit = 定金"]),
        ("Both deposits", "zh", ["deposit = 定金"]),
        ("这个deposit是30%。", "vi", ["deposit = tiền cọc"]),
        ("定金是30%。", "vi", ["定金 = tiền cọc"]),
        ("定金是30%。", "en", ["deposit"]),
        ("ｋｘ 20", "vi", ["KX-20"]),
        ("Hello team.", "vi", []),
    ],
)
def test_translation_hints_cover_the_spoken_terms(text, target_lang, expected_lines):
    assert list_hint_lines(GLOSSARY, text, target_lang) == expected_lines


def test_term_without_fixed_translation_is_not_required_untranslated():
    assert list_hint_lines([GlossaryEntry(term="不良率")], "不良率很低", "en") == ["不良率"]


def test_term_inside_another_word_gives_no_hint():
    glossary = [GlossaryEntry(term="PO"), GlossaryEntry(term="An")]
    assert list_hint_lines(glossary, "We plan to import it.", "zh") == []


def test_decomposed_term_matches_composed_speech():
    glossary = [GlossaryEntry(term=" Ha\u0300ng\nma\u0302\u0303u ")]
    assert list_hint_lines(glossary, "Gửi hàng mẫu.", "en") == ["Hàng mẫu"]
