from dataclasses import replace

import pytest

from core.counties import COUNTIES
from directory.models import Resource
from generation.catalog.loader import load_catalog
from tests.generation.plans import PERSONAS, create_plan

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("seed_directory")]

TYPES_BY_STEP = {step.key: {rule.type for rule in step.resources} for step in load_catalog().steps}


def is_fitting(resource, step, county, local_types):
    is_local = resource.county == county
    serves_county = resource.is_statewide or county in resource.service_counties
    return resource.resource_type in TYPES_BY_STEP[step.key] and (
        is_local or (serves_county and resource.resource_type not in local_types)
    )


def test_every_county_gets_fitting_resources_or_a_fallback_line():
    resources = {str(resource.id): resource for resource in Resource.objects.all()}
    failures = []
    for county in COUNTIES:
        local_types = {r.resource_type for r in resources.values() if r.county == county}
        for name in ("P02", "P03", "P06"):
            for step in create_plan(replace(PERSONAS[name], county=county)).steps:
                linked = [resources[id_] for id_ in step.resource_ids]
                if not all(is_fitting(r, step, county, local_types) for r in linked) or not (
                    linked or step.catalog_entry["fallbackLine"]["phone"]
                ):
                    failures.append((county, name, step.key))

    assert failures == []


def test_every_county_links_its_own_probation_office():
    counties_by_id = {
        str(id_): county for id_, county in Resource.objects.values_list("id", "county")
    }

    linked_counties = [
        counties_by_id[step.resource_ids[0]]
        for county in COUNTIES
        for step in create_plan(replace(PERSONAS["P01"], county=county)).steps
        if step.key == "confirm_reporting_instructions"
    ]

    assert linked_counties == list(COUNTIES)
