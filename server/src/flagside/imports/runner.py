"""The transaction and error handling that the data commands share."""

from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import datetime

import typer
from asyncpg import PostgresError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.clock import SystemClock
from flagside.database import open_batch_database
from flagside.errors import DomainError
from flagside.imports.errors import InvalidFileError
from flagside.imports.service import Counts
from flagside.settings import DatabaseSettings, load_settings


async def run_transaction(
    write: Callable[[AsyncConnection, datetime], Awaitable[Counts]], dry_run: bool
) -> None:
    """Run `write` in one transaction, roll it back if `dry_run`, and print its counts."""
    database_url = load_settings(DatabaseSettings).database_url
    async with open_batch_database(database_url) as database, database.begin() as connection:
        counts = await write(connection, SystemClock().now())
        if dry_run:
            await connection.rollback()
    for label, count in counts.items():
        typer.echo(f"{count:>9,} {label}")
    typer.echo("Dry run: nothing was written." if dry_run else "Committed.")


@contextmanager
def exit_on_error() -> Iterator[None]:
    """Exit with code 1 and the cause, without a traceback, on a bad file or database."""
    try:
        yield
    except (InvalidFileError, DomainError) as error:
        raise SystemExit(f"Nothing was written.\n{error}") from error
    except (OSError, PostgresError, DBAPIError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        raise SystemExit(
            f"{cause}\nCheck DATABASE_URL, and that `flagside migrate` has run."
        ) from error
