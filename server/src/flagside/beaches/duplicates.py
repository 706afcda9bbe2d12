"""Finds the pairs that matching left apart, for an operator to review."""

from dataclasses import dataclass

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import aliased

from flagside.beaches.models import Beach
from flagside.sql import build_distance, build_radius_filter

ANY_NAME_RADIUS_M = 500
EQUAL_NAME_RADIUS_KM = 12


@dataclass(frozen=True)
class PossibleDuplicate:
    rostered_id: str
    rostered_name: str
    other_id: str
    other_name: str
    distance_m: float


async def list_possible_duplicates(connection: AsyncConnection) -> list[PossibleDuplicate]:
    """Pair each rostered beach with its unrostered neighbours and namesakes, nearest first."""
    other = aliased(Beach)
    distance_m = build_distance(Beach.location, other.location)
    result = await connection.execute(
        select(Beach.id, Beach.name, other.id, other.name, distance_m)
        .join_from(
            Beach, other, build_radius_filter(other.location, Beach.location, EQUAL_NAME_RADIUS_KM)
        )
        .where(
            Beach.roster_end_date.is_not(None),
            other.roster_end_date.is_(None),
            or_(distance_m <= ANY_NAME_RADIUS_M, other.search_name == Beach.search_name),
        )
        .order_by(distance_m, Beach.id, other.id)
    )
    return [PossibleDuplicate(*row) for row in result]
