"""The SQL behind writes to beach profiles."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import Double, Text, any_, bindparam, case, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.beaches.aliases import IDS
from flagside.beaches.matching import GRID_CELL_DEG, NamedPoint
from flagside.beaches.models import Beach, BeachOrigin
from flagside.beaches.profile_schemas import BeachProfile
from flagside.database import Base
from flagside.places.models import Place, PlaceKind
from flagside.search.normalisation import normalise_name
from flagside.sql import build_constant, build_distance, build_radius_filter

Row = dict[str, Any]

CATALOGUE_LOCK_KEY = 1_700_001
WRITE_BATCH_SIZE = 5000
AREA_RADIUS_KM = 25
NEAR_AREA_RADIUS_KM = 100
REMOTE_AREA = "Remote coast"
PROFILE_COLUMN_NAMES = (*BeachProfile.model_fields, "origin", "tide_station_id")


async def lock_catalogue(connection: AsyncConnection) -> None:
    """Serialise writes to beaches, places and rosters until the transaction ends.

    Without it, two writers could each add the same beach. Reads and reports do not wait.
    """
    await connection.execute(select(func.pg_advisory_xact_lock(CATALOGUE_LOCK_KEY)))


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
            Beach.lat.between(min(lats) - GRID_CELL_DEG, max(lats) + GRID_CELL_DEG),
            Beach.lng.between(min(lngs) - GRID_CELL_DEG, max(lngs) + GRID_CELL_DEG),
        )
    )
    return [NamedPoint(*row) for row in result]


async def derive_areas(connection: AsyncConnection, rows: Sequence[Row]) -> list[str]:
    """Name the area of each of `rows` after the nearest town in its state."""
    if not rows:
        return []
    points = (
        func.unnest(
            bindparam("lats", [row["lat"] for row in rows], ARRAY(Double)),
            bindparam("lngs", [row["lng"] for row in rows], ARRAY(Double)),
            bindparam("states", [row["state"] for row in rows], ARRAY(Text)),
        )
        .table_valued("lat", "lng", "state", with_ordinality="ordinal")
        .render_derived()
    )
    origin = func.geography(func.ST_MakePoint(points.c.lng, points.c.lat))
    distance_m = build_distance(Place.location, origin)
    area = (
        select(case((distance_m <= AREA_RADIUS_KM * 1000, Place.name), else_="Near " + Place.name))
        .where(
            build_radius_filter(Place.location, origin, NEAR_AREA_RADIUS_KM),
            Place.state == points.c.state,
            Place.kind != PlaceKind.REGION,
        )
        .order_by(distance_m)
        .limit(build_constant(1))
        .correlate(points)
        .scalar_subquery()
    )
    statement = select(func.coalesce(area, REMOTE_AREA)).select_from(points)
    return list(await connection.scalars(statement.order_by(points.c.ordinal)))


async def upsert_profile_rows(
    connection: AsyncConnection, rows: Sequence[Row], now: datetime
) -> None:
    for start in range(0, len(rows), WRITE_BATCH_SIZE):
        batch = rows[start : start + WRITE_BATCH_SIZE]
        await upsert_rows(connection, Beach, [_add_derived_columns(row, now) for row in batch])


def _add_derived_columns(row: Row, now: datetime) -> Row:
    return row | {
        "search_name": normalise_name(row["name"]),
        "search_area": normalise_name(row["area"]),
        "updated_at": now,
    }


async def upsert_rows(connection: AsyncConnection, model: type[Base], rows: Sequence[Row]) -> None:
    """Insert `rows`, or update by id the columns that they have. All have the same keys."""
    if rows:
        statement = insert(model)
        updates = {name: statement.excluded[name] for name in rows[0] if name != "id"}
        await connection.execute(
            statement.on_conflict_do_update(index_elements=["id"], set_=updates), rows
        )
