"""Word lists and spelling rules for telling Chinese, English and Vietnamese apart."""

import re
import unicodedata


def _parse_words(words: str) -> frozenset[str]:
    return frozenset(words.split())


# Function words and stock replies. Speakers borrow nouns and verbs from other languages, but
# rarely these, so they show the language of the sentence.
CHINESE_MARKERS = frozenset(
    "的了是吗我你您他她它这那哪不在有个们一吧呢啊嗯和就也都很可要请把对好没给还么谢行说用发到会能做"
)

ENGLISH_MARKERS = _parse_words("""
    i i'm i'll i've i'd you you're you'll you've your yours we we're we'll we've our us she her
    his him they they're they'll their it it's its this that that's these those there there's here
    what what's which who when where why how is are was were been being has have had does did
    don't doesn't didn't isn't aren't wasn't can't won't will would could should shall must might
    and but or if because of for from with without at by about into over after before until
    not yes bye yeah yep nope please thanks thank sorry hello welcome goodbye sure right good great
    fine correct exactly agreed understood done maybe perfect absolutely just very too also only
    all any some more much many next last now today tomorrow yesterday again let let's ask said
    need want know think see get got send wait one two three four five six seven eight nine
    hundred thousand million monday tuesday wednesday thursday friday saturday sunday
""")

# Frequent in English, and also Vietnamese syllables.
AMBIGUOUS_ENGLISH_WORDS = _parse_words(
    "a an the to in on am be do go no so me my he hi can than then them ten up as out"
)

VIETNAMESE_MARKERS = _parse_words("""
    anh em tôi chị mình bạn chúng là của và có không được rồi vâng dạ ừ ạ nhé nha này đó đây thì
    cho với cũng đã sẽ đang chưa cảm cám ơn xin chào lỗi đúng tốt vậy sao gì khi nghe nhanh xong
    hôm nay bên giá hàng gửi một hai bốn năm sáu bảy tám chín mười trăm nghìn triệu alo
""")

# The usual Vietnamese words for these things, so a correct translation can consist of them.
VIETNAMESE_LOANWORDS = _parse_words("""
    acrylic camera carton catalog catalogue container cotton demo email fax feet file inch inox
    internet ion laptop laser lithium logo marketing menu model nylon online pallet polyester
    robot showroom silicone size spandex taxi vest video visa website
""")

# Written the same way in all three languages.
NEUTRAL_WORDS = _parse_words("""
    ok okay oh ah uh um hm hmm mm cm km m kg g mg ml l kw kwh v w hz pcs ppm usd vnd rmb cny eur x
    cbm db dpi ft gb gsm kb khz kv lb lbs mah mb mhz mpa nm oz psi rpm
""")

DIGIT_NAMES = _parse_words("""
    zero oh one two three four five six seven eight nine không một hai ba bốn năm sáu bảy tám chín
""")

_TONE_MARKS = dict.fromkeys(map(ord, "\u0300\u0301\u0303\u0309\u0323"))
_VIETNAMESE_SYLLABLE = re.compile(
    r"(?:ngh?|[cgknpt]h|tr|gi|qu|[bcdđghklmnprstvx])?"
    r"(?:[iy][êe]u?|u[yi][êeau]|[ưu][ơôo][iu]?|o[ae][ioy]?|oă|u[âa]y?|uy|u[êe]|[iư]a"
    r"|[aâ][uy]|a[io]|eo|[êeiư]u|[oôơuư]i|[aăâeêioôơuưy])"
    r"(?:ng|nh|ch|[cmnpt])?"
)
_VIETNAMESE_ONLY_LETTER = re.compile("[đ\u0306\u031b\u0309\u0323]|\u0302[\u0300\u0301\u0303]")
_NON_ENGLISH_SPELLING = re.compile(r"^(?:ng|nh|kh|x|gi[aou])|nh$|uo|ieu|ie[cmp]$|uye|[ou]a[iy]$")


def is_vietnamese_syllable(word: str) -> bool:
    """Tell whether lower-case `word` follows Vietnamese spelling, with or without diacritics."""
    toneless = unicodedata.normalize("NFD", word).translate(_TONE_MARKS)
    return bool(_VIETNAMESE_SYLLABLE.fullmatch(unicodedata.normalize("NFC", toneless)))


def has_vietnamese_only_spelling(syllable: str) -> bool:
    """Tell whether `syllable` has letters or clusters that European languages rarely use."""
    decomposed = unicodedata.normalize("NFD", syllable)
    return bool(
        _VIETNAMESE_ONLY_LETTER.search(decomposed) or _NON_ENGLISH_SPELLING.search(syllable)
    )
