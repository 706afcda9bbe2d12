"""Other ids of a beach: those of merged beaches and of other sources."""

from collections.abc import Iterable, Mapping

from sqlalchemy import Text, any_, bindparam, insert, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.beaches.models import Beach, BeachAlias

IDS = bindparam("ids", type_=ARRAY(Text))
RESOLVE_STATEMENT = (
    select(BeachAlias.alias_id, BeachAlias.beach_id)
    .where(BeachAlias.alias_id == any_(IDS))
    .union_all(select(Beach.id, Beach.id.label("beach_id")).where(Beach.id == any_(IDS)))
)


async def resolve_beach_ids(connection: AsyncConnection, ids: Iterable[str]) -> dict[str, str]:
    """Map each of `ids` to the current id of its beach. An unknown id is left out."""
    result = await connection.execute(RESOLVE_STATEMENT, {"ids": list(ids)})
    return dict(result.all())


async def list_aliases(connection: AsyncConnection, beach_ids: Iterable[str]) -> dict[str, str]:
    """Map every alias of `beach_ids` to its beach id."""
    result = await connection.execute(
        select(BeachAlias.alias_id, BeachAlias.beach_id).where(BeachAlias.beach_id == any_(IDS)),
        {"ids": list(beach_ids)},
    )
    return dict(result.all())


async def add_aliases(connection: AsyncConnection, beach_ids_by_alias: Mapping[str, str]) -> None:
    rows = [{"alias_id": key, "beach_id": value} for key, value in beach_ids_by_alias.items()]
    if rows:
        await connection.execute(insert(BeachAlias), rows)
