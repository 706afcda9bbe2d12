"""UTC offset periods, which let the app show beach-local times without a timezone database."""

from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from flagside.schemas import Schema

PAST_COVERAGE = timedelta(days=2)
FUTURE_COVERAGE = timedelta(days=184)
# Every current UTC offset, and so every transition, is a multiple of 15 minutes.
TRANSITION_RESOLUTION = timedelta(minutes=15)
ONE_DAY = timedelta(days=1)


class OffsetPeriod(Schema):
    """A UTC offset that applies from `starts_at` until the next period starts."""

    starts_at: datetime
    offset_minutes: int
    abbreviation: str


Timezones = dict[str, list[OffsetPeriod]]


def build_offset_period(zone: ZoneInfo, starts_at: datetime) -> OffsetPeriod:
    local_time = starts_at.astimezone(zone)
    return OffsetPeriod(
        starts_at=starts_at,
        offset_minutes=(local_time.replace(tzinfo=UTC) - starts_at) // timedelta(minutes=1),
        abbreviation=local_time.strftime("%Z"),
    )


@lru_cache(maxsize=256)
def list_offset_periods(timezone: str, utc_date: date) -> list[OffsetPeriod]:
    """List the periods from 2 days before to 183 days after every instant of `utc_date`."""
    zone = ZoneInfo(timezone)
    midnight = datetime.combine(utc_date, time.min, UTC)
    instant = midnight - PAST_COVERAGE
    periods = [build_offset_period(zone, instant)]
    while instant < midnight + FUTURE_COVERAGE:
        offset = instant.astimezone(zone).utcoffset()
        if (instant + ONE_DAY).astimezone(zone).utcoffset() == offset:
            instant += ONE_DAY
            continue
        while instant.astimezone(zone).utcoffset() == offset:
            instant += TRANSITION_RESOLUTION
        periods.append(build_offset_period(zone, instant))
    return periods


def build_timezones(names: Iterable[str], now: datetime) -> Timezones:
    """Build a response's `timezones` field from IANA `names`, which may repeat."""
    utc_date = now.astimezone(UTC).date()
    return {name: list_offset_periods(name, utc_date) for name in sorted(set(names))}
