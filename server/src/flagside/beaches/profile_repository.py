"""The SQL behind writes to beach profiles."""

import logging
from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, Double, Text, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.beaches.aliases import IDS
from flagside.beaches.matching import EQUAL_NAME_CELL_DEG, NamedPoint
from flagside.beaches.models import Beach, BeachOrigin
from flagside.beaches.profile_schemas import BeachProfile
from flagside.database import Base
from flagside.places.models import Place, PlaceKind
from flagside.search.normalisation import normalise_name
from flagside.sql import build_constant, build_distance, build_radius_filter

logger = logging.getLogger(__name__)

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
            Beach.lat.between(min(lats) - EQUAL_NAME_CELL_DEG, max(lats) + EQUAL_NAME_CELL_DEG),
            Beach.lng.between(min(lngs) - EQUAL_NAME_CELL_DEG, max(lngs) + EQUAL_NAME_CELL_DEG),
        )
    )
    return [NamedPoint(*row) for row in result]


async def derive_areas(connection: AsyncConnection, rows: Sequence[Row]) -> list[str]:
    """Name the area of each of `rows` after the nearest town, or else region, in its state."""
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

    def select_nearest_name(radius_km: int, kind_filter: ColumnElement[bool]) -> ColumnElement[str]:
        return (
            select(Place.name)
            .where(
                build_radius_filter(Place.location, origin, radius_km),
                Place.state == points.c.state,
                kind_filter,
            )
            .order_by(build_distance(Place.location, origin))
            .limit(build_constant(1))
            .correlate(points)
            .scalar_subquery()
        )

    is_region = Place.kind == PlaceKind.REGION
    area = func.coalesce(
        select_nearest_name(AREA_RADIUS_KM, ~is_region),
        select_nearest_name(AREA_RADIUS_KM, is_region),
        "Near " + select_nearest_name(NEAR_AREA_RADIUS_KM, ~is_region),
        REMOTE_AREA,
    )
    statement = select(area).select_from(points)
    return list(await connection.scalars(statement.order_by(points.c.ordinal)))


async def upsert_profile_rows(
    connection: AsyncConnection, rows: Sequence[Row], now: datetime
) -> None:
    for start in range(0, len(rows), WRITE_BATCH_SIZE):
        batch = rows[start : start + WRITE_BATCH_SIZE]
        await upsert_rows(connection, Beach, [_add_derived_columns(row, now) for row in batch])
        if len(rows) > WRITE_BATCH_SIZE:
            logger.info("Wrote %d of %d beaches", start + len(batch), len(rows))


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
