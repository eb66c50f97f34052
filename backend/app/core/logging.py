"""Keeps meeting content out of the log at every log level."""

import logging


def suppress_message_logging() -> None:
    """Uvicorn logs the text of socket frames at DEBUG, and close reasons at TRACE."""
    for logger_name in ("uvicorn.error", "uvicorn.asgi"):
        logging.getLogger(logger_name).addFilter(is_above_debug)


def is_above_debug(record: logging.LogRecord) -> bool:
    return record.levelno > logging.DEBUG
