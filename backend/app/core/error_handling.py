"""Turns every failure into an ErrorResponse, without quoting input in the response or the log."""

import logging
import traceback
from http import HTTPStatus

from fastapi import FastAPI, Request, status
from fastapi.exception_handlers import http_exception_handler
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, Response
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.core.errors import STATUS_BY_CODE, ApiError
from app.schemas.errors import ErrorCode, ErrorResponse

MAX_REPORTED_VALIDATION_ERRORS = 5

logger = logging.getLogger(__name__)


def add_error_handling(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.add_middleware(BodyLimitResponseMiddleware)
    app.add_middleware(UnhandledErrorMiddleware)


def render_error(error: ApiError) -> JSONResponse:
    status_code = STATUS_BY_CODE[error.code]
    headers = {}
    if status_code == HTTPStatus.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    if error.retry_after_seconds is not None:
        headers["Retry-After"] = str(error.retry_after_seconds)
    body = ErrorResponse(code=error.code, detail=error.detail)
    return JSONResponse(body.model_dump(mode="json"), status_code, headers)


async def handle_api_error(request: Request, error: ApiError) -> Response:
    return render_error(error)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    detail = "; ".join(
        f"{'.'.join(map(str, field_error['loc']))}: {field_error['msg']}"
        for field_error in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
    )
    return render_error(ApiError(ErrorCode.INVALID_REQUEST, detail))


async def handle_http_exception(request: Request, error: HTTPException) -> Response:
    """FastAPI raises 400 for a body that it cannot decode; 404 and 405 keep their default body."""
    if error.status_code == HTTPStatus.BAD_REQUEST:
        return render_error(ApiError(ErrorCode.INVALID_REQUEST, "body: cannot be parsed"))
    return await http_exception_handler(request, error)


class BodyLimitResponseMiddleware:
    """Replaces the plain-text 413 that Starlette sends for a route's `max_body_size`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_replaced = True
                error = ApiError(ErrorCode.REQUEST_TOO_LARGE, "body exceeds the route's size limit")
                await render_error(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace if scope["type"] == "http" else send)


class UnhandledErrorMiddleware:
    """Answers an unhandled exception, such as a database outage, with 503 or close code 1011.

    It logs the exception's type and stack but not its message, which can quote meeting content.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return

        last_sent_type: str | None = None

        async def send_and_record(message: Message) -> None:
            nonlocal last_sent_type
            last_sent_type = message["type"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record)
        except Exception as error:
            logger.error("Request for %r failed: %s", scope["path"], format_without_message(error))
            if scope["type"] == "websocket":
                await close_failed_socket(send, last_sent_type)
            elif last_sent_type is None:
                api_error = ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the request failed; retry it")
                await render_error(api_error)(scope, receive, send)


async def close_failed_socket(send: Send, last_sent_type: str | None) -> None:
    if last_sent_type == "websocket.close":
        return
    try:
        if last_sent_type is None:
            await send({"type": "websocket.accept"})
        await send({"type": "websocket.close", "code": status.WS_1011_INTERNAL_ERROR})
    except OSError:
        logger.debug("The client disconnected before close code 1011 was sent")


def format_without_message(error: BaseException) -> str:
    if isinstance(error, BaseExceptionGroup):
        return "".join(format_without_message(member) for member in error.exceptions)
    stack = "".join(traceback.format_tb(error.__traceback__))
    return f"{type(error).__module__}.{type(error).__qualname__}\n{stack}"
