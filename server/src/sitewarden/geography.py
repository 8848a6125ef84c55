from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_METERS = 6_371_000


class Coordinates(NamedTuple):
    lat: float
    lng: float


def compute_distance_meters(start: Coordinates, end: Coordinates) -> float:
    """Returns the great-circle distance, by the haversine formula."""
    lat_term = sin(radians(end.lat - start.lat) / 2) ** 2
    lng_term = sin(radians(end.lng - start.lng) / 2) ** 2
    haversine = lat_term + cos(radians(start.lat)) * cos(radians(end.lat)) * lng_term
    # Rounding can take the value above 1 for antipodal points.
    return 2 * EARTH_RADIUS_METERS * asin(sqrt(min(haversine, 1)))
