import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from generation import attempts
from tests.assessments.drafts import build_answers, create_draft, put_draft
from tests.factories import DraftFactory, PlanFactory
from tests.generation.job.requests import generate_plan, get_plan, get_used_quota, post_generate

CLIENT_ANSWERS = {"subject_label": "J.R.", "subjectType": "client"}


def get_profile(client):
    return client.get("/profile").json()


def test_request_returns_202_with_a_queued_plan(client, queued_tasks):
    response = post_generate(client, create_draft(client))

    plan = response.json()
    assert response.status_code == 202
    assert (plan["status"], plan["generationStage"]) == ("generating", "queued")


def test_ready_plan_has_steps_with_tasks_in_four_phases(client):
    steps = get_plan(client, generate_plan(client))["steps"]

    assert {step["phase"] for step in steps if step["tasks"]} == {"h72", "d30", "d90", "m6"}


def test_each_stage_is_published_once(client, monkeypatch):
    events = []
    monkeypatch.setattr(
        attempts,
        "publish_plan_change",
        lambda *, plan: events.append(
            plan.generation_stage if plan.status == "generating" else plan.status
        ),
    )

    generate_plan(client)

    assert events == ["queued", "matching", "writing", "scheduling", "ready"]


def test_steps_and_tasks_are_inserted_in_one_query_each(client):
    with CaptureQueriesContext(connection) as queries:
        generate_plan(client)

    prefixes = ('INSERT INTO "plans_step"', 'INSERT INTO "plans_task"')
    assert sum(query["sql"].startswith(prefixes) for query in queries) == 2


def test_repeated_request_returns_the_ready_plan_without_using_quota(client):
    plan = generate_plan(client)

    repeated_plan = post_generate(client, plan["assessmentId"]).json()

    assert (repeated_plan, get_used_quota(client)) == (plan, 1)


def test_repeated_request_does_not_queue_a_running_plan_again(client, queued_tasks):
    post_generate(client, generate_plan(client)["assessmentId"])

    assert len(queued_tasks) == 1


def test_incomplete_draft_is_rejected_with_its_missing_answers(client):
    response = post_generate(client, create_draft(client, county=None, needs=[]))

    assert response.status_code == 400
    assert set(response.json()["fields"]) == {"answers.county", "answers.needs"}


def test_another_users_draft_is_not_found(client):
    assert post_generate(client, DraftFactory().id).status_code == 404


def test_conviction_text_reaches_the_model(client, model):
    generate_plan(client, convictionType="test offense")

    assert model.requests[0].answers.conviction_type == "test offense"


def test_conviction_text_is_erased_once_the_plan_is_ready(client):
    generate_plan(client, convictionType="test offense")

    [draft] = client.get("/drafts").json()

    assert (draft["status"], draft["answers"]) == ("submitted", build_answers())


def test_own_plan_fills_the_profile(client):
    generate_plan(client, county="Onslow", transitionType="military")

    profile = get_profile(client)
    assert (profile["county"], profile["isVeteran"]) == ("Onslow", True)


def test_plan_for_someone_else_leaves_the_profile_unchanged(client):
    generate_plan(client, **CLIENT_ANSWERS, isVeteran=True)

    profile = get_profile(client)
    assert (profile["county"], profile["isVeteran"]) == (None, False)


def test_own_plan_has_no_label(client):
    assert generate_plan(client, subject_label="J.R.")["subjectLabel"] is None


@pytest.mark.parametrize("answers", [{}, CLIENT_ANSWERS])
def test_new_plan_replaces_an_active_plan_of_the_same_kind(client, answers):
    generate_plan(client, **answers)

    new_plan = generate_plan(client, **answers)

    assert get_profile(client)["activePlanId"] == new_plan["id"]


def test_plan_for_someone_else_does_not_replace_the_users_own(client, user):
    own_plan = PlanFactory(user=user)

    generate_plan(client, **CLIENT_ANSWERS)

    assert get_profile(client)["activePlanId"] == str(own_plan.id)


@pytest.mark.parametrize(
    ("outcome", "expected_code"), [("timeout", "timeout"), ("invalid", "invalid_reply")]
)
def test_model_failure_fails_the_plan_without_using_quota(client, model, outcome, expected_code):
    model.outcome = outcome

    plan = generate_plan(client)

    assert (plan["status"], plan["failureCode"]) == ("failed", expected_code)
    assert get_used_quota(client) == 0


def test_failure_keeps_the_draft_open_and_unchanged(client, model):
    model.outcome = "timeout"
    generate_plan(client, convictionType="test offense")

    [draft] = client.get("/drafts").json()

    assert (draft["status"], draft["answers"]["convictionType"]) == ("draft", "test offense")


def test_unexpected_error_fails_the_plan(client, model, monkeypatch):
    monkeypatch.setattr(model, "propose_plan", lambda *args, **kwargs: 1 / 0)

    assert generate_plan(client)["failureCode"] == "internal_error"


def test_retry_makes_the_same_plan_ready_from_the_latest_answers(client, model):
    model.outcome = "timeout"
    failed_plan = generate_plan(client)
    put_draft(client, failed_plan["assessmentId"], answers=build_answers(county="Tyrrell"))
    model.outcome = "valid"

    plan = post_generate(client, failed_plan["assessmentId"]).json()

    assert (plan["id"], plan["status"], plan["county"]) == (failed_plan["id"], "ready", "Tyrrell")


def test_draft_made_incomplete_while_queued_fails_the_plan(client, queued_tasks):
    plan = generate_plan(client)
    put_draft(client, plan["assessmentId"], answers={})

    queued_tasks[0]()

    assert get_plan(client, plan)["failureCode"] == "invalid_answers"
