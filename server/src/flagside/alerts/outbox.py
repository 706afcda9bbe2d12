"""Events are stored in the transaction of their write, and delivered after it commits."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any

from sqlalchemy import Row, delete, insert, select, text
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.alerts.models import OperatorNotice, OutboxEvent
from flagside.alerts.push_sender import PushSender
from flagside.alerts.repository import find_report_alert
from flagside.alerts.schemas import (
    AlertMessage,
    AlertWithdrawnMessage,
    BeachChangedMessage,
    Event,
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


async def record_alert_change(
    connection: AsyncConnection, beach_id: str, report_id: str, alert_key: str
) -> None:
    """Record that the alert with `alert_key` started or ended."""
    event = {"beach_id": beach_id, "report_id": report_id, "alert_key": alert_key}
    await connection.execute(insert(OutboxEvent), event)


async def record_operator_notice(
    connection: AsyncConnection, report_id: str, alert_key: str, level: str
) -> None:
    notice = {"report_id": report_id, "alert_key": alert_key, "level": level}
    await connection.execute(insert(OperatorNotice), notice)


async def build_event(
    connection: AsyncConnection, row: Row[*tuple[Any, ...]], now: datetime
) -> Event:
    """Describe the state at `now`, so that a late delivery never sends an alert that has ended."""
    if row.report_id is None:
        return BeachChangedMessage(beach_id=row.beach_id)
    alert = await find_report_alert(connection, row.report_id, now)
    if alert is not None and alert.key == row.alert_key:
        return AlertMessage(alert=alert)
    return AlertWithdrawnMessage(key=row.alert_key, report_id=row.report_id, beach_id=row.beach_id)


async def deliver_batch(
    connection: AsyncConnection, sender: PushSender, now: datetime
) -> list[Event]:
    await connection.execute(LIMIT_IDLE_TIME_STATEMENT)
    rows = (await connection.execute(LOCK_BATCH_STATEMENT)).all()
    events = []
    for row in rows:
        event = await build_event(connection, row, now)
        await sender.send_event(event)
        events.append(event)
    await connection.execute(
        delete(OutboxEvent).where(OutboxEvent.id.in_([row.id for row in rows]))
    )
    return events


async def deliver_events(database: Database, sender: PushSender, clock: Clock) -> int:
    """Send every stored event, oldest first, and return the number of alerts among them.

    A failure leaves its batch for the next run.
    """
    alert_count = 0
    while True:
        async with database.begin() as connection:
            events = await deliver_batch(connection, sender, clock.now())
        alert_count += sum(isinstance(event, AlertMessage) for event in events)
        if len(events) < BATCH_SIZE:
            return alert_count
