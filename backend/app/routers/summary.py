"""POST /summary and POST /summary/translation, which answer when the worker has finished."""

from fastapi import APIRouter, Request

from app.core.errors import declare_errors
from app.dependencies import CurrentAccount, LimiterDep, RedisDep, SettingsDep
from app.schemas.errors import ErrorCode
from app.schemas.summary import SummaryRequest, SummaryResponse, SummaryTranslationRequest
from app.services.summary.dispatch import run_summary_job
from app.services.summary.job_store import SummaryJob

router = APIRouter(
    prefix="/summary",
    tags=["summary"],
    responses=declare_errors(
        ErrorCode.INVALID_TOKEN, ErrorCode.SUMMARY_LIMIT, ErrorCode.PROCESSOR_UNAVAILABLE
    ),
)


@router.post("")
async def create_summary(
    body: SummaryRequest,
    request: Request,
    account: CurrentAccount,
    limiter: LimiterDep,
    settings: SettingsDep,
    redis: RedisDep,
) -> SummaryResponse:
    """Summarise a meeting's final segments. One call is one attempt."""
    await limiter.consume_summary(account)
    return await run_summary_job(settings, redis, SummaryJob(request=body), request.is_disconnected)


@router.post("/translation")
async def translate_summary(
    body: SummaryTranslationRequest,
    request: Request,
    account: CurrentAccount,
    limiter: LimiterDep,
    settings: SettingsDep,
    redis: RedisDep,
) -> SummaryResponse:
    """Translate a summary, keeping its topics, points and action items one to one."""
    await limiter.consume_summary(account)
    return await run_summary_job(settings, redis, SummaryJob(request=body), request.is_disconnected)
