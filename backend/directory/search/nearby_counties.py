import math

from django.core.cache import caches
from django.db.models import Avg

from directory.models import Resource

NEARBY_COUNTY_COUNT = 8
CENTERS_CACHE_SECONDS = 3600
# The length of a degree of longitude in North Carolina, in degrees of latitude.
LONGITUDE_SCALE = math.cos(math.radians(35.5))


def _compute_county_centers() -> dict[str, tuple[float, float]]:
    rows = (
        Resource.objects.filter(lat__isnull=False)
        .exclude(county="")
        .values_list("county")
        .annotate(Avg("lat"), Avg("lng"))
    )
    return {county: (lat, lng * LONGITUDE_SCALE) for county, lat, lng in rows}


def get_nearby_counties(*, county: str) -> list[str]:
    """Return other counties, nearest first, by the mean position of each county's listings."""
    cache = caches["process"]
    centers = cache.get_or_set("county_centers", _compute_county_centers, CENTERS_CACHE_SECONDS)
    if not centers or county not in centers:
        return []
    counties = sorted(centers, key=lambda other: math.dist(centers[county], centers[other]))
    return [other for other in counties if other != county][:NEARBY_COUNTY_COUNT]
