"""Keeps meeting content out of the log at every log level."""

import logging


def suppress_frame_logging() -> None:
    """The websockets package logs the text of each frame to Uvicorn's logger at DEBUG."""
    logging.getLogger("uvicorn.error").addFilter(is_above_debug)


def is_above_debug(record: logging.LogRecord) -> bool:
    return record.levelno > logging.DEBUG
