"""The result of one check, and the wording that the checks share."""

from dataclasses import dataclass
from typing import Literal

import numpy as np

from app.services.processors import InvalidOutputError, ProcessorError

_ADVICE_BY_STATUS = {
    None: "check the base URL and the timeout",
    400: "check the model name; a chat provider may need CHAT_ACCEPTS_STORE_FIELD=false",
    401: "check the API key",
    403: "check the API key",
    404: "check the base URL, which usually ends in /v1, and the model name",
    422: "a chat provider may need CHAT_ACCEPTS_STORE_FIELD=false",
    429: "the provider's rate limit or quota is used up",
}
_INVALID_OUTPUT_ADVICE = "try another model; a reasoning model may need more CHAT_REASONING_TOKENS"


@dataclass(frozen=True)
class CheckResult:
    """FAIL: a request failed or its output was unusable. WARN: usable, but not as expected."""

    name: str
    status: Literal["OK", "WARN", "FAIL"]
    detail: str


def report_failure(name: str, error: ProcessorError) -> CheckResult:
    if isinstance(error, InvalidOutputError):
        advice = _INVALID_OUTPUT_ADVICE
    else:
        advice = _ADVICE_BY_STATUS.get(error.status, "see the processor's log")
    return CheckResult(name, "FAIL", f"{error}: {advice}")


def format_latencies(latencies_seconds: list[float]) -> str:
    median_ms, p95_ms = np.percentile(latencies_seconds, [50, 95]) * 1000
    return f"latency {median_ms:.0f} ms median, {p95_ms:.0f} ms p95"
