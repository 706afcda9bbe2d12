"""Cache entries as the application reads them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cached_property
from typing import NamedTuple

from flagside.conditions.cells import GridCell
from flagside.conditions.endpoints import Endpoint, ProviderData

MAX_CLOCK_SKEW = timedelta(minutes=1)


class CacheKey(NamedTuple):
    cell: GridCell
    endpoint: Endpoint


@dataclass(frozen=True)
class Snapshot:
    """A stored response. Parsing is the main cost of a read, so it happens on first use."""

    payload: str
    fetched_at: datetime

    @cached_property
    def data(self) -> ProviderData:
        return ProviderData.model_validate_json(self.payload)


@dataclass(frozen=True)
class CacheEntry:
    """The defaults describe a key that has no row yet."""

    key: CacheKey
    snapshot: Snapshot | None = None
    refresh_due_at: datetime | None = None
    last_viewed_at: datetime | None = None
    attempt_count: int = 0
    consecutive_failure_count: int = 0

    def is_refresh_due(self, now: datetime) -> bool:
        # After the clock is set back, refresh_due_at would keep data for the wrong days.
        if (
            self.snapshot
            and not self.has_failed
            and self.snapshot.fetched_at > now + MAX_CLOCK_SKEW
        ):
            return True
        return self.refresh_due_at is None or self.refresh_due_at <= now

    @property
    def has_failed(self) -> bool:
        return self.consecutive_failure_count > 0
