"""Reading and deleting an account."""

from fastapi import APIRouter, status

from app.core.errors import declare_errors
from app.dependencies import CurrentAccount, ServicesDep
from app.schemas.auth import AccountResponse, AccountStatusRequest, AccountStatusResponse
from app.schemas.errors import ErrorCode

router = APIRouter(tags=["account"])


@router.get("/account", responses=declare_errors(ErrorCode.INVALID_TOKEN))
async def get_account(account: CurrentAccount) -> AccountResponse:
    return AccountResponse(uid=account.uid, email=account.email)


@router.delete(
    "/account",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=declare_errors(ErrorCode.INVALID_TOKEN),
)
async def delete_account(account: CurrentAccount, services: ServicesDep) -> None:
    """Removes the account, which invalidates all of its tokens."""
    await services.accounts.delete_account(account.uid)


@router.post("/account/status")
async def get_account_status(
    request: AccountStatusRequest, services: ServicesDep
) -> AccountStatusResponse:
    """Tells a phone the outcome of a deletion whose response it did not get.

    It takes no token, since a deleted account has none. The uid is in the body to stay out of logs.
    """
    return AccountStatusResponse(
        is_deleted=await services.accounts.find_by_uid(request.uid) is None
    )
