import typer

import_app = typer.Typer()
maintenance_app = typer.Typer()
