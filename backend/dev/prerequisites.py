"""Checks and prepares what development and tests need from the local machine."""

import socket

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from redis import Redis
from redis.exceptions import RedisError
from sqlalchemy import make_url

from app.core.config import BACKEND_DIRECTORY

CONNECT_TIMEOUT_SECONDS = 5


class PrerequisiteError(Exception):
    """Its message is one line that names what is missing."""


def check_port(host: str, port: int, option_name: str) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        raise PrerequisiteError(
            f"Port {port} is not available: free it or pass {option_name} ({error.strerror})"
        ) from error


def check_redis(redis_url: str, setting_name: str) -> None:
    try:
        with Redis.from_url(redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except RedisError as error:
        raise PrerequisiteError(
            f"Redis is not available: start it or set {setting_name} ({get_first_line(error)})"
        ) from error


def prepare_database(database_url: str, setting_name: str) -> None:
    """Create the database if it is missing, and migrate it."""
    try:
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        raise PrerequisiteError(
            f"PostgreSQL is not available: start it or set {setting_name} ({get_first_line(error)})"
        ) from error
    command.upgrade(build_alembic_config(database_url), "head")


def build_alembic_config(database_url: str) -> Config:
    return Config(BACKEND_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def create_database_if_missing(database_url: str) -> None:
    url = make_url(database_url)
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    with psycopg.connect(
        maintenance_url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    ) as connection:
        name = url.database or connection.info.user
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def get_first_line(error: Exception) -> str:
    return str(error).partition("\n")[0]
