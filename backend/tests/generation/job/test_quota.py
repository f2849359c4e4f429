import pytest
import time_machine

from generation.throttles import GeneratePlanThrottle
from tests.assessments.drafts import create_draft
from tests.clients import create_client
from tests.concurrency import map_in_parallel
from tests.factories import GenerationLogFactory
from tests.generation.job.requests import generate_plan, get_used_quota, post_generate


def post_in_parallel(user, draft_ids):
    return map_in_parallel(lambda draft_id: post_generate(create_client(user), draft_id), draft_ids)


def test_generate_returns_429_when_quota_is_exhausted(client, user):
    GenerationLogFactory.create_batch(5, user=user)

    response = post_generate(client, create_draft(client))

    assert (response.status_code, response.json()["code"]) == (429, "quota_exceeded")


def test_running_generation_counts_toward_the_quota(client, user, queued_tasks):
    GenerationLogFactory.create_batch(4, user=user)
    generate_plan(client)

    assert generate_plan(client)["code"] == "quota_exceeded"


def test_retry_is_subject_to_the_quota(client, user, model):
    model.outcome = "timeout"
    plan = generate_plan(client)
    GenerationLogFactory.create_batch(5, user=user)

    assert post_generate(client, plan["assessmentId"]).status_code == 429


def test_repeated_request_for_the_fifth_plan_is_not_refused(client, user):
    GenerationLogFactory.create_batch(4, user=user)

    assert post_generate(client, generate_plan(client)["assessmentId"]).status_code == 202


def test_deleting_a_plan_does_not_refund_the_quota(client):
    client.delete(f"/plans/{generate_plan(client)['id']}")

    assert get_used_quota(client) == 1


@pytest.mark.parametrize(
    ("instant", "expected_status_code"),
    [("2027-02-01T04:59:00+00:00", 429), ("2027-02-01T05:00:00+00:00", 202)],
)
def test_quota_resets_at_midnight_in_new_york(user, queued_tasks, instant, expected_status_code):
    GenerationLogFactory.create_batch(5, user=user, month="2027-01")

    with time_machine.travel(instant):
        client = create_client(user)
        assert post_generate(client, create_draft(client)).status_code == expected_status_code


@pytest.mark.django_db(transaction=True)
def test_ten_parallel_requests_with_a_remaining_quota_of_one_yield_one_plan(client, user):
    GenerationLogFactory.create_batch(4, user=user)

    responses = post_in_parallel(user, [create_draft(client) for _ in range(10)])

    assert sorted(response.status_code for response in responses) == [202] + [429] * 9
    assert (user.plans.count(), get_used_quota(client)) == (1, 5)


@pytest.mark.django_db(transaction=True)
def test_ten_parallel_requests_for_one_draft_yield_one_plan(client, user):
    responses = post_in_parallel(user, [create_draft(client)] * 10)

    assert {response.json()["id"] for response in responses} == {str(user.plans.get().id)}
    assert get_used_quota(client) == 1


def test_retries_of_a_failing_plan_are_rate_limited(client, model, monkeypatch):
    monkeypatch.setitem(GeneratePlanThrottle.THROTTLE_RATES, "generate_plan", "2/hour")
    model.outcome = "timeout"
    draft_id = create_draft(client)

    status_codes = [post_generate(client, draft_id).status_code for _ in range(3)]

    assert (status_codes, len(model.requests)) == ([202, 202, 429], 2)
