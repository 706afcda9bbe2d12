"""Detection of high and low water in a regularly sampled height series."""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from flagside.tides.harmonics import FloatArray


@dataclass(frozen=True)
class Extremum:
    unix_seconds: float
    height_m: float
    is_high: bool


def find_extrema(
    unix_seconds: FloatArray, heights_m: FloatArray, *, min_range_m: float
) -> list[Extremum]:
    """Return alternating highs and lows, without pairs that differ by less than `min_range_m`."""
    slopes = np.sign(np.diff(heights_m))
    # Rounded heights repeat around a turn, so zero slopes are skipped.
    slope_indices = np.flatnonzero(slopes)
    turn_indices = np.flatnonzero(np.diff(slopes[slope_indices]))
    extrema = [
        _refine_extremum(unix_seconds, heights_m, slope_indices[turn] + 1, slope_indices[turn + 1])
        for turn in turn_indices
    ]
    return _remove_small_oscillations(extrema, min_range_m)


def _refine_extremum(
    unix_seconds: FloatArray, heights_m: FloatArray, first_index: int, last_index: int
) -> Extremum:
    """Locate the turn whose extreme samples run from `first_index` to `last_index`."""
    before_m, peak_m, after_m = heights_m[first_index - 1 : first_index + 2].tolist()
    is_high = peak_m > before_m
    if last_index - first_index > 1:
        return Extremum(float(unix_seconds[[first_index, last_index]].mean()), peak_m, is_high)

    # The vertex of the parabola through the three samples.
    offset_steps = (before_m - after_m) / (2 * (before_m - 2 * peak_m + after_m))
    step_seconds = unix_seconds[first_index + 1] - unix_seconds[first_index]
    return Extremum(
        unix_seconds=float(unix_seconds[first_index] + offset_steps * step_seconds),
        height_m=peak_m - (before_m - after_m) * offset_steps / 4,
        is_high=is_high,
    )


def _remove_small_oscillations(extrema: list[Extremum], min_range_m: float) -> list[Extremum]:
    remaining = list(extrema)
    while len(remaining) > 1:
        ranges_m = [abs(first.height_m - second.height_m) for first, second in pairwise(remaining)]
        index = ranges_m.index(min(ranges_m))
        if ranges_m[index] >= min_range_m:
            break
        del remaining[index : index + 2]
    return remaining
