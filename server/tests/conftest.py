"""Fixtures on real PostgreSQL and Redis. Each run has its own database and Redis key prefix."""

import secrets

import httpx
import pytest
from hypothesis import settings as hypothesis_settings
from pydantic import SecretStr
from sqlalchemy import event

from dev.databases import create_temporary_database, get_redis_url
from flagside.app import create_app
from flagside.database import Base, Database, create_engine
from flagside.settings import Settings
from tests.builders import FakeClock, RowBuilder

FIXTURE_TIMEOUT_S = 60

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("test") as url:
        yield url


@pytest.fixture(scope="session")
async def session_database(database_url):
    database = Database(
        create_engine(SecretStr(database_url), FIXTURE_TIMEOUT_S, FIXTURE_TIMEOUT_S)
    )
    async with database.connect() as connection:
        name = await connection.exec_driver_sql("SELECT current_database()")
        await connection.exec_driver_sql(
            f"ALTER DATABASE {name.scalar_one()} SET synchronous_commit = off"
        )
    await database.close()  # New connections take the setting.
    yield database
    await database.close()


@pytest.fixture
async def database(session_database):
    """The run's database, with every table empty."""
    async with session_database.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())
    return session_database


@pytest.fixture
def rows(database):
    return RowBuilder(database)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def settings_overrides():
    """Override or parametrize this fixture to change the app's settings."""
    return {}


@pytest.fixture
def settings(database_url, settings_overrides):
    defaults = {
        "database_url": database_url,
        "redis_url": get_redis_url(),
        "redis_key_prefix": f"flagside-test-{secrets.token_hex(4)}:",
    }
    return Settings(**(defaults | settings_overrides))


@pytest.fixture
async def app(settings, clock, database):
    app = create_app(settings, clock)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport, base_url="http://flagside.example") as client:
        yield client


@pytest.fixture
def executed_statements(app):
    """The SQL statements that the app has run."""
    statements = []

    @event.listens_for(app.state.database.engine.sync_engine, "before_cursor_execute")
    def record_statement(connection, cursor, statement, *args):
        statements.append(statement)

    return statements
