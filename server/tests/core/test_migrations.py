import sys

import pytest
from alembic import command
from pydantic import SecretStr

from dev.databases import replace_database_name
from flagside.cli import migrate_database
from flagside.migrations.upgrade import build_alembic_config


def test_migrations_match_the_models(database_url, capsys):
    config = build_alembic_config(SecretStr(database_url))
    config.stdout = sys.stdout
    command.check(config)
    assert "No new upgrade operations" in capsys.readouterr().out


def test_migration_of_a_missing_database_exits_with_the_cause(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", replace_database_name(database_url, "flagside_missing"))
    with pytest.raises(SystemExit, match='"flagside_missing" does not exist'):
        migrate_database()
