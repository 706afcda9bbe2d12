"""Creates and drops databases on the development PostgreSQL server."""

import asyncio
import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import unquote, urlsplit

from pydantic import SecretStr
from sqlalchemy import text

from flagside.database import open_batch_database
from flagside.migrations.upgrade import upgrade_database

DEFAULT_DATABASE_URL = "postgres://postgres@127.0.0.1:5432/flagside_dev"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL


def get_database_name(database_url: str) -> str:
    return unquote(urlsplit(database_url).path.removeprefix("/"))


def replace_database_name(database_url: str, name: str) -> str:
    parts = urlsplit(database_url)
    return f"{parts.scheme}://{parts.netloc}/{name}" + (f"?{parts.query}" if parts.query else "")


async def set_database_existence(database_url: str, should_exist: bool) -> None:
    name = get_database_name(database_url)
    server_url = SecretStr(replace_database_name(database_url, "postgres"))
    async with open_batch_database(server_url) as database, database.connect() as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        does_exist = await connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"), {"name": name}
        )
        if should_exist and not does_exist:
            await connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")
        if does_exist and not should_exist:
            await connection.exec_driver_sql(f"DROP DATABASE {quoted_name} WITH (FORCE)")


@contextmanager
def create_temporary_database(purpose: str, is_migrated: bool = True) -> Iterator[str]:
    """Yield the URL of a new database, and drop it afterwards."""
    server_url = os.environ.get("TEST_DATABASE_URL") or get_database_url()
    database_url = replace_database_name(server_url, f"flagside_{purpose}_{secrets.token_hex(4)}")
    try:
        asyncio.run(set_database_existence(database_url, should_exist=True))
        if is_migrated:
            upgrade_database(SecretStr(database_url))
        yield database_url
    finally:
        asyncio.run(set_database_existence(database_url, should_exist=False))
