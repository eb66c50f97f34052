"""The error of every failed processor call."""


class ProcessorError(Exception):
    """A processor call failed or its output is unusable.

    The message is safe to log: it never holds meeting content or a response body, which can
    echo the input. `status` is the HTTP status, or None after a timeout or a connection failure.
    """

    def __init__(
        self, message: str, status: int | None = None, retry_after_seconds: float | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.retry_after_seconds = retry_after_seconds


class InvalidOutputError(ProcessorError):
    """The processor answered with status 200 and malformed, truncated or wrong-language output."""

    def __init__(self, message: str) -> None:
        super().__init__(message, status=200)
