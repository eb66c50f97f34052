from tests.accounts import get_account, get_error, log_out, refresh_tokens, sign_up


async def test_deletion_removes_only_that_account(client, auth_headers, database):
    await sign_up(client, "other@example.com")

    response = await client.delete("/account", headers=auth_headers)

    assert response.status_code == 204
    assert database.execute("SELECT email FROM account").fetchall() == [("other@example.com",)]


async def test_deletion_requires_a_token(client):
    assert get_error(await client.delete("/account")) == (401, "invalid_token")


async def test_deletion_invalidates_tokens(client, tokens, auth_headers):
    await client.delete("/account", headers=auth_headers)

    assert (await get_account(client, tokens["access_token"])).status_code == 401
    assert (await refresh_tokens(client, tokens["refresh_token"])).status_code == 401


async def get_account_status(client, uid):
    return (await client.post("/account/status", json={"uid": uid})).json()


async def test_status_reports_a_deleted_account(client, access_token, auth_headers):
    uid = (await get_account(client, access_token)).json()["uid"]

    await client.delete("/account", headers=auth_headers)

    assert await get_account_status(client, uid) == {"isDeleted": True}


async def test_status_does_not_report_revoked_tokens_as_a_deletion(client, tokens):
    uid = (await get_account(client, tokens["access_token"])).json()["uid"]

    await log_out(client, tokens["refresh_token"])

    assert await get_account_status(client, uid) == {"isDeleted": False}


async def test_acceptance_12_signup_after_deletion_gives_a_new_uid(
    client, access_token, auth_headers
):
    deleted_account = (await get_account(client, access_token)).json()
    await client.delete("/account", headers=auth_headers)

    new_tokens = (await sign_up(client)).json()

    new_account = (await get_account(client, new_tokens["access_token"])).json()
    assert new_account["uid"] != deleted_account["uid"]
