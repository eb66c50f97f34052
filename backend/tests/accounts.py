"""Requests to the account routes, with a default account."""

EMAIL = "host@example.com"
PASSWORD = "correct horse battery"


def build_auth_headers(access_token):
    return {"Authorization": f"Bearer {access_token}"}


def get_error(response):
    return response.status_code, response.json()["code"]


async def sign_up(client, email=EMAIL, password=PASSWORD):
    return await client.post("/auth/signup", json={"email": email, "password": password})


async def log_in(client, email=EMAIL, password=PASSWORD):
    return await client.post("/auth/login", data={"username": email, "password": password})


async def refresh_tokens(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def log_out(client, refresh_token):
    return await client.post("/auth/logout", json={"refreshToken": refresh_token})


async def get_account(client, access_token):
    return await client.get("/account", headers=build_auth_headers(access_token))


async def request_reset_code(client, email=EMAIL, lang="en"):
    return await client.post("/auth/reset-code", json={"email": email, "lang": lang})
