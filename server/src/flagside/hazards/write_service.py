"""Publishes and lifts reports. The caller's transaction also holds the resulting events."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.alerts.outbox import record_alert_change, record_beach_changes, record_operator_notice
from flagside.errors import InvalidFieldError
from flagside.hazards.errors import (
    ReportBeachConflictError,
    ReportLiftedError,
    RevisionConflictError,
)
from flagside.hazards.write_repository import (
    StoredReport,
    insert_report,
    lock_beach_id,
    lock_report,
    update_report,
)
from flagside.hazards.write_schemas import PublishedReport, ReportPublication

MAX_CLOCK_SKEW_MINUTES = 10


async def record_events(
    connection: AsyncConnection, stored: StoredReport, previous_alert_key: str | None
) -> None:
    report = stored.report
    if stored.alert_key != previous_alert_key:
        for alert_key in filter(None, (previous_alert_key, stored.alert_key)):
            await record_alert_change(connection, report.beach_id, report.id, alert_key)
        if stored.alert_key and stored.alert_level:
            await record_operator_notice(
                connection, report.id, stored.alert_key, stored.alert_level
            )
    await record_beach_changes(connection, [report.beach_id])


async def apply_change(
    connection: AsyncConnection, previous: StoredReport, values: dict[str, Any], now: datetime
) -> PublishedReport:
    """Update the locked report `previous` with `values`, and record the events."""
    report_id = previous.report.id
    stored = await update_report(connection, report_id, values, now)
    if stored.alert_level != previous.alert_level:
        alert_values = {"alert_revision": stored.report.revision}
        stored = await update_report(connection, report_id, alert_values, now)
    await record_events(connection, stored, previous.alert_key)
    return stored.report


def is_new_revision(report: PublishedReport, values: dict[str, Any]) -> bool:
    """Return False for a stale or repeated write. Raise for one that cannot be applied."""
    if values["beach_id"] != report.beach_id:
        raise ReportBeachConflictError(report.id, report.beach_id)
    if values["revision"] < report.revision:
        return False
    if report.lifted_at is not None:
        raise ReportLiftedError(report.id)
    if values["revision"] > report.revision:
        return True
    if values != report.model_dump(include=set(values), by_alias=False):
        raise RevisionConflictError(report.revision)
    return False


async def publish_report(
    connection: AsyncConnection, report_id: str, publication: ReportPublication, now: datetime
) -> PublishedReport:
    # A report is active from the moment it is stored, so it cannot be scheduled.
    if publication.reported_at > now + timedelta(minutes=MAX_CLOCK_SKEW_MINUTES):
        message = f"must be at most {MAX_CLOCK_SKEW_MINUTES} minutes after the current time"
        raise InvalidFieldError("reportedAt", message)
    beach_id = await lock_beach_id(connection, publication.beach_id)
    values = publication.model_dump(by_alias=False) | {"beach_id": beach_id}
    if inserted := await insert_report(connection, report_id, values, now):
        await record_events(connection, inserted, previous_alert_key=None)
        return inserted.report
    previous = await lock_report(connection, report_id, now)
    if not is_new_revision(previous.report, values):
        return previous.report
    return await apply_change(connection, previous, values, now)


async def lift_report(
    connection: AsyncConnection, report_id: str, revision: int, now: datetime
) -> PublishedReport:
    previous = await lock_report(connection, report_id, now)
    if previous.report.lifted_at is not None or revision < previous.report.revision:
        return previous.report
    if revision == previous.report.revision:
        raise RevisionConflictError(revision)
    return await apply_change(connection, previous, {"revision": revision, "lifted_at": now}, now)
