"""Selects the pins of a viewport in one statement. See docs/search.md."""

from dataclasses import asdict
from datetime import datetime
from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Double,
    Select,
    Subquery,
    Text,
    bindparam,
    case,
    cast,
    func,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.beaches.models import Beach
from flagside.beaches.repository import IS_PATROLLED_TODAY
from flagside.hazards.expressions import IS_BEACH_CLOSED, IS_BEACH_REPORT, IS_REPORT_ACTIVE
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

# A beach's rank is the base of its status plus a signed 32-bit hash. A lower rank is better.
HASH_RANGE = 2**32
CLOSED_BASE = build_constant(0)
PATROLLED_BASE = build_constant(2 * HASH_RANGE)
OTHER_BASE = build_constant(4 * HASH_RANGE)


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
        patrolSessions=sessions.correlate(Beach).scalar_subquery(),
        activeReports=reports.correlate(Beach).scalar_subquery(),
    )


def select_visible_beaches() -> CTE:
    south, west, north, east, cell_size_deg = (
        bindparam(name, type_=Double[float]())
        for name in ("south", "west", "north", "east", "cell_size_deg")
    )
    base = case(
        (IS_BEACH_CLOSED, CLOSED_BASE),
        (IS_PATROLLED_TODAY, PATROLLED_BASE),
        else_=OTHER_BASE,
    )
    return (
        select(
            Beach.id,
            # The hash orders beaches of one status in a fixed way, unrelated to position or name.
            (base + func.hashtext(Beach.id)).label("rank"),
            func.floor(Beach.lat / cell_size_deg).label("grid_row"),
            func.floor(Beach.lng / cell_size_deg).label("grid_column"),
        )
        .where(
            Beach.lat.between(south, north),
            or_(Beach.lng.between(west, east), Beach.lng <= east - build_constant(FULL_CIRCLE_DEG)),
        )
        .cte("visible")
    )


def select_spread(visible: CTE) -> Subquery:
    """Take the closed beaches, then the best of each grid cell, then the best of the rest."""
    in_cell = visible.alias("in_cell")
    cell_ranks = select(func.min(in_cell.c.rank)).group_by(
        in_cell.c.grid_row, in_cell.c.grid_column
    )
    is_closed = visible.c.rank < build_constant(HASH_RANGE)
    return (
        select(visible.c.id)
        .order_by(
            is_closed.desc(), visible.c.rank.in_(cell_ranks).desc(), visible.c.rank, visible.c.id
        )
        .limit(build_constant(PIN_LIMIT))
        .subquery()
    )


def select_pins_document() -> Select[str]:
    visible = select_visible_beaches()
    spread = select_spread(visible)
    # A subquery reads 200 rows by key, where the planner would hash every beach for a join.
    pin = select(build_pin_json()).where(Beach.id == spread.c.id).correlate(spread)
    pins = select(build_json_array(pin.scalar_subquery(), spread.c.id)).select_from(spread)
    document = build_json_object(
        beaches=pins.scalar_subquery(),
        totalCount=select(func.count()).select_from(visible).scalar_subquery(),
    )
    return select(cast(document, Text))


PINS_STATEMENT = select_pins_document()


async def list_pins(connection: AsyncConnection, viewport: Viewport, now: datetime) -> BeachPins:
    parameters = asdict(viewport) | {"cell_size_deg": viewport.cell_size_deg, "now": now}
    result = await connection.execute(PINS_STATEMENT, parameters)
    return BeachPins.model_validate_json(result.scalar_one())
