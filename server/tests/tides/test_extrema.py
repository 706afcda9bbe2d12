import numpy as np
import pytest

from flagside.tides.extrema import Extremum, find_extrema


def find_hourly_extrema(heights_m):
    unix_seconds = np.arange(len(heights_m)) * 3600.0
    return find_extrema(unix_seconds, np.array(heights_m, dtype=float), min_range_m=0.01)


def test_turn_between_samples_is_interpolated():
    [high] = find_hourly_extrema([2 - (hour - 2.25) ** 2 for hour in range(5)])

    assert (high.unix_seconds, high.height_m) == pytest.approx((2.25 * 3600, 2))


def test_plateau_is_one_turn_at_its_midpoint():
    assert find_hourly_extrema([1, 0.5, 0.5, 0.5, 1]) == [Extremum(7200, 0.5, is_high=False)]


def test_oscillation_below_min_range_is_removed():
    extrema = find_hourly_extrema([0.49, 0.495, 0.5, 0.498, 0.497, 0.5, 1, 0.5])

    assert [extremum.is_high for extremum in extrema] == [True]


@pytest.mark.parametrize("heights_m", [[], [1], [1, 1, 1], [0, 1, 1, 2]])
def test_series_without_a_turn_has_no_extrema(heights_m):
    assert find_hourly_extrema(heights_m) == []
