"""Settings of WS /live. docs/live-protocol.md explains them."""

from pydantic import Field
from pydantic_settings import BaseSettings


class LiveSettings(BaseSettings):
    # Segmentation. The defaults are tuned with the benchmark.
    live_speech_start_threshold: float = Field(default=0.2, gt=0, lt=1)
    live_speech_end_threshold: float = Field(default=0.12, gt=0, lt=1)
    live_end_silence_ms: int = Field(default=600, ge=100, le=2_000)
    # An utterance longer than this closes at a shorter silence.
    live_long_utterance_ms: int = Field(default=7_000, ge=1_000)

    # Processor load.
    live_partials_enabled: bool = True
    live_partial_interval_ms: int = Field(default=1_200, ge=300)
    live_partial_cooldown_seconds: float = Field(default=300, ge=0)
    live_max_concurrent_utterances: int = Field(default=8, ge=1)

    # Socket timeouts.
    live_start_timeout_seconds: float = Field(default=15, gt=0)
    live_idle_timeout_seconds: float = Field(default=900, gt=0)
    live_send_timeout_seconds: float = Field(default=30, gt=0)
