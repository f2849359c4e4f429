from datetime import date

import pytest
import time_machine
from django.contrib import admin
from django.test import Client
from django.utils import timezone

from directory.importing.importer import import_resources
from directory.models import ProblemReport, Resource
from tests.factories import ResourceFactory, UserFactory

LIST_URL = "/admin/directory/resource/"
QUEUE_URL = "/admin/directory/reviewqueueitem/"
FORM_DATA = {
    "name": "Edited Shelter",
    "active": "on",
    "resource_type": "emergency_shelter",
    "categories": ["housing"],
    "county": "Wake",
    "phone": "(919) 555-0199",
}


@pytest.fixture
def staff_client(db):
    client = Client()
    client.force_login(UserFactory(is_staff=True))
    return client


def get_listed_names(client, url, **parameters):
    return [resource.name for resource in client.get(url, parameters).context["cl"].result_list]


def run_action(client, url, action, resource):
    client.post(url, {"action": action, "_selected_action": [resource.id]})
    resource.refresh_from_db()


def create_report(resource):
    ProblemReport.objects.create(resource=resource, reason="closed", reported_on=date(2026, 1, 1))


def test_only_directory_models_are_registered():
    assert {model._meta.app_label for model in admin.site._registry} == {"directory"}


def test_app_user_cannot_open_the_admin(user):
    client = Client()
    client.force_login(user)

    assert client.get(LIST_URL).url.startswith("/admin/login/")


def test_queue_shows_the_reason_and_not_the_reporter(staff_client, client, user):
    client.post(f"/resources/{ResourceFactory().id}/reports", {"reason": "wrong_hours"})

    page = staff_client.get(QUEUE_URL).text

    assert "Wrong hours (1)" in page
    assert user.email not in page


@time_machine.travel("2027-01-10T12:00:00-05:00")
def test_queue_lists_reported_then_outdated_resources(staff_client):
    ResourceFactory(name="Current", verified_at=date(2026, 1, 10))
    ResourceFactory(name="Old", verified_at=date(2026, 1, 9))
    ResourceFactory(name="Undated")
    ResourceFactory(name="Inactive", active=False)
    create_report(ResourceFactory(name="Reported", verified_at=date(2027, 1, 1)))
    staff_client.force_login(UserFactory(is_staff=True))

    assert get_listed_names(staff_client, QUEUE_URL) == ["Reported", "Undated", "Old"]


def test_mark_verified_today_removes_the_resource_from_the_queue(staff_client):
    resource = ResourceFactory()
    create_report(resource)

    run_action(staff_client, QUEUE_URL, "mark_verified_today", resource)

    assert (resource.verified_at, resource.is_staff_verified) == (timezone.localdate(), True)
    assert get_listed_names(staff_client, QUEUE_URL) == []


def test_deactivate_hides_the_resource_in_the_app(staff_client, get_names):
    run_action(staff_client, LIST_URL, "deactivate", ResourceFactory())

    assert get_names() == []


def test_search_and_filters_combine(staff_client):
    ResourceFactory(name="Oak Shelter")
    ResourceFactory(name="Oak Clinic", categories=["health"])
    ResourceFactory(name="Pine Shelter")

    assert get_listed_names(staff_client, LIST_URL, q="oak", category="housing") == ["Oak Shelter"]


def test_staff_edit_survives_an_import_of_older_data(staff_client, write_csv):
    path = write_csv({})
    import_resources(path=path)
    staff_client.post(f"{LIST_URL}{Resource.objects.get().id}/change/", FORM_DATA)

    import_resources(path=path)

    assert Resource.objects.get().phone == "919-555-0199"


def test_added_resource_is_found_by_a_misspelled_search(staff_client, get_names):
    staff_client.post(f"{LIST_URL}add/", {**FORM_DATA, "key": "new", "name": "Magnolia"})

    assert get_names(q="magnolya") == ["Magnolia"]


@pytest.mark.parametrize(("field", "value"), [("phone", "555-0100"), ("lat", "78.6")])
def test_invalid_edit_shows_an_error_on_the_field(staff_client, field, value):
    url = f"{LIST_URL}{ResourceFactory().id}/change/"

    response = staff_client.post(url, {**FORM_DATA, field: value})

    assert field in response.context["adminform"].form.errors


def test_resource_cannot_be_deleted(staff_client):
    assert staff_client.post(f"{LIST_URL}{ResourceFactory().id}/delete/").status_code == 403
