import pytest

from dev.fake_processors import FakeProcessorConfig, run_fake_processors

BODY = {"items": [{"text": "Hello team.", "targetLang": lang} for lang in ("vi", "zh")]}


@pytest.fixture
def fake_config():
    return FakeProcessorConfig()


@pytest.fixture
async def settings(settings, fake_config):
    async with run_fake_processors(fake_config) as url:
        yield settings.model_copy(update={"chat_base_url": url})


async def test_items_are_translated_in_order(client, auth_headers):
    response = await client.post("/translate", json=BODY, headers=auth_headers)
    assert response.json() == {"translations": ["Chào cả nhóm.", "大家好。"]}


async def test_failed_items_are_empty(client, auth_headers, fake_config):
    fake_config.translation_status = 500
    response = await client.post("/translate", json=BODY, headers=auth_headers)
    assert response.json() == {"translations": ["", ""]}


async def test_token_is_required(client):
    assert (await client.post("/translate", json=BODY)).status_code == 401


@pytest.mark.parametrize(
    "body",
    [
        {"items": []},
        {"items": BODY["items"] * 11},
        {"items": [{"text": "Hello", "targetLang": "fr"}]},
        BODY | {"glossary": [{"term": "Acme"}] * 101},
    ],
    ids=["no items", "too many items", "unknown language", "too many terms"],
)
async def test_invalid_body_is_rejected(client, auth_headers, body):
    assert (await client.post("/translate", json=body, headers=auth_headers)).status_code == 422
