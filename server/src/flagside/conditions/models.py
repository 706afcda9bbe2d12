from datetime import date, datetime

from sqlalchemy import SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from flagside.database import Base


class ForecastCacheEntry(Base):
    """The last good response of one provider endpoint for one grid cell."""

    __tablename__ = "forecast_cache_entries"

    lat_index: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    lng_index: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    endpoint: Mapped[str] = mapped_column(primary_key=True)
    # ProviderData as JSON, only ever read whole. A migration must empty this table when
    # ProviderData gains a required field.
    payload: Mapped[str | None]
    fetched_at: Mapped[datetime | None]
    # The end of the payload's freshness, or of the backoff after a failure.
    refresh_due_at: Mapped[datetime]
    # Completed calls. A lease is granted only to a caller that has seen the current count.
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    consecutive_failure_count: Mapped[int] = mapped_column(server_default="0")
    lease_expires_at: Mapped[datetime | None]
    last_viewed_at: Mapped[datetime]


class ForecastCallCount(Base):
    """The provider calls of one UTC day."""

    __tablename__ = "forecast_call_counts"

    day: Mapped[date] = mapped_column(primary_key=True)
    call_count: Mapped[int]


class ForecastEndpointPause(Base):
    """The end of the latest rate limit of one provider endpoint."""

    __tablename__ = "forecast_endpoint_pauses"

    endpoint: Mapped[str] = mapped_column(primary_key=True)
    resumes_at: Mapped[datetime]
