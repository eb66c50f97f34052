"""The error that routes and services raise, and its declaration in OpenAPI."""

from collections import defaultdict
from http import HTTPStatus
from typing import Any

from app.schemas.errors import ErrorCode, ErrorResponse

STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.REQUEST_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.INVALID_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.WRONG_PASSWORD: HTTPStatus.UNAUTHORIZED,
    ErrorCode.EMAIL_TAKEN: HTTPStatus.CONFLICT,
    ErrorCode.PASSWORD_ACCOUNT_EXISTS: HTTPStatus.CONFLICT,
    ErrorCode.INVALID_IDENTITY_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_RESET_CODE: HTTPStatus.UNAUTHORIZED,
    ErrorCode.PROCESSOR_UNAVAILABLE: HTTPStatus.BAD_GATEWAY,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SIGNUP_LIMIT: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.LOGIN_LIMIT: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.RESET_LIMIT: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.SUMMARY_LIMIT: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.TRANSLATE_LIMIT: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.CONNECTION_LIMIT: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.ACCOUNT_AUDIO_LIMIT: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.SERVER_AUDIO_LIMIT: HTTPStatus.TOO_MANY_REQUESTS,
}

RETRY_AFTER_HEADER = {
    "Retry-After": {"description": "Seconds until the limit resets.", "schema": {"type": "integer"}}
}


class ApiError(Exception):
    """A failure that the client is told about. `detail` must not quote the client's input."""

    def __init__(
        self, code: ErrorCode, detail: str, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.retry_after_seconds = retry_after_seconds


def declare_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument from the codes that it can raise.

    create_app declares invalid_request, request_too_large and service_unavailable for all routes.
    """
    codes_by_status: defaultdict[HTTPStatus, list[ErrorCode]] = defaultdict(list)
    for code in codes:
        codes_by_status[STATUS_BY_CODE[code]].append(code)

    responses: dict[int | str, dict[str, Any]] = {}
    for status, status_codes in codes_by_status.items():
        responses[status.value] = {"model": ErrorResponse, "description": ", ".join(status_codes)}
        if status == HTTPStatus.TOO_MANY_REQUESTS:
            responses[status.value]["headers"] = RETRY_AFTER_HEADER
    return responses
