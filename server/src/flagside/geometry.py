import math

EARTH_RADIUS_KM = 6371.0088

# Latitude and longitude in degrees.
Position = tuple[float, float]


def compute_distance_km(first: Position, second: Position) -> float:
    """Return the great-circle distance by the haversine formula."""
    first_lat, first_lng, second_lat, second_lng = map(math.radians, (*first, *second))
    haversine = (
        math.sin((second_lat - first_lat) / 2) ** 2
        + math.cos(first_lat) * math.cos(second_lat) * math.sin((second_lng - first_lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(min(1, math.sqrt(haversine)))
