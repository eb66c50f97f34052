import pytest

from tests.live.harness import FakeClients, open_connection


@pytest.fixture
def clients():
    return FakeClients()


@pytest.fixture
async def connection(clients):
    async with open_connection(clients) as connection:
        yield connection
