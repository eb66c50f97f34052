"""Fake speech and language processors for development, tests and benchmarks."""

from dev.fake_processors.config import FakeProcessorConfig, create_demo_config
from dev.fake_processors.server import run_fake_processors

__all__ = ["FakeProcessorConfig", "create_demo_config", "run_fake_processors"]
