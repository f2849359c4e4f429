import logging
import uuid

import pytest

from directory.models import ProblemReport, Source
from directory.selectors import get_resources_json
from directory.serializers import ResourceSerializer
from tests.clients import create_client
from tests.factories import ResourceFactory, UserFactory

pytestmark = pytest.mark.django_db


def test_list_requires_a_token(anonymous_client):
    assert anonymous_client.get("/resources").status_code == 401


def test_filters_keep_only_active_veteran_housing_in_the_county(get_names):
    ResourceFactory(name="Expected", veteran_focused=True)
    ResourceFactory(veteran_focused=True, active=False)
    ResourceFactory(veteran_focused=True, county="Durham", service_counties=["Wake"])
    ResourceFactory(veteran_focused=True, categories=["health"])
    ResourceFactory(veteran_focused=False)

    assert get_names(county="Wake", category="housing", veteran="true") == ["Expected"]


def test_category_filter_ignores_the_listing_text(get_names):
    ResourceFactory(name="Oak Place", description="Beds.")
    ResourceFactory(name="Housing Law Project", categories=["legal"])

    assert get_names(category="housing") == ["Oak Place"]


def test_blank_parameters_do_not_filter(get_names):
    ResourceFactory(name="Expected")

    assert get_names(county="", category="", q="", veteran="") == ["Expected"]


def test_service_area_adds_statewide_and_regional_resources(get_names):
    ResourceFactory(name="Hotline", county="", is_statewide=True)
    ResourceFactory(name="Regional", county="Dare", service_counties=["Tyrrell"])
    ResourceFactory(name="Unrelated", county="Dare")

    assert get_names(county="Tyrrell", includeServiceArea="true") == ["Hotline", "Regional"]


def test_list_orders_by_usefulness_before_name(get_names):
    ResourceFactory(name="A Library", resource_type="public_library")
    ResourceFactory(name="Z Council", resource_type="reentry_council")

    assert get_names() == ["Z Council", "A Library"]


@pytest.mark.parametrize(
    "parameters", [{"county": "York"}, {"category": "food"}, {"q": "x" * 101}, {"q": "a\0b"}]
)
def test_invalid_parameter_is_named(client, parameters):
    assert list(client.get("/resources", parameters).json()["fields"]) == list(parameters)


def test_search_omits_an_inactive_resource(get_names):
    ResourceFactory(name="Oak Shelter", active=False)

    assert get_names(q="oak shelter") == []


def test_search_text_is_not_logged(client, caplog):
    caplog.set_level(logging.DEBUG)

    client.get("/resources", {"q": "methadone"})
    client.get("/resources", {"q": "methadone", "county": "York"})

    assert "Bad Request: /resources" in caplog.text
    assert "methadone" not in caplog.text


def test_detail_has_the_documented_fields(client):
    resource = client.get(f"/resources/{ResourceFactory().id}").json()

    assert {*resource, "relevance"} == set(ResourceSerializer().fields)


def test_detail_marks_an_inactive_resource(client):
    assert client.get(f"/resources/{ResourceFactory(active=False).id}").json()["active"] is False


def test_detail_of_an_unknown_id_returns_404(client):
    assert client.get(f"/resources/{uuid.uuid4()}").status_code == 404


@pytest.mark.parametrize(
    ("street", "zip_code", "expected"),
    [
        ("1 Oak St", "27601", "1 Oak St, Raleigh, NC 27601"),
        ("1 Oak St", "", "1 Oak St, Raleigh, NC"),
        ("", "27601", None),
    ],
)
def test_address_requires_a_street(client, street, zip_code, expected):
    resource = ResourceFactory(street=street, city="Raleigh", zip=zip_code)

    assert client.get(f"/resources/{resource.id}").json()["address"] == expected


def test_resources_by_id_take_one_query_in_key_order(django_assert_num_queries):
    resource_ids = [ResourceFactory(key=key, name=key).id for key in "cab"]

    with django_assert_num_queries(1):
        resources = get_resources_json(resource_ids=[*resource_ids, uuid.uuid4()])

    assert [resource["name"] for resource in resources] == ["a", "b", "c"]


def test_credits_merge_the_sources_of_a_publisher(client):
    for source_id, attribution in [("a", "Credit line"), ("b", "Credit line"), ("c", "")]:
        source = Source.objects.create(
            id=source_id, publisher="Agency", url="https://example.com", attribution=attribution
        )
        ResourceFactory(source=source)

    assert client.get("/resources/credits").json() == [
        {"publisher": "Agency", "url": "https://example.com", "attributions": ["Credit line"]}
    ]


def test_credits_list_each_publisher_of_a_combined_source_once(client):
    for source_id, publisher in [("a", "Agency"), ("b", "Agency; Partner")]:
        source = Source.objects.create(
            id=source_id, publisher=publisher, url="https://example.com", attribution="Credit line"
        )
        ResourceFactory(source=source)

    assert client.get("/resources/credits").json() == [
        {"publisher": "Agency", "url": "https://example.com", "attributions": ["Credit line"]},
        {"publisher": "Partner", "url": "", "attributions": []},
    ]


def report_problem(client, resource, reason="wrong_phone"):
    return client.post(f"/resources/{resource.id}/reports", {"reason": reason})


def test_report_stores_nothing_about_the_reporter(client):
    report_problem(client, ResourceFactory())

    assert set(ProblemReport.objects.values().get()) == {
        "id",
        "resource_id",
        "reason",
        "reported_on",
    }


def test_report_rejects_free_text(client):
    assert report_problem(client, ResourceFactory(), "They were rude").status_code == 400


def test_report_on_an_unknown_resource_returns_404(client):
    assert report_problem(client, ResourceFactory.build()).status_code == 404


def test_reports_are_limited_to_20_an_hour_for_each_user(client):
    resource = ResourceFactory()
    for _ in range(20):
        report_problem(client, resource)

    assert report_problem(client, resource).status_code == 429
    assert report_problem(create_client(UserFactory()), resource).status_code == 204
