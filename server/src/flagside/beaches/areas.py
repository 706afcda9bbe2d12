"""Derives the area of a beach from the stored places."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, Double, Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.catalogue import Row
from flagside.places.models import Place, PlaceKind
from flagside.sql import build_constant, build_distance, build_radius_filter

AREA_RADIUS_KM = 25
NEAR_AREA_RADIUS_KM = 100
REMOTE_AREA = "Remote coast"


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
