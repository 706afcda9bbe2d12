"""The `flagside import guide` command."""

import asyncio
from pathlib import Path
from typing import Annotated

import typer

from flagside.guide.directory import read_guide
from flagside.guide.service import import_guide
from flagside.imports.commands import DryRun
from flagside.imports.runner import exit_on_error, run_transaction

import_app = typer.Typer()


@import_app.command("guide")
def import_guide_directory(
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
    dry_run: DryRun = False,
) -> None:
    """Create or update safety articles from DIRECTORY/articles and DIRECTORY/images."""
    with exit_on_error():
        guide = asyncio.run(read_guide(directory))
        asyncio.run(run_transaction(lambda connection, _: import_guide(connection, guide), dry_run))
