"""Delays and failures of the fake processors."""

from pydantic import ConfigDict, Field, NonNegativeFloat

from app.schemas.base import CamelModel


class FakeProcessorConfig(CamelModel):
    """Read on every request, so a change takes effect at once."""

    model_config = ConfigDict(extra="forbid", validate_assignment=True)

    transcription_delay_seconds: NonNegativeFloat = 0
    first_token_delay_seconds: NonNegativeFloat = 0
    translation_delay_seconds: NonNegativeFloat = Field(
        default=0, description="Until the last token."
    )
    summary_delay_seconds: NonNegativeFloat = 0
    jitter_ratio: float = Field(
        default=0, ge=0, le=1, description="Each delay varies uniformly by up to this share."
    )
    is_serial: bool = Field(default=False, description="Each route serves one request at a time.")

    transcription_status: int = 200
    translation_status: int = 200
    summary_status: int = 200
    retry_after_seconds: int | None = None


class ControlRequest(FakeProcessorConfig):
    """Body of POST /control. Fields that are left out keep their values."""

    restart_script: bool = False


def create_demo_config() -> FakeProcessorConfig:
    """Return delays like those of real processors."""
    return FakeProcessorConfig(
        transcription_delay_seconds=0.3,
        first_token_delay_seconds=0.2,
        translation_delay_seconds=0.4,
        summary_delay_seconds=1.5,
    )
