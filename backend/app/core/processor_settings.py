"""Settings of the outside speech and language processors."""

from typing import Annotated

from pydantic import AfterValidator, Field, HttpUrl, PositiveFloat, PositiveInt, SecretStr
from pydantic_settings import BaseSettings


def _normalize_base_url(url: str) -> str:
    return str(HttpUrl(url)).rstrip("/")


BaseUrl = Annotated[str, AfterValidator(_normalize_base_url)]
ModelName = Annotated[str, Field(min_length=1)]


class ProcessorSettings(BaseSettings):
    """docs/processors.md describes each setting."""

    transcription_base_url: BaseUrl
    transcription_model: ModelName
    transcription_api_key: SecretStr = SecretStr("")
    transcription_timeout_seconds: PositiveFloat = 20

    chat_base_url: BaseUrl
    chat_api_key: SecretStr = SecretStr("")
    chat_accepts_store_field: bool = True
    chat_reasoning_tokens: int = Field(default=1024, ge=0)

    translation_model: ModelName
    translation_timeout_seconds: PositiveFloat = 10

    summary_model: ModelName
    # With its answer but no reasoning, a default request fits a context of 4,096 tokens.
    summary_input_tokens: int = Field(default=3000, ge=2000)
    summary_concurrency: PositiveInt = 16
    # The app waits 120 s for a summary.
    summary_timeout_seconds: float = Field(default=110, gt=0, lt=120)
