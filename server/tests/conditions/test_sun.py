from datetime import datetime, timedelta

import pytest

from flagside.conditions.sun import compute_sun_times
from flagside.conditions.window import build_forecast_window


def test_sun_times_match_the_noaa_calculator_for_sydney():
    sunrise = datetime.fromisoformat("2025-12-05T05:37+11:00")
    sunset = datetime.fromisoformat("2025-12-05T19:55+11:00")
    window = build_forecast_window(sunrise, "Australia/Sydney")

    today = compute_sun_times(-33.8688, 151.2093, window)[0]

    assert abs(today.sunrise - sunrise) < timedelta(seconds=90)
    assert abs(today.sunset - sunset) < timedelta(seconds=90)


@pytest.mark.parametrize(
    ("lat", "lng", "timezone"),
    [
        (-31.99, 115.75, "Australia/Perth"),
        (-12.15, 96.82, "Indian/Cocos"),
        (-29.06, 167.96, "Pacific/Norfolk"),
    ],
)
def test_sun_times_fall_on_each_local_date(lat, lng, timezone):
    window = build_forecast_window(datetime.fromisoformat("2027-04-02T22:30Z"), timezone)

    items = compute_sun_times(lat, lng, window)

    assert tuple(item.sunrise.astimezone(window.zone).date() for item in items) == window.dates
    assert tuple(item.sunset.astimezone(window.zone).date() for item in items) == window.dates


def test_polar_day_has_no_sun_times():
    window = build_forecast_window(datetime.fromisoformat("2026-12-20T00:00Z"), "Antarctica/Davis")

    assert compute_sun_times(-68.58, 77.97, window) == []
