"""The SQL of the forecast cache. Each function runs one statement."""

from datetime import datetime, timedelta
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Row, and_, bindparam, delete, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.beaches.errors import BeachNotFoundError
from flagside.beaches.models import Beach
from flagside.beaches.repository import CURRENT_ID
from flagside.conditions.cells import GridCell
from flagside.conditions.endpoints import Endpoint
from flagside.conditions.entries import CacheEntry, CacheKey, Snapshot
from flagside.conditions.models import ForecastCacheEntry as Entry

BEACH_SITE_STATEMENT = select(
    Beach.lat, Beach.lng, Beach.timezone, Beach.tide_station_id, Beach.tide_station_override
).where(Beach.id == CURRENT_ID)
CELL_ENTRIES_STATEMENT = select(Entry).where(
    Entry.lat_index == bindparam("lat_index"), Entry.lng_index == bindparam("lng_index")
)


class BeachSite(NamedTuple):
    """The columns of a beach that its conditions depend on."""

    lat: float
    lng: float
    timezone: str
    tide_station_id: str | None
    tide_station_override: str | None


async def get_beach_site(connection: AsyncConnection, beach_id: str) -> BeachSite:
    row = (await connection.execute(BEACH_SITE_STATEMENT, {"beach_id": beach_id})).one_or_none()
    if row is None:
        raise BeachNotFoundError(beach_id)
    return BeachSite(*row)


async def list_cell_entries(connection: AsyncConnection, cell: GridCell) -> list[CacheEntry]:
    rows = await connection.execute(CELL_ENTRIES_STATEMENT, cell._asdict())
    return [_build_entry(row) for row in rows]


async def list_entries_to_refresh(
    connection: AsyncConnection,
    endpoints: list[Endpoint],
    *,
    now: datetime,
    lead_time: timedelta,
    viewed_since: datetime,
    limit: int,
) -> list[CacheEntry]:
    """List entries that are due, most recently viewed first. `lead_time` shortens no backoff."""
    expires_soon = and_(
        Entry.consecutive_failure_count == 0, Entry.refresh_due_at <= now + lead_time
    )
    rows = await connection.execute(
        select(Entry)
        .where(
            Entry.endpoint.in_(endpoints),
            Entry.last_viewed_at >= viewed_since,
            or_(Entry.refresh_due_at <= now, expires_soon),
        )
        .order_by(Entry.last_viewed_at.desc(), Entry.lat_index, Entry.lng_index)
        .limit(limit)
    )
    return [_build_entry(row) for row in rows]


async def get_attempt_count(connection: AsyncConnection, key: CacheKey) -> int | None:
    return await connection.scalar(select(Entry.attempt_count).where(_build_key_filter(key)))


async def record_view(connection: AsyncConnection, cell: GridCell, now: datetime) -> None:
    await connection.execute(
        update(Entry).where(_build_cell_filter(cell)).values(last_viewed_at=now)
    )


async def claim_lease(
    connection: AsyncConnection, entry: CacheEntry, duration: timedelta, now: datetime
) -> bool:
    """Claim the right to call the provider for `entry`.

    Fails if another caller holds the lease, or has completed a call since `entry` was read.
    Leases use the database's clock, which every process shares.
    """
    lease_expires_at = func.now() + duration
    statement = (
        insert(Entry)
        .values(
            **entry.key.cell._asdict(),
            endpoint=entry.key.endpoint,
            attempt_count=entry.attempt_count,
            refresh_due_at=now,
            last_viewed_at=now,
            lease_expires_at=lease_expires_at,
        )
        .on_conflict_do_update(
            index_elements=[Entry.lat_index, Entry.lng_index, Entry.endpoint],
            set_={"lease_expires_at": lease_expires_at},
            where=and_(
                Entry.attempt_count == entry.attempt_count,
                or_(Entry.lease_expires_at.is_(None), Entry.lease_expires_at < func.now()),
            ),
        )
        .returning(Entry.endpoint)
    )
    return await connection.scalar(statement) is not None


async def complete_attempt(
    connection: AsyncConnection,
    key: CacheKey,
    *,
    snapshot: Snapshot | None,
    consecutive_failure_count: int,
    refresh_due_at: datetime,
) -> None:
    """Release the lease of `key`. With no `snapshot`, the stored one is kept."""
    statement = (
        update(Entry)
        .where(_build_key_filter(key))
        .values(
            attempt_count=Entry.attempt_count + 1,
            consecutive_failure_count=consecutive_failure_count,
            refresh_due_at=refresh_due_at,
            lease_expires_at=None,
        )
    )
    if snapshot is not None:
        statement = statement.values(payload=snapshot.payload, fetched_at=snapshot.fetched_at)
    await connection.execute(statement)


async def delete_entries_viewed_before(connection: AsyncConnection, cutoff: datetime) -> None:
    await connection.execute(delete(Entry).where(Entry.last_viewed_at < cutoff))


def _build_cell_filter(cell: GridCell) -> ColumnElement[bool]:
    return and_(Entry.lat_index == cell.lat_index, Entry.lng_index == cell.lng_index)


def _build_key_filter(key: CacheKey) -> ColumnElement[bool]:
    return and_(_build_cell_filter(key.cell), Entry.endpoint == key.endpoint)


def _build_entry(row: Row[Any]) -> CacheEntry:
    return CacheEntry(
        key=CacheKey(GridCell(row.lat_index, row.lng_index), Endpoint(row.endpoint)),
        snapshot=None if row.payload is None else Snapshot(row.payload, row.fetched_at),
        refresh_due_at=row.refresh_due_at,
        last_viewed_at=row.last_viewed_at,
        attempt_count=row.attempt_count,
        consecutive_failure_count=row.consecutive_failure_count,
    )
