"""The limits that the app shows in Settings and on the Paywall."""

from fastapi import APIRouter

from app.dependencies import SettingsDep
from app.schemas.limits import LimitsResponse

router = APIRouter(tags=["limits"])


@router.get("/limits")
async def get_limits(settings: SettingsDep) -> LimitsResponse:
    return LimitsResponse(
        audio_hours_per_day=settings.audio_hours_per_day,
        concurrent_meetings=settings.concurrent_meetings,
        summaries_per_day=settings.summaries_per_day,
        translations_per_day=settings.translations_per_day,
    )
