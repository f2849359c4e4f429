import kombu.exceptions
import pytest
import time_machine
from django.utils import timezone

from generation.models import GenerationLog
from generation.tasks import generate_plan_task
from plans.models import Plan, Step
from tests.factories import GenerationLogFactory
from tests.generation.job.requests import generate_plan, get_plan, get_used_quota, post_generate

PAST_DEADLINE_SECONDS = 61


@pytest.fixture
def clock():
    with time_machine.travel(timezone.now()) as traveller:
        yield traveller


def run_during_model_call(model, action):
    """Run `action` once, after the next model call starts and before it replies."""

    def propose_plan(request, *, timeout_seconds):
        del model.propose_plan
        action()
        return model.propose_plan(request, timeout_seconds=timeout_seconds)

    model.propose_plan = propose_plan


def get_outcomes():
    return list(GenerationLog.objects.order_by("created_at").values_list("outcome", flat=True))


def test_plan_fails_at_its_deadline_without_a_worker(client, queued_tasks, clock):
    plan = generate_plan(client)

    clock.shift(PAST_DEADLINE_SECONDS)

    assert get_plan(client, plan)["failureCode"] == "timeout"


def test_expired_generation_releases_its_quota_slot(client, user, queued_tasks, clock):
    GenerationLogFactory.create_batch(4, user=user)
    generate_plan(client)

    clock.shift(PAST_DEADLINE_SECONDS)

    assert generate_plan(client)["status"] == "generating"


def test_delivery_after_the_deadline_does_not_call_the_model(client, model, queued_tasks, clock):
    plan = generate_plan(client)
    clock.shift(PAST_DEADLINE_SECONDS)

    queued_tasks[0]()

    assert (model.requests, get_plan(client, plan)["status"]) == ([], "failed")


def test_time_in_the_queue_shortens_the_model_timeout(client, model, queued_tasks, clock):
    timeouts = []
    propose_plan = model.propose_plan

    def record_timeout(request, *, timeout_seconds):
        timeouts.append(timeout_seconds)
        return propose_plan(request, timeout_seconds=timeout_seconds)

    model.propose_plan = record_timeout
    generate_plan(client)
    clock.shift(20)

    queued_tasks[0]()

    assert 0 < timeouts[0] <= 40


def test_redelivery_after_a_worker_exits_changes_nothing(client, model, queued_tasks, clock):
    def terminate_worker():
        raise SystemExit

    plan = generate_plan(client)
    run_during_model_call(model, terminate_worker)
    with pytest.raises(SystemExit):
        queued_tasks[0]()
    clock.shift(PAST_DEADLINE_SECONDS)
    failed_plan = get_plan(client, plan)

    queued_tasks[0]()

    assert failed_plan["status"] == "failed"
    assert (get_plan(client, plan), get_used_quota(client)) == (failed_plan, 0)


def test_redelivery_during_the_model_call_makes_no_second_call(client, model, queued_tasks):
    generate_plan(client)
    run_during_model_call(model, queued_tasks[0])

    queued_tasks[0]()

    assert (len(model.requests), get_outcomes()) == (1, ["ok"])


def test_redelivery_leaves_a_ready_plan_unchanged(client, queued_tasks):
    plan = generate_plan(client)
    queued_tasks[0]()
    ready_plan = get_plan(client, plan)

    queued_tasks[0]()

    assert get_plan(client, plan) == ready_plan


def test_late_reply_saves_no_steps(client, model, clock):
    run_during_model_call(model, lambda: clock.shift(PAST_DEADLINE_SECONDS))

    plan = generate_plan(client)

    assert (plan["failureCode"], plan["stepCount"], get_outcomes()) == ("timeout", 0, ["failed"])


@pytest.mark.parametrize("outcome", ["valid", "timeout"])
def test_stale_attempt_does_not_finish_its_retry(client, model, queued_tasks, clock, outcome):
    def retry_after_deadline():
        clock.shift(PAST_DEADLINE_SECONDS)
        post_generate(client, plan["assessmentId"])

    plan = generate_plan(client)
    model.outcome = outcome
    run_during_model_call(model, retry_after_deadline)

    queued_tasks[0]()

    retried_plan = get_plan(client, plan)
    assert (retried_plan["status"], retried_plan["generationStage"]) == ("generating", "queued")


def test_retry_after_a_lost_task_logs_both_attempts(client, queued_tasks, clock):
    plan = generate_plan(client)
    clock.shift(PAST_DEADLINE_SECONDS)
    post_generate(client, plan["assessmentId"])

    queued_tasks[1]()

    assert get_outcomes() == ["failed", "ok"]


def test_plan_fails_immediately_when_it_cannot_be_queued(client, monkeypatch):
    def refuse_connection(*args):
        raise kombu.exceptions.OperationalError

    monkeypatch.setattr(generate_plan_task, "delay", refuse_connection)

    plan = generate_plan(client)

    assert (plan["status"], plan["failureCode"]) == ("failed", "queue_unavailable")


@pytest.mark.parametrize("path", ["/plans/{id}", "/drafts/{assessmentId}", "/account"])
def test_deletion_during_the_model_call_leaves_no_rows(client, model, queued_tasks, path):
    plan = generate_plan(client)
    run_during_model_call(model, lambda: client.delete(path.format(**plan)))

    queued_tasks[0]()

    assert (Plan.objects.count(), Step.objects.count(), get_outcomes()) == (0, 0, [])
