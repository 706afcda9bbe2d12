"""Sunrise and sunset, computed locally so that they survive a provider failure."""

from contextlib import suppress
from datetime import UTC
from functools import lru_cache

from astral import Observer
from astral.sun import sunrise, sunset

from flagside.conditions.schemas import SunTimes
from flagside.conditions.window import ForecastWindow


@lru_cache(maxsize=1024)
def compute_sun_times(lat: float, lng: float, window: ForecastWindow) -> list[SunTimes]:
    """Return the sun times of each local date of `window` on which the sun rises and sets."""
    observer = Observer(lat, lng)
    items = []
    for date in window.dates:
        # astral raises ValueError during polar day and polar night.
        with suppress(ValueError):
            # Without the beach's zone, astral returns the sunrise of the next local date.
            times = [event(observer, date, window.zone) for event in (sunrise, sunset)]
            sunrise_at, sunset_at = (time.astimezone(UTC).replace(microsecond=0) for time in times)
            items.append(SunTimes(date=date, sunrise=sunrise_at, sunset=sunset_at))
    return items
