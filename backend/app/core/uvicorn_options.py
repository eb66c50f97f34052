"""The Uvicorn options that WS /live needs, for production, development and tests."""

from typing import Any

UVICORN_OPTIONS: dict[str, Any] = {
    # The largest valid message is `start` with a full glossary. Uvicorn's default is 16 MiB.
    "ws_max_size": 128 * 1024,
    # A pong queues behind up to 60 s of resent audio, which outlasts the default 20 s.
    "ws_ping_timeout": 120.0,
    # Deflate saves little on PCM and costs CPU time and memory on every socket.
    "ws_per_message_deflate": False,
    # The app waits 120 s for POST /summary.
    "timeout_graceful_shutdown": 120,
}
