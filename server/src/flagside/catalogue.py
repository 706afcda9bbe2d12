"""What the writers of beaches, places and rosters share."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import func, select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.database import Base

Row = dict[str, Any]

CATALOGUE_LOCK_KEY = 1_700_001
# Only an index's owner may flush it. For other roles, autovacuum does so later.
FLUSH_STATEMENT = text("""
    SELECT gin_clean_pending_list(indexrelid)
    FROM pg_index
    JOIN pg_class ON pg_class.oid = indexrelid
    JOIN pg_am ON pg_am.oid = relam
    WHERE indrelid = to_regclass(:table) AND amname = 'gin' AND pg_has_role(relowner, 'USAGE')
""")


async def lock_catalogue(connection: AsyncConnection) -> None:
    """Serialise writes to beaches, places and rosters until the transaction ends.

    Without it, two writers could each add the same beach. Reads and reports do not wait.
    """
    await connection.execute(select(func.pg_advisory_xact_lock(CATALOGUE_LOCK_KEY)))


async def upsert_rows(connection: AsyncConnection, model: type[Base], rows: Sequence[Row]) -> None:
    """Insert `rows`, or update by id the columns that they have. All have the same keys."""
    if rows:
        statement = insert(model)
        updates = {name: statement.excluded[name] for name in rows[0] if name != "id"}
        await connection.execute(
            statement.on_conflict_do_update(index_elements=["id"], set_=updates), rows
        )
        await flush_search_indexes(connection, model)


async def flush_search_indexes(connection: AsyncConnection, model: type[Base]) -> None:
    """Empty the pending lists of `model`'s GIN indexes, which every search would scan."""
    await connection.execute(FLUSH_STATEMENT, {"table": model.__tablename__})
