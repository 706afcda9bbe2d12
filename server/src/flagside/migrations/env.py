"""Alembic runs this file for each command."""

import asyncio
from importlib import import_module

from alembic import context
from geoalchemy2 import alembic_helpers
from sqlalchemy import Connection

from flagside.database import Base, open_batch_database
from flagside.settings import DatabaseSettings, load_settings

MODEL_PACKAGES = ("alerts", "beaches", "conditions", "guide", "hazards", "patrols", "places")


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_object=alembic_helpers.include_object,
        process_revision_directives=alembic_helpers.writer,
        render_item=alembic_helpers.render_item,
    )
    context.run_migrations()


async def migrate_database() -> None:
    database_url = (
        context.config.attributes.get("database_url")
        or load_settings(DatabaseSettings).database_url
    )
    async with open_batch_database(database_url) as database, database.begin() as connection:
        await connection.run_sync(run_migrations)


for package in MODEL_PACKAGES:
    import_module(f"flagside.{package}.models")
asyncio.run(migrate_database())
