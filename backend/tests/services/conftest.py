import pytest

from app.services.processors import open_processors
from tests.stub_processor import build_processor_settings, run_stub_processor


@pytest.fixture
async def stub():
    async with run_stub_processor() as stub:
        yield stub


@pytest.fixture
async def stub_processors(stub):
    """The production clients, connected to `stub`."""
    async with open_processors(build_processor_settings(stub.url)) as processors:
        yield processors
