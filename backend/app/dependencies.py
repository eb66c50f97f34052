"""The process's shared services, and the aliases that hand them to HTTP and socket routes."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import OAuth2PasswordBearer
from redis.asyncio import Redis

from app.core.config import Settings
from app.core.errors import ApiError
from app.db.engine import Database, open_database
from app.schemas.errors import ErrorCode
from app.services.accounts import AccountService
from app.services.identity_tokens import IdentityTokenVerifier
from app.services.limits import Limiter, open_limiter
from app.services.mail import Mailer
from app.services.password_reset import PasswordResetService
from app.services.processors import Processors, open_processors
from app.services.reset_codes import ResetCodeStore
from app.services.sessions import SessionService, SignedInAccount

# Each pending POST /summary holds one connection; redis-py refuses the 101st by default.
MAX_REDIS_CONNECTIONS = 1000


@dataclass(frozen=True)
class Services:
    settings: Settings
    database: Database
    redis: Redis
    processors: Processors
    limiter: Limiter
    accounts: AccountService
    sessions: SessionService
    identity_tokens: IdentityTokenVerifier
    password_reset: PasswordResetService


@asynccontextmanager
async def open_services(settings: Settings) -> AsyncIterator[Services]:
    async with (
        open_database(settings.database_url) as database,
        Redis.from_url(settings.redis_url, max_connections=MAX_REDIS_CONNECTIONS) as redis,
        open_limiter(settings) as limiter,
        open_processors(settings) as processors,
    ):
        accounts = AccountService(database)
        reset_codes = ResetCodeStore(redis, settings.secret_key)
        yield Services(
            settings=settings,
            database=database,
            redis=redis,
            processors=processors,
            limiter=limiter,
            accounts=accounts,
            sessions=SessionService(database, settings.secret_key),
            identity_tokens=IdentityTokenVerifier(settings),
            password_reset=PasswordResetService(accounts, reset_codes, Mailer(settings)),
        )


# Every dependency is async, because FastAPI runs a plain function in a worker thread.
async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


ServicesDep = Annotated[Services, Depends(get_services)]


async def get_settings(services: ServicesDep) -> Settings:
    return services.settings


async def get_redis(services: ServicesDep) -> Redis:
    return services.redis


async def get_processors(services: ServicesDep) -> Processors:
    return services.processors


async def get_limiter(services: ServicesDep) -> Limiter:
    return services.limiter


async def get_ip_address(connection: HTTPConnection) -> str:
    """Uvicorn takes this from X-Forwarded-For when the peer is in FORWARDED_ALLOW_IPS."""
    return connection.client.host if connection.client else "unknown"


BearerToken = Annotated[str | None, Depends(OAuth2PasswordBearer("auth/login", auto_error=False))]


async def get_current_account(services: ServicesDep, token: BearerToken) -> SignedInAccount:
    if token is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "Authorization header has no Bearer token")
    return await services.sessions.verify_access_token(token)


async def get_optional_account(services: ServicesDep, token: BearerToken) -> SignedInAccount | None:
    """For WS /live, which accepts the socket before it rejects the token."""
    try:
        return await get_current_account(services, token)
    except ApiError:
        return None


SettingsDep = Annotated[Settings, Depends(get_settings)]
RedisDep = Annotated[Redis, Depends(get_redis)]
ProcessorsDep = Annotated[Processors, Depends(get_processors)]
LimiterDep = Annotated[Limiter, Depends(get_limiter)]
IpAddress = Annotated[str, Depends(get_ip_address)]
CurrentAccount = Annotated[SignedInAccount, Depends(get_current_account)]
OptionalAccount = Annotated[SignedInAccount | None, Depends(get_optional_account)]
