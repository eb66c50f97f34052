"""Runs migrations on DATABASE_URL, or on the caller's `config.attributes["database_url"]`."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from app.core.config import DatabaseSettings
from app.models import Account

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Account.metadata)
    with context.begin_transaction():
        context.run_migrations()
