"""The readiness check for load balancers."""

from fastapi import APIRouter
from sqlmodel import select

from app.dependencies import ServicesDep
from app.models import Account
from app.schemas.health import HealthResponse

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(services: ServicesDep) -> HealthResponse:
    """Answers 503 unless PostgreSQL is migrated and Redis responds. Calls no processor."""
    async with services.database.begin() as transaction:
        await transaction.exec(select(Account).limit(0))
    await services.redis.ping()
    return HealthResponse(status="ok")
