"""The `flagside` command."""

import json
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.exc import DBAPIError

from flagside.app import build_openapi_document
from flagside.clock import SystemClock
from flagside.guide import commands as guide_commands
from flagside.imports import commands as import_commands
from flagside.imports.duplicate_commands import duplicate_app
from flagside.migrations.upgrade import install_database
from flagside.serving import PRODUCTION_APP_FACTORY, serve_app
from flagside.settings import DatabaseSettings, Settings, load_settings
from flagside.worker import DEFAULT_THREAD_COUNT, MIN_THREAD_COUNT, run_scheduler, run_worker

import_app = typer.Typer(help="Load data from files.", no_args_is_help=True)
import_app.add_typer(import_commands.import_app)
import_app.add_typer(guide_commands.import_app)

app = typer.Typer(
    help="Run and maintain the Flagside API.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(import_app, name="import")
app.add_typer(duplicate_app)


@app.command("migrate")
def migrate_database() -> None:
    """Bring the DATABASE_URL database's schema and bundled places up to date."""
    database_url = load_settings(DatabaseSettings).database_url
    try:
        install_database(database_url)
    except (OSError, DBAPIError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        raise SystemExit(f"The DATABASE_URL database could not be migrated: {cause!r}") from error
    typer.echo("The database is up to date.")


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of API processes.")] = 1,
) -> None:
    """Run the HTTP and WebSocket API."""
    load_settings(Settings)  # Report a bad setting once, before any worker starts.
    serve_app(PRODUCTION_APP_FACTORY, host, port, workers)


@app.command("worker")
def start_worker(
    threads: Annotated[int, typer.Option(min=MIN_THREAD_COUNT)] = DEFAULT_THREAD_COUNT,
) -> None:
    """Run background tasks: alert delivery, operator mail and forecast refreshes."""
    run_worker(load_settings(Settings), SystemClock(), threads)


@app.command("scheduler")
def start_scheduler() -> None:
    """Enqueue the periodic tasks. Run exactly one scheduler."""
    run_scheduler(load_settings(Settings), SystemClock())


@app.command("export-openapi")
def export_openapi(path: Annotated[Path, typer.Argument(dir_okay=False)]) -> None:
    """Write the OpenAPI document to PATH."""
    path.write_text(json.dumps(build_openapi_document(), indent=2) + "\n", encoding="utf-8")
