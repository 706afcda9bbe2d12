"""The read-through cache of provider data that serves API requests."""

import asyncio
import logging
from datetime import datetime, timedelta

from flagside.conditions import repository
from flagside.conditions.cells import GridCell
from flagside.conditions.endpoints import Endpoint
from flagside.conditions.entries import CacheEntry, CacheKey
from flagside.conditions.refresher import Refresher, RefreshOutcome

logger = logging.getLogger(__name__)

# A request waits this long for a refresh if it can fall back on data under MAX_FALLBACK_AGE.
STALE_WAIT_S = 1.5
MAX_FALLBACK_AGE = timedelta(days=1)
# Any other request waits for the provider timeout, and this long for the result to be stored.
STORE_WAIT_S = 1
POLL_INTERVAL_S = 0.1
# last_viewed_at is written at most this often, so that most requests only read.
VIEW_RESOLUTION = timedelta(minutes=15)


class ForecastCache:
    """Requests in one process share a refresh task, and processes share a database lease."""

    def __init__(self, refresher: Refresher) -> None:
        self._refresher = refresher
        self._database = refresher.database
        self._settings = refresher.settings
        self._refresh_tasks: dict[CacheKey, asyncio.Task[None]] = {}

    async def get_entries(self, cell: GridCell, now: datetime) -> dict[Endpoint, CacheEntry]:
        """Return the entry of each configured endpoint, after refreshing those that are due."""
        entries = await self._read_entries(cell, now)
        due_entries = [entry for entry in entries.values() if entry.is_refresh_due(now)]
        if not due_entries:
            return entries

        has_fallback = all(_has_recent_data(entry, now) for entry in due_entries)
        # asyncio.wait does not cancel the tasks, so a late result is stored for the next request.
        await asyncio.wait(
            [self._start_refresh(entry) for entry in due_entries],
            timeout=STALE_WAIT_S if has_fallback else self._max_wait_s,
        )
        return await self._read_entries(cell, now)

    async def close(self) -> None:
        tasks = list(self._refresh_tasks.values())
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)

    @property
    def _max_wait_s(self) -> float:
        return self._settings.forecast_timeout_s + STORE_WAIT_S

    async def _read_entries(self, cell: GridCell, now: datetime) -> dict[Endpoint, CacheEntry]:
        """Read the entries of `cell` and record the view."""
        async with self._database.connect() as connection:
            stored = await repository.list_cell_entries(connection, cell)
            view_times = [entry.last_viewed_at for entry in stored if entry.last_viewed_at]
            if min(view_times, default=now) < now - VIEW_RESOLUTION:
                await repository.record_view(connection, cell, now)
        stored_by_endpoint = {entry.key.endpoint: entry for entry in stored}
        return {
            endpoint: stored_by_endpoint.get(endpoint, CacheEntry(CacheKey(cell, endpoint)))
            for endpoint in self._refresher.client.endpoints
        }

    def _start_refresh(self, entry: CacheEntry) -> asyncio.Task[None]:
        if entry.key not in self._refresh_tasks:
            self._refresh_tasks[entry.key] = asyncio.create_task(self._run_refresh(entry))
        return self._refresh_tasks[entry.key]

    async def _run_refresh(self, entry: CacheEntry) -> None:
        try:
            daily_call_budget = self._settings.forecast_daily_call_budget
            outcome = await self._refresher.refresh_entry(entry, daily_call_budget)
            if outcome is RefreshOutcome.CLAIMED_BY_OTHER:
                await self._wait_for_attempt(entry)
        except Exception:
            # No request awaits this task's result, so the error would otherwise be lost.
            logger.exception("Refresh of endpoint=%s failed", entry.key.endpoint)
        finally:
            del self._refresh_tasks[entry.key]

    async def _wait_for_attempt(self, entry: CacheEntry) -> None:
        """Poll until the process that holds the lease of `entry` has completed its call."""
        for _ in range(round(self._max_wait_s / POLL_INTERVAL_S)):
            async with self._database.connect() as connection:
                if await repository.get_attempt_count(connection, entry.key) != entry.attempt_count:
                    return
            await asyncio.sleep(POLL_INTERVAL_S)


def _has_recent_data(entry: CacheEntry, now: datetime) -> bool:
    return entry.snapshot is not None and abs(now - entry.snapshot.fetched_at) < MAX_FALLBACK_AGE
