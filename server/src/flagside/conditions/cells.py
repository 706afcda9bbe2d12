"""The grid by which provider data is fetched and cached."""

from typing import NamedTuple

# 0.05°, about 5 km: finer than the provider's models, which have cells of 8 to 9 km.
CELLS_PER_DEGREE = 20


class GridCell(NamedTuple):
    lat_index: int
    lng_index: int

    @property
    def lat(self) -> float:
        return self.lat_index / CELLS_PER_DEGREE

    @property
    def lng(self) -> float:
        return self.lng_index / CELLS_PER_DEGREE


def get_grid_cell(lat: float, lng: float) -> GridCell:
    return GridCell(round(lat * CELLS_PER_DEGREE), round(lng * CELLS_PER_DEGREE))
