from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import F, Func, IntegerField, Q, QuerySet, Value

from directory.models import Resource, Source
from directory.resource_types import RESOURCE_TYPES

ResourceJson = dict[str, Any]

TYPE_RANK = Func(
    Value(list(RESOURCE_TYPES)),
    F("resource_type"),
    template="array_position(%(expressions)s::text)",
    output_field=IntegerField(),
)
DEFAULT_ORDER = (TYPE_RANK, "name", "key")

JSON_COLUMNS = (
    "id",
    "name",
    "resource_type",
    "categories",
    "description",
    "county",
    "service_counties",
    "is_statewide",
    "street",
    "city",
    "zip",
    "lat",
    "lng",
    "phone",
    "website",
    "hours",
    "eligibility",
    "veteran_focused",
    "verified_at",
    "is_staff_verified",
    "source__publisher",
    "active",
)


def _format_address(row: dict[str, Any]) -> str | None:
    if not row["street"]:
        return None
    return ", ".join(filter(None, [row["street"], row["city"], f"NC {row['zip']}".strip()]))


def format_resource(row: dict[str, Any]) -> ResourceJson:
    """Return `row` in the shape of ResourceSerializer, without its per-field overhead."""
    resource_type = RESOURCE_TYPES[row["resource_type"]]
    return {
        "id": str(row["id"]),
        "name": row["name"],
        "resourceType": row["resource_type"],
        "typeLabel": resource_type.label,
        "typeIcon": resource_type.icon,
        "typeRank": resource_type.rank,
        "categories": row["categories"],
        "description": row["description"] or resource_type.description,
        "county": row["county"] or None,
        "serviceCounties": row["service_counties"],
        "isStatewide": row["is_statewide"],
        "address": _format_address(row),
        "city": row["city"] or None,
        "lat": row["lat"],
        "lng": row["lng"],
        "phone": row["phone"] or None,
        "website": row["website"] or None,
        "hours": row["hours"] or None,
        "eligibility": row["eligibility"] or None,
        "veteranFocused": row["veteran_focused"],
        "verifiedAt": row["verified_at"] and row["verified_at"].isoformat(),
        "isStaffVerified": row["is_staff_verified"],
        "source": row["source__publisher"],
        "active": row["active"],
    }


def _serialize_resources(resources: QuerySet[Resource]) -> list[ResourceJson]:
    return [format_resource(row) for row in resources.values(*JSON_COLUMNS)]


# Built once, because every read of a plan filters it.
_ROWS_BY_KEY = Resource.objects.order_by("key").values(*JSON_COLUMNS)


def get_resources_json(*, resource_ids: Iterable[UUID | str]) -> list[ResourceJson]:
    """Return the resources ordered by key, inactive ones included. Unknown ids are omitted."""
    return [format_resource(row) for row in _ROWS_BY_KEY.filter(id__in=set(resource_ids))]


def build_service_area_filter(*, county: str) -> Q:
    """Match resources that are located in `county` or serve it."""
    return Q(county=county) | Q(service_counties__contains=[county]) | Q(is_statewide=True)


@dataclass(frozen=True)
class ResourceFilters:
    county: str = ""
    category: str = ""
    veteran: bool = False
    include_service_area: bool = False


def filter_resources(*, filters: ResourceFilters) -> QuerySet[Resource]:
    resources = Resource.objects.filter(active=True)
    if filters.county and filters.include_service_area:
        resources = resources.filter(build_service_area_filter(county=filters.county))
    elif filters.county:
        resources = resources.filter(county=filters.county)
    if filters.category:
        resources = resources.filter(categories__contains=[filters.category])
    if filters.veteran:
        resources = resources.filter(veteran_focused=True)
    return resources


def list_resources(*, filters: ResourceFilters) -> list[ResourceJson]:
    return _serialize_resources(filter_resources(filters=filters).order_by(*DEFAULT_ORDER))


def list_data_credits() -> list[dict[str, Any]]:
    """Return one credit for each publisher that a listing comes from.

    A source may name several publishers, as "A; B". Its URL and attribution belong to the first.
    """
    credits_by_publisher: dict[str, dict[str, Any]] = {}
    for source in Source.objects.filter(id__in=Resource.objects.values("source")).order_by("id"):
        publishers = source.publisher.split("; ")
        for publisher in publishers:
            credits_by_publisher.setdefault(
                publisher, {"publisher": publisher, "url": "", "attributions": []}
            )
        credit = credits_by_publisher[publishers[0]]
        credit["url"] = credit["url"] or source.url
        if source.attribution and source.attribution not in credit["attributions"]:
            credit["attributions"].append(source.attribution)
    return [credits_by_publisher[name] for name in sorted(credits_by_publisher, key=str.casefold)]
