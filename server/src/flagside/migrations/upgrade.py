import asyncio

from alembic import command
from alembic.config import Config
from pydantic import SecretStr

from flagside.database import open_batch_database
from flagside.places.bundled import load_bundled_places


def build_alembic_config(database_url: SecretStr) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "flagside:migrations")
    return config


def upgrade_database(database_url: SecretStr) -> None:
    """Apply every pending revision in one transaction. It starts its own event loop."""
    command.upgrade(build_alembic_config(database_url), "head")


async def install_bundled_places(database_url: SecretStr) -> None:
    async with open_batch_database(database_url) as database, database.begin() as connection:
        await load_bundled_places(connection)


def install_database(database_url: SecretStr) -> None:
    """Upgrade the schema, then load the data that ships with the server."""
    upgrade_database(database_url)
    asyncio.run(install_bundled_places(database_url))
