from datetime import date, datetime, timedelta
from types import SimpleNamespace

from flagside.conditions.window import build_forecast_window


def build_window(now, timezone):
    return build_forecast_window(datetime.fromisoformat(now), timezone)


def test_window_starts_at_local_midnight_when_the_utc_date_differs():
    window = build_window("2027-01-16T13:30Z", "Australia/Sydney")

    assert window.start == datetime.fromisoformat("2027-01-17T00:00+11:00")


def test_window_has_seven_dates_across_the_end_of_daylight_saving():
    window = build_window("2027-04-02T22:30Z", "Australia/Sydney")

    assert window.dates == tuple(date(2027, 4, day) for day in range(3, 10))
    assert window.end - window.start == timedelta(hours=169)


def test_window_in_a_half_hour_zone_selects_the_hour_that_contains_midnight():
    window = build_window("2027-01-16T00:00Z", "Australia/Adelaide")
    start = datetime.fromisoformat("2027-01-14T00:00Z")
    points = [SimpleNamespace(time=start + timedelta(hours=hour)) for hour in range(240)]

    selected = window.select_points(points)

    assert selected[0].time == datetime.fromisoformat("2027-01-15T23:30+10:30")
    assert selected[-1].time == datetime.fromisoformat("2027-01-22T23:30+10:30")
