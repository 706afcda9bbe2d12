"""Harmonic prediction of the astronomical tide from the constants of a station."""

from functools import cache

import numpy as np
from numpy.typing import NDArray
from pydantic import BaseModel

from flagside.tides.stations import DATA_DIRECTORY, TideStation

FloatArray = NDArray[np.float64]

J2000_UNIX_SECONDS = 946_728_000
SECONDS_PER_DAY = 86_400
SECONDS_PER_DEGREE_OF_ROTATION = 240


class _NodalGroup(BaseModel):
    f_cos: list[float]
    u_sin_deg: list[float]


class _Constituent(BaseModel):
    name: str
    doodson: list[int]
    offset_deg: float
    nodal: dict[str, float]


class _ConstituentFile(BaseModel):
    nodal_groups: dict[str, _NodalGroup]
    constituents: list[_Constituent]


def predict_heights_m(station: TideStation, unix_seconds: FloatArray) -> FloatArray:
    """Return the height above chart datum at each of `unix_seconds`."""
    days = (unix_seconds - J2000_UNIX_SECONDS) / SECONDS_PER_DAY
    moon_deg = 218.3164 + 13.17639648 * days
    sun_deg = 280.4665 + 0.98564736 * days
    lunar_perigee_deg = 83.3532 + 0.11140353 * days
    lunar_node_deg = 125.0445 - 0.05295377 * days
    solar_perigee_deg = 282.9373 + 0.00004708 * days
    solar_time_deg = unix_seconds % SECONDS_PER_DAY / SECONDS_PER_DEGREE_OF_ROTATION
    lunar_time_deg = solar_time_deg + sun_deg - moon_deg
    arguments_deg = np.array(
        [lunar_time_deg, moon_deg, sun_deg, lunar_perigee_deg, solar_perigee_deg]
    )
    corrections = _compute_nodal_corrections(
        np.radians(lunar_node_deg), np.radians(lunar_perigee_deg)
    )

    heights_m = np.full(len(unix_seconds), station.z0_m)
    for constituent in _load_constituent_file().constituents:
        if constituent.name not in station.constituents:
            continue
        amplitude_m, phase_lag_deg = station.constituents[constituent.name]
        amplitudes_m = np.full(len(unix_seconds), amplitude_m)
        angles_deg = constituent.doodson @ arguments_deg + constituent.offset_deg - phase_lag_deg
        for group_name, multiplier in constituent.nodal.items():
            factors, shifts_deg = corrections[group_name]
            amplitudes_m *= factors ** abs(multiplier)
            angles_deg += multiplier * shifts_deg
        heights_m += amplitudes_m * np.cos(np.radians(angles_deg))
    return heights_m


def _compute_nodal_corrections(
    node_rad: FloatArray, perigee_rad: FloatArray
) -> dict[str, tuple[FloatArray, FloatArray]]:
    """Return each nodal group's amplitude factor and phase shift in degrees."""
    cosines = np.cos(np.outer([0, 1, 2, 3], node_rad))
    sines = np.sin(np.outer([1, 2, 3], node_rad))
    corrections = {
        name: (group.f_cos @ cosines, group.u_sin_deg @ sines)
        for name, group in _load_constituent_file().nodal_groups.items()
    }
    # L2 also depends on the lunar perigee, so it has no series in the lunar node alone.
    l2_phasor = (
        1
        - 0.2505 * np.exp(2j * perigee_rad)
        - 0.1102 * np.exp(1j * (2 * perigee_rad - node_rad))
        - 0.0156 * np.exp(2j * (perigee_rad - node_rad))
        - 0.037 * np.exp(1j * node_rad)
    )
    corrections["L2"] = (np.abs(l2_phasor), np.angle(l2_phasor, deg=True))
    return corrections


@cache
def _load_constituent_file() -> _ConstituentFile:
    return _ConstituentFile.model_validate_json((DATA_DIRECTORY / "constituents.json").read_bytes())
