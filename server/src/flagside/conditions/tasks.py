"""The periodic task that keeps recently viewed grid cells fresh."""

import asyncio
from collections import Counter
from datetime import timedelta

from celery import Celery

from flagside.clock import Clock
from flagside.conditions import repository
from flagside.conditions.client import open_provider_client
from flagside.conditions.endpoints import Endpoint
from flagside.conditions.entries import CacheEntry
from flagside.conditions.refresher import Refresher, RefreshOutcome
from flagside.database import open_batch_database
from flagside.settings import Settings

RUN_INTERVAL = timedelta(minutes=5)
# Entries are refreshed this long before they expire, so that no request has to wait.
LEAD_TIME = 2 * RUN_INTERVAL
RECENT_VIEW_PERIOD = timedelta(hours=6)
# A payload covers eight days and is refreshed for RECENT_VIEW_PERIOD after its last view.
RETENTION_PERIOD = timedelta(days=10)
MAX_ENTRIES_PER_RUN = 200
MAX_FAILURES_PER_ENDPOINT = 3
# The rest of the daily budget is reserved for requests.
BUDGET_SHARE = 0.7


def register_tasks(celery_app: Celery, settings: Settings, clock: Clock) -> None:
    @celery_app.task(name="conditions.refresh", shared=False)
    def refresh_conditions() -> None:
        asyncio.run(refresh_viewed_cells(settings, clock))

    # A run that waited in the queue for a whole interval is superseded by the next.
    interval_s = RUN_INTERVAL.total_seconds()
    celery_app.add_periodic_task(interval_s, refresh_conditions.s(), expires=interval_s)


async def refresh_viewed_cells(settings: Settings, clock: Clock) -> None:
    now = clock.now()
    async with (
        open_batch_database(settings.database_url) as database,
        open_provider_client(settings) as client,
    ):
        async with database.connect() as connection:
            await repository.delete_entries_viewed_before(connection, now - RETENTION_PERIOD)
            entries = await repository.list_entries_to_refresh(
                connection,
                client.endpoints,
                now=now,
                lead_time=LEAD_TIME,
                viewed_since=now - RECENT_VIEW_PERIOD,
                limit=MAX_ENTRIES_PER_RUN,
            )
        await _refresh_entries(Refresher(database, client, clock, settings), entries)


async def _refresh_entries(refresher: Refresher, entries: list[CacheEntry]) -> None:
    """Refresh one entry at a time, until the next run is due. A failing endpoint is skipped."""
    daily_call_budget = int(refresher.settings.forecast_daily_call_budget * BUDGET_SHARE)
    deadline = refresher.clock.now() + RUN_INTERVAL
    failure_counts: Counter[Endpoint] = Counter()
    for entry in entries:
        if refresher.clock.now() >= deadline:
            return
        if failure_counts[entry.key.endpoint] >= MAX_FAILURES_PER_ENDPOINT:
            continue
        outcome = await refresher.refresh_entry(entry, daily_call_budget)
        if outcome in (RefreshOutcome.FAILED, RefreshOutcome.REFUSED):
            failure_counts[entry.key.endpoint] += 1
