"""The commands that list and merge duplicate beaches."""

import asyncio
from datetime import datetime
from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.beaches.duplicates import list_possible_duplicates
from flagside.beaches.merging import MAX_MERGE_DISTANCE_KM, merge_beaches
from flagside.database import open_batch_database
from flagside.imports.commands import DryRun
from flagside.imports.runner import exit_on_error, run_transaction
from flagside.imports.service import Counts
from flagside.settings import DatabaseSettings, load_settings

duplicate_app = typer.Typer()


@duplicate_app.command("list-duplicates")
def list_duplicate_beaches() -> None:
    """List the beaches without a roster that may be duplicates of one with a roster."""

    async def print_pairs() -> None:
        database_url = load_settings(DatabaseSettings).database_url
        async with open_batch_database(database_url) as database, database.connect() as connection:
            pairs = await list_possible_duplicates(connection)
        for pair in pairs:
            typer.echo(
                f"{pair.distance_m:>6.0f} m  {pair.rostered_id} {pair.other_id}  "
                f"({pair.rostered_name}; {pair.other_name})"
            )
        typer.echo(f"{len(pairs):,} pairs to review. Join a duplicate with merge-beaches.")

    with exit_on_error():
        asyncio.run(print_pairs())


@duplicate_app.command("merge-beaches")
def merge_beach_pair(
    kept_id: str,
    duplicate_id: str,
    force: Annotated[
        bool, typer.Option("--force", help=f"Merge beaches over {MAX_MERGE_DISTANCE_KM} km apart.")
    ] = False,
    dry_run: DryRun = False,
) -> None:
    """Join DUPLICATE_ID into KEPT_ID. Its sessions, reports, follows and id keep working."""

    async def merge_pair(connection: AsyncConnection, now: datetime) -> Counts:
        result = await merge_beaches(
            connection, kept_id, duplicate_id, now=now, allows_any_distance=force
        )
        return {
            "metres between the beaches": round(result.distance_km * 1000),
            "sessions moved": result.session_count,
            "reports moved": result.report_count,
        }

    with exit_on_error():
        asyncio.run(run_transaction(merge_pair, dry_run))
