"""The `flagside import` commands for beaches, places and patrols."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import date, datetime
from functools import partial
from pathlib import Path
from typing import Annotated, TypeVar

import typer
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.imports import service
from flagside.imports.cell_parsers import parse_date
from flagside.imports.csv_formats import BEACH_FORMAT, PATROL_FORMAT, PLACE_FORMAT
from flagside.imports.csv_records import CsvFormat, CsvRecords, RecordT, read_csv_records
from flagside.imports.geonames import read_geonames_file
from flagside.imports.osm import read_osm_file
from flagside.imports.rosters import RosterOptions
from flagside.imports.runner import exit_on_error, run_transaction
from flagside.logs import configure_logging

T = TypeVar("T")

import_app = typer.Typer()

InputFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False, metavar="FILE")]
DryRun = Annotated[bool, typer.Option("--dry-run", help="Check and count, but write nothing.")]
StartDate = Annotated[
    date | None,
    typer.Option("--from", parser=parse_date, metavar="DATE", help="First date to replace."),
]
EndDate = Annotated[
    date | None,
    typer.Option("--to", parser=parse_date, metavar="DATE", help="Last date to replace."),
]


@import_app.command("beaches")
def import_beach_file(path: InputFile, dry_run: DryRun = False) -> None:
    """Create or update beaches from a CSV file."""
    _run_import(path, partial(_read_csv, BEACH_FORMAT), service.import_beaches, dry_run)


@import_app.command("places")
def import_place_file(path: InputFile, dry_run: DryRun = False) -> None:
    """Create or update towns, cities and regions from a CSV file."""
    _run_import(path, partial(_read_csv, PLACE_FORMAT), service.import_places, dry_run)


@import_app.command("patrols")
def import_patrol_file(
    path: InputFile,
    start_date: StartDate = None,
    end_date: EndDate = None,
    source: Annotated[str | None, typer.Option(help="The roster's publisher.")] = None,
    dry_run: DryRun = False,
) -> None:
    """Replace patrol sessions, by beach, provider and date range, from a CSV file."""
    write = partial(service.import_patrols, options=RosterOptions(start_date, end_date, source))
    _run_import(path, partial(_read_csv, PATROL_FORMAT), write, dry_run)


@import_app.command("osm")
def import_osm_file(path: InputFile, dry_run: DryRun = False) -> None:
    """Add the beaches in an OpenStreetMap export from the Overpass API."""
    _run_import(path, read_osm_file, service.import_open_data, dry_run)


@import_app.command("geonames")
def import_geonames_file(path: InputFile, dry_run: DryRun = False) -> None:
    """Add the beaches and places in the GeoNames archive AU.zip."""
    _run_import(path, read_geonames_file, service.import_open_data, dry_run)


def _read_csv(csv_format: CsvFormat[RecordT], path: Path) -> CsvRecords[RecordT]:
    file = read_csv_records(path, csv_format)
    if file.ignored_titles:
        typer.echo(f"Ignoring unknown columns: {', '.join(file.ignored_titles)}", err=True)
    typer.echo(f"Read {len(file.records):,} rows", err=True)
    return file


def _run_import(
    path: Path,
    read: Callable[[Path], T],
    write: Callable[[AsyncConnection, T, datetime], Awaitable[service.Counts]],
    dry_run: bool,
) -> None:
    configure_logging()  # Large writes log their progress.
    with exit_on_error():
        typer.echo(f"Reading {path.name}", err=True)
        content = read(path)
        typer.echo("Matching and writing", err=True)
        asyncio.run(
            run_transaction(lambda connection, now: write(connection, content, now), dry_run)
        )
