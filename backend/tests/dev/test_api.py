import json

import httpx
import pytest
from websockets.asyncio.client import connect

from dev.api import open_dev_app
from dev.environment import DevEnvironment
from tests.accounts import EMAIL, request_reset_code
from tests.live.audio import END, build_start
from tests.servers import serve_app


@pytest.fixture
async def client(settings, database, redis):
    environment = DevEnvironment(uses_fake_processors=True, uses_inbox=True)
    async with (
        open_dev_app(settings, environment) as app,
        serve_app(app) as url,
        httpx.AsyncClient(base_url=url) as client,
    ):
        yield client


async def test_status_reports_fake_processors(client):
    assert (await client.get("/dev/status")).json() == {"usesFakeProcessors": True}


async def test_mail_route_returns_only_the_recipients_mail(client, tokens):
    await request_reset_code(client)

    own_mails = (await client.get("/dev/mail", params={"to": EMAIL})).json()
    other_mails = (await client.get("/dev/mail", params={"to": "other@example.com"})).json()

    assert [mail["subject"] for mail in own_mails] == ["Your Tolka password reset code"]
    assert other_mails == []


async def test_identity_token_is_accepted_for_platform_sign_in(client):
    issued = await client.post("/dev/identity-token", json={"provider": "google", "email": EMAIL})

    response = await client.post("/auth/platform", json={"provider": "google", **issued.json()})

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:8081", True), ("https://example.com", False)]
)
async def test_cors_allows_only_loopback_origins(client, origin, is_allowed):
    response = await client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


async def test_socket_accepts_the_token_as_a_subprotocol(client, access_token):
    url = str(client.base_url.copy_with(scheme="ws", path="/live"))

    async with connect(url, subprotocols=["bearer", access_token]) as socket:
        await socket.send(json.dumps(build_start()))
        await socket.send(json.dumps(END))
        await socket.wait_closed()

    assert (socket.subprotocol, socket.close_code) == ("bearer", 1000)
