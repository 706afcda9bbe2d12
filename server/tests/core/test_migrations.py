import sys

from alembic import command
from pydantic import SecretStr

from flagside.migrations.upgrade import build_alembic_config


def test_migrations_match_the_models(database_url, capsys):
    config = build_alembic_config(SecretStr(database_url))
    config.stdout = sys.stdout
    command.check(config)
    assert "No new upgrade operations" in capsys.readouterr().out
