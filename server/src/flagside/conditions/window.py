"""The period that a conditions response covers."""

from bisect import bisect_left, bisect_right
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from operator import attrgetter
from typing import TypeVar
from zoneinfo import ZoneInfo

from flagside.conditions.schemas import ForecastPoint, SwellPoint

PointT = TypeVar("PointT", ForecastPoint, SwellPoint)

DAY_COUNT = 7
POINT_DURATION = timedelta(hours=1)


@dataclass(frozen=True)
class ForecastWindow:
    """Seven whole local days. `start` and `end` are in UTC, and `end` is exclusive."""

    zone: ZoneInfo
    dates: tuple[date, ...]
    start: datetime
    end: datetime

    def select_points(self, points: list[PointT]) -> list[PointT]:
        """Return those of the ascending `points` whose hour overlaps the window.

        In a half-hour zone, the first begins at 23:30 before `start`.
        """
        first_index = bisect_right(points, self.start - POINT_DURATION, key=attrgetter("time"))
        return points[first_index : bisect_left(points, self.end, key=attrgetter("time"))]


def build_forecast_window(now: datetime, timezone: str) -> ForecastWindow:
    zone = ZoneInfo(timezone)
    today = now.astimezone(zone).date()
    return ForecastWindow(
        zone=zone,
        dates=tuple(today + timedelta(days=index) for index in range(DAY_COUNT)),
        start=datetime.combine(today, time.min, zone).astimezone(UTC),
        end=datetime.combine(today + timedelta(days=DAY_COUNT), time.min, zone).astimezone(UTC),
    )
