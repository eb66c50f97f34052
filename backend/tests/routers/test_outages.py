import httpx
import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from app.main import create_app
from tests.accounts import get_account, get_error, log_in, refresh_tokens, request_reset_code
from tests.servers import serve_app

SERVICE_UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture
async def client_without_postgresql(settings, closed_port):
    update = {"database_url": f"postgresql://127.0.0.1:{closed_port}/tolka"}
    app = create_app(settings.model_copy(update=update))
    async with serve_app(app) as url, httpx.AsyncClient(base_url=url) as client:
        yield client


@pytest.fixture
async def client_without_redis(settings, closed_port):
    app = create_app(settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{closed_port}"}))
    async with serve_app(app) as url, httpx.AsyncClient(base_url=url) as client:
        yield client


async def test_health_is_ok(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_health_fails_without_postgresql(client_without_postgresql):
    assert get_error(await client_without_postgresql.get("/health")) == SERVICE_UNAVAILABLE


async def test_health_fails_without_redis(client_without_redis):
    assert get_error(await client_without_redis.get("/health")) == SERVICE_UNAVAILABLE


async def test_refresh_without_postgresql_is_not_a_rejection(client_without_postgresql, tokens):
    response = await refresh_tokens(client_without_postgresql, tokens["refresh_token"])

    assert get_error(response) == SERVICE_UNAVAILABLE


async def test_socket_without_postgresql_closes_with_1011(client_without_postgresql, auth_headers):
    url = client_without_postgresql.base_url.copy_with(scheme="ws", path="/live")

    async with connect(str(url), additional_headers=auth_headers) as socket:
        with pytest.raises(ConnectionClosed):
            await socket.recv()

    assert socket.close_code == 1011


async def test_token_is_accepted_without_redis(client_without_redis, access_token):
    assert (await get_account(client_without_redis, access_token)).status_code == 200


async def test_login_is_refused_without_redis(client_without_redis, tokens):
    assert get_error(await log_in(client_without_redis)) == SERVICE_UNAVAILABLE


async def test_reset_code_fails_without_mail_server(client, tokens):
    assert get_error(await request_reset_code(client)) == SERVICE_UNAVAILABLE
