"""The bundled tide gauges and their harmonic constants."""

from collections.abc import Mapping
from functools import cache
from importlib.resources import files
from typing import Literal

from pydantic import BaseModel

DATA_DIRECTORY = files("flagside.tides") / "data"

# The value of Beach.tide_station_override that disables gauge predictions.
NO_STATION_OVERRIDE = "none"


class TideStation(BaseModel):
    id: str
    name: str
    lat: float
    lng: float
    setting: Literal["coast", "enclosed", "port_phillip"]
    # Mean sea level above chart datum: fitted to the official 2026 tables
    # (bom_2026), or derived from the constants (derived_lat).
    z0_m: float
    z0_source: Literal["bom_2026", "derived_lat"]
    # Constituent name to (amplitude_m, Greenwich phase lag in degrees).
    constituents: dict[str, tuple[float, float]]


class _StationFile(BaseModel):
    attribution: str
    stations: list[TideStation]


@cache
def _load_station_file() -> _StationFile:
    return _StationFile.model_validate_json((DATA_DIRECTORY / "stations.json").read_bytes())


@cache
def get_stations() -> Mapping[str, TideStation]:
    """Return every bundled station, by id."""
    return {station.id: station for station in _load_station_file().stations}


def get_station_attribution() -> str:
    """Return the credit that the licence of the constants requires on screen."""
    return _load_station_file().attribution


def validate_station_override(override: str) -> str:
    """Return `override` if it is a station id or `NO_STATION_OVERRIDE`."""
    if override != NO_STATION_OVERRIDE and override not in get_stations():
        raise ValueError(f"Expected a tide station id or {NO_STATION_OVERRIDE!r}, got {override!r}")
    return override


def find_station(default_id: str | None, override: str | None) -> TideStation | None:
    """Return the station of a beach. `override` takes precedence over `default_id`."""
    station_id = override or default_id
    return None if station_id is None else get_stations().get(station_id)
