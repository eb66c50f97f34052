"""The test login."""

from contextlib import suppress

from app.core.errors import ApiError
from app.db.engine import open_database
from app.services.accounts import AccountService

DEMO_EMAIL = "demo@example.com"
DEMO_PASSWORD = "tolka-demo"


async def seed_demo_account(database_url: str) -> None:
    async with open_database(database_url) as database:
        with suppress(ApiError):  # The account exists.
            await AccountService(database).create_password_account(DEMO_EMAIL, DEMO_PASSWORD)
