import unicodedata

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.schemas.glossary import GlossaryEntry
from app.schemas.translation import MAX_SEGMENT_TEXT_LENGTH
from app.services.transcription import clean_transcript, transcribe_speech

PCM = bytes(32_000)


@pytest.mark.parametrize(
    "text",
    [
        "字幕由Amara.org社区提供",
        "字幕由 Amara.org 社群提供",
        "Subtitles by the Amara.org community",
        "中文字幕志愿者 杨茜茜",
        "字幕:J Chong",
        "Please subscribe to my channel!",
        "请不吝点赞 订阅 转发 打赏支持明镜与点点栏目",
        "請不吝點贊 訂閱 轉發 打賞支持明鏡與點點欄目",
        "優優獨播劇場——YoYo Television Series Exclusive",
        "Hãy subscribe cho kênh Ghiền Mì Gõ Để không bỏ lỡ những video hấp dẫn",
        "Các bạn hãy đăng kí cho kênh lalaschool Để không bỏ lỡ những video hấp dẫn",
        "Hãy đăng ký kênh để ủng hộ kênh của mình nhé!",
        " [BLANK_AUDIO]\n",
        "(wind blowing)",
        "（音樂）",
        "♪ ♪",
        "...",
    ],
)
def test_hallucination_is_dropped(text):
    assert clean_transcript(text) == ""


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        (
            "Giá này chưa gồm thuế. Hãy subscribe cho kênh La La School để không bỏ lỡ những "
            "video hấp dẫn",
            "Giá này chưa gồm thuế.",
        ),
        ("价格可以 字幕由Amara.org社区提供", "价格可以"),
        ("字幕由Amara.org社区提供。价格可以。", "价格可以。"),
        ("We agree [laughter] on the price. (upbeat music)", "We agree on the price."),
    ],
)
def test_speech_beside_hallucination_is_kept(text, expected_text):
    assert clean_transcript(text) == expected_text


@pytest.mark.parametrize(
    "text",
    [
        "We subscribe to their quarterly report.",
        "谢谢大家。",
        "Thank you.",
        "Hẹn gặp lại.",
        "Chúng tôi đã đăng ký kênh phân phối mới.",
        "视频需要中文字幕。",
        "The price (before tax) is 4.20.",
        "The box is 30*20*10 cm.",
        "对对对，没问题。",
        "No, no, no, no, that is wrong.",
        "The number is 8 8 8 8 8 8 8 8.",
        "1,000,000,000,000,000 dong",
        "会議の資料を送ります。",
        "谢谢观看我们的演示",
        "The account is 0 0 0 0 0 0 0 0 0 0 0 0 1 5.",
        "không chín " * 6 + "nhé",
        "1.5 mm, 1.5 mm, 1.5 mm, 1.5 mm",
        "Model [A] is cheaper than [B].",
        "(The price is too high.)",
        "字幕：要中英文的",
        "字幕志愿者我们已经找好了。",
        "Please subscribe to the channel for order updates.",
        "Anh đăng ký kênh để nhận thêm video hướng dẫn nhé",
    ],
)
def test_real_speech_is_unchanged(text):
    assert clean_transcript(text) == text


def test_traditional_script_becomes_simplified():
    assert clean_transcript("請在週五之前發貨。") == "请在周五之前发货。"


def test_decomposed_vietnamese_is_composed():
    assert clean_transcript("Ha\u0300ng ma\u0302\u0303u") == "Hàng mẫu"


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Send the invoice. " * 7, "Send the invoice."),
        ("Send the invoice. " * 7 + "Send the", "Send the invoice"),
        (
            "Hello. " + "Send the invoice, " * 5 + "by Friday.",
            "Hello. Send the invoice, by Friday.",
        ),
        ("请发货" * 9 + "。", "请发货。"),
        ("Cảm ơn. " * 8, "Cảm ơn."),
        ("the " * 40, "the"),
        ("0 " * 100, "0"),
    ],
)
def test_repetition_loop_is_collapsed(text, expected_text):
    assert clean_transcript(text) == expected_text


def test_transcript_fits_segment_limit():
    assert len(clean_transcript(" ".join(map(str, range(2000))))) == MAX_SEGMENT_TEXT_LENGTH


@settings(derandomize=True, database=None, deadline=None)
@given(st.text())
def test_any_text_becomes_one_normalized_line(text):
    cleaned_text = clean_transcript(text, ["Acme", "MOQ"])
    assert len(cleaned_text.splitlines()) <= 1
    assert unicodedata.is_normalized("NFC", cleaned_text)


async def test_glossary_is_sent_as_prompt(stub, stub_processors):
    stub.queue_transcript("Hello team.")
    await transcribe_speech(stub_processors, PCM, [GlossaryEntry(term="不良率")])
    assert stub.requests[0]["prompt"].decode() == "Glossary: 不良率."


async def test_echoed_prompt_is_dropped(stub, stub_processors):
    stub.queue_transcript(" Glossary: 不良率.\n")
    assert await transcribe_speech(stub_processors, PCM, [GlossaryEntry(term="不良率")]) == ""
