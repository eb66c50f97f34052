"""Removal of the annotations, subtitle credits and promotions that Whisper emits on noise."""

import regex

from app.services.text.normalization import split_sentences

_SOUND_NAMES = (
    "music|applause|laugh(?:s|ter|ing)|cough(?:s|ing)?|sighs?|silence|inaudible|noise|static"
    "|音乐|掌声|笑声?|咳嗽|静音|nhạc|âm nhạc|vỗ tay|cười|im lặng"
)
_ANNOTATION = regex.compile(
    rf"""
    \[[^\[\]\d]{{2,}}\] | 【[^【】\d]{{2,}}】 | <\|[^|]*\|>  # [BLANK_AUDIO], <|nospeech|>
    | ^(?:[(（*][^()（）*.。?？\d]*[)）*][ .。]*)+$  # Nothing but asides: (wind blowing)
    | [(（*](?:\w+[ ])?(?:{_SOUND_NAMES.replace(" ", "[ ]")})(?:[ ]\w+)?[)）*]
    | [♪♫♬🎵🎶]
    """,
    regex.IGNORECASE | regex.VERBOSE,
)

# A match and the rest of its sentence are removed. Each pattern needs a known name or a whole
# stock phrase, because "subscribe", "Thank you" and "Hẹn gặp lại" are also real speech.
_REQUEST_VI = r"(?:(?:các|cảm ơn các) bạn )?(?:hãy |nhớ |đừng quên )?"
_SUBSCRIBE_VI = r"(?:subscribe|đăng k[ýí])"
_FINAL_NAME = r"\W*(?:\p{Han}{0,3}|[a-z][a-z .]{0,20})\W*$"
_CREDIT_PATTERNS = (
    r"(?:subtitles?|captions?|sous-titres|untertitel|subtítulos|legendas|sottotitoli|phụ đề)"
    r".{0,50}amara\.org",
    r"(?:中文|小编)?字幕.{0,8}amara\.org",
    r"由 ?amara\.org ?社[区群]",
    r"^(?:www\.)?amara\.org\W*$",
    rf"(?:中文)?字幕志愿者{_FINAL_NAME}",
    r"^(?:中文)?字幕by",
    rf"^(?:中文)?字幕(?:制作|提供)?[:：]{_FINAL_NAME}",
    r"请不吝点赞",
    r"(?:(?:点赞|订阅|转发|打赏|支持)[ ,，、]*)*明镜与点点栏目",
    r"(?:欢迎|请)订阅明镜",
    r"优优独播剧场",
    r"yoyo television series exclusive",
    rf"{_REQUEST_VI}{_SUBSCRIBE_VI} (?:cho )?kênh (?:ghiền mì gõ|la ?la ?school)",
    rf"{_REQUEST_VI}{_SUBSCRIBE_VI} (?:cho )?kênh để ủng hộ kênh",
    rf"^{_REQUEST_VI}{_SUBSCRIBE_VI} (?:cho )?kênh để nhận thêm .{{0,12}}video",
    r"^(?:ghiền mì gõ|la ?la ?school)\W*$",
    r"để không bỏ lỡ những video hấp dẫn",
    r"^(?:cảm ơn các bạn đã (?:theo dõi|xem) (?:và )?)?hẹn gặp lại .{0,20}video tiếp theo",
    r"^(?:please |(?:don't|do not) forget to )(?:like(?:,| and) )?subscribe to (?:my|the) channel"
    r"(?: for more videos)?\W*$",
    r"^(?:please |(?:don't|do not) forget to )like(?:,| and) subscribe\W*$",
    r"^ご視聴ありがとうございました",
)
_CREDIT = regex.compile("|".join(_CREDIT_PATTERNS), regex.IGNORECASE)


def remove_hallucinations(text: str) -> str:
    """Filter normalized `text` sentence by sentence."""
    text = " ".join(_ANNOTATION.sub("", text).split())
    return "".join(_remove_credit(sentence) for sentence in split_sentences(text)).strip()


def _remove_credit(sentence: str) -> str:
    credit = _CREDIT.search(sentence)
    return sentence[: credit.start()] if credit else sentence
