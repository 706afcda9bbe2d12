import math
from collections import Counter
from datetime import UTC, datetime, timedelta
from itertools import pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from flagside.tides.assignment import select_default_station_id
from flagside.tides.prediction import estimate_tide, predict_station_tide
from flagside.tides.stations import get_stations

START = datetime(2026, 1, 1, tzinfo=UTC)
END = START + timedelta(days=7)
DARWIN_P95_TIME_ERROR = timedelta(minutes=24)


def build_sea_levels_m():
    """Highs of 0.71 m at 00:00 and 12:00, and lows of -0.62 m at 06:00 and 18:00."""
    return {
        START + timedelta(hours=hour): round(0.045 + 0.665 * math.cos(hour * math.pi / 6), 2)
        for hour in range(-24, 192)
    }


def test_station_event_matches_the_published_darwin_table():
    low = predict_station_tide("darwin", START, END).events[1]

    assert low.kind == "low"
    assert abs(low.time - datetime(2026, 1, 1, 0, 42, tzinfo=UTC)) <= DARWIN_P95_TIME_ERROR
    assert low.height_m == pytest.approx(1.54, abs=0.1)


def test_high_water_reaches_st_kilda_about_three_hours_after_rye_ocean_beach():
    def list_high_times(lat, lng):
        events = predict_station_tide(select_default_station_id(lat, lng), START, END).events
        return [event.time for event in events if event.kind == "high"]

    rye_high = list_high_times(-38.402, 144.802)[2]
    st_kilda_high = next(time for time in list_high_times(-37.868, 144.973) if time > rye_high)

    assert timedelta(hours=2) < st_kilda_high - rye_high < timedelta(hours=4)


@settings(max_examples=40)
@given(st.sampled_from(sorted(get_stations())), st.integers(0, 3650))
def test_station_events_alternate_and_enclose_the_period(station_id, day_offset):
    start, end = START + timedelta(days=day_offset), END + timedelta(days=day_offset)

    events = predict_station_tide(station_id, start, end).events

    assert events[0].time < start <= events[1].time
    assert events[-2].time < end <= events[-1].time
    assert all(a.kind != b.kind and a.time < b.time for a, b in pairwise(events))


def test_station_curve_spans_the_period_and_passes_through_the_events():
    prediction = predict_station_tide("sydney_fort_denison", START, END)

    curve = prediction.curve
    assert (curve.starts_at, curve.step_minutes, len(curve.heights_m)) == (START, 30, 337)
    for event in prediction.events[1:-1]:
        index = round((event.time - START) / timedelta(minutes=30))
        assert curve.heights_m[index] == pytest.approx(event.height_m, abs=0.02)


def test_diurnal_station_has_days_with_one_two_or_three_events():
    events = predict_station_tide("fremantle", START, START + timedelta(days=90)).events[1:-1]

    assert {1, 2, 3} <= set(Counter(event.time.date() for event in events).values())


def test_estimate_keeps_heights_relative_to_mean_sea_level():
    events = estimate_tide(build_sea_levels_m(), START, END).events

    assert {(event.kind, event.height_m) for event in events} == {("high", 0.71), ("low", -0.62)}


def test_estimate_finds_no_event_at_the_edge_of_a_gap():
    sea_levels_m = build_sea_levels_m()
    for hour in range(4, 9):
        del sea_levels_m[START + timedelta(hours=hour)]

    prediction = estimate_tide(sea_levels_m, START, END)

    assert [event.time.hour for event in prediction.events[1:4]] == [0, 12, 18]
    assert prediction.curve.heights_m[4:9] == [None] * 5


def test_estimate_curve_encloses_a_period_that_starts_on_the_half_hour():
    half_hour = timedelta(minutes=30)

    curve = estimate_tide(build_sea_levels_m(), START + half_hour, END + half_hour).curve

    assert (curve.starts_at, len(curve.heights_m)) == (START, 170)


def test_estimate_is_none_when_sea_levels_end_before_the_period():
    later = timedelta(days=20)

    assert estimate_tide(build_sea_levels_m(), START + later, END + later) is None
