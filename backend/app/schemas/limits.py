"""Response of GET /limits."""

from app.schemas.base import CamelModel


class LimitsResponse(CamelModel):
    """The per-account limits that the app shows."""

    audio_hours_per_day: int
    concurrent_meetings: int
    summaries_per_day: int
    translations_per_day: int
