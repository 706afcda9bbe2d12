"""Tide events and curves, from a station's constants or from modelled sea levels."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from itertools import groupby

import numpy as np

from flagside.tides.extrema import Extremum, find_extrema
from flagside.tides.harmonics import predict_heights_m
from flagside.tides.schemas import TideCurve, TideEvent
from flagside.tides.stations import get_stations

SAMPLE_STEP = timedelta(minutes=6)
STATION_CURVE_STEP = timedelta(minutes=30)
SEA_LEVEL_STEP = timedelta(hours=1)
# At a diurnal port, consecutive events can be over a day apart.
SEARCH_PADDING = timedelta(days=2)
STATION_MIN_RANGE_M = 0.01
# Sea levels come rounded to 0.01 m, so smaller oscillations are rounding noise.
SEA_LEVEL_MIN_RANGE_M = 0.025


@dataclass(frozen=True)
class TidePrediction:
    """The events of a period, with the one before it and the one after it, and its curve."""

    events: list[TideEvent]
    curve: TideCurve


@lru_cache(maxsize=512)
def predict_station_tide(station_id: str, start: datetime, end: datetime) -> TidePrediction:
    """Predict the tide from `start` to `end`, with heights above chart datum."""
    station = get_stations()[station_id]
    sample_times = np.arange(
        (start - SEARCH_PADDING).timestamp(),
        (end + SEARCH_PADDING).timestamp(),
        SAMPLE_STEP.total_seconds(),
    )
    heights_m = predict_heights_m(station, sample_times)
    extrema = find_extrema(sample_times, heights_m, min_range_m=STATION_MIN_RANGE_M)

    curve_times = [time.timestamp() for time in _list_times(start, end, STATION_CURVE_STEP)]
    curve_heights_m = np.interp(curve_times, sample_times, heights_m).tolist()
    return TidePrediction(
        events=_select_events(extrema, start, end),
        curve=_build_curve(start, STATION_CURVE_STEP, curve_heights_m),
    )


def estimate_tide(
    sea_levels_m: Mapping[datetime, float], start: datetime, end: datetime
) -> TidePrediction | None:
    """Estimate the tide from hourly `sea_levels_m`, keeping their datum.

    Returns None if they have no high or low from `start` to `end`.
    """
    if not sea_levels_m:
        return None
    hours = _list_times(min(sea_levels_m), max(sea_levels_m), SEA_LEVEL_STEP)
    extrema: list[Extremum] = []
    # Each unbroken run is searched alone, so that the edge of a gap is not taken for a turn.
    for has_values, run in groupby(hours, key=lambda hour: hour in sea_levels_m):
        if has_values:
            samples = np.array([(hour.timestamp(), sea_levels_m[hour]) for hour in run])
            extrema += find_extrema(*samples.T, min_range_m=SEA_LEVEL_MIN_RANGE_M)

    events = _select_events(extrema, start, end)
    if not any(start <= event.time < end for event in events):
        return None
    curve_start = start - (start - hours[0]) % SEA_LEVEL_STEP
    heights_m = [sea_levels_m.get(hour) for hour in _list_times(curve_start, end, SEA_LEVEL_STEP)]
    return TidePrediction(events, _build_curve(curve_start, SEA_LEVEL_STEP, heights_m))


def _list_times(start: datetime, end: datetime, step: timedelta) -> list[datetime]:
    """List the times from `start` to the first one at or after `end`."""
    step_count = -((start - end) // step)
    return [start + index * step for index in range(step_count + 1)]


def _select_events(extrema: list[Extremum], start: datetime, end: datetime) -> list[TideEvent]:
    events = [
        TideEvent(
            time=datetime.fromtimestamp(round(extremum.unix_seconds / 60) * 60, UTC),
            kind="high" if extremum.is_high else "low",
            height_m=round(extremum.height_m, 2),
        )
        for extremum in extrema
    ]
    return [
        *[event for event in events if event.time < start][-1:],
        *[event for event in events if start <= event.time < end],
        *[event for event in events if event.time >= end][:1],
    ]


def _build_curve(start: datetime, step: timedelta, heights_m: Sequence[float | None]) -> TideCurve:
    return TideCurve(
        starts_at=start,
        step_minutes=step // timedelta(minutes=1),
        heights_m=[None if height_m is None else round(height_m, 2) for height_m in heights_m],
    )
