"""Sign-up, sign-in, sign-out and password reset."""

from typing import Annotated

from fastapi import APIRouter, Form, status

from app.core.errors import declare_errors
from app.dependencies import IpAddress, ServicesDep
from app.schemas.auth import (
    LoginForm,
    PasswordResetRequest,
    PlatformSignInRequest,
    RefreshRequest,
    ResetCodeRequest,
    SignupRequest,
    TokenResponse,
)
from app.schemas.errors import ErrorCode

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/signup",
    status_code=status.HTTP_201_CREATED,
    responses=declare_errors(ErrorCode.EMAIL_TAKEN, ErrorCode.SIGNUP_LIMIT),
)
async def sign_up(
    request: SignupRequest, services: ServicesDep, ip_address: IpAddress
) -> TokenResponse:
    await services.limiter.consume_signup(ip_address)
    account = await services.accounts.create_password_account(request.email, request.password)
    return services.sessions.start_session(account)


@router.post("/login", responses=declare_errors(ErrorCode.WRONG_PASSWORD, ErrorCode.LOGIN_LIMIT))
async def log_in(
    form: Annotated[LoginForm, Form()], services: ServicesDep, ip_address: IpAddress
) -> TokenResponse:
    """An unknown address gets the same response as a wrong password."""
    await services.limiter.consume_login(ip_address)
    await services.limiter.consume_password_attempt(form.username)
    account = await services.accounts.verify_credentials(form.username, form.password)
    await services.limiter.clear_password_attempts(form.username)
    return services.sessions.start_session(account)


@router.post(
    "/platform",
    responses=declare_errors(
        ErrorCode.INVALID_IDENTITY_TOKEN,
        ErrorCode.PASSWORD_ACCOUNT_EXISTS,
        ErrorCode.EMAIL_TAKEN,
        ErrorCode.LOGIN_LIMIT,
    ),
)
async def sign_in_with_platform(
    request: PlatformSignInRequest, services: ServicesDep, ip_address: IpAddress
) -> TokenResponse:
    """The first sign-in creates the account."""
    await services.limiter.consume_login(ip_address)
    identity = await services.identity_tokens.verify_token(request.provider, request.identity_token)
    account = await services.accounts.find_or_create_platform_account(identity)
    return services.sessions.start_session(account)


@router.post("/refresh", responses=declare_errors(ErrorCode.INVALID_TOKEN))
async def refresh_tokens(request: RefreshRequest, services: ServicesDep) -> TokenResponse:
    """The request can be repeated: its refresh token stays valid."""
    return await services.sessions.refresh_session(request.refresh_token)


@router.post("/logout", status_code=status.HTTP_204_NO_CONTENT)
async def log_out(request: RefreshRequest, services: ServicesDep) -> None:
    """Revokes the access and refresh tokens of this sign-in, and of no other phone."""
    await services.sessions.end_session(request.refresh_token)


@router.post(
    "/reset-code",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=declare_errors(ErrorCode.RESET_LIMIT),
)
async def send_reset_code(
    request: ResetCodeRequest, services: ServicesDep, ip_address: IpAddress
) -> None:
    """An unknown address also gets 204, and no mail."""
    await services.limiter.consume_reset_mail(ip_address, request.email)
    await services.password_reset.send_code(request.email, request.lang)


@router.post(
    "/reset-password",
    responses=declare_errors(ErrorCode.INVALID_RESET_CODE, ErrorCode.LOGIN_LIMIT),
)
async def reset_password(
    request: PasswordResetRequest, services: ServicesDep, ip_address: IpAddress
) -> TokenResponse:
    """Invalidates every earlier token of the account."""
    await services.limiter.consume_login(ip_address)
    account = await services.password_reset.reset_password(
        request.email, request.code, request.password
    )
    await services.limiter.clear_password_attempts(request.email)
    return services.sessions.start_session(account)
