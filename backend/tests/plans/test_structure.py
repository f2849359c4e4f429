import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from assessments.models import AssessmentDraft
from plans.limits import MAX_PLAN_STEP_COUNT, MAX_STEP_TASK_COUNT
from plans.models import Task
from tests.factories import GenerationLogFactory, StepFactory, TaskFactory


def get_date(day_offset):
    return (timezone.localdate() + timedelta(days=day_offset)).isoformat()


def add_step(client, plan, **fields):
    body = {"title": "Own step", "category": "health", "dueDate": get_date(0), **fields}
    return client.post(f"/plans/{plan.id}/steps", body)


@pytest.mark.parametrize(
    ("day_offset", "expected_phase", "is_before_release"),
    [
        (-1, "h72", True),
        (3, "h72", False),
        (4, "d30", False),
        (90, "d90", False),
        (91, "m6", False),
    ],
)
def test_the_due_date_decides_the_phase(
    client, plan, day_offset, expected_phase, is_before_release
):
    plan.transition["releaseDate"] = get_date(10)
    plan.save()

    [step] = add_step(client, plan, dueDate=get_date(10 + day_offset)).json()["steps"]

    assert (step["phase"], step["isBeforeRelease"]) == (expected_phase, is_before_release)


def test_an_added_step_comes_last(client, plan, step):
    assert [row["title"] for row in add_step(client, plan).json()["steps"]] == [
        step.title,
        "Own step",
    ]


def test_repeating_a_request_adds_one_step(client, plan):
    step_id = uuid.uuid4()
    add_step(client, plan, id=step_id)

    assert add_step(client, plan, id=step_id).json()["stepCount"] == 1


def test_the_id_of_a_step_in_another_plan_is_refused(client, plan):
    assert add_step(client, plan, id=StepFactory().id).status_code == 404


def test_step_count_is_limited(client, plan):
    StepFactory.create_batch(MAX_PLAN_STEP_COUNT, plan=plan)

    assert add_step(client, plan).json()["code"] == "step_limit_reached"


def test_task_count_is_limited(client, step):
    TaskFactory.create_batch(MAX_STEP_TASK_COUNT, step=step)

    response = client.post(f"/steps/{step.id}/tasks", {"title": "Own task"})

    assert response.json()["code"] == "task_limit_reached"


def test_adding_a_task_reopens_its_step(client, step):
    client.patch(f"/steps/{step.id}", {"done": True})

    body = client.post(f"/steps/{step.id}/tasks", {"title": "Own task"}).json()

    assert body["steps"][0]["done"] is False


def test_a_task_added_to_an_overdue_step_is_due_today(client, plan):
    step = StepFactory(plan=plan, due_date=get_date(-5))

    body = client.post(f"/steps/{step.id}/tasks", {"title": "Own task"}).json()

    assert body["steps"][0]["tasks"][0]["dueDate"] == get_date(0)


def test_deleting_a_step_deletes_its_tasks_and_updates_progress(client, plan, task):
    StepFactory(plan=plan, done=True)

    body = client.delete(f"/steps/{task.step_id}").json()

    assert (body["percentDone"], Task.objects.count()) == (100, 0)


def test_deleting_a_plan_deletes_its_assessment(client, plan, task):
    response = client.delete(f"/plans/{plan.id}")

    assert (response.status_code, client.get("/plans").json()) == (204, [])
    assert not AssessmentDraft.objects.exists()


def test_deleting_the_active_plan_clears_the_choice_and_refunds_no_quota(client, user, plan):
    GenerationLogFactory(user=user, plan=plan)
    client.put("/profile", {"activePlanId": plan.id})

    client.delete(f"/plans/{plan.id}")

    profile = client.get("/profile").json()
    assert (profile["activePlanId"], profile["plansThisMonth"]) == (None, 1)


def post_reschedule(client, plan, day_offset):
    return client.post(f"/plans/{plan.id}/reschedule", {"releaseDate": get_date(day_offset)})


def test_rescheduling_moves_a_catalog_step_and_uses_no_quota(client, plan):
    catalog_entry = {"key": "test-step", "prerequisiteKeys": []}
    StepFactory(plan=plan, anchor="release", day_offset=2, catalog_entry=catalog_entry)

    body = post_reschedule(client, plan, 30).json()

    assert (body["releaseDate"], body["steps"][0]["dueDate"]) == (get_date(30), get_date(32))
    assert client.get("/profile").json()["plansThisMonth"] == 0


def test_rescheduling_keeps_the_date_of_an_own_step_and_updates_its_phase(client, plan):
    add_step(client, plan, dueDate=get_date(10))

    [step] = post_reschedule(client, plan, 30).json()["steps"]

    assert (step["dueDate"], step["phase"], step["isBeforeRelease"]) == (get_date(10), "h72", True)


def test_a_release_date_more_than_five_years_ahead_is_refused(client, plan):
    assert post_reschedule(client, plan, 5 * 366).json()["fields"].keys() == {"releaseDate"}
