"""Refreshes one cache entry from the provider."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from enum import Enum, auto

from flagside.clock import Clock
from flagside.conditions import quota, repository
from flagside.conditions.client import ProviderClient, ProviderError, ProviderRateLimitError
from flagside.conditions.endpoints import ProviderData
from flagside.conditions.entries import CacheEntry, Snapshot
from flagside.conditions.settings import ConditionsSettings
from flagside.database import Database

logger = logging.getLogger(__name__)

# The time that a lease allows, beyond the provider timeout, to store the result.
LEASE_MARGIN = timedelta(seconds=5)
# The delay after the first, second and later consecutive failures. The last one repeats.
BACKOFF_SECONDS = (5, 15, 60, 180, 600)


class RefreshOutcome(Enum):
    SUCCEEDED = auto()
    FAILED = auto()
    CLAIMED_BY_OTHER = auto()
    REFUSED = auto()


@dataclass(frozen=True)
class Refresher:
    database: Database
    client: ProviderClient
    clock: Clock
    settings: ConditionsSettings

    async def refresh_entry(self, entry: CacheEntry, daily_call_budget: int) -> RefreshOutcome:
        """Call the provider for `entry`, under a lease and holding no database connection."""
        try:
            if not await self._claim_call(entry, daily_call_budget):
                return RefreshOutcome.CLAIMED_BY_OTHER
        except quota.CallRefusedError as error:
            logger.warning("Forecast call refused: %s", error)
            return RefreshOutcome.REFUSED

        try:
            data = await self.client.fetch_data(entry.key.endpoint, entry.key.cell)
        except ProviderError as error:
            logger.warning("Forecast call to endpoint=%s failed: %s", entry.key.endpoint, error)
            await self._record_failure(entry, error)
            return RefreshOutcome.FAILED
        await self._record_success(entry, data)
        return RefreshOutcome.SUCCEEDED

    async def _claim_call(self, entry: CacheEntry, daily_call_budget: int) -> bool:
        now = self.clock.now()
        lease_duration = timedelta(seconds=self.settings.forecast_timeout_s) + LEASE_MARGIN
        async with self.database.begin() as connection:
            is_claimed = await repository.claim_lease(connection, entry, lease_duration, now)
            if is_claimed:
                await quota.reserve_call(connection, entry.key.endpoint, daily_call_budget, now)
        return is_claimed

    async def _record_success(self, entry: CacheEntry, data: ProviderData) -> None:
        now = self.clock.now()
        async with self.database.connect() as connection:
            await repository.complete_attempt(
                connection,
                entry.key,
                # An outage of the provider's model answers with nulls, so earlier data is kept.
                snapshot=None if data.is_empty else Snapshot(data.model_dump_json(), now),
                consecutive_failure_count=0,
                refresh_due_at=now + timedelta(minutes=self.settings.forecast_max_age_minutes),
            )

    async def _record_failure(self, entry: CacheEntry, error: ProviderError) -> None:
        now = self.clock.now()
        backoff_index = min(entry.consecutive_failure_count, len(BACKOFF_SECONDS) - 1)
        async with self.database.connect() as connection:
            if isinstance(error, ProviderRateLimitError):
                await quota.pause_endpoint(connection, entry.key.endpoint, now + error.retry_after)
            await repository.complete_attempt(
                connection,
                entry.key,
                snapshot=None,
                consecutive_failure_count=entry.consecutive_failure_count + 1,
                refresh_due_at=now + timedelta(seconds=BACKOFF_SECONDS[backoff_index]),
            )
