"""Recognition of Latin-script languages other than English and Vietnamese."""

from py3langid.langid import MODEL_FILE, LanguageIdentifier

# With more candidates, short English phrases are taken for rare languages.
_FOURTH_LANGUAGES = ("de", "es", "fr", "id", "it", "ms", "nl", "pl", "pt", "tl", "tr")
# Taking English for a fourth language is the worse error, so the model must be sure.
_MIN_ODDS = 5

_IDENTIFIER = LanguageIdentifier.from_model_file(MODEL_FILE, norm_probs=True)
_IDENTIFIER.set_languages(["en", "vi", *_FOURTH_LANGUAGES])


def is_fourth_language(text: str) -> bool:
    probabilities: dict[str, float] = dict(_IDENTIFIER.rank(text))
    return max(probabilities.values()) > _MIN_ODDS * max(probabilities["en"], probabilities["vi"])
