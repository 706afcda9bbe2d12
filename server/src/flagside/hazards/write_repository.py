"""Locks and writes one report row."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import Row, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.alerts.repository import ALERT_KEY, ALERT_LEVEL
from flagside.beaches.models import Beach
from flagside.beaches.repository import resolve_beach_id
from flagside.hazards.errors import ReportNotFoundError
from flagside.hazards.expressions import REPORT_JSON
from flagside.hazards.models import HazardReport
from flagside.hazards.write_schemas import PublishedReport

STORED_COLUMNS = (
    REPORT_JSON.label("document"),
    HazardReport.revision,
    HazardReport.lifted_at,
    HazardReport.photo_file_name,
    ALERT_LEVEL.label("alert_level"),
    ALERT_KEY.label("alert_key"),
)


@dataclass(frozen=True, slots=True)
class StoredReport:
    report: PublishedReport
    photo_file_name: str | None
    alert_level: str | None
    alert_key: str | None


def build_stored_report(row: Row[*tuple[Any, ...]]) -> StoredReport:
    report = PublishedReport(**row.document, revision=row.revision, lifted_at=row.lifted_at)
    return StoredReport(report, row.photo_file_name, row.alert_level, row.alert_key)


async def lock_beach_id(connection: AsyncConnection, beach_id: str) -> str:
    """Return the current id for `beach_id`. No merge can change it until the transaction ends."""
    current_id = await resolve_beach_id(connection, beach_id)
    statement = select(Beach.id).where(Beach.id == current_id)
    # FOR KEY SHARE waits for a merge, but not for an import.
    locked_id = await connection.scalar(statement.with_for_update(read=True, key_share=True))
    # A merge that committed during the wait deleted the row and left an alias.
    return locked_id or await lock_beach_id(connection, beach_id)


async def insert_report(
    connection: AsyncConnection, report_id: str, values: dict[str, Any], now: datetime
) -> StoredReport | None:
    """Return None, and change nothing, if `report_id` exists."""
    statement = insert(HazardReport).values(id=report_id, **values).on_conflict_do_nothing()
    row = (await connection.execute(statement.returning(*STORED_COLUMNS), {"now": now})).first()
    return None if row is None else build_stored_report(row)


async def lock_report(connection: AsyncConnection, report_id: str, now: datetime) -> StoredReport:
    statement = select(*STORED_COLUMNS).where(HazardReport.id == report_id)
    # key_share gives FOR NO KEY UPDATE, which does not wait for foreign key checks.
    result = await connection.execute(statement.with_for_update(key_share=True), {"now": now})
    row = result.first()
    if row is None:
        raise ReportNotFoundError(report_id)
    return build_stored_report(row)


async def update_report(
    connection: AsyncConnection, report_id: str, values: dict[str, Any], now: datetime
) -> StoredReport:
    statement = update(HazardReport).where(HazardReport.id == report_id).values(values)
    result = await connection.execute(statement.returning(*STORED_COLUMNS), {"now": now})
    return build_stored_report(result.one())
