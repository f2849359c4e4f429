from dataclasses import replace

from django.db.models import Case, QuerySet, When

from directory.models import Resource
from directory.resource_types import RESOURCE_TYPES
from directory.search.nearby_counties import get_nearby_counties
from directory.search.parsing import ParsedQuery, parse_query
from directory.search.ranking import build_match_filter, build_relevance
from directory.selectors import (
    DEFAULT_ORDER,
    JSON_COLUMNS,
    ResourceFilters,
    ResourceJson,
    filter_resources,
    format_resource,
)

MAX_RESULT_COUNT = 40
MAX_NEARBY_RESULT_COUNT = 3


def _fetch_results(resources: QuerySet[Resource], limit: int) -> list[ResourceJson]:
    rows = resources.values(*JSON_COLUMNS, "relevance")[:limit]
    return [{**format_resource(row), "relevance": row["relevance"]} for row in rows]


def _search_nearby_counties(query: ParsedQuery, filters: ResourceFilters) -> list[ResourceJson]:
    """Return the nearest listings of the most relevant regional types that the county lacks."""
    best_types = {need.resource_types[0] for need in query.needs}
    missing_types = {key for key in best_types if RESOURCE_TYPES[key].is_regional}
    local_resources = filter_resources(filters=filters).filter(resource_type__in=missing_types)
    missing_types -= set(local_resources.values_list("resource_type", flat=True).distinct())
    if not missing_types:
        return []
    counties = get_nearby_counties(county=filters.county)
    proximity = Case(
        *(When(county=county, then=index) for index, county in enumerate(counties)), default=0
    )
    resources = (
        filter_resources(filters=replace(filters, county=""))
        .filter(resource_type__in=missing_types, county__in=counties)
        .annotate(relevance=build_relevance(query, filters.county), proximity=proximity)
        .order_by("proximity", *DEFAULT_ORDER)
    )
    return _fetch_results(resources, MAX_NEARBY_RESULT_COUNT)


def search_resources(*, text: str, filters: ResourceFilters) -> list[ResourceJson]:
    """Return the best matches for `text`, best first."""
    query = parse_query(text)
    if not (query.needs or query.other_words):
        return []
    resources = (
        filter_resources(filters=filters)
        .filter(build_match_filter(query))
        .annotate(relevance=build_relevance(query, filters.county))
        .order_by("-relevance", *DEFAULT_ORDER)
    )
    results = _fetch_results(resources, MAX_RESULT_COUNT)
    if filters.county and filters.include_service_area:
        results += _search_nearby_counties(query, filters)
    return sorted(results, key=lambda result: -result["relevance"])
