"""The SQL behind writes to beach profiles."""

from collections.abc import Iterable, Sequence
from datetime import datetime

from sqlalchemy import any_, select
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.beaches.aliases import IDS
from flagside.beaches.matching import EQUAL_NAME_CELL_DEG, NamedPoint
from flagside.beaches.models import Beach, BeachOrigin
from flagside.beaches.profile_schemas import BeachProfile
from flagside.catalogue import Row, upsert_rows
from flagside.search.normalisation import normalise_name

PROFILE_COLUMN_NAMES = (*BeachProfile.model_fields, "origin", "tide_station_id")


async def get_profile_rows(connection: AsyncConnection, ids: Iterable[str]) -> dict[str, Row]:
    columns = (Beach.__table__.c[name] for name in PROFILE_COLUMN_NAMES)
    statement = select(*columns).where(Beach.id == any_(IDS))
    result = await connection.execute(statement, {"ids": list(ids)})
    return {row["id"]: dict(row) for row in result.mappings()}


async def list_match_candidates(
    connection: AsyncConnection, points: Sequence[NamedPoint]
) -> list[NamedPoint]:
    """List the beaches in and around the bounding box of `points`."""
    if not points:
        return []
    is_published = Beach.origin == BeachOrigin.SERVICE
    lats, lngs = [point.lat for point in points], [point.lng for point in points]
    result = await connection.execute(
        select(Beach.id, Beach.name, Beach.lat, Beach.lng, is_published).where(
            Beach.lat.between(min(lats) - EQUAL_NAME_CELL_DEG, max(lats) + EQUAL_NAME_CELL_DEG),
            Beach.lng.between(min(lngs) - EQUAL_NAME_CELL_DEG, max(lngs) + EQUAL_NAME_CELL_DEG),
        )
    )
    return [NamedPoint(*row) for row in result]


async def upsert_profile_rows(
    connection: AsyncConnection, rows: Sequence[Row], now: datetime
) -> None:
    await upsert_rows(connection, Beach, [_add_derived_columns(row, now) for row in rows])


def _add_derived_columns(row: Row, now: datetime) -> Row:
    return row | {
        "search_name": normalise_name(row["name"]),
        "search_area": normalise_name(row["area"]),
        "updated_at": now,
    }
