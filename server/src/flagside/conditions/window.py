"""The period that a conditions response covers."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

DAY_COUNT = 7
POINT_DURATION = timedelta(hours=1)


@dataclass(frozen=True)
class ForecastWindow:
    """Seven whole local days. `start` and `end` are in UTC, and `end` is exclusive."""

    zone: ZoneInfo
    dates: tuple[date, ...]
    start: datetime
    end: datetime

    def overlaps_hour(self, hour_start: datetime) -> bool:
        """In a half-hour zone this includes the hour that begins at 23:30 before `start`."""
        return self.start - POINT_DURATION < hour_start < self.end


def build_forecast_window(now: datetime, timezone: str) -> ForecastWindow:
    zone = ZoneInfo(timezone)
    today = now.astimezone(zone).date()
    return ForecastWindow(
        zone=zone,
        dates=tuple(today + timedelta(days=index) for index in range(DAY_COUNT)),
        start=datetime.combine(today, time.min, zone).astimezone(UTC),
        end=datetime.combine(today + timedelta(days=DAY_COUNT), time.min, zone).astimezone(UTC),
    )
