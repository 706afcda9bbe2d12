"""The declarative base and the connection pools."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from datetime import datetime
from typing import Any, ClassVar

from geoalchemy2 import Geography, WKBElement
from pydantic import SecretStr
from sqlalchemy import Computed, DateTime, Double, MetaData, NullPool, Text, event
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from sqlalchemy.pool import ConnectionPoolEntry

POOL_TIMEOUT_S = 1.5
CONNECT_TIMEOUT_S = 1.5
REQUEST_COMMAND_TIMEOUT_S = 2
BATCH_CONNECT_TIMEOUT_S = 10
BATCH_COMMAND_TIMEOUT_S = 600


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[object, object]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
    }


class PositionMixin:
    """`lat` and `lng` in degrees. PostgreSQL derives `location` from them."""

    lat: Mapped[float]
    lng: Mapped[float]
    location: Mapped[WKBElement] = mapped_column(
        Geography("POINT", srid=4326, spatial_index=False),
        Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
    )


class Database:
    """Lends connections from one pool: in autocommit mode to read, in a transaction to write."""

    def __init__(self, autocommit_engine: AsyncEngine) -> None:
        self.engine = autocommit_engine
        self._transaction_engine = autocommit_engine.execution_options(
            isolation_level="READ COMMITTED"
        )

    def connect(self) -> AsyncConnection:
        """Return an autocommit connection, which saves the BEGIN and ROLLBACK round trips."""
        return self.engine.connect()

    def begin(self) -> AbstractAsyncContextManager[AsyncConnection]:
        """Return a transaction that commits when its block ends without an exception."""
        return self._transaction_engine.begin()

    async def close(self) -> None:
        await self.engine.dispose()


def create_engine(
    url: SecretStr, connect_timeout_s: float, command_timeout_s: float, **pool_options: Any
) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the address, because SQLAlchemy rejects postgres:// and ?sslmode=.
        connect_args={
            "dsn": url.get_secret_value(),
            "timeout": connect_timeout_s,
            "command_timeout": command_timeout_s,
            "server_settings": {"timezone": "UTC", "jit": "off"},
        },
        isolation_level="AUTOCOMMIT",
        hide_parameters=True,
        **pool_options,
    )


def reject_closed_connection(_adapter: object, entry: ConnectionPoolEntry, _proxy: object) -> None:
    """Make the pool replace a connection that the server closed while it was idle.

    Unlike `pool_pre_ping`, this takes no round trip.
    """
    if entry.driver_connection is not None and entry.driver_connection.is_closed():
        raise DisconnectionError


def create_request_database(url: SecretStr, pool_size: int) -> Database:
    """Create the API's pool. Its short timeouts turn a frozen server into a quick error."""
    engine = create_engine(
        url,
        CONNECT_TIMEOUT_S,
        REQUEST_COMMAND_TIMEOUT_S,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_S,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return Database(engine)


@asynccontextmanager
async def open_batch_database(
    url: SecretStr, command_timeout_s: float = BATCH_COMMAND_TIMEOUT_S
) -> AsyncIterator[Database]:
    """Open an unpooled database for one `asyncio.run`: a migration, an import or a task."""
    database = Database(
        create_engine(url, BATCH_CONNECT_TIMEOUT_S, command_timeout_s, poolclass=NullPool)
    )
    try:
        yield database
    finally:
        await database.close()
