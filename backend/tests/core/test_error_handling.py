import pytest

from app.main import MAX_AUTH_BODY_SIZE, MAX_SUMMARY_BODY_SIZE, MAX_TRANSLATE_BODY_SIZE
from tests.accounts import EMAIL, PASSWORD, get_error, sign_up

JSON_HEADERS = {"Content-Type": "application/json"}
BODY_LIMITS = [
    ("/auth/signup", MAX_AUTH_BODY_SIZE),
    ("/translate", MAX_TRANSLATE_BODY_SIZE),
    ("/summary", MAX_SUMMARY_BODY_SIZE),
]


@pytest.mark.parametrize(
    ("path", "body"),
    [
        pytest.param("/auth/signup", b"", id="empty"),
        pytest.param("/auth/signup", b'{"email": ', id="truncated"),
        pytest.param("/auth/signup", b'{"email": "\xff"}', id="invalid UTF-8"),
        pytest.param("/auth/signup", b"[" * 10_000, id="deeply nested"),
        pytest.param("/auth/refresh", rb'{"refreshToken": "\ud800"}', id="lone surrogate in token"),
        pytest.param(
            "/auth/signup",
            rb'{"email": "\ud800@example.com", "password": "long enough \ud800"}',
            id="lone surrogate in credentials",
        ),
    ],
)
async def test_malformed_body_is_invalid_request(client, path, body):
    response = await client.post(path, content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


async def test_validation_error_does_not_echo_input(client):
    response = await sign_up(client, "private-name", "pin1234")

    assert "private-name" not in response.text
    assert "pin1234" not in response.text


@pytest.mark.parametrize(("path", "limit"), BODY_LIMITS)
async def test_body_over_the_limit_is_refused(client, auth_headers, path, limit):
    body = b"{}".ljust(limit + 1)

    response = await client.post(path, content=body, headers=JSON_HEADERS | auth_headers)

    assert get_error(response) == (413, "request_too_large")


@pytest.mark.parametrize(("path", "limit"), BODY_LIMITS)
async def test_body_at_the_limit_is_validated(client, auth_headers, path, limit):
    body = b"{}".ljust(limit)

    response = await client.post(path, content=body, headers=JSON_HEADERS | auth_headers)

    assert get_error(response) == (422, "invalid_request")


async def test_chunked_body_over_the_limit_is_refused(client):
    async def generate_chunks():
        for _ in range(2):
            yield b" " * MAX_AUTH_BODY_SIZE

    response = await client.post("/auth/signup", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "request_too_large")


async def test_file_upload_is_refused(client, tokens):
    form = {"username": EMAIL, "password": PASSWORD}

    response = await client.post("/auth/login", data=form, files={"file": b"content"})

    assert get_error(response) == (422, "invalid_request")


async def test_unhandled_error_is_logged_without_its_message(app, client, caplog):
    transcript = "the unit price is confidential"

    @app.get("/failure")
    async def raise_error():
        raise ExceptionGroup(transcript, [ValueError(transcript)])

    response = await client.get("/failure")

    assert get_error(response) == (503, "service_unavailable")
    assert "ValueError" in caplog.text
    assert transcript not in caplog.text
