from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet

from directory.models import Resource
from directory.resource_types import RESOURCE_TYPES

ResourceJson = dict[str, Any]

_JSON_COLUMNS = (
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


def _format_resource(row: dict[str, Any]) -> ResourceJson:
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


def serialize_resources(*, resources: QuerySet[Resource]) -> list[ResourceJson]:
    """Return `resources` in the shape of ResourceSerializer, without its per-field overhead."""
    return [_format_resource(row) for row in resources.values(*_JSON_COLUMNS)]


def get_resources_json(*, resource_ids: Iterable[UUID | str]) -> list[ResourceJson]:
    """Return the resources ordered by key, inactive ones included. Unknown ids are omitted."""
    resources = Resource.objects.filter(id__in=set(resource_ids)).order_by("key")
    return serialize_resources(resources=resources)


def build_service_area_filter(*, county: str) -> Q:
    """Match resources that are located in `county` or serve it."""
    return Q(county=county) | Q(service_counties__contains=[county]) | Q(is_statewide=True)
