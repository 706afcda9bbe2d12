"""Events are stored in the transaction of their write, and delivered after it commits."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any

from sqlalchemy import Row, delete, select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.alerts.models import OperatorNotice, OutboxEvent
from flagside.alerts.push_sender import PushSender
from flagside.alerts.repository import find_report_alert
from flagside.alerts.schemas import (
    AlertMessage,
    AlertWithdrawnMessage,
    BeachChangedMessage,
    Event,
    build_alert_key,
)
from flagside.clock import Clock
from flagside.database import Database

BATCH_SIZE = 100
# PostgreSQL ends the transaction of a worker that hangs, which releases the rows.
LIMIT_IDLE_TIME_STATEMENT = text("SET LOCAL idle_in_transaction_session_timeout = '10s'")
# Without SKIP LOCKED, a second worker waits, so a withdrawal cannot overtake its alert.
LOCK_BATCH_STATEMENT = (
    select(OutboxEvent).order_by(OutboxEvent.id).limit(BATCH_SIZE).with_for_update()
)


async def record_beach_changes(connection: AsyncConnection, beach_ids: Iterable[str]) -> None:
    if rows := [{"beach_id": beach_id} for beach_id in beach_ids]:
        await connection.execute(insert(OutboxEvent), rows)


async def record_level_change(
    connection: AsyncConnection,
    beach_id: str,
    report_id: str,
    previous_level: str | None,
    level: str | None,
) -> None:
    """Record the end of the alert at `previous_level` and the start of the one at `level`."""
    if level == previous_level:
        return
    rows = [
        {"beach_id": beach_id, "report_id": report_id, "level": changed_level}
        for changed_level in (previous_level, level)
        if changed_level is not None
    ]
    await connection.execute(insert(OutboxEvent), rows)
    if level is not None:
        await connection.execute(
            insert(OperatorNotice).values(report_id=report_id, level=level).on_conflict_do_nothing()
        )


async def build_event(
    connection: AsyncConnection, row: Row[*tuple[Any, ...]], now: datetime
) -> Event:
    """Describe the state at `now`, so that a late delivery never sends an alert that has ended."""
    if row.report_id is None:
        return BeachChangedMessage(beach_id=row.beach_id)
    alert = await find_report_alert(connection, row.report_id, now)
    if alert is not None and alert.level == row.level:
        return AlertMessage(alert=alert)
    return AlertWithdrawnMessage(
        key=build_alert_key(row.report_id, row.level),
        report_id=row.report_id,
        beach_id=row.beach_id,
    )


async def deliver_batch(connection: AsyncConnection, sender: PushSender, now: datetime) -> int:
    await connection.execute(LIMIT_IDLE_TIME_STATEMENT)
    rows = (await connection.execute(LOCK_BATCH_STATEMENT)).all()
    for row in rows:
        await sender.send_event(await build_event(connection, row, now))
    await connection.execute(
        delete(OutboxEvent).where(OutboxEvent.id.in_([row.id for row in rows]))
    )
    return len(rows)


async def deliver_events(database: Database, sender: PushSender, clock: Clock) -> None:
    """Send every stored event, oldest first. A failure leaves its batch for the next run."""
    event_count = BATCH_SIZE
    while event_count == BATCH_SIZE:
        async with database.begin() as connection:
            event_count = await deliver_batch(connection, sender, clock.now())
