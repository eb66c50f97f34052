"""POST /translate."""

from fastapi import APIRouter

from app.core.errors import declare_errors
from app.dependencies import CurrentAccount, LimiterDep, ProcessorsDep
from app.schemas.errors import ErrorCode
from app.schemas.translation import TranslateRequest, TranslateResponse
from app.services.translation import translate_items

router = APIRouter(tags=["translation"])


@router.post(
    "/translate", responses=declare_errors(ErrorCode.INVALID_TOKEN, ErrorCode.TRANSLATE_LIMIT)
)
async def translate_segments(
    body: TranslateRequest, account: CurrentAccount, limiter: LimiterDep, processors: ProcessorsDep
) -> TranslateResponse:
    """Translate each item. An item that fails gives an empty string, and fails no other."""
    await limiter.consume_translations(account, len(body.items))
    return TranslateResponse(
        translations=await translate_items(processors, body.items, body.glossary)
    )
