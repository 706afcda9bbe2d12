"""Reads beaches. Each function runs one statement."""

from datetime import date, datetime
from typing import Any

from sqlalchemy import ColumnElement, Select, Text, any_, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import aliased

from flagside.beaches.errors import BeachNotFoundError
from flagside.beaches.expressions import DETAIL_JSON, LIST_ITEM_JSON, build_current_id
from flagside.beaches.models import Beach, BeachAlias
from flagside.beaches.schemas import BeachDetailResponse, BeachesById, NearbyBeaches
from flagside.hazards.expressions import HAS_ALERTING_REPORT, IS_BEACH_CLOSED
from flagside.patrols.expressions import (
    LOCAL_TODAY,
    build_instant_filter,
    build_local_instant,
    build_overlap_filter,
    build_session_exists,
)
from flagside.sql import (
    NOW,
    ORIGIN,
    Expression,
    build_constant,
    build_distance,
    build_hours_interval,
    build_json_array,
    build_json_object,
    build_radius_filter,
)

NEARBY_LIMIT = 20
NEARBY_RADIUS_KM = 100
NEXT_PATROL_HOURS = 24

CURRENT_ID = build_current_id(bindparam("beach_id", type_=Text))
IS_PATROLLED_NOW = build_session_exists(build_instant_filter(NOW))
IS_PATROLLED_SOON = build_session_exists(
    build_overlap_filter(NOW, NOW + build_hours_interval(NEXT_PATROL_HOURS))
)
IS_PATROLLED_TODAY = build_session_exists(
    build_overlap_filter(NOW, build_local_instant(LOCAL_TODAY + build_constant(1)))
)


def select_nearest(origin: Expression, limit: int, *filters: ColumnElement[bool]) -> Select[Any]:
    return (
        select(LIST_ITEM_JSON.label("item"))
        .select_from(Beach)
        .where(build_radius_filter(Beach.location, origin, NEARBY_RADIUS_KM), *filters)
        .order_by(build_distance(Beach.location, origin))
        .limit(build_constant(limit))
        .correlate_except(Beach)
    )


def build_nearest_patrolled_json(
    origin: Expression, *filters: ColumnElement[bool]
) -> ColumnElement[Any]:
    """The nearest beach without an alert that is patrolled now, or else within 24 hours."""
    patrolled_now = select_nearest(origin, 1, IS_PATROLLED_NOW, ~HAS_ALERTING_REPORT, *filters)
    patrolled_soon = select_nearest(origin, 1, IS_PATROLLED_SOON, ~HAS_ALERTING_REPORT, *filters)
    return func.coalesce(patrolled_now.scalar_subquery(), patrolled_soon.scalar_subquery())


def select_nearby_document(*filters: ColumnElement[bool]) -> Select[str]:
    distance = build_distance(Beach.location, ORIGIN).label("distance")
    nearest = select_nearest(ORIGIN, NEARBY_LIMIT, *filters).add_columns(distance).subquery()
    document = build_json_object(
        beaches=select(build_json_array(nearest.c.item, nearest.c.distance)).scalar_subquery(),
        nearestPatrolledBeach=build_nearest_patrolled_json(ORIGIN),
    )
    return select(cast(document, Text))


def select_by_id_document() -> Select[str]:
    ids = bindparam("ids", type_=ARRAY(Text))
    requested_id = func.unnest(ids).column_valued("requested_id")
    beaches = select(build_json_array(LIST_ITEM_JSON, Beach.name, Beach.id)).where(
        Beach.id.in_(select(build_current_id(requested_id)))
    )
    merged_ids = select(func.json_object_agg(BeachAlias.alias_id, BeachAlias.beach_id)).where(
        BeachAlias.alias_id == any_(ids), BeachAlias.alias_id != BeachAlias.beach_id
    )
    document = build_json_object(
        beaches=beaches.scalar_subquery(),
        mergedIds=func.coalesce(merged_ids.scalar_subquery(), build_json_object()),
    )
    return select(cast(document, Text))


def select_detail_document() -> Select[str]:
    viewed = aliased(Beach, name="viewed")
    detail = select(DETAIL_JSON).where(Beach.id == viewed.id).correlate_except(Beach)
    document = build_json_object(
        beach=detail.scalar_subquery(),
        nearestPatrolledBeach=build_nearest_patrolled_json(viewed.location, Beach.id != viewed.id),
    )
    return select(cast(document, Text)).select_from(viewed).where(viewed.id == CURRENT_ID)


NEARBY_STATEMENT = select_nearby_document()
NEARBY_PATROLLED_STATEMENT = select_nearby_document(IS_PATROLLED_TODAY, ~IS_BEACH_CLOSED)
BY_ID_STATEMENT = select_by_id_document()
DETAIL_STATEMENT = select_detail_document()
CURRENT_ID_STATEMENT = select(Beach.id).where(Beach.id == CURRENT_ID)


async def list_nearby(
    connection: AsyncConnection, lat: float, lng: float, patrolled_only: bool, now: datetime
) -> NearbyBeaches:
    statement = NEARBY_PATROLLED_STATEMENT if patrolled_only else NEARBY_STATEMENT
    result = await connection.execute(statement, {"lat": lat, "lng": lng, "now": now})
    return NearbyBeaches.model_validate_json(result.scalar_one())


async def list_by_id(connection: AsyncConnection, ids: list[str], now: datetime) -> BeachesById:
    result = await connection.execute(BY_ID_STATEMENT, {"ids": ids, "now": now})
    return BeachesById.model_validate_json(result.scalar_one())


async def get_detail(
    connection: AsyncConnection, beach_id: str, extra_date: date | None, now: datetime
) -> BeachDetailResponse:
    parameters = {"beach_id": beach_id, "date": extra_date, "now": now}
    document = await connection.scalar(DETAIL_STATEMENT, parameters)
    if document is None:
        raise BeachNotFoundError(beach_id)
    return BeachDetailResponse.model_validate_json(document)


async def resolve_beach_id(connection: AsyncConnection, beach_id: str) -> str:
    """Return the current id for `beach_id`, which may be an alias."""
    current_id = await connection.scalar(CURRENT_ID_STATEMENT, {"beach_id": beach_id})
    if current_id is None:
        raise BeachNotFoundError(beach_id)
    return current_id
