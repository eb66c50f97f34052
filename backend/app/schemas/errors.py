"""The body of every HTTP error response."""

from enum import StrEnum

from app.schemas.base import CamelModel


class ErrorCode(StrEnum):
    """Why a request failed. A limit's code is also the reason of a socket close with 4429."""

    INVALID_REQUEST = "invalid_request"
    REQUEST_TOO_LARGE = "request_too_large"
    INVALID_TOKEN = "invalid_token"
    WRONG_PASSWORD = "wrong_password"
    EMAIL_TAKEN = "email_taken"
    PASSWORD_ACCOUNT_EXISTS = "password_account_exists"
    INVALID_IDENTITY_TOKEN = "invalid_identity_token"
    INVALID_RESET_CODE = "invalid_reset_code"
    PROCESSOR_UNAVAILABLE = "processor_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"
    SIGNUP_LIMIT = "signup_limit"
    LOGIN_LIMIT = "login_limit"
    RESET_LIMIT = "reset_limit"
    SUMMARY_LIMIT = "summary_limit"
    TRANSLATE_LIMIT = "translate_limit"
    CONNECTION_LIMIT = "connection_limit"
    ACCOUNT_AUDIO_LIMIT = "account_audio_limit"
    SERVER_AUDIO_LIMIT = "server_audio_limit"


class ErrorResponse(CamelModel):
    code: ErrorCode
    detail: str
