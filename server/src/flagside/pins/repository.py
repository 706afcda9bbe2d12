"""Selects the pins of a viewport in one statement. See docs/search.md."""

from dataclasses import asdict
from datetime import datetime
from enum import IntEnum
from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Double,
    Select,
    Text,
    and_,
    any_,
    bindparam,
    cast,
    exists,
    func,
    or_,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.beaches.expressions import build_summary_json
from flagside.beaches.models import Beach
from flagside.hazards.expressions import IS_BEACH_REPORT, IS_CLOSURE, IS_REPORT_ACTIVE
from flagside.hazards.models import HazardReport
from flagside.patrols.expressions import IS_BEACH_SESSION, build_overlap_filter
from flagside.patrols.models import PatrolSession
from flagside.pins.schemas import BeachPins
from flagside.pins.viewport import FULL_CIRCLE_DEG, Viewport
from flagside.sql import (
    NOW,
    build_constant,
    build_hours_interval,
    build_json_array,
    build_json_object,
)

PIN_LIMIT = build_constant(200)
PIN_SESSION_HOURS = 24
PATROL_PRIORITY_HOURS = 12

SOUTH, WEST, NORTH, EAST, CELL_SIZE_DEG = (
    bindparam(name, type_=Double[float]())
    for name in ("south", "west", "north", "east", "cell_size_deg")
)
IS_IN_VIEW = and_(
    Beach.lat.between(SOUTH, NORTH),
    or_(Beach.lng.between(WEST, EAST), Beach.lng <= EAST - build_constant(FULL_CIRCLE_DEG)),
)
HAS_ROSTER = Beach.roster_end_date.is_not(None)
ID_HASH = func.hashtext(Beach.id)


class PinPriority(IntEnum):
    CLOSED = 0
    GRID_CELL = 1
    PATROLLED = 2
    ROSTERED = 3
    OTHER = 4


def build_pin_json() -> ColumnElement[Any]:
    session = build_json_object(
        provider=PatrolSession.provider, start=PatrolSession.starts_at, end=PatrolSession.ends_at
    )
    sessions = select(
        build_json_array(session, PatrolSession.starts_at, PatrolSession.provider)
    ).where(
        IS_BEACH_SESSION, build_overlap_filter(NOW, NOW + build_hours_interval(PIN_SESSION_HOURS))
    )
    report = build_json_object(
        type=HazardReport.type, severity=HazardReport.severity, expiresAt=HazardReport.expires_at
    )
    reports = select(
        build_json_array(report, HazardReport.reported_at.desc(), HazardReport.id)
    ).where(IS_BEACH_REPORT, IS_REPORT_ACTIVE)
    return build_summary_json(
        patrolSessions=sessions.correlate(Beach).scalar_subquery(),
        activeReports=reports.correlate(Beach).scalar_subquery(),
    )


def select_closed_beaches() -> Select[str, int]:
    # A subquery reads one beach for each closure. A join would probe for each beach in view.
    is_beach_in_view = select(IS_IN_VIEW).where(IS_BEACH_REPORT).correlate(HazardReport)
    return select(
        HazardReport.beach_id.label("id"), build_constant(PinPriority.CLOSED).label("priority")
    ).where(IS_REPORT_ACTIVE, IS_CLOSURE, is_beach_in_view.scalar_subquery())


def select_grid_cells() -> CTE:
    """Count the beaches in each occupied cell and pick one, with a roster if possible."""
    first_id = func.min(Beach.id.collate("C"))
    first_rostered_id = first_id.filter(HAS_ROSTER)
    return (
        select(
            func.coalesce(first_rostered_id, first_id).collate("default").label("id"),
            func.count().label("beach_count"),
        )
        .where(IS_IN_VIEW)
        .group_by(func.floor(Beach.lat / CELL_SIZE_DEG), func.floor(Beach.lng / CELL_SIZE_DEG))
        .cte("cell")
    )


def select_shuffled(priority: PinPriority, *filters: ColumnElement[bool]) -> Select[str, int]:
    """Select beaches in view, in a fixed order unrelated to position or name."""
    return (
        select(Beach.id, build_constant(priority).label("priority"))
        .where(IS_IN_VIEW, *filters)
        .order_by(ID_HASH, Beach.id)
    )


def select_patrolled_beaches() -> Select[str, int]:
    # OFFSET 0 keeps the sort before the session lookups, which then stop at the limit.
    rostered = (
        select_shuffled(PinPriority.PATROLLED, HAS_ROSTER)
        .add_columns(ID_HASH.label("id_hash"))
        .offset(build_constant(0))
        .subquery()
    )
    has_session = exists().where(
        PatrolSession.beach_id == rostered.c.id,
        build_overlap_filter(NOW, NOW + build_hours_interval(PATROL_PRIORITY_HOURS)),
    )
    return (
        select(rostered.c.id, rostered.c.priority)
        .where(has_session)
        .order_by(rostered.c.id_hash, rostered.c.id)
        .limit(PIN_LIMIT)
    )


def select_spread(cells: CTE) -> Select[str]:
    """Select the `PIN_LIMIT` ids of the lowest `PinPriority`, without ranking every beach."""
    rostered = select_shuffled(PinPriority.ROSTERED, HAS_ROSTER).limit(PIN_LIMIT).cte("rostered")
    rostered_count = select(func.count()).select_from(rostered).scalar_subquery()
    candidates = union_all(
        select_closed_beaches(),
        select(cells.c.id, build_constant(PinPriority.GRID_CELL)),
        select_patrolled_beaches(),
        select(rostered),
        select_shuffled(PinPriority.OTHER, rostered_count < PIN_LIMIT).limit(PIN_LIMIT),
    ).subquery()
    return (
        select(candidates.c.id)
        .group_by(candidates.c.id)
        .order_by(func.min(candidates.c.priority), func.hashtext(candidates.c.id), candidates.c.id)
        .limit(PIN_LIMIT)
    )


def select_pins_document() -> Select[str]:
    cells = select_grid_cells()
    total_count = select(func.coalesce(func.sum(cells.c.beach_count), build_constant(0)))
    # An array reads 200 rows by key, where the planner could hash every beach for a join.
    pin_ids = func.array(select_spread(cells).correlate(None).scalar_subquery())
    document = build_json_object(
        beaches=build_json_array(build_pin_json(), Beach.id),
        totalCount=total_count.scalar_subquery(),
    )
    return select(cast(document, Text)).where(Beach.id == any_(pin_ids))


PINS_STATEMENT = select_pins_document()


async def list_pins(connection: AsyncConnection, viewport: Viewport, now: datetime) -> BeachPins:
    parameters = asdict(viewport) | {"cell_size_deg": viewport.cell_size_deg, "now": now}
    result = await connection.execute(PINS_STATEMENT, parameters)
    return BeachPins.model_validate_json(result.scalar_one())
