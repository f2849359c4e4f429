import json
from datetime import date, timedelta

import pytest
from django.utils import timezone

from plans.serializers import PlanListItemSerializer, PlanSerializer
from tests.factories import PlanFactory, ResourceFactory, StepFactory, TaskFactory

CATALOG_ENTRY = {
    "key": "test-step",
    "sourceUrl": "https://example.com/source",
    "reviewedOn": "2027-01-01",
    "fallbackLine": {"name": "Test line", "phone": "919-555-0100"},
}


def create_full_plan(user, *, step_count):
    plan = PlanFactory(user=user, subject_label="A.B.")
    for _ in range(step_count):
        resource_ids = [str(ResourceFactory().id)]
        step = StepFactory(plan=plan, resource_ids=resource_ids, catalog_entry=CATALOG_ENTRY)
        TaskFactory.create_batch(step_count, step=step)
    return plan


def convert_with_serializer(serializer_class, body):
    """Validate `body` and render it again, which drops any field that is not declared."""
    return json.loads(json.dumps(serializer_class(serializer_class.parse_data(body)).data))


def test_list_is_newest_first_and_holds_only_own_plans(client, user):
    older_plan = PlanFactory(user=user, created_at=timezone.now() - timedelta(days=1))
    newer_plan = PlanFactory(user=user)
    PlanFactory()

    plan_ids = [item["id"] for item in client.get("/plans").json()]

    assert plan_ids == [str(newer_plan.id), str(older_plan.id)]


def test_list_item_has_the_due_dates_of_open_steps(client, plan):
    for day, done in [(9, False), (1, True), (2, False)]:
        StepFactory(plan=plan, due_date=date(2027, 3, day), done=done)

    assert client.get("/plans").json()[0]["openStepDueDates"] == ["2027-03-02", "2027-03-09"]


def test_detail_contains_the_list_item(client, user):
    plan = create_full_plan(user, step_count=2)

    [item] = client.get("/plans").json()

    assert item.items() <= client.get(f"/plans/{plan.id}").json().items()


def test_responses_agree_with_their_openapi_serializers(client, user):
    plan = create_full_plan(user, step_count=1)
    StepFactory(plan=plan)

    [item] = client.get("/plans").json()
    detail = client.get(f"/plans/{plan.id}").json()

    with timezone.override("UTC"):
        assert convert_with_serializer(PlanListItemSerializer, item) == item
        assert convert_with_serializer(PlanSerializer, detail) == detail


@pytest.mark.parametrize("size", [1, 5])
def test_list_makes_two_queries(client, user, django_assert_num_queries, size):
    for _ in range(size):
        create_full_plan(user, step_count=size)

    with django_assert_num_queries(2):
        client.get("/plans")


@pytest.mark.parametrize("size", [1, 5])
def test_detail_makes_five_queries(client, user, django_assert_num_queries, size):
    plan = create_full_plan(user, step_count=size)

    with django_assert_num_queries(5):
        client.get(f"/plans/{plan.id}")


def test_a_generating_plan_past_its_deadline_reads_as_failed(client, user):
    plan = PlanFactory(user=user, status="generating", generation_deadline=timezone.now())

    bodies = [client.get("/plans").json()[0], client.get(f"/plans/{plan.id}").json()]

    assert [(body["status"], body["failureCode"]) for body in bodies] == [("failed", "timeout")] * 2


def test_a_deactivated_resource_stays_linked_and_is_marked(client, plan):
    StepFactory(plan=plan, resource_ids=[str(ResourceFactory(active=False).id)])

    assert client.get(f"/plans/{plan.id}").json()["resources"][0]["active"] is False


def test_an_unchanged_plan_returns_304(client, user):
    path = f"/plans/{create_full_plan(user, step_count=3).id}"
    etag = client.get(path, headers={"Accept-Encoding": "gzip"})["ETag"]

    assert client.get(path, headers={"If-None-Match": etag}).status_code == 304


def test_the_etag_of_an_edit_response_is_valid_for_the_next_read(client, plan, task):
    etag = client.patch(f"/tasks/{task.id}", {"done": True})["ETag"]

    assert client.get(f"/plans/{plan.id}", headers={"If-None-Match": etag}).status_code == 304


def test_an_edit_invalidates_the_etag(client, plan, task):
    etag = client.get(f"/plans/{plan.id}")["ETag"]
    client.patch(f"/tasks/{task.id}", {"done": True})

    assert client.get(f"/plans/{plan.id}", headers={"If-None-Match": etag}).status_code == 200
