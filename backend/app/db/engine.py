"""The PostgreSQL connection pool."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

CONNECT_TIMEOUT_SECONDS = 5

Database = async_sessionmaker[AsyncSession]
"""Opens database sessions. Keep each one short, so that no socket or hash holds a connection."""


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[Database]:
    engine = create_async_engine(
        database_url,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    try:
        yield async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)
    finally:
        await engine.dispose()
