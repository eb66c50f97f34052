import pytest

from app.services.live.partial_limits import BacklogDetector, PartialCooldown
from app.services.processors import ProcessorError


@pytest.mark.parametrize(
    ("arrival_times", "expected"),
    [
        ([seq * 0.1 for seq in range(40)], False),
        ([seq // 5 * 0.5 for seq in range(40)], False),
        ([seq * 0.05 for seq in range(40)], True),
        ([0.0] * 8, True),
    ],
    ids=["real time", "bursts of 500 ms", "twice real time", "800 ms at once"],
)
def test_backlog_detection(arrival_times, expected):
    detector = BacklogDetector()
    for arrival_time in arrival_times:
        detector.record_chunk(arrival_time)

    assert detector.is_backlog is expected


@pytest.mark.parametrize(
    ("duration_seconds", "status", "retry_after_seconds", "expected"),
    [(300, 429, None, True), (300, 503, None, False), (0, 429, None, False), (0, 429, 300, True)],
    ids=["429", "503", "elapsed", "longer Retry-After"],
)
def test_cooldown_after_a_failure(duration_seconds, status, retry_after_seconds, expected):
    cooldown = PartialCooldown(duration_seconds)

    with pytest.raises(ProcessorError), cooldown.watch_request():
        raise ProcessorError("failed", status, retry_after_seconds)

    assert cooldown.is_active is expected
