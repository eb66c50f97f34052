"""The signed-in account."""

from fastapi import APIRouter, status

from app.core.errors import declare_errors
from app.dependencies import CurrentAccount, ServicesDep
from app.schemas.auth import AccountResponse
from app.schemas.errors import ErrorCode

router = APIRouter(tags=["account"], responses=declare_errors(ErrorCode.INVALID_TOKEN))


@router.get("/account")
async def get_account(account: CurrentAccount) -> AccountResponse:
    return AccountResponse(uid=account.uid, email=account.email)


@router.delete("/account", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(account: CurrentAccount, services: ServicesDep) -> None:
    """Removes the account, which invalidates all of its tokens."""
    await services.accounts.delete_account(account.uid)
