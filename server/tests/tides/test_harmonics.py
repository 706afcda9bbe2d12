from datetime import datetime

import numpy as np
import pytest

from flagside.tides.harmonics import predict_heights_m
from flagside.tides.stations import get_stations

TIMES = ["2026-01-01T00:00Z", "2027-07-01T06:00Z", "2030-03-15T18:30Z"]


@pytest.mark.parametrize(
    ("station_id", "expected_heights_m"),
    [
        ("sydney_fort_denison", [0.872, 1.632, 1.583]),
        ("darwin", [1.512, 5.315, 4.963]),
        ("thevenard", [0.834, 1.297, 0.915]),
        ("fremantle", [0.495, 0.726, 0.650]),
    ],
)
def test_heights_match_reference_values(station_id, expected_heights_m):
    unix_seconds = np.array([datetime.fromisoformat(time).timestamp() for time in TIMES])

    heights_m = predict_heights_m(get_stations()[station_id], unix_seconds)

    assert heights_m == pytest.approx(expected_heights_m, abs=0.002)


def test_heights_are_measured_from_chart_datum():
    # Relative to mean sea level, these constituents give a high of 0.71 m and a low of -0.62 m.
    station = get_stations()["sydney_fort_denison"].model_copy(
        update={"z0_m": 0.95, "constituents": {"S2": (0.665, 0), "S4": (0.045, 0)}}
    )

    heights_m = predict_heights_m(station, np.arange(0.0, 86_400, 600))

    assert (heights_m.min(), heights_m.max()) == pytest.approx((0.33, 1.66))
