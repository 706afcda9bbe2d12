from alembic import command
from alembic.config import Config
from pydantic import SecretStr


def build_alembic_config(database_url: SecretStr) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "flagside:migrations")
    return config


def upgrade_database(database_url: SecretStr) -> None:
    """Apply every pending revision in one transaction. It starts its own event loop."""
    command.upgrade(build_alembic_config(database_url), "head")
