"""Names and product terms that the app sends as recognition and translation hints."""

from typing import Annotated

from pydantic import Field, StringConstraints

from app.schemas.base import CamelModel

MAX_GLOSSARY_ENTRIES = 100
MAX_TERM_LENGTH = 60

Term = Annotated[str, StringConstraints(min_length=1, max_length=MAX_TERM_LENGTH)]


class FixedTranslations(CamelModel):
    zh: Term | None = None
    en: Term | None = None
    vi: Term | None = None


class GlossaryEntry(CamelModel):
    term: Term
    translations: FixedTranslations = Field(default_factory=FixedTranslations)


Glossary = Annotated[list[GlossaryEntry], Field(max_length=MAX_GLOSSARY_ENTRIES)]
