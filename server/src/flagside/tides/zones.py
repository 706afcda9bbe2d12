"""Outlines of the bays, gulfs and estuaries that have a tide of their own."""

from functools import cache, cached_property
from itertools import pairwise

from pydantic import BaseModel

from flagside.tides.stations import DATA_DIRECTORY


class TideZone(BaseModel):
    name: str
    # Empty where no gauge represents the zone, such as the entrance of a bay.
    station_ids: tuple[str, ...]
    # (lat, lng) vertices; the last joins the first.
    outline: list[tuple[float, float]]

    @cached_property
    def bounds(self) -> tuple[float, float, float, float]:
        """The south, north, west and east limits of `outline`."""
        lats, lngs = zip(*self.outline, strict=True)
        return min(lats), max(lats), min(lngs), max(lngs)

    def contains_position(self, lat: float, lng: float) -> bool:
        """Apply the even-odd rule to a ray that runs east from (`lat`, `lng`)."""
        south, north, west, east = self.bounds
        if not (south <= lat <= north and west <= lng <= east):
            return False
        crossing_count = sum(
            (lat_a > lat) != (lat_b > lat)
            and lng < lng_a + (lat - lat_a) * (lng_b - lng_a) / (lat_b - lat_a)
            for (lat_a, lng_a), (lat_b, lng_b) in pairwise([*self.outline, self.outline[0]])
        )
        return crossing_count % 2 == 1


class _ZoneFile(BaseModel):
    zones: list[TideZone]


@cache
def get_zones() -> list[TideZone]:
    """Return the zones in order of precedence."""
    return _ZoneFile.model_validate_json((DATA_DIRECTORY / "zones.json").read_bytes()).zones


def find_zone(lat: float, lng: float) -> TideZone | None:
    """Return the first zone that contains (`lat`, `lng`), or None on the open coast."""
    return next((zone for zone in get_zones() if zone.contains_position(lat, lng)), None)
