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
    Subquery,
    Text,
    and_,
    bindparam,
    cast,
    func,
    or_,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.beaches.models import Beach
from flagside.beaches.repository import IS_PATROLLED_TODAY
from flagside.hazards.expressions import IS_BEACH_REPORT, IS_CLOSURE, IS_REPORT_ACTIVE
from flagside.hazards.models import HazardReport
from flagside.patrols.expressions import IS_BEACH_SESSION, build_overlap_filter
from flagside.patrols.models import PatrolSession
from flagside.patrols.roster_coverage import ROSTER_END_DATE
from flagside.pins.schemas import BeachPins
from flagside.pins.viewport import FULL_CIRCLE_DEG, Viewport
from flagside.sql import (
    NOW,
    build_constant,
    build_hours_interval,
    build_json_array,
    build_json_object,
)

PIN_LIMIT = 200
PIN_SESSION_HOURS = 24

SOUTH, WEST, NORTH, EAST, CELL_SIZE_DEG = (
    bindparam(name, type_=Double[float]())
    for name in ("south", "west", "north", "east", "cell_size_deg")
)
IS_IN_VIEW = and_(
    Beach.lat.between(SOUTH, NORTH),
    or_(Beach.lng.between(WEST, EAST), Beach.lng <= EAST - build_constant(FULL_CIRCLE_DEG)),
)


class PinPriority(IntEnum):
    CLOSED = 0
    GRID_CELL = 1
    PATROLLED = 2
    OTHER = 3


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
    return build_json_object(
        id=Beach.id,
        name=Beach.name,
        area=Beach.area,
        state=Beach.state,
        lat=Beach.lat,
        lng=Beach.lng,
        timezone=Beach.timezone,
        hazardRating=Beach.hazard_rating,
        rosterEndDate=ROSTER_END_DATE,
        patrolSource=Beach.patrol_source,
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
    first_rostered_id = first_id.filter(Beach.roster_end_date.is_not(None))
    return (
        select(
            func.coalesce(first_rostered_id, first_id).collate("default").label("id"),
            func.count().label("beach_count"),
        )
        .where(IS_IN_VIEW)
        .group_by(func.floor(Beach.lat / CELL_SIZE_DEG), func.floor(Beach.lng / CELL_SIZE_DEG))
        .cte("cell")
    )


def select_sample(priority: PinPriority, *filters: ColumnElement[bool]) -> Select[str, int]:
    """Select up to `PIN_LIMIT` beaches in view, in a fixed order unrelated to position or name."""
    return (
        select(Beach.id, build_constant(priority).label("priority"))
        .where(IS_IN_VIEW, *filters)
        .order_by(func.hashtext(Beach.id), Beach.id)
        .limit(build_constant(PIN_LIMIT))
    )


def select_spread(cells: CTE) -> Subquery:
    """Select the `PIN_LIMIT` ids of the lowest `PinPriority`."""
    # Each group is sampled on its own: ranking every beach in a wide view takes twice as long.
    patrolled = select_sample(PinPriority.PATROLLED, IS_PATROLLED_TODAY).cte("patrolled")
    patrolled_count = select(func.count()).select_from(patrolled).scalar_subquery()
    candidates = union_all(
        select_closed_beaches(),
        select(cells.c.id, build_constant(PinPriority.GRID_CELL)),
        select(patrolled),
        select_sample(PinPriority.OTHER, patrolled_count < build_constant(PIN_LIMIT)),
    ).subquery()
    return (
        select(candidates.c.id)
        .group_by(candidates.c.id)
        .order_by(func.min(candidates.c.priority), func.hashtext(candidates.c.id), candidates.c.id)
        .limit(build_constant(PIN_LIMIT))
        .subquery()
    )


def select_pins_document() -> Select[str]:
    cells = select_grid_cells()
    spread = select_spread(cells)
    # A subquery reads 200 rows by key, where the planner would hash every beach for a join.
    pin = select(build_pin_json()).where(Beach.id == spread.c.id).correlate(spread)
    pins = select(build_json_array(pin.scalar_subquery(), spread.c.id)).select_from(spread)
    total_count = func.coalesce(func.sum(cells.c.beach_count), build_constant(0))
    document = build_json_object(
        beaches=pins.scalar_subquery(),
        totalCount=select(total_count).scalar_subquery(),
    )
    return select(cast(document, Text))


PINS_STATEMENT = select_pins_document()


async def list_pins(connection: AsyncConnection, viewport: Viewport, now: datetime) -> BeachPins:
    parameters = asdict(viewport) | {"cell_size_deg": viewport.cell_size_deg, "now": now}
    result = await connection.execute(PINS_STATEMENT, parameters)
    return BeachPins.model_validate_json(result.scalar_one())
