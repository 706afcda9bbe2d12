"""Selection of the default tide station of a beach."""

import math
from functools import cache

from flagside.geometry import EARTH_RADIUS_KM, compute_distance_km
from flagside.tides.stations import TideStation, get_stations
from flagside.tides.zones import find_zone, get_zones

MAX_DISTANCE_KM = 100
# From Eden to Mooloolaba the tide is nearly simultaneous, so a gauge has a longer range.
EAST_COAST_MAX_DISTANCE_KM = 150
EAST_COAST_SOUTH_LAT = -37.1
EAST_COAST_NORTH_LAT = -26.6
EAST_COAST_WEST_LNG = 149.8
KM_PER_DEGREE_OF_LATITUDE = math.radians(EARTH_RADIUS_KM)


def select_default_station_id(lat: float, lng: float) -> str | None:
    """Return the nearest station in the same body of water, or None if none is in range."""
    zone = find_zone(lat, lng)
    if zone is None:
        candidates = _list_open_coast_stations()
    else:
        candidates = [get_stations()[station_id] for station_id in zone.station_ids]

    max_distance_km = _get_max_distance_km(lat, lng)
    max_lat_difference = max_distance_km / KM_PER_DEGREE_OF_LATITUDE
    distances = [
        (compute_station_distance_km(station, lat, lng), station.id)
        for station in candidates
        if abs(station.lat - lat) <= max_lat_difference
    ]
    distance_km, station_id = min(distances, default=(math.inf, None))
    return station_id if distance_km <= max_distance_km else None


def compute_station_distance_km(station: TideStation, lat: float, lng: float) -> float:
    """Return the great-circle distance from `station` to (`lat`, `lng`)."""
    return compute_distance_km((station.lat, station.lng), (lat, lng))


def _get_max_distance_km(lat: float, lng: float) -> float:
    is_east_coast = (
        EAST_COAST_SOUTH_LAT <= lat <= EAST_COAST_NORTH_LAT and lng >= EAST_COAST_WEST_LNG
    )
    return EAST_COAST_MAX_DISTANCE_KM if is_east_coast else MAX_DISTANCE_KM


@cache
def _list_open_coast_stations() -> list[TideStation]:
    """List the coastal stations that no zone names: a zone's stations serve only that zone."""
    zoned_ids = {station_id for zone in get_zones() for station_id in zone.station_ids}
    return [
        station
        for station in get_stations().values()
        if station.setting == "coast" and station.id not in zoned_ids
    ]
