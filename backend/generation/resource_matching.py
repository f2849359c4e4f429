"""Chooses the directory resources that each candidate step may link."""

import re
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import zip_longest

from directory.models import Resource
from directory.selectors import build_service_area_filter
from generation.catalog.conditions import match_conditions
from generation.catalog.schema import ResourceRule

MAX_TYPE_RESOURCE_COUNT = 3
JUSTICE_PATTERN = re.compile(r"prison|jail|criminal|re-?entry|probation|expun|offense|record clear")
FAMILY_ONLY_PATTERN = re.compile(r"families with children|women (and|with) (children|families)")
# The assessment does not ask about these, so such a resource ranks below an open one.
RESTRICTION_PATTERN = re.compile(
    r"\b(men|women|male|maternal|christian|seasonal|referral|disability|dwi)\b"
)


# Compared by identity: each query row becomes one instance.
@dataclass(frozen=True, kw_only=True, eq=False)
class CandidateResource:
    id: str
    key: str
    name: str
    resource_type: str
    county: str
    city: str
    is_statewide: bool
    phone: str
    eligibility: str
    veteran_focused: bool
    verified_at: date | None

    @property
    def search_text(self) -> str:
        return f"{self.name} {self.eligibility}".lower()


def get_county_resources(county: str) -> dict[str, list[CandidateResource]]:
    """Returns, by type, those located in county or, where there are none, those that serve it."""
    rows = Resource.objects.filter(build_service_area_filter(county=county), active=True).values(
        *CandidateResource.__dataclass_fields__
    )
    resources_by_type: dict[str, list[CandidateResource]] = {}
    for row in rows:
        resource = CandidateResource(**{**row, "id": str(row["id"])})
        resources_by_type.setdefault(resource.resource_type, []).append(resource)
    return {
        resource_type: [resource for resource in resources if resource.county == county]
        or resources
        for resource_type, resources in resources_by_type.items()
    }


def match_resources(
    *,
    rules_by_step: Mapping[str, Sequence[ResourceRule]],
    resources_by_type: Mapping[str, Sequence[CandidateResource]],
    flags: frozenset[str],
) -> dict[str, list[CandidateResource]]:
    """Returns each step's resources, best first, with at most 3 of a type across all steps."""
    matches_by_step = {
        key: interleave_resources(
            find_rule_matches(rule, resources_by_type.get(rule.type, ()), flags)
            for rule in rules
            if match_conditions(rule.when, flags)
        )
        for key, rules in rules_by_step.items()
    }
    offered_by_type: dict[str, list[CandidateResource]] = {}
    for resource in interleave_resources(matches_by_step.values()):
        offered = offered_by_type.setdefault(resource.resource_type, [])
        if len(offered) < MAX_TYPE_RESOURCE_COUNT:
            offered.append(resource)
    return {
        key: [match for match in matches if match in offered_by_type[match.resource_type]]
        for key, matches in matches_by_step.items()
    }


def find_rule_matches(
    rule: ResourceRule, resources: Iterable[CandidateResource], flags: frozenset[str]
) -> list[CandidateResource]:
    matches = [
        resource
        for resource in resources
        if is_suitable(resource, flags)
        and (not rule.with_words or contains_any_word(resource, rule.with_words))
        and not contains_any_word(resource, rule.without_words)
    ]
    # Branches that share a phone number are one contact.
    matches_by_contact: dict[str, CandidateResource] = {}
    for resource in sorted(matches, key=get_rank):
        matches_by_contact.setdefault(resource.phone or resource.id, resource)
    # One branch of each organization ranks before a second branch of any.
    branches_by_organization: dict[str, list[CandidateResource]] = {}
    for resource in matches_by_contact.values():
        branches_by_organization.setdefault(resource.name.split(" - ")[0], []).append(resource)
    return sorted(
        interleave_resources(branches_by_organization.values()), key=lambda item: not item.phone
    )


def contains_any_word(resource: CandidateResource, words: Iterable[str]) -> bool:
    return any(word.lower() in resource.search_text for word in words)


def is_suitable(resource: CandidateResource, flags: frozenset[str]) -> bool:
    text = resource.search_text
    return not (
        (resource.veteran_focused and "veteran" not in flags)
        or ("military" in flags and JUSTICE_PATTERN.search(text))
        or ("no_children" in flags and FAMILY_ONLY_PATTERN.search(text))
    )


def get_rank(resource: CandidateResource) -> tuple[bool, bool, bool, bool, int, str]:
    text = resource.search_text
    return (
        not resource.phone,
        bool(RESTRICTION_PATTERN.search(text) or FAMILY_ONLY_PATTERN.search(text)),
        resource.is_statewide,
        not resource.veteran_focused,
        -(resource.verified_at or date.min).year,
        resource.key,
    )


def interleave_resources(groups: Iterable[Sequence[CandidateResource]]) -> list[CandidateResource]:
    """Returns each group's first resource, then each group's second, without duplicates."""
    return list(dict.fromkeys(item for row in zip_longest(*groups) for item in row if item))
