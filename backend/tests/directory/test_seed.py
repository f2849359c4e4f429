"""Coverage and search quality on the real directory."""

from pathlib import Path

import pytest
import yaml

from core.categories import Category
from core.counties import COUNTIES
from directory.models import Resource
from directory.resource_types import RESOURCE_TYPES
from directory.search.synonyms import load_synonyms

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("seed_directory")]

FITTING_TYPES_BY_QUERY = yaml.safe_load(
    Path(__file__).with_name("search_queries.yaml").read_bytes()
)


@pytest.fixture
def search(client):
    def get_results(text, county="Wake"):
        parameters = {"q": text, "county": county, "includeServiceArea": "true"}
        return client.get("/resources", parameters).json()

    return get_results


def test_all_800_county_and_category_pairs_have_a_phone_number(client):
    pairs = {
        (county, category)
        for county in COUNTIES
        for resource in client.get(
            "/resources", {"county": county, "includeServiceArea": "true"}
        ).json()
        for category in resource["categories"]
        if resource["phone"]
    }

    assert pairs == {(county, category) for county in COUNTIES for category in Category.values}


def test_every_county_has_a_coordinated_entry_line():
    lines = Resource.objects.filter(resource_type="coordinated_entry").exclude(phone="")

    assert {county for line in lines for county in line.service_counties} == set(COUNTIES)


@pytest.mark.parametrize("county", ["Wake", "Tyrrell"])
def test_90_percent_of_everyday_queries_have_a_fitting_result_in_the_top_3(search, county):
    missed_queries = [
        text
        for text, fitting_types in FITTING_TYPES_BY_QUERY.items()
        if not any(result["resourceType"] in fitting_types for result in search(text, county)[:3])
    ]

    assert len(missed_queries) <= 0.1 * len(FITTING_TYPES_BY_QUERY), missed_queries


def test_synonyms_name_only_known_resource_types():
    needs = load_synonyms().needs_by_stems.values()

    assert {key for need in needs for key in need.resource_types} == set(RESOURCE_TYPES)


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("salvation army", "Salvation Army of Wake County"),
        ("salvaton armey", "Salvation Army of Wake County"),
        ("healing trans", "Healing Transitions"),
        ("dmv in garner", "NCDMV Driver License Office - Garner"),
        ("cary libraries", "Cary Regional Library"),
        ("211", "NC 211"),
        ("no job no house want to die", "988 Suicide"),
        ("domestic violence", "National Domestic Violence Hotline"),
    ],
)
def test_best_match_is_first(search, text, expected_name):
    assert search(text)[0]["name"].startswith(expected_name)


def test_longer_phrase_overrides_the_words_inside_it(search):
    assert search("food bank")[0]["resourceType"] == "food_pantry"


def test_regional_service_that_the_county_lacks_comes_from_a_nearby_county(search):
    result = search("dmv", "Tyrrell")[0]

    assert result["county"] in {"Chowan", "Dare", "Hyde", "Pasquotank", "Perquimans", "Washington"}


def test_search_without_the_service_area_stays_in_the_county(get_names):
    assert get_names(q="dmv", county="Tyrrell") == []


@pytest.mark.parametrize(
    "text", ["'); DROP TABLE x; --", "qqq:* & !(zzz | \\", "🙂", "the", "zzzzqq"]
)
def test_text_without_a_match_returns_no_results(search, text):
    assert search(text, "Tyrrell") == []
