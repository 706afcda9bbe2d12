"""What the OpenStreetMap and GeoNames readers collect."""

from collections import Counter
from dataclasses import dataclass, field

from flagside.beaches.profile_schemas import BeachProfile
from flagside.beaches.territory import find_timezone
from flagside.imports.csv_formats import PlaceRecord

OUTSIDE_COVERAGE_REASON = "beaches skipped, subantarctic or outside Australia"


@dataclass
class OpenData:
    beaches: dict[str, BeachProfile] = field(default_factory=dict)
    places: dict[str, PlaceRecord] = field(default_factory=dict)
    skipped_counts: Counter[str] = field(default_factory=Counter)

    def add_beach(self, beach_id: str, name: str, lat: float, lng: float) -> None:
        if find_timezone(lat, lng) is None:
            self.skipped_counts[OUTSIDE_COVERAGE_REASON] += 1
        else:
            self.beaches[beach_id] = BeachProfile(id=beach_id, name=name, lat=lat, lng=lng)
