from itertools import permutations

import pytest

from app.services.text.language import (
    choose_target_lang,
    detect_language,
    is_clearly_language,
    is_wrong_language,
)

PAIRS = list(permutations(["zh", "en", "vi"], 2))
TEXTS_BY_LANG = {
    "en": [
        "Yes, next Monday.",
        "Please ask Nguyễn to call the warehouse.",
        "Trần Thị Hương will call.",
        "Ship to Hải Phòng.",
        "Call Anh.",
        "Ask 王小明.",
        "Meet at the café",
        "Contact Giuseppe Rossi directly",
        "No.",
        "So do I.",
        "No comment",
        "Aluminium profile",
        "Kevin Smith",
        "WE DON’T HAVE IT",
    ],
    "vi": [
        "Em check email giúp anh nhé.",
        "Hai trăm.",
        "Vâng.",
        "OK anh.",
        "Em nghe.",
        "Alo, alo.",
        "cam on anh",
        "Bao nhieu tien",
        "Hôm nay meeting online",
        "Bên Samsung Electronics confirm rồi",
    ],
    "zh": [
        "这个 deadline 可以改吗？",
        "我们下周再谈。",
        "对",
        "MOQ 是 500",
        "Kevin Smith 负责",
        "让 Nguyễn Văn Đức 确认",
        "我们 check 一下 shipping schedule 和 purchase order",
    ],
    None: [
        "来週また話しましょう。",
        "会議の資料",
        "감사합니다",
        "ขอบคุณครับ",
        "Спасибо большое",
        "Le prix est trop élevé.",
        "¿Cuándo llega el pedido?",
        "Wir sprechen nächste Woche.",
        "Não temos estoque.",
        "Terima kasih",
    ],
}


@pytest.mark.parametrize(
    ("text", "expected_lang"),
    [(text, lang) for lang, texts in TEXTS_BY_LANG.items() for text in texts],
)
def test_language_is_detected_in_every_pair(text, expected_lang):
    assert {detect_language(text, *pair) for pair in PAIRS} == {expected_lang}


@pytest.mark.parametrize(
    ("text", "pair", "expected_lang"),
    [
        ("500", ("zh", "en"), "zh"),
        ("OK", ("vi", "en"), "vi"),
        ("OK", ("en", "vi"), "en"),
        ("OK", ("zh", "en"), "en"),
    ],
)
def test_pair_decides_ambiguous_text(text, pair, expected_lang):
    assert detect_language(text, *pair) == expected_lang


@pytest.mark.parametrize(
    ("spoken_lang", "expected_lang"), [("en", "vi"), ("vi", "en"), ("zh", "vi"), (None, "vi")]
)
def test_only_target_language_speech_goes_into_source(spoken_lang, expected_lang):
    assert choose_target_lang(spoken_lang, "en", "vi") == expected_lang


@pytest.mark.parametrize("lang", ["zh", "en", "vi"])
@pytest.mark.parametrize(
    "text",
    [
        "OK.",
        "500 kg",
        "Kevin Smith",
        "Nguyễn Văn Đức",
        "KX-20, 5 μm",
        "A-100",
        "US$500",
        "A4, 80 gsm, 500 dpi",
        "sales.team@example.com",
        "www.example.com/products/new",
    ],
)
def test_names_and_numbers_suit_every_language(text, lang):
    assert not is_wrong_language(text, lang)


@pytest.mark.parametrize("text", ["2 container 40 feet, 3 pallet.", "95% cotton, 5% spandex."])
def test_loanwords_suit_vietnamese(text):
    assert not is_wrong_language(text, "vi")


@pytest.mark.parametrize(
    ("text", "lang"),
    [
        ("Yes.", "zh"),
        ("Purchase order", "vi"),
        ("Vâng.", "en"),
        ("好", "vi"),
        ("Hola a todos", "en"),
    ],
)
def test_other_language_is_wrong(text, lang):
    assert is_wrong_language(text, lang)


def test_terms_do_not_count_as_wrong_language():
    assert not is_wrong_language("Purchase order 500", "zh", ["purchase order"])


@pytest.mark.parametrize("text", ["", "T", "To", "500"])
def test_ambiguous_prefix_is_not_clearly_english(text):
    assert not is_clearly_language(text, "en")
