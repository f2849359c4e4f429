import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from plans.limits import MAX_DUE_DATE, MIN_DUE_DATE
from tests.clients import create_client
from tests.concurrency import map_in_parallel
from tests.factories import PlanFactory, ResourceFactory, StepFactory, TaskFactory


def get_timestamp(**offset):
    return timezone.now() + timedelta(**offset)


def edit_step(client, step, **body):
    return client.patch(f"/steps/{step.id}", body).json()["steps"][0]


def test_finishing_the_tasks_of_one_of_four_steps_gives_25_percent_done(client, plan, task):
    StepFactory.create_batch(3, plan=plan)

    body = client.patch(f"/tasks/{task.id}", {"done": True}).json()

    assert body["percentDone"] == 25


def test_done_at_is_the_time_of_the_edit(client, task):
    edited_at = "2025-06-01T12:00:00Z"

    body = client.patch(f"/tasks/{task.id}", {"done": True, "editedAt": edited_at}).json()

    assert body["steps"][0]["doneAt"] == edited_at


def test_an_edit_with_a_future_timestamp_does_not_block_later_edits(client, step):
    edit_step(client, step, notes="fast clock", editedAt=get_timestamp(days=365))

    assert edit_step(client, step, notes="correct", editedAt=get_timestamp())["notes"] == "correct"


def test_plan_title_and_status_have_separate_timestamps(client, plan):
    client.patch(f"/plans/{plan.id}", {"title": "Later", "editedAt": get_timestamp(minutes=-1)})
    earlier_edit = {"title": "Earlier", "status": "archived", "editedAt": get_timestamp(minutes=-2)}

    body = client.patch(f"/plans/{plan.id}", earlier_edit).json()

    assert (body["title"], body["status"]) == ("Later", "archived")


def test_an_archived_plan_can_be_restored(client, user):
    plan = PlanFactory(user=user, status="archived")

    assert client.patch(f"/plans/{plan.id}", {"status": "ready"}).json()["status"] == "ready"


@pytest.mark.parametrize("status", ["generating", "failed"])
def test_an_unfinished_plan_cannot_be_marked_ready(client, user, status):
    plan = PlanFactory(user=user, status=status)

    response = client.patch(f"/plans/{plan.id}", {"status": "ready"})

    assert (response.status_code, response.json()["code"]) == (409, "plan_not_ready")


@pytest.mark.parametrize("body", [{"title": " "}, {"title": "x" * 81}, {"status": "failed"}])
def test_an_invalid_plan_edit_is_refused(client, plan, body):
    assert client.patch(f"/plans/{plan.id}", body).json()["fields"].keys() == body.keys()


@pytest.mark.parametrize(
    "body",
    [
        {"notes": "x" * 2001},
        {"dueDate": "9999-12-31"},
        {"dueDate": "2027-02-30"},
        {"editedAt": "yesterday"},
        {"resourceIds": [str(uuid.UUID(int=1))]},
    ],
)
def test_an_invalid_step_edit_changes_no_field(client, step, body):
    response = client.patch(f"/steps/{step.id}", {**body, "done": True})

    step.refresh_from_db()
    assert response.json()["fields"].keys() == body.keys()
    assert not step.done


def test_notes_are_stored_as_typed(client, step):
    notes = "  <b>Café</b> 🙂\n"

    assert edit_step(client, step, notes=notes)["notes"] == notes


def test_linking_a_resource_twice_links_it_once(client, step):
    resource = ResourceFactory()

    body = client.patch(f"/steps/{step.id}", {"resourceIds": [resource.id, resource.id]}).json()

    assert body["steps"][0]["resourceIds"] == [str(resource.id)]
    assert [linked["name"] for linked in body["resources"]] == [resource.name]


def test_a_fourth_resource_is_refused(client, step):
    resource_ids = [resource.id for resource in ResourceFactory.create_batch(4)]

    assert client.patch(f"/steps/{step.id}", {"resourceIds": resource_ids}).status_code == 400


def test_a_shifted_task_date_stays_in_range(client, plan):
    step = StepFactory(plan=plan, due_date=MIN_DUE_DATE)
    TaskFactory(step=step, due_date=MAX_DUE_DATE)

    body = edit_step(client, step, dueDate=MAX_DUE_DATE)

    assert body["tasks"][0]["dueDate"] == MAX_DUE_DATE.isoformat()


def test_every_edit_increases_the_revision(client, task):
    client.patch(f"/tasks/{task.id}", {"done": True})
    client.patch(f"/steps/{task.step_id}", {"notes": "text"})

    assert client.get("/plans").json()[0]["revision"] == 2


@pytest.mark.django_db(transaction=True)
def test_parallel_ticks_of_all_tasks_tick_the_step(user, step):
    def tick_task(task):
        return create_client(user).patch(f"/tasks/{task.id}", {"done": True}).status_code

    tasks = TaskFactory.create_batch(6, step=step)
    status_codes = set(map_in_parallel(tick_task, tasks))

    step.refresh_from_db()
    assert (status_codes, step.done, step.plan.revision) == ({200}, True, len(tasks))
