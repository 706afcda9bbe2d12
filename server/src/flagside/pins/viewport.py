"""The visible area of a map."""

import math
from dataclasses import dataclass

FULL_CIRCLE_DEG = 360
# A view then has fewer cells than pins.
MAX_CELLS_PER_SIDE = 12
MIN_SPAN_DEG = 0.001


@dataclass(frozen=True)
class Viewport:
    """`west` is from -180 to 180, and `east` is at most 360 greater, so it can exceed 180."""

    south: float
    west: float
    north: float
    east: float

    @property
    def cell_size_deg(self) -> float:
        """The side of a grid cell. It is a power of two, so a pan or small zoom keeps the grid."""
        span_deg = max(self.north - self.south, self.east - self.west, MIN_SPAN_DEG)
        return 2.0 ** math.ceil(math.log2(span_deg / MAX_CELLS_PER_SIDE))


def build_viewport(south: float, west: float, north: float, east: float) -> Viewport:
    """Accept both ways in which a map reports a view across 180°: east as -170, or as 190."""
    if east - west >= FULL_CIRCLE_DEG:
        return Viewport(south, -180, north, 180)
    west, east = math.remainder(west, FULL_CIRCLE_DEG), math.remainder(east, FULL_CIRCLE_DEG)
    return Viewport(south, west, north, east if east >= west else east + FULL_CIRCLE_DEG)
