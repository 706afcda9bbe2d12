"""Joins two rows that are one real beach."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import aliased

from flagside.beaches.aliases import add_aliases
from flagside.beaches.models import Beach, BeachAlias, BeachOrigin
from flagside.beaches.profile_repository import (
    PROFILE_COLUMN_NAMES,
    upsert_profile_rows,
)
from flagside.beaches.profile_schemas import remove_duplicates
from flagside.beaches.repository import resolve_beach_id
from flagside.catalogue import Row, lock_catalogue
from flagside.errors import DomainError
from flagside.geometry import compute_distance_km
from flagside.hazards.models import HazardReport
from flagside.patrols.models import PatrolSession
from flagside.patrols.roster_coverage import RosterCoverage

MAX_MERGE_DISTANCE_KM = 25

# A rating or summary is copied together with its source, never under another's.
OPTIONAL_COLUMN_GROUPS = (
    ("hazard_rating", "hazard_rating_source"),
    (
        "summary",
        "summary_swimming",
        "summary_surfing",
        "summary_fishing",
        "summary_source",
        "summary_reviewed_on",
    ),
    ("facing_deg",),
    ("is_sheltered",),
    ("facilities",),
    ("image_url",),
    ("tide_station_override",),
    ("patrol_source",),
)


@dataclass(frozen=True)
class MergeResult:
    distance_km: float
    session_count: int
    report_count: int


async def merge_beaches(
    connection: AsyncConnection,
    kept_id: str,
    duplicate_id: str,
    *,
    now: datetime,
    allows_any_distance: bool = False,
) -> MergeResult:
    """Move everything of `duplicate_id` to `kept_id`, and make it an alias of `kept_id`.

    Follows stay as they are, because they are matched through aliases. The caller commits.
    """
    await lock_catalogue(connection)
    kept, duplicate = [await _lock_beach(connection, key) for key in (kept_id, duplicate_id)]
    if kept["id"] == duplicate["id"]:
        raise DomainError(f"{kept_id!r} and {duplicate_id!r} are already one beach")
    distance_km = compute_distance_km(*((row["lat"], row["lng"]) for row in (kept, duplicate)))
    if distance_km > MAX_MERGE_DISTANCE_KM and not allows_any_distance:
        raise DomainError(
            f"The beaches are {distance_km:.0f} km apart; merging over "
            f"{MAX_MERGE_DISTANCE_KM} km needs --force"
        )

    await upsert_profile_rows(connection, [_combine_rows(kept, duplicate)], now)
    session_count = await _move_sessions(connection, kept["id"], duplicate["id"])
    report_count = await _move_rows(connection, HazardReport, kept["id"], duplicate["id"])
    await _move_rows(connection, BeachAlias, kept["id"], duplicate["id"])
    await connection.execute(delete(Beach).where(Beach.id == duplicate["id"]))
    await add_aliases(connection, {duplicate["id"]: kept["id"]})
    return MergeResult(distance_km, session_count, report_count)


async def _lock_beach(connection: AsyncConnection, beach_id: str) -> Row:
    """Read a beach. The row lock stops a concurrent report from being deleted with it."""
    current_id = await resolve_beach_id(connection, beach_id)
    result = await connection.execute(select(Beach).where(Beach.id == current_id).with_for_update())
    return dict(result.mappings().one())


def _combine_rows(kept: Row, duplicate: Row) -> Row:
    """Prefer the service's profile to open data, then `kept`; fill its gaps from the other."""
    primary, secondary = sorted(
        (kept, duplicate), key=lambda row: row["origin"] != BeachOrigin.SERVICE
    )
    values = {name: primary[name] for name in PROFILE_COLUMN_NAMES}
    for names in OPTIONAL_COLUMN_GROUPS:
        row = primary if any(primary[name] is not None for name in names) else secondary
        values |= {name: row[name] for name in names}
    hazards = primary["standing_hazards"] + secondary["standing_hazards"]
    kept_coverage, duplicate_coverage = (
        RosterCoverage(row["roster_end_date"], frozenset(row["roster_gap_dates"]))
        for row in (kept, duplicate)
    )
    coverage = kept_coverage.merge_coverage(duplicate_coverage)
    return values | {
        "id": kept["id"],
        # Otherwise the next open-data import could restore the duplicate's name and position.
        "origin": BeachOrigin.SERVICE,
        "standing_hazards": remove_duplicates(hazards),
        "roster_end_date": coverage.end_date,
        "roster_gap_dates": sorted(coverage.gap_dates),
    }


async def _move_rows(
    connection: AsyncConnection,
    model: type[HazardReport | BeachAlias],
    kept_id: str,
    duplicate_id: str,
) -> int:
    statement = update(model).where(model.beach_id == duplicate_id).values(beach_id=kept_id)
    return (await connection.execute(statement)).rowcount


async def _move_sessions(connection: AsyncConnection, kept_id: str, duplicate_id: str) -> int:
    """Move each session, unless `kept_id` has an overlapping one of the same provider."""
    other = aliased(PatrolSession)
    is_repeated = exists().where(
        other.beach_id == kept_id,
        other.provider == PatrolSession.provider,
        other.starts_at < PatrolSession.ends_at,
        other.ends_at > PatrolSession.starts_at,
    )
    result = await connection.execute(
        update(PatrolSession)
        .where(PatrolSession.beach_id == duplicate_id, ~is_repeated)
        .values(beach_id=kept_id)
    )
    return result.rowcount
